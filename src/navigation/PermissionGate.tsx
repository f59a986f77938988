import type { Permission } from '@tezgah/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../components/feedback';
import { Screen } from '../components/layout';
import { t } from '../i18n';
import { useShop } from '../store/shopContext';

export function PermissionGate({
  permission,
  children,
}: {
  permission: Permission;
  children: ReactNode;
}): ReactNode {
  const { business, hasPermission } = useShop();
  if (hasPermission(permission)) return children;
  return (
    <Screen title={business.name}>
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('common.notAllowed.title')}
        message={t('common.notAllowed.message')}
      />
    </Screen>
  );
}
