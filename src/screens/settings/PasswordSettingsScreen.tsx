import { MIN_PASSWORD_LENGTH } from '@tezgah/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useShop } from '../../store/shopContext';
import { PasswordField } from '../auth/components/PasswordField';
import { CodeConfirmedScreen } from './components/CodeConfirmedScreen';
import { usePasswordForm } from './form/usePasswordForm';

export function PasswordSettingsScreen({ navigation }: ScreenProps<'PasswordSettings'>): ReactNode {
  const { hasPassword } = useShop().account;
  const form = usePasswordForm(() => navigation.goBack());
  return (
    <CodeConfirmedScreen
      title={t(hasPassword ? 'settings.password.change' : 'settings.password.set')}
      form={form}
      introduction={
        <EmptyState
          icon={KeyRound}
          title={t('settings.password.introTitle')}
          message={t('settings.password.introMessage')}
        />
      }
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('settings.password.label')}
        hint={t('settings.password.minLength', { minLength: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </CodeConfirmedScreen>
  );
}
