import type { ReactNode } from 'react';
import { Row } from '../../../components/common';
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
    case 'district':
    case 'city':
      return { autoCapitalize: 'words', isFlexible: true };
    default:
      return { autoCapitalize: 'words' };
  }
}

/** The last return key only closes the keyboard, because an issued invoice cannot be edited. */
export function BuyerFields({ form, fields }: BuyerFieldsProps): ReactNode {
  function renderField(field: BuyerField): ReactNode {
    if (!fields.includes(field)) return null;
    return (
      <TextField
        control={form.control}
        name={field}
        label={t(`customers.form.${field}`)}
        autoComplete="off"
        {...(field === fields.at(-1) && { returnKeyType: 'done' })}
        {...getInputProps(field)}
      />
    );
  }

  return (
    <>
      {renderField('name')}
      {renderField('taxId')}
      {renderField('taxOffice')}
      {renderField('address')}
      {(fields.includes('district') || fields.includes('city')) && (
        <Row gap="md" align="flex-start">
          {renderField('district')}
          {renderField('city')}
        </Row>
      )}
      {renderField('email')}
    </>
  );
}
