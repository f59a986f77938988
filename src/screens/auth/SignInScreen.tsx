import { TRIAL_DAY_COUNT } from '@tezgah/domain';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, Logo, Text } from '../../components/common';
import { Banner } from '../../components/feedback';
import { TextField } from '../../components/forms';
import { AccentGlow, ScreenContent } from '../../components/layout';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { PasswordField } from './components/PasswordField';
import { useSignInForm } from './useSignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { top } = useSafeAreaInsets();
  const hasExpired = useAppSelector(
    ({ session }) => session.status === 'signedOut' && session.hasExpired,
  );
  const { control, setValue, submitForm, isSubmitting } = useSignInForm((email) =>
    navigation.navigate('SignInCode', { email }),
  );
  const usesPassword = useWatch({ control, name: 'method' }) === 'password';
  const submitKey = { returnKeyType: 'go', onSubmitEditing: submitForm } as const;

  return (
    <Column isFlexible style={{ paddingTop: top + SPACING.lg }}>
      <AccentGlow />
      <ScreenContent>
        <Column gap="xxl" justify="center" style={{ flexGrow: 1 }}>
          <Column gap="md">
            <Logo />
            <Text role="heading" variant="title">
              Tezgah
            </Text>
            <Text variant="rowTitle" weight="regular" color="textSecondary">
              {t('auth.tagline')}
            </Text>
          </Column>
          <Column gap="md">
            {hasExpired && (
              <Banner tone="warning" icon={Clock} message={t('auth.sessionExpired')} />
            )}
            <TextField
              control={control}
              name="email"
              label={t('auth.email')}
              placeholder={t('auth.emailPlaceholder')}
              icon={Mail}
              keyboardType="email-address"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              {...(usesPassword ? {} : submitKey)}
            />
            {usesPassword && (
              <PasswordField
                control={control}
                name="password"
                label={t('auth.password')}
                autoComplete="current-password"
                {...submitKey}
              />
            )}
            <Button
              label={t(usesPassword ? 'auth.signIn' : 'auth.sendCode')}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
            <Button
              variant="text"
              label={t(usesPassword ? 'auth.useCode' : 'auth.usePassword')}
              onPress={() => setValue('method', usesPassword ? 'code' : 'password')}
            />
          </Column>
        </Column>
        <Text variant="metadata" align="center">
          {t('auth.trialNote', { dayCount: TRIAL_DAY_COUNT })}
        </Text>
      </ScreenContent>
    </Column>
  );
}
