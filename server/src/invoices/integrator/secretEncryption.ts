import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

interface EncryptionContext {
  /** 64 hex digits. */
  encryptionKey: string;
  /** Authenticated with the secret, so that a ciphertext is of no use to another business. */
  businessId: string;
}

/** Returns the nonce, the ciphertext and the authentication tag as one Base64 text. */
export function encryptSecret(secret: string, context: EncryptionContext): string {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(context.encryptionKey, 'hex'), nonce);
  cipher.setAAD(Buffer.from(context.businessId));
  const parts = [nonce, cipher.update(secret, 'utf8'), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

/** Throws unless `encryptedSecret` was encrypted in the same `context`. */
export function decryptSecret(encryptedSecret: string, context: EncryptionContext): string {
  const bytes = Buffer.from(encryptedSecret, 'base64');
  const nonce = bytes.subarray(0, NONCE_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, Buffer.from(context.encryptionKey, 'hex'), nonce);
  decipher.setAAD(Buffer.from(context.businessId));
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  const parts = [decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()];
  return Buffer.concat(parts).toString('utf8');
}
