import { useValidatedForm, type ValidatedForm } from '../../components/forms';
import { useAppDispatch, useServices } from '../../store/hooks';
import { startSession } from '../../store/session.thunks';
import { CODE_ERROR_FIELDS, codeFormSchema } from './signIn.model';

export function useSignInCodeForm(email: string): ValidatedForm<{ code: string }> {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  return useValidatedForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    fieldByErrorCode: CODE_ERROR_FIELDS,
    onSubmit: async ({ code }) => {
      await dispatch(
        startSession(await api.request('post', '/auth/code/verify', { body: { email, code } })),
      );
    },
  });
}
