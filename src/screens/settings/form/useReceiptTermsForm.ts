import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { noteSchema } from '../../../components/forms/schemas';
import { getReceiptTerms } from '../../../documents/intakeReceipt.view';
import { useShop } from '../../../store/shopContext';
import { useSaveSetting } from './useSaveSetting';

const schema = z.object({ receiptTerms: noteSchema });

export function useReceiptTermsForm(onSaved: () => void): ValidatedForm<z.input<typeof schema>> {
  const saveSetting = useSaveSetting(onSaved);
  return useValidatedForm({
    schema,
    defaultValues: { receiptTerms: getReceiptTerms(useShop().business) },
    onSubmit: (input) => saveSetting({ name: 'updateBusiness', input }),
  });
}
