import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button, Column, Divider, Row, Text, ValueRow } from '../../components/common';
import { t } from '../../i18n';
import { toTotalsView, type PricedLine } from './line.view';

interface DocumentTotalsProps {
  lines: readonly PricedLine[];
  /** Makes the discount a button, which is also shown while there is no discount. */
  onEditDiscount?: () => void;
}

function DiscountRow({
  discount,
  onEdit,
}: {
  discount: string | null;
  onEdit?: () => void;
}): ReactNode {
  const label = t('lines.discount.title');
  if (!onEdit) return discount === null ? null : <ValueRow label={label} value={discount} />;
  return (
    <Row justify="space-between">
      <Text color="textSecondary">{label}</Text>
      <Button
        variant="text"
        size="inline"
        icon={discount ? Pencil : undefined}
        label={discount ?? t('common.add')}
        accessibleLabel={discount ? `${label}: ${discount}` : t('lines.discount.add')}
        onPress={onEdit}
        isWriteAction
      />
    </Row>
  );
}

/** The rows from a document's subtotal to its total, for use inside a card. */
export function DocumentTotals({ lines, onEditDiscount }: DocumentTotalsProps): ReactNode {
  const { subtotal, discount, addedVat, total, includedVat } = toTotalsView(lines);
  return (
    <Column gap="sm">
      <ValueRow {...subtotal} />
      <DiscountRow discount={discount} onEdit={onEditDiscount} />
      {addedVat.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      <Divider />
      <Column>
        <ValueRow label={t('lines.total')} value={total} isEmphasized />
        {includedVat.map(({ label, value }) => (
          <Text key={label} variant="metadata" align="right" isNumeric>
            {`${label}: ${value}`}
          </Text>
        ))}
      </Column>
    </Column>
  );
}
