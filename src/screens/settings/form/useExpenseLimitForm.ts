import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { allowEmpty, amountSchema } from '../../../components/forms/schemas';
import { formatAmountInput } from '../../../i18n/format';
import { useShop } from '../../../store/shopContext';
import { useSaveSetting } from './useSaveSetting';

const schema = z.object({ expenseLimit: allowEmpty(amountSchema) });

export function useExpenseLimitForm(onSaved: () => void): ValidatedForm<z.input<typeof schema>> {
  const saveSetting = useSaveSetting(onSaved);
  return useValidatedForm({
    schema,
    defaultValues: { expenseLimit: formatAmountInput(useShop().business.expenseLimit) },
    onSubmit: (input) => saveSetting({ name: 'updateBusiness', input }),
  });
}
