import type { Instant } from '../calendar/shopDay.ts';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { isStorableText } from '../text/storableText.ts';

export const SCREEN_LOCK_KINDS = ['pin', 'password', 'pattern'] as const;
export type ScreenLockKind = (typeof SCREEN_LOCK_KINDS)[number];

export interface ScreenLockCredential {
  kind: ScreenLockKind;
  /** For a pattern, its dots in order, numbered 1 to 9 like a phone's keypad. */
  secret: string;
}

/** A record of its own, so that no code which handles a work order handles the secret. */
export interface ScreenLock {
  /** The id of the work order. */
  id: string;
  /** Null once it is removed or the order has closed. */
  credential: ScreenLockCredential | null;
  updatedAt: Instant;
}

export function isValidScreenLock({ kind, secret }: ScreenLockCredential): boolean {
  if (secret === '' || secret.length > MAX_NAME_LENGTH) return false;
  switch (kind) {
    case 'pin':
      return /^\d+$/.test(secret);
    case 'password':
      return isStorableText(secret);
    case 'pattern':
      return /^[1-9]{2,}$/.test(secret) && new Set(secret).size === secret.length;
  }
}
