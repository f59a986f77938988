export const attachments = {
  sheetName: 'Photos and signatures',
  kinds: { photo: 'Photo', signature: 'Signature' },
};
