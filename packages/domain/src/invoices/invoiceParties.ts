import type { BusinessDetails } from '../business/business.records.ts';
import type { Customer } from '../customers/customer.records.ts';
import { DomainError } from '../errors.ts';
import { ANONYMOUS_NATIONAL_ID, isValidTaxNumber } from '../text/identifiers.ts';
import type { InvoiceParty } from './invoice.records.ts';

/** The legal placeholder for a buyer who gives no name. */
export const ANONYMOUS_BUYER_NAME = 'NİHAİ TÜKETİCİ';

/** 12,000 lira: the largest total that could be invoiced to an unnamed buyer in 2026. */
export const DEFAULT_ANONYMOUS_INVOICE_LIMIT = 1_200_000;

/** What is known about a buyer, before placeholders fill the rest. */
export type BuyerDetails = { [Field in keyof InvoiceParty]?: string | null };

export function toSellerParty(business: BusinessDetails): InvoiceParty {
  const { name, taxId, taxOffice, address, district, city, phone } = business;
  return { name, taxId, taxOffice, address, district, city, phone, email: null };
}

export function getCustomerBuyerDetails(customer: Customer | null): BuyerDetails {
  if (!customer) return {};
  const { name, taxIdOrNationalId, taxOffice, address, district, city, phone, email } = customer;
  return { name, taxId: taxIdOrNationalId, taxOffice, address, district, city, phone, email };
}

/** Returns the fields that an invoice must state for the buyer with this `taxId`. */
export function getRequiredBuyerFields(
  taxId: BuyerDetails['taxId'],
): ('name' | 'taxOffice' | 'address' | 'district' | 'city')[] {
  if (!taxId || taxId === ANONYMOUS_NATIONAL_ID) return [];
  return isValidTaxNumber(taxId)
    ? ['name', 'taxOffice', 'address', 'district', 'city']
    : ['name', 'district', 'city'];
}

/** A consumer with no ID gets the legal placeholders, and the shop's location as their own. */
export function toBuyerParty(details: BuyerDetails, business: BusinessDetails): InvoiceParty {
  const missingFields = getRequiredBuyerFields(details.taxId).filter((field) => !details[field]);
  if (missingFields.length > 0) {
    throw new DomainError('buyer_incomplete', `buyer lacks ${missingFields.join(', ')}`);
  }
  return {
    name: details.name || ANONYMOUS_BUYER_NAME,
    taxId: details.taxId || ANONYMOUS_NATIONAL_ID,
    taxOffice: details.taxOffice || null,
    address: details.address || null,
    district: details.district || business.district,
    city: details.city || business.city,
    phone: details.phone || null,
    email: details.email || null,
  };
}
