export const PHOTO_SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-multiple-outline' },
] as const;
