import { MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '@tezgah/domain';
import { z } from 'zod';
import { emailSchema } from '../http/fields.dto.js';
import { LANGUAGES } from '../mail/mail.service.js';

export const codeSchema = z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

export const codeRequestSchema = z
  .object({ email: emailSchema, language: z.enum(LANGUAGES).default('tr') })
  .meta({ id: 'CodeRequest' });

export const codeSignInSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: 'CodeSignIn' });

export const passwordSignInSchema = z
  .object({ email: emailSchema, password: z.string().max(MAX_NAME_LENGTH) })
  .meta({ id: 'PasswordSignIn' });

export const refreshRequestSchema = z
  .object({ refreshToken: z.string().max(MAX_NAME_LENGTH) })
  .meta({ id: 'RefreshRequest' });

export const passwordChangeSchema = z
  .object({ code: codeSchema, password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_NAME_LENGTH) })
  .meta({ id: 'PasswordChange' });

export const accountSchema = z
  .object({
    userId: z.string(),
    email: z.string(),
    hasPassword: z.boolean(),
    isDeactivated: z.boolean(),
    membership: z
      .object({ businessId: z.string(), memberId: z.string() })
      .nullable()
      .describe('Null until the user sets up or joins a business, and while they are deactivated.'),
  })
  .meta({ id: 'Account' });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), account: accountSchema })
  .meta({ id: 'Session' });

export type CodeRequestDto = z.infer<typeof codeRequestSchema>;
export type CodeSignInDto = z.infer<typeof codeSignInSchema>;
export type PasswordSignInDto = z.infer<typeof passwordSignInSchema>;
export type RefreshRequestDto = z.infer<typeof refreshRequestSchema>;
export type PasswordChangeDto = z.infer<typeof passwordChangeSchema>;
export type AccountDto = z.infer<typeof accountSchema>;
export type SessionDto = z.infer<typeof sessionSchema>;
