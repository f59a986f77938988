/** The rules of each kind of input. A schema takes the typed text and gives the stored value. */
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  parseAmount,
  parseQuantity,
  toStorableText,
} from '@tezgah/domain';
import { z } from 'zod';
import { t } from '../../i18n';
import { getDecimalSeparator, parsePhone } from '../../i18n/format';

type TextSchema<Value> = z.ZodType<Value, string>;

const isRequired = { error: () => t('validation.required') };
const isNegative = { error: () => t('validation.negative') };
const isZero = { error: () => t('validation.zero') };

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(toStorableText)
    .trim()
    .max(maxLength, { error: () => t('validation.tooLong', { maxLength }) });
}

function createNumberSchema(kind: 'amount' | 'quantity'): TextSchema<number> {
  const parseText = kind === 'amount' ? parseAmount : parseQuantity;
  return z.string().transform((text, context) => {
    const { value, error } = parseText(text, getDecimalSeparator());
    if (!error) return value;
    context.addIssue(t(`validation.${kind}.${error}`));
    return z.NEVER;
  });
}

/** Gives null for blank text, and applies `schema` to any other. */
export function allowEmpty<Value>(schema: TextSchema<Value>): TextSchema<Value | null> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** Accepts a tax number or national ID, typed with or without spaces, that `isValid` accepts. */
export function createTaxIdSchema(isValid: (taxId: string) => boolean): TextSchema<string> {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s.-]/g, ''))
    .regex(/^\d{10,11}$/, { error: () => t('validation.taxIdLength') })
    .refine(isValid, { error: () => t('validation.taxIdCheckDigit') });
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1, isRequired);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const requiredNoteSchema = noteSchema.min(1, isRequired);

export const emailSchema = nameSchema
  .overwrite((text) => text.replace(/İ/g, 'i').toLowerCase())
  .pipe(z.email({ error: () => t('validation.email') }));

export const phoneSchema = z.string().transform((text, context) => {
  const phone = parsePhone(text);
  if (phone) return phone;
  context.addIssue(t('validation.phone'));
  return z.NEVER;
});

export const amountSchema = createNumberSchema('amount').refine((value) => value >= 0, isNegative);
export const positiveAmountSchema = amountSchema.refine((value) => value !== 0, isZero);
export const quantitySchema = createNumberSchema('quantity').refine(
  (value) => value >= 0,
  isNegative,
);
export const positiveQuantitySchema = quantitySchema.refine((value) => value !== 0, isZero);
