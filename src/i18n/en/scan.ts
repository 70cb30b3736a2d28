export const scan = {
  title: 'Scan',
  hint: 'Point the camera at a barcode',
  repeat: 'Scan this item again',
  hardwareScanner: 'Hardware scanner input',
  enterManually: 'Enter manually',
  findItem: 'Find item',
  saved: 'Saved · {{details}}',
  camera: {
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    takePhoto: 'Take photo',
    photoFailed: 'The photo didn’t work out. Try again.',
    continue: 'Continue',
    askAgain: 'Ask again',
    requestable: {
      title: 'Let the camera do the typing',
      message:
        'Shelfround uses the camera to read barcodes and dates and to photograph items. Your phone will ask for permission next.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Turn it on in your phone’s settings to read barcodes and take photos.',
    },
    no_camera: {
      title: 'No camera on this device',
      message: 'You can type everything in, or connect a barcode scanner.',
    },
    camera_failed: {
      title: 'The camera didn’t start',
      message: 'Close other apps that use the camera and try again.',
    },
  },
  manual: {
    title: 'Enter a barcode',
    label: 'Barcode',
    hint: 'The digits printed under the bars.',
    invalid: 'That isn’t an item’s barcode. Check it against the package.',
    letters: 'Type letters',
    digits: 'Type digits',
    submit: 'Continue',
  },
  find: {
    search: 'Search title or PLU',
    newItem: 'New item',
    noMatchTitle: 'No such item yet',
    noMatchMessage: 'Try another spelling, or add it as a new item. It needs no barcode.',
    emptyTitle: 'No items yet',
    emptyMessage: 'Scan a package, or add an item that has no barcode.',
  },
  scaleLabel: {
    title: 'Is it one of these?',
    message:
      'This looks like a scale label. Its last digits change with the weight or price, so it may belong to an item you already have.',
    consequence: 'The item you pick is marked “Sold by weight”, and all its labels will open it.',
    newItem: 'No, it’s a new item',
  },
};
