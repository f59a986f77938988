import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../../components/forms';
import { useAppDispatch, useServices } from '../../store/hooks';
import { startSession } from '../../store/session.thunks';
import { codeSchema } from './signIn.model';

const schema = z.object({ code: codeSchema });

export function useSignInCodeForm(email: string): ValidatedForm<{ code: string }> {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  return useValidatedForm({
    schema,
    defaultValues: { code: '' },
    fieldByErrorCode: { wrong_code: 'code', code_expired: 'code' },
    onSubmit: async ({ code }) => {
      await dispatch(
        startSession(await api.request('post', '/auth/code/verify', { body: { email, code } })),
      );
    },
  });
}
