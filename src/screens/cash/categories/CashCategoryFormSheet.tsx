import { CASH_ENTRY_KINDS, type CashCategory } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipField, FormSheet, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import { useCashCategoryForm } from './useCashCategoryForm';

interface CashCategoryFormSheetProps {
  /** The existing categories. */
  categories: CashCategory[];
  onClose: () => void;
}

export function CashCategoryFormSheet({
  categories,
  onClose,
}: CashCategoryFormSheetProps): ReactNode {
  const form = useCashCategoryForm(categories, onClose);
  const { control } = form;
  const selectedKind = useWatch({ control, name: 'kind' });
  return (
    <FormSheet title={t('cash.categoryForm.title')} form={form} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('cash.categoryForm.name')}
        returnKeyType="done"
      />
      <ChipField
        control={control}
        name="kind"
        label={t('cash.categoryForm.kind')}
        options={CASH_ENTRY_KINDS.map((kind) => ({ value: kind, label: t(`cash.kinds.${kind}`) }))}
        hint={t(`cash.kindHints.${selectedKind}`)}
        isWrapping
      />
    </FormSheet>
  );
}
