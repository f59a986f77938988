import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '../../../api/types';
import { Button, Icon, Text } from '../../../components/common';
import { ListRow, ListSection } from '../../../components/list';
import { t } from '../../../i18n';
import { toPlanView } from '../subscription.view';
import { usePlanPurchase } from '../usePlanPurchase';

export function PlanOffer({ plans }: { plans: Schemas['Plan'][] }): ReactNode {
  const [planId, setPlanId] = useState(plans[0]?.id ?? '');
  const { buyPlan, isBuying } = usePlanPurchase();
  return (
    <>
      <ListSection title={t('subscription.plans')}>
        {plans.map((plan) => (
          <ListRow
            key={plan.id}
            isSelected={plan.id === planId}
            trailing={
              plan.id === planId ? (
                <Icon icon={CircleCheck} color="accent" />
              ) : (
                <Icon icon={Circle} color="inputBorder" />
              )
            }
            onPress={() => setPlanId(plan.id)}
            {...toPlanView(plan)}
          />
        ))}
      </ListSection>
      <Text variant="metadata">{t('subscription.planTerms')}</Text>
      <Button label={t('subscription.buy')} isLoading={isBuying} onPress={() => buyPlan(planId)} />
    </>
  );
}
