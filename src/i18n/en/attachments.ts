export const attachments = {
  sheetName: 'Photos and signatures',
  kinds: {
    photo: 'Photo',
    signature: 'Signature',
  },
  photos: {
    title: 'Device photos',
    hint: 'Record scratches and cracks',
    count: '{{photoCount}} of {{maxCount}} photos',
    numberedTitle: 'Photo {{number}}',
    take: 'Take photo',
    cameraDenied:
      'Allow the camera in the settings to take photos. You can also go on without them.',
    cameraFailed: 'The camera did not start. Close any app that is using it and try again.',
    removal: {
      action: 'Delete photo',
      title: 'Delete this photo?',
      message: 'It is deleted from every phone and cannot be restored.',
      confirm: 'Delete permanently',
      done: 'Photo deleted',
    },
  },
  signature: {
    title: 'Customer’s signature',
    hint: 'Printed on the receipt',
    signed: 'Signed',
    padHint: 'Sign inside the box with your finger.',
    required: 'Sign inside the box first.',
    save: 'Save signature',
    clear: 'Clear',
  },
  upload: {
    pending: '{{fileCount, plural(noun: file)}} waiting to upload.',
    failed: '{{fileCount, plural(noun: file)}} not uploaded, but kept on this phone. {{reason}}',
  },
};
