import { useState } from 'react';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { usePlatform } from '../../../platform/adapters';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';
import { useNegativeStockWarning } from '../../stock/useNegativeStockWarning';
import {
  saleFormSchema,
  toSaleFormValues,
  type SaleDraft,
  type SaleFormValues,
} from './saleForm.model';

export interface SaleFormOptions {
  draft: SaleDraft;
  /** `change` is the cash to hand back, which no record holds. */
  onSaved: (saleId: string, change: number) => void;
}

export function useSaleForm({ draft, onSaved }: SaleFormOptions): ValidatedForm<SaleFormValues> {
  const saveMutations = useSaveMutations();
  const { playHaptic } = usePlatform();
  const showToast = useToast();
  const confirmDeductions = useNegativeStockWarning();
  const [defaultValues] = useState(() => toSaleFormValues(draft));
  const form = useValidatedForm({
    schema: saleFormSchema,
    defaultValues,
    onSubmit: async ({ sale, tender }) => {
      if (!(await confirmDeductions(sale.lines))) return false;
      const id = createId();
      const payments = tender.payments.map((payment) => ({ ...payment, id: createId() }));
      await saveMutations({ name: 'createSale', input: { ...sale, id, payments } });
      // The receipt confirms the sale; a toast would cover its share button.
      playHaptic('success');
      return onSaved(id, tender.change);
    },
  });

  // A long cart pushes the payment inputs, and so their message, out of view.
  function submitForm(): void {
    const [issue] = saleFormSchema.safeParse(form.getValues()).error?.issues ?? [];
    if (issue) showToast(issue.message, 'error');
    form.submitForm();
  }

  return { ...form, submitForm };
}
