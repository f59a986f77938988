import type { Customer } from '@tezgah/domain';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField, FormSheet, SwitchField, TileField } from '../../../components/forms';
import { t } from '../../../i18n';
import { EntryNoteField } from '../../entries/EntryNoteField';
import { formatAccountLine } from '../account.view';
import { useAccountBalance } from '../useAccountBalance';
import { useLedgerEntryForm } from './useLedgerEntryForm';

interface LedgerEntryFormSheetProps {
  customer: Customer;
  /** The initial state of the opening balance switch. */
  isOpeningBalance: boolean;
  onClose: () => void;
}

/** Adds a debit or credit that moves no money. */
export function LedgerEntryFormSheet({
  customer,
  isOpeningBalance,
  onClose,
}: LedgerEntryFormSheetProps): ReactNode {
  const form = useLedgerEntryForm({ customerId: customer.id, isOpeningBalance, onSaved: onClose });
  const account = useAccountBalance(customer);
  const { control } = form;
  const side = useWatch({ control, name: 'side' });
  return (
    <FormSheet
      title={t('accounts.manualEntry.title')}
      subtitle={formatAccountLine(customer.name, account)}
      form={form}
      onClose={onClose}
    >
      <TileField
        control={control}
        name="side"
        options={[
          { value: 'debit', label: t('accounts.manualEntry.debit'), icon: CirclePlus },
          { value: 'credit', label: t('accounts.manualEntry.credit'), icon: CircleMinus },
        ]}
        hint={t(`accounts.manualEntry.hints.${side}`)}
      />
      <AmountField control={control} name="amount" label={t('accounts.amount')} />
      <EntryNoteField form={form} name="note" />
      <SwitchField
        control={control}
        name="isOpeningBalance"
        label={t('accounts.entries.openingBalance')}
        hint={t('accounts.manualEntry.hints.openingBalance')}
      />
    </FormSheet>
  );
}
