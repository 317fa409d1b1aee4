export const photos = {
  label: 'Photo',
  add: 'Add photo',
  view: 'View photo',
  replace: 'Replace photo',
  remove: 'Remove photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  sources: {
    camera: 'Take a photo',
    gallery: 'Choose from gallery',
  },
  preparing: 'Preparing the photo…',
  notSynced: "This photo hasn't arrived yet. It will appear once both devices have synced.",
  unreadable: "That photo couldn't be opened. Try another one.",
  permissions: {
    camera:
      'Dreamward needs the camera to take a photo. Allow it in your device settings, or choose a photo from your gallery.',
    microphone: 'Dreamward needs the microphone to hear your entry. Allow it in your device settings.',
    openSettings: 'Open settings',
    browserHint: "In a browser, this is in the site's settings, beside the address.",
  },
};
