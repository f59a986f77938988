import { isValidScreenLock, SCREEN_LOCK_KINDS } from '@tezgah/domain';
import { z } from 'zod';
import { t } from '../../../i18n';

export const screenLockSchema = z
  .object({ kind: z.enum(SCREEN_LOCK_KINDS), secret: z.string() })
  .superRefine((credential, context) => {
    if (isValidScreenLock(credential)) return;
    const message = t(`screenLock.kinds.${credential.kind}.invalid`);
    context.addIssue({ code: 'custom', path: ['secret'], message });
  });
