/** The coordinate space of a signature's path. */
export const SIGNATURE_SIZE = { width: 600, height: 300 };
export const SIGNATURE_STROKE_WIDTH = 5;

const SVG_PREFIX =
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}">` +
  `<path fill="none" stroke="#000" stroke-width="${SIGNATURE_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round" d="`;
const SVG_SUFFIX = '"/></svg>';

const PATH_COMMANDS = /[ML]\d{1,3} \d{1,3}/g;

/** Returns the SVG file of a signature. `path` holds `M` and `L` commands with integer points. */
export function encodeSignature(path: string): Uint8Array {
  return Uint8Array.from(SVG_PREFIX + path + SVG_SUFFIX, (character) => character.charCodeAt(0));
}

/** Returns the path of a file from `encodeSignature`. Any other SVG can hold a script: it gets null. */
export function decodeSignature(bytes: Uint8Array): string | null {
  const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  if (!text.startsWith(SVG_PREFIX) || !text.endsWith(SVG_SUFFIX)) return null;
  const path = text.slice(SVG_PREFIX.length, -SVG_SUFFIX.length);
  return path.startsWith('M') && path.replace(PATH_COMMANDS, '') === '' ? path : null;
}
