import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/common';
import { t } from '../../../i18n';
import { useSyncView } from '../useSyncView';

/** Opens the Sync screen. Its badge shows the length of the queue. */
export function SyncButton(): ReactNode {
  const navigation = useNavigation();
  const { icon, title, condition, queueLength } = useSyncView();
  return (
    <IconButton
      icon={icon}
      label={`${t('navigation.Sync')}: ${title}`}
      badgeCount={queueLength}
      badgeColor={condition === 'rejected' ? 'danger' : 'primary'}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
