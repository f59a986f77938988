import { strFromU8, strToU8 } from 'fflate';

const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

/** Returns a JPEG as a data URI, the form in which screens and forms hold it. */
export function toPhotoUri(bytes: Uint8Array): string {
  return JPEG_URI_PREFIX + btoa(strFromU8(bytes, true));
}

export function toPhotoBytes(photoUri: string): Uint8Array {
  return strToU8(atob(photoUri.slice(JPEG_URI_PREFIX.length)), true);
}
