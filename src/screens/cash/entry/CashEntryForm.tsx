import {
  CASH_DIRECTIONS,
  getExpenseLimit,
  type CashCategory,
  type CashDirection,
} from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField, ChipField, FormScreen, TileSelector } from '../../../components/forms';
import { QueryScreen } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatCashCategory } from '../../../i18n/format';
import { useCashCategoriesQuery } from '../../../store/endpoints/cash.endpoints';
import { useShop } from '../../../store/shopContext';
import { EntryNoteField } from '../../entries/EntryNoteField';
import { PaymentMethodField } from '../../payments/PaymentMethodField';
import { filterByDirection } from '../categories/cashCategory.model';
import { formatExpenseLimit, type CashEntryDraft } from './cashEntryForm.model';
import { useCashEntryForm } from './useCashEntryForm';

interface CashEntryFormProps {
  draft: CashEntryDraft;
  /** Shown above the inputs. */
  header?: ReactNode;
  onSaved: () => void;
}

function LoadedCashEntryForm({
  draft,
  categories,
  header,
  onSaved,
}: CashEntryFormProps & { categories: CashCategory[] }): ReactNode {
  const { member, business } = useShop();
  const expenseLimit = getExpenseLimit(member, business);
  const form = useCashEntryForm({ draft, categories, expenseLimit, onSaved });
  const { control } = form;
  const direction = useWatch({ control, name: 'direction' });
  const categoryIdByDirection = useWatch({ control, name: 'categoryIdByDirection' });
  const category = categories.find(({ id }) => id === categoryIdByDirection[direction]);
  const isLimited = direction === 'out' && expenseLimit !== null;

  // The expense limit applies to one direction only, so its error must not outlast a change.
  function selectDirection(value: CashDirection): void {
    form.setValue('direction', value);
    form.clearErrors('amount');
  }

  return (
    <FormScreen title={t(`cash.entry.add.${direction}`)} form={form}>
      {header}
      <TileSelector
        value={direction}
        onChange={selectDirection}
        options={CASH_DIRECTIONS.map((value) => ({ value, label: t(`cash.directions.${value}`) }))}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('accounts.amount')}
        hint={isLimited ? formatExpenseLimit(expenseLimit) : undefined}
        returnKeyType="done"
        autoFocus={!draft.amount}
      />
      <ChipField
        key={direction}
        control={control}
        name={`categoryIdByDirection.${direction}`}
        label={t('cash.entry.category')}
        options={filterByDirection(categories, direction).map(({ id, name }) => ({
          value: id,
          label: formatCashCategory(name),
        }))}
        hint={category && t(`cash.kindHints.${category.kind}`)}
        isWrapping
      />
      <PaymentMethodField control={control} name="method" label={t('common.paymentMethod')} />
      <EntryNoteField form={form} name="note" />
    </FormScreen>
  );
}

/** The form of an income or expense, as a whole screen. */
export function CashEntryForm(props: CashEntryFormProps): ReactNode {
  return (
    <QueryScreen
      query={useCashCategoriesQuery()}
      variant="form"
      title={t(`cash.entry.add.${props.draft.direction}`)}
    >
      {(categories) => <LoadedCashEntryForm categories={categories} {...props} />}
    </QueryScreen>
  );
}
