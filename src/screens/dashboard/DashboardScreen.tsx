import type { ReactNode } from 'react';
import { Screen, ScreenContent } from '../../components/layout';
import { formatDay } from '../../i18n/format';
import { useRequestSync } from '../../store/hooks';
import { useShop } from '../../store/shopContext';
import { TrialBanner } from '../subscription/components/TrialBanner';
import { SyncButton } from '../sync/components/SyncButton';

export function DashboardScreen(): ReactNode {
  const { business, today } = useShop();
  return (
    <Screen
      variant="tab"
      title={business.name}
      subtitle={formatDay(today, 'd MMMM EEEE')}
      actions={<SyncButton />}
    >
      <ScreenContent onRefresh={useRequestSync()}>
        <TrialBanner />
      </ScreenContent>
    </Screen>
  );
}
