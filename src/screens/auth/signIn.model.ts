import { MAX_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from '@tezgah/domain';
import { z } from 'zod';
import { emailSchema } from '../../components/forms/schemas';
import { t } from '../../i18n';

export const passwordSchema = z.string().max(MAX_NAME_LENGTH, {
  error: () => t('validation.tooLong', { maxLength: MAX_NAME_LENGTH }),
});

export const signInSchema = z
  .object({
    method: z.enum(['code', 'password']),
    email: emailSchema,
    password: passwordSchema,
  })
  .refine(({ method, password }) => method === 'code' || password !== '', {
    path: ['password'],
    error: () => t('validation.required'),
  });

export type SignInValues = z.input<typeof signInSchema>;

export const codeSchema = z
  .string()
  .length(SIGN_IN_CODE_LENGTH, { error: () => t('auth.code.incomplete') });

export const codeFormSchema = z.object({ code: codeSchema });

/** The server's errors that appear beside a form's `code`. */
export const CODE_ERROR_FIELDS = { wrong_code: 'code', code_expired: 'code' } as const;

/**
 * Returns `code` after a cell has changed to `cellText`. A typed digit ends that text, and a paste
 * or an autofill puts a whole code there. A digit typed after a full code starts a new one.
 */
export function appendCodeText(code: string, cellText: string): string {
  const digits = cellText.replace(/\D/g, '');
  if (digits.length >= SIGN_IN_CODE_LENGTH) return digits.slice(-SIGN_IN_CODE_LENGTH);
  const typedDigit = /\d$/.exec(cellText)?.[0] ?? '';
  return code.length < SIGN_IN_CODE_LENGTH ? code + typedDigit : typedDigit;
}
