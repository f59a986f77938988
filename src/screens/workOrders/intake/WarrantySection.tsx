import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Card, CardHeader } from '../../../components/common';
import { SwitchRow } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatDay, formatDocumentNumber, joinParts } from '../../../i18n/format';
import { useWarrantedOrdersQuery } from '../../../store/endpoints/workOrder.endpoints';
import { useShop } from '../../../store/shopContext';
import type { IntakeFormValues } from './intake.model';

/** Shows the device's repairs that are under warranty, and links the new order to one of them. */
export function WarrantySection({ deviceId }: { deviceId: string }): ReactNode {
  const { today } = useShop();
  const { control } = useFormContext<IntakeFormValues>();
  const { field } = useController({ control, name: 'warrantyOf' });
  const { currentData: orders = [] } = useWarrantedOrdersQuery({ deviceId, today });
  if (orders.length === 0) return null;

  return (
    <Card tone="accent" gap="sm">
      <CardHeader icon={ShieldCheck} title={t('warranty.covered')} />
      {orders.map(({ id, number, fault, warrantyEndDate }) => (
        <SwitchRow
          key={id}
          label={joinParts(t('warranty.openOrder'), formatDocumentNumber(number))}
          hint={joinParts(fault, t('warranty.until', { day: formatDay(warrantyEndDate) }))}
          value={field.value?.id === id}
          onChange={(isLinked) => field.onChange(isLinked ? { id, deviceId } : null)}
        />
      ))}
    </Card>
  );
}
