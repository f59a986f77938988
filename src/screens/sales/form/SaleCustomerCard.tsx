import type { Customer } from '@tezgah/domain';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, Row } from '../../../components/common';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import { formatPhone } from '../../../i18n/format';
import { SPACING } from '../../../theme';
import { appendBreakdown } from '../../accounts/account.view';
import { useAccountBalance } from '../../accounts/useAccountBalance';
import { getBalanceBadge } from '../../customers/customer.view';

interface SaleCustomerCardProps {
  customer: Customer | null;
  onChoose: () => void;
  onRemove: () => void;
}

function CustomerRow({
  customer,
  onPress,
}: {
  customer: Customer;
  onPress: () => void;
}): ReactNode {
  const account = useAccountBalance(customer);
  const subtitle = getBalanceBadge(account.balance)?.label ?? formatPhone(customer.phone);
  return (
    <ListRow
      icon={User}
      title={customer.name}
      subtitle={appendBreakdown(subtitle, account)}
      trailing={null}
      onPress={onPress}
    />
  );
}

export function SaleCustomerCard({
  customer,
  onChoose,
  onRemove,
}: SaleCustomerCardProps): ReactNode {
  if (!customer) {
    return (
      <Card isFlush>
        <ListRow icon={UserPlus} title={t('sales.form.chooseCustomer')} onPress={onChoose} />
      </Card>
    );
  }
  return (
    <Card isFlush>
      <Row style={styles.row}>
        <Column isFlexible>
          <CustomerRow customer={customer} onPress={onChoose} />
        </Column>
        <IconButton
          variant="plain"
          icon={X}
          label={t('sales.form.removeCustomer')}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

// The margin offsets the remove button's padding, which aligns its icon with a row's chevron.
const styles = StyleSheet.create({ row: { marginRight: -SPACING.md } });
