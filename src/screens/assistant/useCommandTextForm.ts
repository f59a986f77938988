import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../../components/forms';
import { requiredNoteSchema } from '../../components/forms/schemas';

const schema = z.object({ text: requiredNoteSchema });

export type CommandTextForm = ValidatedForm<z.input<typeof schema>>;

/** The form of a typed or corrected command. */
export function useCommandTextForm(
  initialText: string,
  onSubmit: (text: string) => Promise<void>,
): CommandTextForm {
  return useValidatedForm({
    schema,
    defaultValues: { text: initialText },
    onSubmit: ({ text }) => onSubmit(text),
    fieldByErrorCode: { network_unavailable: 'text', timeout: 'text' },
  });
}
