export const scanning = {
  permission: 'Lintel needs the camera to scan. You can also type the details.',
  unrecognized: 'This is not a code that Lintel can use here.',
  cameraFailed: 'The camera could not start. Type the details instead.',
  id: {
    action: 'Scan ID',
    hint: 'Point at the barcode of the ID. Only the name and number are kept.',
  },
};

export const pass = {
  title: 'Scan pass',
  hint: 'Point the camera at the visitor’s QR code.',
  code: 'Pass code',
  codePlaceholder: 'Or type the 6-character code',
  scanAnother: 'Scan another',
  enterAnyway: 'Mark entry anyway',
  status: {
    valid: 'Valid pass',
    early: 'Too early. This pass starts {{time}}.',
    expired: 'Expired. This pass ended {{time}}.',
    cancelled: 'This pass was cancelled.',
    used: 'Already used. The visitor entered {{time}}.',
  },
  unknown: {
    title: 'No such pass',
    message: 'No invitation of this building has the code {{code}}.',
  },
};
