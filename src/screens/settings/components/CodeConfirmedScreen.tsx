import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Text, type ButtonProps } from '../../../components/common';
import { useAction } from '../../../components/feedback';
import { FormScreen, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { useAccount } from '../../../store/hooks';
import { CodeField } from '../../auth/components/CodeField';
import { ResendCodeButton } from '../../auth/components/ResendCodeButton';
import { useRequestCode } from '../../auth/useRequestCode';

interface CodeConfirmedScreenProps<Values extends { code: string }> {
  title: string;
  form: ValidatedForm<Values>;
  /** Explains the change before the code is sent. */
  introduction: ReactNode;
  submitButton?: Partial<ButtonProps>;
  /** Further inputs, under the code. */
  children?: ReactNode;
}

/** A change to the account in two steps: send a code by email, then enter it. */
export function CodeConfirmedScreen<Values extends { code: string }>({
  title,
  form,
  introduction,
  submitButton,
  children,
}: CodeConfirmedScreenProps<Values>): ReactNode {
  const email = useAccount()?.email ?? '';
  const requestCode = useRequestCode();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [sendCode, isSending] = useAction(async () => {
    await requestCode(email);
    setIsCodeSent(true);
  });

  if (!isCodeSent) {
    const sendButton = {
      label: t('settings.sendCode'),
      icon: Mail,
      isLoading: isSending,
      isWriteAction: false,
      onPress: sendCode,
    };
    return (
      <FormScreen title={title} subtitle={email} form={form} submitButton={sendButton}>
        {introduction}
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={title}
      subtitle={email}
      form={form}
      submitButton={{ ...submitButton, isWriteAction: false }}
    >
      <Text color="textSecondary">{t('auth.code.sentTo', { email })}</Text>
      <FormProvider {...form}>
        <CodeField />
      </FormProvider>
      {children}
      <ResendCodeButton email={email} />
    </FormScreen>
  );
}
