import type { LineInput } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useToast } from '../../../components/feedback';
import { t } from '../../../i18n';
import { useSaveMutations } from '../../../store/hooks';
import type { LineDraft } from '../../lines/lineForm.model';
import { LineFormSheet } from '../../lines/LineFormSheet';
import { useNegativeStockWarning } from '../../stock/useNegativeStockWarning';
import { useConfirmedSave } from '../../useConfirmedSave';
import type { OrderSheetProps } from '../orderProps';
import { toLineMutation } from './workOrderLine.model';

/** Adds, changes or removes one line of `order`. */
export function WorkOrderLineSheet({
  order,
  draft,
  onClose,
}: OrderSheetProps & { draft: LineDraft }): ReactNode {
  const { id, stockItemId, description = '' } = draft;
  const saveMutations = useSaveMutations();
  const confirmAndSave = useConfirmedSave();
  const confirmDeductions = useNegativeStockWarning();
  const showToast = useToast();

  async function saveLine(line: LineInput): Promise<void | false> {
    const deductedQty = order.lines.find((storedLine) => storedLine.id === id)?.qty ?? 0;
    if (!(await confirmDeductions([{ stockItemId, qty: line.qty - deductedQty }]))) return false;
    await saveMutations(toLineMutation(order.id, draft, line));
    showToast(t('common.saved'));
  }

  function removeLine(lineId: string): void {
    confirmAndSave({
      title: t('workOrders.lines.removal.title', { description }),
      message: t(`workOrders.lines.removal.${stockItemId ? 'restockMessage' : 'message'}`),
      confirmLabel: t('workOrders.lines.removal.action'),
      draft: { name: 'removeWorkOrderLine', input: { id: lineId } },
      successMessage: t('workOrders.lines.removal.done'),
      onSaved: onClose,
    });
  }

  return (
    <LineFormSheet
      draft={draft}
      title={stockItemId && !id ? t('workOrders.lines.stockPart') : undefined}
      onSubmit={saveLine}
      onRemove={id ? () => removeLine(id) : undefined}
      onClose={onClose}
    />
  );
}
