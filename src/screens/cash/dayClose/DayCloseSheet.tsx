import type { DayClose } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { ValueRow } from '../../../components/common';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { EntrySheet } from '../../entries/EntrySheet';
import { toCountResultView } from './dayClose.view';

interface DayCloseSheetProps {
  dayClose: DayClose;
  onClose: () => void;
}

export function DayCloseSheet({ dayClose, onClose }: DayCloseSheetProps): ReactNode {
  const { label, tone } = toCountResultView(dayClose);
  return (
    <EntrySheet title={t('cash.dayClose.title')} entry={dayClose} onClose={onClose}>
      <ValueRow
        label={t('cash.dayClose.expectedCash')}
        value={formatAmount(dayClose.expectedCash)}
      />
      <ValueRow label={t('cash.dayClose.countedCash')} value={formatAmount(dayClose.countedCash)} />
      <ValueRow label={t('cash.dayClose.result')} value={label} color={tone} isEmphasized />
    </EntrySheet>
  );
}
