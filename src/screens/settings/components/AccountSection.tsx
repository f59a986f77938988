import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { ListRow, ListSection } from '../../../components/list';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';
import { ProfileSheet } from './ProfileSheet';

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const { account, member } = useShop();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListSection title={t('settings.sections.account')}>
        <ListRow
          icon={User}
          title={member.name}
          subtitle={account.email}
          isWriteAction
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon={KeyRound}
          title={t(account.hasPassword ? 'settings.password.change' : 'settings.password.set')}
          onPress={() => navigation.navigate('PasswordSettings')}
        />
      </ListSection>
      {isSheetOpen && <ProfileSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
