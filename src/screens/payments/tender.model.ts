import {
  PAY_METHODS,
  settleTender,
  type PayMethod,
  type Settlement,
  type Tender,
} from '@tezgah/domain';
import { z } from 'zod';
import { allowEmpty, amountSchema } from '../../components/forms/schemas';
import { t } from '../../i18n';

const optionalAmountSchema = allowEmpty(amountSchema);

/** The `tender` field of a form that shows `TenderFields`. */
export const tenderSchema = z.object({
  method: z.enum(PAY_METHODS),
  /** What is received by a single method; blank stands for the whole amount due. */
  amount: optionalAmountSchema,
  /** What is received by each method of a `mixed` payment. */
  amountByMethod: z.object({
    cash: optionalAmountSchema,
    card: optionalAmountSchema,
    transfer: optionalAmountSchema,
  }),
  shouldPostRemainder: z.boolean(),
});

type TenderInput = z.output<typeof tenderSchema>;

export interface TenderFormValues {
  tender: z.input<typeof tenderSchema>;
}

interface TenderTerms {
  amountDue: number;
  hasCustomer: boolean;
}

export interface SettledTender extends Settlement {
  /** Whether the user agreed to leave `remainder` on the customer's account. */
  shouldPostRemainder: boolean;
}

export function toTenderValues(method: PayMethod = 'cash'): TenderFormValues['tender'] {
  return {
    method,
    amount: '',
    amountByMethod: { cash: '', card: '', transfer: '' },
    shouldPostRemainder: false,
  };
}

function toTender({ method, amount, amountByMethod }: TenderInput, amountDue: number): Tender {
  if (method === 'account') return {};
  if (method !== 'mixed') return { [method]: amount ?? amountDue };
  const { cash, card, transfer } = amountByMethod;
  return { cash: cash ?? 0, card: card ?? 0, transfer: transfer ?? 0 };
}

function settleTenderInput(input: TenderInput, amountDue: number): SettledTender {
  const settlement = settleTender(amountDue, toTender(input, amountDue));
  const isAgreed = input.method === 'account' || input.shouldPostRemainder;
  return { ...settlement, shouldPostRemainder: isAgreed && settlement.remainder > 0 };
}

/** Settles the typed `values` for display; null while an amount is invalid. */
export function previewTender(
  values: TenderFormValues['tender'],
  amountDue: number,
): SettledTender | null {
  const { data } = tenderSchema.safeParse(values);
  return data ? settleTenderInput(data, amountDue) : null;
}

/** Returns the message for why `tender` cannot close its sale or work order, if it cannot. */
export function findTenderError(tender: SettledTender, hasCustomer: boolean): string | undefined {
  if (tender.advance > 0 && !hasCustomer) return t('payments.advanceNeedsCustomer');
  if (tender.remainder === 0) return undefined;
  if (!hasCustomer) return t('errors.customer_required');
  return tender.shouldPostRemainder ? undefined : t('payments.remainderUnsettled');
}

/** Settles the `tender` field inside the `transform` of a form's schema, or fails the schema. */
export function validateTender(
  input: TenderInput,
  { amountDue, hasCustomer }: TenderTerms,
  context: z.RefinementCtx,
): SettledTender {
  const tender = settleTenderInput(input, amountDue);
  const message = findTenderError(tender, hasCustomer);
  if (message) {
    context.addIssue({ code: 'custom', path: ['tender', 'shouldPostRemainder'], message });
  }
  return tender;
}

/** The schema of a form that holds nothing but a tender, such as a delivery. */
export function createTenderFormSchema(
  terms: TenderTerms,
): z.ZodType<SettledTender, TenderFormValues> {
  return z
    .object({ tender: tenderSchema })
    .transform(({ tender }, context) => validateTender(tender, terms, context));
}
