import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ValueRow } from '../../../components/common';
import type { StockMoveRow } from '../../../database/queries/stockMove.queries';
import { t } from '../../../i18n';
import { formatAmount, joinParts } from '../../../i18n/format';
import { EntrySheet } from '../../entries/EntrySheet';
import { useConfirmedSave } from '../../useConfirmedSave';
import { formatSignedUnits } from '../stockItem.view';
import { formatStockMoveTitle, formatVoidOutcome } from './stockMove.view';

interface StockMoveSheetProps {
  move: StockMoveRow;
  currentQty: number;
  onClose: () => void;
}

/** A purchase or an adjustment, with who added it. A purchase can be voided here. */
export function StockMoveSheet({ move, currentQty, onClose }: StockMoveSheetProps): ReactNode {
  const { payment } = move;
  const navigation = useNavigation();
  const confirmAndSave = useConfirmedSave();
  const isPurchase = move.reason === 'purchase' && move.reversalOfId === null;
  const cashBoxLink = {
    label: t('stock.moves.openCashBox'),
    onPress: () => navigation.navigate('CashBox'),
  };

  function voidPurchase(): void {
    confirmAndSave({
      title: t('stock.voiding.title'),
      message: formatVoidOutcome(move, currentQty),
      confirmLabel: t('stock.voiding.action'),
      draft: { name: 'voidPurchase', input: { id: move.id } },
      successMessage: t('stock.voiding.done'),
    });
  }

  return (
    <EntrySheet
      title={formatStockMoveTitle(move)}
      entry={move}
      isVoided={move.reversalId !== null}
      linkAction={payment ? cashBoxLink : undefined}
      voidAction={
        isPurchase ? { label: t('stock.voiding.action'), onPress: voidPurchase } : undefined
      }
      onClose={onClose}
    >
      <ValueRow
        label={t('stock.moves.quantity')}
        value={formatSignedUnits(move.delta)}
        isEmphasized
      />
      {payment && (
        <ValueRow
          label={t('stock.moves.paid')}
          value={joinParts(formatAmount(payment.amount), t(`common.payMethods.${payment.method}`))}
        />
      )}
    </EntrySheet>
  );
}
