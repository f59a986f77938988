import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { TextField, type ValidatedForm } from '../../components/forms';
import { t } from '../../i18n';

interface EntryNoteFieldProps<Values extends FieldValues> {
  form: ValidatedForm<Values>;
  name: FieldPath<Values>;
}

/** The optional note that ends a form; its return key saves `form`. */
export function EntryNoteField<Values extends FieldValues>({
  form,
  name,
}: EntryNoteFieldProps<Values>): ReactNode {
  return (
    <TextField
      control={form.control}
      name={name}
      label={t('common.note')}
      placeholder={t('common.optional')}
      returnKeyType="done"
      onSubmitEditing={form.submitForm}
    />
  );
}
