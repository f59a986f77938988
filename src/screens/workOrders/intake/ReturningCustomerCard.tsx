import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import {
  Avatar,
  Badge,
  Card,
  Column,
  DividedList,
  Divider,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../components/common';
import { ListRow } from '../../../components/list';
import type { ReturningCustomer } from '../../../database/queries/workOrderIntake.queries';
import { t } from '../../../i18n';
import { formatPhone, joinParts } from '../../../i18n/format';
import { useShop } from '../../../store/shopContext';
import { SPACING } from '../../../theme';
import { formatBalanceBreakdown } from '../../accounts/account.view';
import { getBalanceBadge } from '../../customers/customer.view';
import { getStatusBadge } from '../workOrder.view';
import { formatLastOrder, toPastOrderRow } from './returningCustomer.view';

function PastOrders({ customer }: { customer: ReturningCustomer }): ReactNode {
  const { today } = useShop();
  const [isExpanded, setIsExpanded] = useState(false);
  const { orderCount, recentOrders } = customer;
  const [lastOrder] = recentOrders;
  const title = <Text weight="semibold">{t('intake.pastOrderCount', { orderCount })}</Text>;
  if (!lastOrder) return title;

  return (
    <Column gap="md">
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={SPACING.sm}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row>
          <Column isFlexible>
            {title}
            <Text variant="metadata" numberOfLines={1}>
              {formatLastOrder(lastOrder, today)}
            </Text>
          </Column>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
        </Row>
      </Touchable>
      {isExpanded && (
        <Column>
          <Divider />
          <DividedList>
            {recentOrders.map((order) => (
              <ListRow
                key={order.id}
                trailing={<Badge {...getStatusBadge(order.status)} />}
                {...toPastOrderRow(order, today)}
              />
            ))}
          </DividedList>
        </Column>
      )}
    </Column>
  );
}

interface ReturningCustomerCardProps {
  customer: ReturningCustomer;
  isSelected: boolean;
  onSelect: (customer: ReturningCustomer) => void;
}

/** A customer that the lookup found. The selected one also shows their past orders. */
export function ReturningCustomerCard({
  customer,
  isSelected,
  onSelect,
}: ReturningCustomerCardProps): ReactNode {
  const { name, phone, balance, orderCount } = customer;
  const balanceBadge = getBalanceBadge(balance);
  const breakdown = formatBalanceBreakdown(customer);
  return (
    <Card tone={isSelected ? 'success' : undefined}>
      <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(customer)}>
        <Row gap="md">
          <Avatar name={name} tone="success" />
          <Column isFlexible>
            <Row justify="space-between" gap="xs" isWrapping>
              <Text variant="label" color="success">
                {t('intake.returningCustomer')}
              </Text>
              {balanceBadge && <Badge {...balanceBadge} />}
            </Row>
            <Text variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="metadata">
              {joinParts(
                formatPhone(phone),
                !isSelected && t('intake.pastOrderCount', { orderCount }),
              )}
            </Text>
          </Column>
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'success' : 'textMuted'}
          />
        </Row>
      </Touchable>
      {breakdown ? <Text weight="semibold">{breakdown}</Text> : null}
      {isSelected && (
        <>
          <Divider />
          <PastOrders customer={customer} />
        </>
      )}
    </Card>
  );
}
