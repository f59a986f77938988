import {
  getNetDiscount,
  PROFILE_ID_BY_INVOICE_KIND,
  QUANTITY_SCALE,
  sumByVatRate,
  sumLineAmounts,
  sumNetBeforeDiscount,
  sumNetDiscounts,
  toDecimalNetUnitPrice,
  toShopDateTime,
  toShopDay,
  type InvoiceLine,
  type IssuedInvoice,
  type VatSubtotal,
} from '@tezgah/domain';
import { create } from 'xmlbuilder2';
import { appendAmount, appendText, CURRENCY_CODE, type XmlElement } from './elements.js';
import { appendParty, appendSignature } from './partyXml.js';

const UBL_NAMESPACE = 'urn:oasis:names:specification:ubl:schema:xsd';
const NAMESPACES = {
  xmlns: `${UBL_NAMESPACE}:Invoice-2`,
  'xmlns:cac': `${UBL_NAMESPACE}:CommonAggregateComponents-2`,
  'xmlns:cbc': `${UBL_NAMESPACE}:CommonBasicComponents-2`,
  'xmlns:ext': `${UBL_NAMESPACE}:CommonExtensionComponents-2`,
};

const VAT_TAX_TYPE_CODE = '0015';
const PIECE_UNIT_CODE = 'C62';
/** The schema demands a reason for a tax of 0.00, also where it only rounds to that. */
const ZERO_VAT_REASON = { code: '351', text: 'İstisna Olmayan Diğer' };

/** The schema demands one child, which the integrator replaces with its signature. */
function appendSignaturePlaceholder(root: XmlElement): void {
  const extension = root.ele('ext:UBLExtensions').ele('ext:UBLExtension');
  extension.ele('ext:ExtensionContent').ele('urn:tezgah:invoice', 'Unsigned');
}

function appendHeader(root: XmlElement, invoice: IssuedInvoice): void {
  appendText(root, 'cbc:UBLVersionID', '2.1');
  appendText(root, 'cbc:CustomizationID', 'TR1.2');
  appendText(root, 'cbc:ProfileID', PROFILE_ID_BY_INVOICE_KIND[invoice.kind]);
  appendText(root, 'cbc:ID', invoice.number);
  appendText(root, 'cbc:CopyIndicator', 'false');
  appendText(root, 'cbc:UUID', invoice.uuid);
  appendText(root, 'cbc:IssueDate', toShopDay(invoice.issuedAt));
  appendText(root, 'cbc:IssueTime', toShopDateTime(invoice.issuedAt).slice(-'HH:mm:ss'.length));
  appendText(root, 'cbc:InvoiceTypeCode', 'SATIS');
  appendText(root, 'cbc:Note', invoice.totalInWords);
  appendText(root, 'cbc:DocumentCurrencyCode', CURRENCY_CODE);
  appendText(root, 'cbc:LineCountNumeric', String(invoice.lines.length));
}

function appendTaxSubtotal(parent: XmlElement, { vatRate, net, vat }: VatSubtotal): void {
  const element = parent.ele('cac:TaxSubtotal');
  appendAmount(element, 'cbc:TaxableAmount', net);
  appendAmount(element, 'cbc:TaxAmount', vat);
  appendText(element, 'cbc:Percent', String(vatRate));
  const category = element.ele('cac:TaxCategory');
  if (vat === 0) {
    appendText(category, 'cbc:TaxExemptionReasonCode', ZERO_VAT_REASON.code);
    appendText(category, 'cbc:TaxExemptionReason', ZERO_VAT_REASON.text);
  }
  const scheme = category.ele('cac:TaxScheme');
  appendText(scheme, 'cbc:Name', 'KDV');
  appendText(scheme, 'cbc:TaxTypeCode', VAT_TAX_TYPE_CODE);
}

function appendTaxTotal(parent: XmlElement, lines: InvoiceLine[]): void {
  const element = parent.ele('cac:TaxTotal');
  appendAmount(element, 'cbc:TaxAmount', sumLineAmounts(lines).vat);
  for (const subtotal of sumByVatRate(lines)) appendTaxSubtotal(element, subtotal);
}

/** As in the tax authority's samples, `LineExtensionAmount` here is before the discounts. */
function appendMonetaryTotal(root: XmlElement, { lines, subtotal, total }: IssuedInvoice): void {
  const element = root.ele('cac:LegalMonetaryTotal');
  appendAmount(element, 'cbc:LineExtensionAmount', sumNetBeforeDiscount(lines));
  appendAmount(element, 'cbc:TaxExclusiveAmount', subtotal);
  appendAmount(element, 'cbc:TaxInclusiveAmount', total);
  appendAmount(element, 'cbc:AllowanceTotalAmount', sumNetDiscounts(lines));
  appendAmount(element, 'cbc:PayableAmount', total);
}

function appendLine(root: XmlElement, line: InvoiceLine, lineNumber: number): void {
  const element = root.ele('cac:InvoiceLine');
  const quantity = String(line.qty / QUANTITY_SCALE);
  appendText(element, 'cbc:ID', String(lineNumber));
  appendText(element, 'cbc:InvoicedQuantity', quantity, { unitCode: PIECE_UNIT_CODE });
  appendAmount(element, 'cbc:LineExtensionAmount', line.net);
  if (getNetDiscount(line) > 0) {
    const allowance = element.ele('cac:AllowanceCharge');
    appendText(allowance, 'cbc:ChargeIndicator', 'false');
    appendAmount(allowance, 'cbc:Amount', getNetDiscount(line));
    appendAmount(allowance, 'cbc:BaseAmount', sumNetBeforeDiscount([line]));
  }
  appendTaxTotal(element, [line]);
  appendText(element.ele('cac:Item'), 'cbc:Name', line.description);
  const unitPrice = toDecimalNetUnitPrice(line);
  appendText(element.ele('cac:Price'), 'cbc:PriceAmount', unitPrice, { currencyID: CURRENCY_CODE });
}

/** Returns `invoice` as unsigned UBL-TR 1.2. The schema fixes the order of the elements. */
export function createInvoiceXml(invoice: IssuedInvoice): string {
  const root = create({ version: '1.0', encoding: 'UTF-8' }).ele('Invoice', NAMESPACES);
  appendSignaturePlaceholder(root);
  appendHeader(root, invoice);
  appendSignature(root, invoice.sellerSnapshot);
  appendParty(root.ele('cac:AccountingSupplierParty'), invoice.sellerSnapshot);
  appendParty(root.ele('cac:AccountingCustomerParty'), invoice.customerSnapshot);
  appendTaxTotal(root, invoice.lines);
  appendMonetaryTotal(root, invoice);
  for (const [index, line] of invoice.lines.entries()) appendLine(root, line, index + 1);
  return root.end({ prettyPrint: true, wellFormed: true });
}
