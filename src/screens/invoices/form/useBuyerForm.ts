import { DEFAULT_ANONYMOUS_INVOICE_LIMIT, type BuyerDetails } from '@tezgah/domain';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { useInvoiceSettingsQuery } from '../../../store/endpoints/invoice.endpoints';
import { createBuyerFormSchema, toBuyerFormValues, type BuyerFormValues } from './buyerForm.model';

interface BuyerFormOptions {
  knownBuyer: BuyerDetails;
  /** The invoice's gross total. */
  total: number;
  onSubmit: (buyer: BuyerDetails) => Promise<void>;
}

export function useBuyerForm({
  knownBuyer,
  total,
  onSubmit,
}: BuyerFormOptions): ValidatedForm<BuyerFormValues> {
  const { data: settings } = useInvoiceSettingsQuery();
  // Offline the server's limit is unknown; the server applies it when it issues the draft.
  const anonymousLimit = settings?.anonymousInvoiceLimit ?? DEFAULT_ANONYMOUS_INVOICE_LIMIT;
  return useValidatedForm({
    schema: createBuyerFormSchema(total > anonymousLimit),
    defaultValues: toBuyerFormValues(knownBuyer),
    onSubmit: (details) => onSubmit({ ...knownBuyer, ...details }),
  });
}
