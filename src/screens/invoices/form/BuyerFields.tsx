import type { ReactNode } from 'react';
import { TextField, type InputProps, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import type { BuyerField, BuyerFormValues } from './buyerForm.model';

interface BuyerFieldsProps {
  form: ValidatedForm<BuyerFormValues>;
  fields: BuyerField[];
}

function getInputProps(field: BuyerField): InputProps {
  switch (field) {
    case 'name':
      return { placeholder: t('invoices.buyer.anonymous'), autoCapitalize: 'words' };
    case 'taxId':
      return { hint: t('invoices.buyer.taxIdHint'), keyboardType: 'number-pad' };
    case 'email':
      return {
        placeholder: t('common.optional'),
        keyboardType: 'email-address',
        autoCapitalize: 'none',
        autoCorrect: false,
      };
    default:
      return { autoCapitalize: 'words' };
  }
}

/** The last return key only closes the keyboard, because an issued invoice cannot be edited. */
export function BuyerFields({ form, fields }: BuyerFieldsProps): ReactNode {
  return fields.map((field) => (
    <TextField
      key={field}
      control={form.control}
      name={field}
      label={t(`customers.form.${field}`)}
      autoComplete="off"
      {...(field === fields.at(-1) && { returnKeyType: 'done' })}
      {...getInputProps(field)}
    />
  ));
}
