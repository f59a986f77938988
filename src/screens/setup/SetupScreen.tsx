import { TRIAL_DAY_COUNT } from '@tezgah/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { IconButton } from '../../components/common';
import { Banner, useAction } from '../../components/feedback';
import { FormScreen, TextField } from '../../components/forms';
import { MenuSheet } from '../../components/layout';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useAccount, useAppDispatch } from '../../store/hooks';
import { reloadAccount, signOut } from '../../store/session.thunks';
import { BusinessFields } from './BusinessFields';
import { ReceivedInvitations } from './ReceivedInvitations';
import { useSetupForm } from './useSetupForm';

export function SetupScreen({ navigation }: ScreenProps<'Setup'>): ReactNode {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const form = useSetupForm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [checkMembership, isChecking] = useAction(() => dispatch(reloadAccount()));
  const [signOutUser] = useAction(() => dispatch(signOut()));

  return (
    <FormScreen
      variant="tab"
      title={t('setup.title')}
      subtitle={t('setup.subtitle', { dayCount: TRIAL_DAY_COUNT })}
      actions={
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      form={form}
      submitButton={{ label: t('setup.submit') }}
    >
      {account?.isDeactivated && (
        <Banner
          tone="warning"
          icon={UserX}
          message={t('errors.member_inactive')}
          action={{ label: t('common.retry'), isLoading: isChecking, onPress: checkMembership }}
        />
      )}
      <ReceivedInvitations />
      <TextField
        control={form.control}
        name="ownerName"
        label={t('setup.ownerName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormProvider {...form}>
        <BusinessFields />
      </FormProvider>
      <TextField
        control={form.control}
        name="invoicePrefix"
        label={t('setup.invoicePrefix')}
        hint={t('setup.invoicePrefixHint')}
        placeholder="ABC"
        maxLength={3}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('settings.sections.account')}
          subtitle={account?.email}
          onClose={() => setIsMenuOpen(false)}
          items={[
            { icon: LogOut, tone: 'neutral', title: t('auth.signOut'), onPress: signOutUser },
            {
              icon: Trash,
              tone: 'danger',
              title: t('settings.deletion.title'),
              onPress: () => navigation.navigate('AccountDeletion'),
            },
          ]}
        />
      )}
    </FormScreen>
  );
}
