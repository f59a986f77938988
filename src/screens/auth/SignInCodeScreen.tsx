import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, Text } from '../../components/common';
import { Screen, ScreenContent } from '../../components/layout';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { CodeField } from './components/CodeField';
import { ResendCodeButton } from './components/ResendCodeButton';
import { useSignInCodeForm } from './useSignInCodeForm';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const form = useSignInCodeForm(email);
  return (
    <Screen title={t('auth.code.title')}>
      <ScreenContent>
        <Text color="textSecondary">{t('auth.code.sentTo', { email })}</Text>
        <FormProvider {...form}>
          <CodeField onComplete={form.submitForm} />
        </FormProvider>
        <Button label={t('auth.signIn')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        <ResendCodeButton email={email} />
      </ScreenContent>
    </Screen>
  );
}
