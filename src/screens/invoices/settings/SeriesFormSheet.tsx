import type { ReactNode } from 'react';
import { FormSheet, TextField, useValidatedForm, type InputProps } from '../../../components/forms';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';
import { useSaveSetting } from '../../settings/form/useSaveSetting';
import { seriesFormSchema } from './invoiceSettings.model';

const PREFIX_INPUT_PROPS = {
  maxLength: 3,
  autoCapitalize: 'characters',
  autoCorrect: false,
} satisfies InputProps;

export function SeriesFormSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { invoicePrefix, eInvoicePrefix } = useShop().business;
  const saveSetting = useSaveSetting(onClose);
  const form = useValidatedForm({
    schema: seriesFormSchema,
    defaultValues: { invoicePrefix, eInvoicePrefix },
    fieldByErrorCode: { invoice_prefix_in_use: 'eInvoicePrefix' },
    onSubmit: (input) => saveSetting({ name: 'updateBusiness', input }),
  });
  return (
    <FormSheet title={t('invoices.settings.series')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="invoicePrefix"
        label={t('invoices.settings.eArchivePrefix')}
        {...PREFIX_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="eInvoicePrefix"
        label={t('invoices.settings.eInvoicePrefix')}
        hint={t('invoices.settings.prefixHint')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...PREFIX_INPUT_PROPS}
      />
    </FormSheet>
  );
}
