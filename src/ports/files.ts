/** Paths are absolute, without a `file://` scheme or percent-encoding. */
export interface FileSystem {
  /** Private, persistent storage. Its path changes on an iOS update. */
  documentDirectory: string;
  /** Private storage that the system may purge. */
  temporaryDirectory: string;
  /** Creates missing parents too, and excludes the directory from iCloud backup. */
  createDirectory(path: string): Promise<void>;
  /** Returns entry names; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  getFileSize(path: string): Promise<number>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** On iOS, rejects when `destinationPath` exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** On iOS, rejects when `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree; succeeds when `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Returns the URI from which an `Image` loads the file. */
  getUri(path: string): string;
}

export interface ArchiveEntry {
  path: string;
  uncompressedSize: number;
  isDirectory: boolean;
}

/** Streams zip files from and to disk. Methods reject for an invalid archive. */
export interface Archiver {
  /** Entry paths are relative to `sourceDirectory`. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(archivePath: string, outputDirectory: string): Promise<void>;
}

export interface DocumentPicker {
  /**
   * Returns the path of a temporary copy of the picked zip file, which the
   * caller removes, or null when the user cancels.
   */
  pickArchive(): Promise<string | null>;
}
