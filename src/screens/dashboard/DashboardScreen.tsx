import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/common';
import { QueryContent } from '../../components/feedback';
import { AccentGlow, Screen, ScreenContent } from '../../components/layout';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import type { TabScreenProps } from '../../routes';
import { useDashboardQuery } from '../../store/endpoints/dashboard.endpoints';
import { useRequestSync } from '../../store/hooks';
import { useShop } from '../../store/shopContext';
import { PendingCommandBanners } from '../assistant/components/PendingCommandBanners';
import { TrialBanner } from '../subscription/components/TrialBanner';
import { SyncButton } from '../sync/components/SyncButton';
import { AttentionCard } from './components/AttentionCard';
import { FigureGrid } from './components/FigureGrid';
import { FirstStepsCard } from './components/FirstStepsCard';
import { OpenOrdersCard } from './components/OpenOrdersCard';
import { QuickActions } from './components/QuickActions';
import { shouldShowFirstSteps } from './dashboard.view';

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactNode {
  const { business, today } = useShop();
  const dashboardQuery = useDashboardQuery(today);
  const requestSync = useRequestSync();
  return (
    <>
      <AccentGlow />
      <Screen
        variant="tab"
        title={business.name}
        subtitle={formatDay(today, t('dashboard.datePattern'))}
        actions={
          <>
            <IconButton
              icon={Search}
              label={t('dashboard.search.title')}
              onPress={() => navigation.navigate('Search')}
            />
            <SyncButton />
          </>
        }
      >
        <ScreenContent onRefresh={requestSync}>
          <TrialBanner />
          <PendingCommandBanners />
          <QueryContent query={dashboardQuery}>
            {(dashboard) => (
              <>
                <FigureGrid dashboard={dashboard} />
                <OpenOrdersCard counts={dashboard.orderCounts} />
                <AttentionCard dashboard={dashboard} />
                {shouldShowFirstSteps(dashboard.isStepDone, business, today) && (
                  <FirstStepsCard isStepDone={dashboard.isStepDone} />
                )}
              </>
            )}
          </QueryContent>
        </ScreenContent>
        <QuickActions />
      </Screen>
    </>
  );
}
