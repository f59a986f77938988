export const attachments = {
  sheetName: 'Fotoğraflar ve imzalar',
  kinds: { photo: 'Fotoğraf', signature: 'İmza' },
};
