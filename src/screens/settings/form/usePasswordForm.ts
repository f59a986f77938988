import { MIN_PASSWORD_LENGTH } from '@tezgah/domain';
import { z } from 'zod';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { useAppDispatch, useServices } from '../../../store/hooks';
import { startSession } from '../../../store/session.thunks';
import { CODE_ERROR_FIELDS, codeSchema, passwordSchema } from '../../auth/signIn.model';

const schema = z.object({
  code: codeSchema,
  password: passwordSchema.min(MIN_PASSWORD_LENGTH, {
    error: () => t('settings.password.minLength', { minLength: MIN_PASSWORD_LENGTH }),
  }),
});

export function usePasswordForm(onSaved: () => void): ValidatedForm<z.input<typeof schema>> {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const showToast = useToast();
  return useValidatedForm({
    schema,
    defaultValues: { code: '', password: '' },
    fieldByErrorCode: CODE_ERROR_FIELDS,
    onSubmit: async (body) => {
      await dispatch(startSession(await api.request('put', '/auth/password', { body })));
      showToast(t('settings.password.saved'));
      onSaved();
    },
  });
}
