import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Button } from '../../components/common';
import { Banner, QueryContent } from '../../components/feedback';
import { Screen, ScreenContent } from '../../components/layout';
import { t } from '../../i18n';
import { useEntitlementQuery, usePlansQuery } from '../../store/endpoints/membership.endpoints';
import { useShop } from '../../store/shopContext';
import { EntitlementCard } from './components/EntitlementCard';
import { PendingOrderCard } from './components/PendingOrderCard';
import { PlanOffer } from './components/PlanOffer';
import { usePlanPurchase } from './usePlanPurchase';

function PurchaseSection(): ReactNode {
  const pendingOrder = useEntitlementQuery().data?.pendingOrder;
  const { restorePurchase, isRestoring } = usePlanPurchase();
  return (
    <>
      {pendingOrder && <PendingOrderCard order={pendingOrder} />}
      <QueryContent query={usePlansQuery()}>{(plans) => <PlanOffer plans={plans} />}</QueryContent>
      <Button
        variant="text"
        label={t('subscription.restore')}
        isLoading={isRestoring}
        onPress={restorePurchase}
      />
    </>
  );
}

export function SubscriptionScreen(): ReactNode {
  const { business, hasPermission } = useShop();
  return (
    <Screen title={t('navigation.Subscription')} subtitle={business.name}>
      <ScreenContent>
        <EntitlementCard />
        {hasPermission('buyPlan') ? (
          <PurchaseSection />
        ) : (
          <Banner tone="info" icon={Info} message={t('subscription.ownerOnly')} />
        )}
      </ScreenContent>
    </Screen>
  );
}
