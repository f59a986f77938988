import type { CashCategory } from '@tezgah/domain';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';
import { createCashCategorySchema, type CashCategoryFormValues } from './cashCategory.model';

export function useCashCategoryForm(
  categories: CashCategory[],
  onSaved: () => void,
): ValidatedForm<CashCategoryFormValues> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema: createCashCategorySchema(categories),
    defaultValues: { name: '', kind: 'expense' },
    onSubmit: async (category) => {
      await saveMutations({ name: 'createCashCategory', input: { ...category, id: createId() } });
      showToast(t('cash.categoryForm.saved'));
      onSaved();
    },
  });
}
