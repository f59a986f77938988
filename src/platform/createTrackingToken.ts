const TOKEN_BYTE_COUNT = 16;

/** Returns 32 hex digits from the cryptographic generator. */
export function createTrackingToken(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
