import type { ReactNode } from 'react';
import { FormSheet, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import { useWarrantyPeriodForm } from '../form/useWarrantyPeriodForm';

export function WarrantyPeriodSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useWarrantyPeriodForm(onClose);
  return (
    <FormSheet title={t('warranty.setting.title')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="warrantyMonths"
        label={t('warranty.setting.label')}
        hint={t('warranty.setting.hint')}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
