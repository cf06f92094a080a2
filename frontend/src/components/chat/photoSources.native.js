export const PHOTO_SOURCES = [
  { source: 'library', icon: 'image', label: 'Add a photo' },
  { source: 'camera', icon: 'camera', label: 'Take a photo' },
];
