import {
  isE164Phone,
  isStorableText,
  MAX_AMOUNT,
  MAX_BALANCE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
} from '@tezgah/domain';
import { z } from 'zod';

const textSchema = z.string().trim().refine(isStorableText, 'must hold no control characters');

/** PostgreSQL returns UUIDs in lower case, and ids are also compared as strings. */
export const idSchema = z.uuid().toLowerCase();
export const shortTextSchema = textSchema.max(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const noteSchema = textSchema.max(MAX_NOTE_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(MAX_NAME_LENGTH));
export const phoneSchema = z.string().refine(isE164Phone, 'must be an E.164 phone number');

export const signedAmountSchema = z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT);
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const positiveAmountSchema = z.int().min(1).max(MAX_AMOUNT);
/** A sum of amounts, which can exceed the limit of one. */
export const balanceSchema = z.int().min(-MAX_BALANCE).max(MAX_BALANCE);
export const signedQuantitySchema = z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY);
export const quantitySchema = z.int().min(0).max(MAX_QUANTITY);
export const positiveQuantitySchema = z.int().min(1).max(MAX_QUANTITY);

function isSinceUnixEpoch(isoText: string): boolean {
  return isoText >= '1970';
}

export const daySchema = z.iso.date().refine(isSinceUnixEpoch, 'must not be before 1970');

/**
 * Normalised to milliseconds, so that instants compare as strings. The upper limit keeps four
 * digits in the year of any date that is derived from one.
 */
export const instantSchema = z.iso
  .datetime()
  .refine(isSinceUnixEpoch, 'must not be before 1970')
  .refine((text) => text < '9000', 'must be before 9000')
  .transform((text) => new Date(text).toISOString());
