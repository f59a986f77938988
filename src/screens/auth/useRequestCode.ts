import { getLanguage } from '../../i18n';
import { useServices } from '../../store/hooks';

/** Returns the function that mails a one-time code, in the app's language. */
export function useRequestCode(): (email: string) => Promise<void> {
  const { api } = useServices();
  return (email) =>
    api.request('post', '/auth/code/request', { body: { email, language: getLanguage() } });
}
