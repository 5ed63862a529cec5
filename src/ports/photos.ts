export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; paths: string[] }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** The returned paths are temporary copies, which the caller removes. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
}

export interface ResizeOptions {
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /**
   * Re-encodes the image as a JPEG without metadata, never scaling it up, and
   * returns the path of a new temporary file.
   */
  resizeToJpeg(sourcePath: string, options: ResizeOptions): Promise<string>;
}
