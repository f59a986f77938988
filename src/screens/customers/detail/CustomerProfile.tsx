import { useNavigation } from '@react-navigation/native';
import { toShopDay, type Customer } from '@tezgah/domain';
import FileText from 'lucide-react-native/icons/file-text';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Card, CardHeader, Text, ValueRow } from '../../../components/common';
import { ScreenContent } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatDay, formatPhone } from '../../../i18n/format';
import { listBillingDetails } from '../customer.view';

interface CustomerProfileProps {
  customer: Customer;
  header: ReactNode;
}

/** A customer's contact and invoice details, under `header`. */
export function CustomerProfile({ customer, header }: CustomerProfileProps): ReactNode {
  const navigation = useNavigation();
  const billingDetails = listBillingDetails(customer);
  const editAction = {
    label: t('common.edit'),
    isWriteAction: true,
    onPress: () => navigation.navigate('CustomerForm', { id: customer.id }),
  };

  return (
    <ScreenContent>
      {header}
      <Card>
        <CardHeader icon={User} title={t('customers.customer')} action={editAction} />
        <ValueRow label={t('customers.profile.name')} value={customer.name} />
        <ValueRow label={t('customers.form.phone')} value={formatPhone(customer.phone)} />
        <ValueRow
          label={t('customers.profile.createdAt')}
          value={formatDay(toShopDay(customer.createdAt))}
        />
        {customer.note ? <ValueRow label={t('common.note')} value={customer.note} /> : null}
      </Card>
      <Card>
        <CardHeader icon={FileText} title={t('customers.profile.billing')} />
        {billingDetails.map((detail) => (
          <ValueRow key={detail.label} {...detail} />
        ))}
        {billingDetails.length === 0 && (
          <Text color="textMuted">{t('customers.profile.noBilling')}</Text>
        )}
      </Card>
    </ScreenContent>
  );
}
