import type { Instant } from '../calendar/shopDay.ts';

export interface BusinessDetails {
  name: string;
  taxId: string;
  taxOffice: string;
  address: string;
  district: string;
  /** The province. */
  city: string;
  phone: string | null;
  /** The series of e-archive invoices. */
  invoicePrefix: string;
}

export interface BusinessSettings {
  /** The largest outgoing entry that a technician may add; null for no limit. */
  expenseLimit: number | null;
  /** The initial state of every "KDV dahil" switch. */
  pricesIncludeVat: boolean;
  /** The series of e-invoices, which must differ from `invoicePrefix`. */
  eInvoicePrefix: string;
  /** The terms on an intake receipt; null for the app's standard terms. */
  receiptTerms: string | null;
  /** The warranty period that a delivery grants; 0 for none. */
  warrantyMonths: number;
}

export interface Business extends BusinessDetails, BusinessSettings {
  id: string;
  trialStart: Instant;
  /** The end of the paid period. Only the server writes it. */
  subscriptionEnd: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export const ROLES = ['owner', 'technician'] as const;
export type Role = (typeof ROLES)[number];

export interface Member {
  id: string;
  /** Null once the user has deleted their account; the name stays for the history. */
  userId: string | null;
  role: Role;
  name: string;
  active: boolean;
  updatedAt: Instant;
}
