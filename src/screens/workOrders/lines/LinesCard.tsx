import {
  isOpenStatus,
  resolveTotalDiscount,
  toPartLine,
  toQuantity,
  type Discount,
  type StockItem,
} from '@tezgah/domain';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Card, CardHeader, Text } from '../../../components/common';
import { useToast } from '../../../components/feedback';
import { t } from '../../../i18n';
import { formatError } from '../../../i18n/format';
import { useLiveInvoiceQuery } from '../../../store/endpoints/invoice.endpoints';
import { useSaveMutations } from '../../../store/hooks';
import { DiscountSheet } from '../../lines/DiscountSheet';
import { DocumentLines } from '../../lines/DocumentLines';
import type { LineDraft } from '../../lines/lineForm.model';
import { StockItemSearchSheet } from '../../stock/components/StockItemSearchSheet';
import { StockScannerSheet } from '../../stock/components/StockScannerSheet';
import type { OrderProps } from '../orderProps';
import { AddLineMenu } from './AddLineMenu';
import { WorkOrderLineSheet } from './WorkOrderLineSheet';

type SheetState =
  { name: 'menu' | 'search' | 'scanner' | 'discount' } | { name: 'line'; draft: LineDraft };

interface ActiveSheetProps extends OrderProps {
  sheet: SheetState;
  onChange: (sheet: SheetState | null) => void;
}

function ActiveSheet({ order, sheet, onChange }: ActiveSheetProps): ReactNode {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const closeSheet = (): void => onChange(null);
  const enterLine = (draft: LineDraft): void => onChange({ name: 'line', draft });
  const enterStockPart = (item: StockItem): void => enterLine(toPartLine(item, toQuantity(1)));

  async function saveDiscount(enteredDiscount: Discount | null): Promise<void> {
    const discount = resolveTotalDiscount(enteredDiscount, order.lines);
    await saveMutations({ name: 'setWorkOrderDiscount', input: { id: order.id, discount } });
    showToast(t('common.saved'));
  }

  switch (sheet.name) {
    case 'menu':
      return (
        <AddLineMenu
          onSearchStock={() => onChange({ name: 'search' })}
          onScanStock={() => onChange({ name: 'scanner' })}
          onEnterLine={enterLine}
          onClose={closeSheet}
        />
      );
    case 'search':
      return <StockItemSearchSheet onSelect={enterStockPart} onClose={closeSheet} />;
    case 'scanner':
      return <StockScannerSheet onSelect={enterStockPart} onClose={closeSheet} />;
    case 'line':
      return <WorkOrderLineSheet order={order} draft={sheet.draft} onClose={closeSheet} />;
    case 'discount':
      return (
        <DiscountSheet
          lines={order.lines}
          discount={order.discount}
          onSubmit={saveDiscount}
          onClose={closeSheet}
        />
      );
  }
}

export function LinesCard({ order }: OrderProps): ReactNode {
  const { lines } = order;
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const { data: invoice } = useLiveInvoiceQuery(order.id);
  const isOpen = isOpenStatus(order.status);
  const isEditable = isOpen && !invoice;
  if (!isEditable && lines.length === 0) return null;

  const addAction = {
    icon: Plus,
    label: t('common.add'),
    accessibleLabel: t('workOrders.lines.add'),
    isWriteAction: true,
    onPress: () => setSheet({ name: 'menu' }),
  };
  return (
    <Card gap="sm">
      <CardHeader
        icon={Package}
        title={t('workOrders.lines.title')}
        action={isEditable ? addAction : undefined}
      />
      {lines.length === 0 ? (
        <Text color="textMuted">{t('workOrders.lines.empty')}</Text>
      ) : (
        <DocumentLines
          lines={lines}
          onEditLine={isEditable ? (draft) => setSheet({ name: 'line', draft }) : undefined}
          onEditDiscount={isEditable ? () => setSheet({ name: 'discount' }) : undefined}
        />
      )}
      {isOpen && invoice && <Text variant="metadata">{formatError('order_invoiced')}</Text>}
      {sheet && <ActiveSheet order={order} sheet={sheet} onChange={setSheet} />}
    </Card>
  );
}
