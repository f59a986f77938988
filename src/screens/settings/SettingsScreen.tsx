import Constants from 'expo-constants';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { Text } from '../../components/common';
import { Screen, ScreenContent } from '../../components/layout';
import { ListRow, ListSection } from '../../components/list';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useServices } from '../../store/hooks';
import { useShop } from '../../store/shopContext';
import { AccountSection } from './components/AccountSection';
import { AppearanceSection } from './components/AppearanceSection';
import { ShopSection } from './components/ShopSection';
import { useSignOut } from './useSignOut';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { hasPermission } = useShop();
  const { extraSettings } = useServices();
  const signOut = useSignOut();

  return (
    <Screen title={t('navigation.Settings')}>
      <ScreenContent>
        <AccountSection />
        <AppearanceSection />
        {hasPermission('manageBusiness') && <ShopSection />}
        {hasPermission('exportData') && (
          <ListSection title={t('settings.sections.data')}>
            <ListRow
              icon={Download}
              tone="info"
              title={t('settings.import')}
              subtitle={t('settings.importHint')}
              isWriteAction
              onPress={() => navigation.navigate('Import')}
            />
            <ListRow
              icon={Upload}
              tone="info"
              title={t('settings.export')}
              subtitle={t('settings.exportHint')}
              onPress={() => navigation.navigate('Export')}
            />
          </ListSection>
        )}
        <ListSection title={t('settings.sections.session')}>
          <ListRow
            icon={LogOut}
            tone="neutral"
            title={t('auth.signOut')}
            trailing={null}
            onPress={signOut}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </ListSection>
        <Text variant="metadata" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
        {extraSettings}
      </ScreenContent>
    </Screen>
  );
}
