import type { Instant } from '../calendar/shopDay.ts';
import { DEFAULT_CASH_CATEGORIES } from '../cash/cash.records.ts';
import { getDefaultEInvoicePrefix } from '../invoices/invoiceNumber.ts';
import type { MutationEnvironment } from '../mutations/applyMutation.ts';
import type { BusinessDetails } from './business.records.ts';

/** 1,000 lira, until the owner sets another limit. */
const DEFAULT_EXPENSE_LIMIT = 100_000;
const DEFAULT_WARRANTY_MONTHS = 6;

export interface NewBusiness {
  details: BusinessDetails;
  owner: { userId: string; name: string };
  trialStart: Instant;
  createdAt: Instant;
}

/** Puts the records that every business starts with. */
export function initializeBusiness(
  { store, businessId, memberId, createId }: MutationEnvironment,
  { details, owner, trialStart, createdAt }: NewBusiness,
): void {
  store.put('businesses', {
    ...details,
    id: businessId,
    expenseLimit: DEFAULT_EXPENSE_LIMIT,
    pricesIncludeVat: false,
    eInvoicePrefix: getDefaultEInvoicePrefix(details.invoicePrefix),
    receiptTerms: null,
    warrantyMonths: DEFAULT_WARRANTY_MONTHS,
    trialStart,
    subscriptionEnd: null,
    createdAt,
    updatedAt: createdAt,
  });
  store.put('members', {
    ...owner,
    id: memberId,
    role: 'owner',
    active: true,
    updatedAt: createdAt,
  });
  store.put('cashBoxes', {
    id: businessId,
    cash: 0,
    card: 0,
    transfer: 0,
    countAdjustment: 0,
    countedAt: null,
  });
  for (const category of DEFAULT_CASH_CATEGORIES) {
    store.put('cashCategories', { ...category, id: createId(), deleted: false });
  }
}
