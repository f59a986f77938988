import { z } from 'zod';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { requiredNoteSchema } from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';

const schema = z.object({ text: requiredNoteSchema });

export function useNoteForm(
  workOrderId: string,
  onSaved: () => void,
): ValidatedForm<z.input<typeof schema>> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema,
    defaultValues: { text: '' },
    onSubmit: async ({ text }) => {
      await saveMutations({
        name: 'addWorkOrderNote',
        input: { id: createId(), workOrderId, text },
      });
      showToast(t('workOrders.note.saved'));
      onSaved();
    },
  });
}
