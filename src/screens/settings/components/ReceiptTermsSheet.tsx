import type { ReactNode } from 'react';
import { FormSheet, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import { useReceiptTermsForm } from '../form/useReceiptTermsForm';

export function ReceiptTermsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useReceiptTermsForm(onClose);

  function restoreDefaultTerms(): void {
    form.setValue('receiptTerms', t('documents.intakeReceipt.defaultTerms'), { shouldDirty: true });
  }

  return (
    <FormSheet
      title={t('documents.termsSetting.title')}
      subtitle={t('documents.termsSetting.hint')}
      form={form}
      secondaryButton={{ label: t('documents.termsSetting.restore'), onPress: restoreDefaultTerms }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="receiptTerms"
        label={t('documents.intakeReceipt.terms')}
        multiline
        numberOfLines={8}
      />
    </FormSheet>
  );
}
