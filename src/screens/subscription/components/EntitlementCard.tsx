import type { ReactNode } from 'react';
import { Badge, Card, ProgressBar, Row, Text } from '../../../components/common';
import { useShop } from '../../../store/shopContext';
import { toEntitlementView } from '../subscription.view';

export function EntitlementCard(): ReactNode {
  const { badge, headline, description, trialShare } = toEntitlementView(useShop().entitlement);
  return (
    <Card>
      <Row>
        <Text variant="figure" isFlexible>
          {headline}
        </Text>
        <Badge {...badge} />
      </Row>
      {trialShare !== null && <ProgressBar value={trialShare} />}
      <Text color="textSecondary">{description}</Text>
    </Card>
  );
}
