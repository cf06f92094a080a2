// A phone's browser offers the camera in its own file dialog.
export const PHOTO_SOURCES = [{ source: 'library', icon: 'camera', label: 'Add a photo' }];
