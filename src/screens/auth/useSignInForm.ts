import { useValidatedForm, type ValidatedForm } from '../../components/forms';
import { useAppDispatch, useServices } from '../../store/hooks';
import { startSession } from '../../store/session.thunks';
import { signInSchema, type SignInValues } from './signIn.model';
import { useRequestCode } from './useRequestCode';

export function useSignInForm(onCodeSent: (email: string) => void): ValidatedForm<SignInValues> {
  const dispatch = useAppDispatch();
  const { api } = useServices();
  const requestCode = useRequestCode();
  return useValidatedForm({
    schema: signInSchema,
    defaultValues: { method: 'code', email: '', password: '' },
    fieldByErrorCode: { wrong_credentials: 'password' },
    onSubmit: async ({ method, email, password }) => {
      if (method === 'password') {
        return dispatch(
          startSession(await api.request('post', '/auth/password', { body: { email, password } })),
        );
      }
      await requestCode(email);
      onCodeSent(email);
      // The user can come back to correct the address.
      return false;
    },
  });
}
