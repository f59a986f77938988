import { z } from 'zod';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { allowEmpty, amountSchema, noteSchema } from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';

const schema = z.object({ countedCash: amountSchema, note: allowEmpty(noteSchema) });

export function useDayCloseForm(onSaved: () => void): ValidatedForm<z.input<typeof schema>> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema,
    defaultValues: { countedCash: '', note: '' },
    onSubmit: async (count) => {
      await saveMutations({ name: 'closeDay', input: { ...count, id: createId() } });
      showToast(t('cash.dayClose.saved'));
      onSaved();
    },
  });
}
