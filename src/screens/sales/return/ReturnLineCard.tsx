import type { ReactNode } from 'react';
import { Button, Card, Column, Row, Text } from '../../../components/common';
import { QuantityField, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAmount, formatQuantity, joinParts } from '../../../i18n/format';
import type { ReturnableLine, ReturnFormValues } from './returnForm.model';

interface ReturnLineCardProps {
  form: ValidatedForm<ReturnFormValues>;
  line: ReturnableLine;
}

/** What `line` was sold for, with the input for how much of it comes back. */
export function ReturnLineCard({ form, line }: ReturnLineCardProps): ReactNode {
  const fieldName = `qtyByLineId.${line.id}` as const;
  const name = line.description;

  function chooseWholeLine(): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue(fieldName, formatQuantity(line.returnableQty), options);
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="metadata">
            {joinParts(
              t('sales.return.soldQty', { quantity: formatQuantity(line.qty) }),
              line.returnedQty > 0 &&
                t('sales.return.returnedQty', { quantity: formatQuantity(line.returnedQty) }),
            )}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="rowTitle" isNumeric>
            {formatAmount(line.gross)}
          </Text>
          {line.discount > 0 && <Text variant="metadata">{t('sales.return.discounted')}</Text>}
        </Column>
      </Row>
      <QuantityField
        control={form.control}
        name={fieldName}
        label={t('sales.return.qty')}
        aria-label={`${name}: ${t('sales.return.qty')}`}
        returnKeyType="done"
        trailing={
          <Button
            variant="text"
            size="compact"
            label={t('common.all')}
            accessibleLabel={`${name}: ${t('common.all')}`}
            onPress={chooseWholeLine}
          />
        }
      />
    </Card>
  );
}
