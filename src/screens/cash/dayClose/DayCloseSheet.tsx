import type { CashMove, DayClose } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { Text, ValueRow } from '../../../components/common';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { EntrySheet } from '../../entries/EntrySheet';
import { isDifferenceCorrected, toCountResultView } from './dayClose.view';

interface DayCloseSheetProps {
  dayClose: DayClose;
  /** The count difference by which the sheet was opened. */
  move?: CashMove;
  onClose: () => void;
}

export function DayCloseSheet({ dayClose, move, onClose }: DayCloseSheetProps): ReactNode {
  const { label, tone } = toCountResultView(dayClose);
  return (
    <EntrySheet title={t('cash.dayClose.title')} entry={dayClose} onClose={onClose}>
      <ValueRow
        label={t('cash.dayClose.expectedCash')}
        value={formatAmount(dayClose.expectedCash)}
      />
      <ValueRow label={t('cash.dayClose.countedCash')} value={formatAmount(dayClose.countedCash)} />
      <ValueRow label={t('cash.dayClose.result')} value={label} color={tone} isEmphasized />
      {move && isDifferenceCorrected(dayClose, move) && (
        <Text variant="metadata">{t('cash.dayClose.correctionNotice')}</Text>
      )}
    </EntrySheet>
  );
}
