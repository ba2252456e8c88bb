export const packages = {
  new: 'New package',
  edit: 'Edit package',
  title: 'Package',
  scanToFind: 'Find by barcode',
  scanHint: 'Point at the label’s tracking barcode.',
  states: {received: 'Received', delivered: 'Delivered'},
  filters: {received: 'Pending', delivered: 'Delivered'},
  deliveredOffline: 'Earlier deliveries need a connection.',
  noCarrier: 'No carrier',
  storedAt: 'Stored at {{location}}',
  timeline: {received: 'Received at the desk', delivered: 'Handed to {{name}}'},
  empty: {
    received: {
      title: 'No pending packages',
      message: 'Packages stay here until you hand them over.',
    },
    delivered: {title: 'No deliveries to show', message: 'Packages appear here once handed over.'},
    noMatch: {
      title: 'No package matches',
      message: 'Try a unit, a resident, a carrier or a tracking number.',
    },
    action: 'Register a package',
  },
};

export const packageForm = {
  carrier: 'Carrier',
  carrierExample: 'Carrier’s name',
  description: 'Description (optional)',
  descriptionExample: 'For example, small box',
  storageLocation: 'Stored at (optional)',
  storageLocationExample: 'For example, shelf B2',
  trackingNumber: 'Tracking number (optional)',
  scan: 'Scan the label',
  duplicate: 'A package with this number is already waiting for unit {{unit}}.',
  saveAndAdd: 'Save and add another',
  sent: 'Package saved for unit {{unit}}',
  queued: 'Package for unit {{unit}} saved on this phone',
};

export const packagePhoto = {
  label: 'Photo of the package',
  add: 'Add a photo',
  retake: 'Retake',
  remove: 'Remove photo',
  capture: 'Take photo',
  enlarge: 'Show the full photo',
  permission: 'Allow the camera to photograph packages. You can also save them without a photo.',
  captureFailed: 'The camera did not take the photo. Try again, or go on without one.',
  saveFailed: 'The package is saved, but its photo is not. Free some space and add it again.',
};

export const packageHandOver = {
  action: 'Hand over',
  actionFor: 'Hand over to {{name}}',
  title: 'Hand over to unit {{unit}}',
  residents: 'Tap who is collecting',
  otherReceiver: 'Someone else',
  receiver: 'Receiver’s name',
  receiverRequired: 'Enter the name of who is collecting.',
  confirm_one: 'Hand over {{count}} package',
  confirm_other: 'Hand over {{count}} packages',
  done_one: 'Package handed to {{name}}',
  done_other: '{{count}} packages handed to {{name}}',
};

export const cameraPermission = {
  title: 'The camera is not allowed',
  allow: 'Allow camera',
};
