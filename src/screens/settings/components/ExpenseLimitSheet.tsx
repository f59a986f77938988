import type { ReactNode } from 'react';
import { AmountField, FormSheet } from '../../../components/forms';
import { t } from '../../../i18n';
import { useExpenseLimitForm } from '../form/useExpenseLimitForm';

export function ExpenseLimitSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useExpenseLimitForm(onClose);
  return (
    <FormSheet title={t('settings.expenseLimit.title')} form={form} onClose={onClose}>
      <AmountField
        control={form.control}
        name="expenseLimit"
        label={t('settings.expenseLimit.label')}
        placeholder={t('settings.expenseLimit.none')}
        hint={t('settings.expenseLimit.hint')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
