import type { LineInput } from '@tezgah/domain';
import { useValidatedForm, type ValidatedForm } from '../../components/forms';
import { createId } from '../../platform/createId';
import { useShop } from '../../store/shopContext';
import {
  lineFormSchema,
  toLineFormValues,
  type LineDraft,
  type LineFormValues,
} from './lineForm.model';

export function useLineForm(
  draft: LineDraft,
  onSubmit: (line: LineInput) => Promise<void | false>,
): ValidatedForm<LineFormValues> {
  const { business } = useShop();
  return useValidatedForm({
    schema: lineFormSchema,
    defaultValues: toLineFormValues(draft, business.pricesIncludeVat),
    fieldByErrorCode: { amount_too_large: 'unitPrice' },
    onSubmit: (details) =>
      onSubmit({
        ...details,
        id: draft.id ?? createId(),
        kind: draft.kind,
        stockItemId: draft.stockItemId ?? null,
      }),
  });
}
