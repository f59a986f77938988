import type { CashMove, LedgerEntry } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { formatAmount } from '../../i18n/format';
import { useConfirmedSave } from '../useConfirmedSave';
import { EntrySheet } from './EntrySheet';

interface ManualEntrySheetProps {
  title: string;
  entry: (LedgerEntry | CashMove) & { isVoided: boolean };
  voidMutationName: 'voidLedgerEntry' | 'voidCashEntry';
  onClose: () => void;
  children: ReactNode;
}

/** The `EntrySheet` of an entry that a member typed, or of its reversal. */
export function ManualEntrySheet({
  entry,
  voidMutationName,
  ...sheetProps
}: ManualEntrySheetProps): ReactNode {
  const confirmAndSave = useConfirmedSave();
  const label = t('accounts.void.action');

  function voidEntry(): void {
    confirmAndSave({
      title: t('accounts.void.title', { amount: formatAmount(Math.abs(entry.amount)) }),
      message: t('accounts.void.message'),
      confirmLabel: label,
      draft: { name: voidMutationName, input: { id: entry.id } },
      successMessage: t('accounts.void.done'),
    });
  }

  return (
    <EntrySheet
      entry={entry}
      isVoided={entry.isVoided}
      voidAction={entry.reversalOfId ? undefined : { label, onPress: voidEntry }}
      {...sheetProps}
    />
  );
}
