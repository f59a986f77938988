import { splitWords } from '@tezgah/domain';
import { findMaxBy } from './findMaxBy';
import { toCellText, type Cell } from './table';

export const IMPORT_KINDS = ['customers', 'stock'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const HEADER_SEARCH_ROW_COUNT = 30;
/** A data row can hold one word that is also a header, such as `adet`. */
const MIN_HEADER_FIELD_COUNT = 2;

/** The usual headers of each field. Where a file has several of them, the first listed wins. */
const CUSTOMER_HEADERS = {
  name: `ad soyad, adı soyadı, ad soyadı, ad ve soyad, isim soyisim, müşteri adı soyadı,
    müşteri ad soyad, ad soyad ünvan, müşteri adı, müşteri ismi, müşteri ünvanı, müşteri, cari adı,
    cari ünvan, cari ünvanı, cari hesap adı, ad, adı, isim, ünvan, ünvanı, firma adı, firma, cari,
    full name, customer name, name, first name, customer, client, company`,
  surname: 'soyad, soyadı, soyisim, surname, last name',
  phone: `cep telefonu, cep tel, cep no, cep, gsm, gsm no, telefon, telefonu, telefon no,
    telefon numarası, telefon 1, tel, tel no, mobile, mobile phone, phone, phone number, telephone`,
  balance: `bakiye, güncel bakiye, kalan borç, kalan, borç bakiyesi, açılış bakiyesi, devir,
    veresiye, balance, opening balance, amount owed`,
  debit: 'borç, borcu, borç tutarı, toplam borç, debit, debt',
  credit: 'alacak, alacak tutarı, toplam alacak, alacak bakiyesi, ödenen, tahsilat, credit, paid',
  taxId: `vergi no TC kimlik no, VKN TCKN, TCKN VKN, vergi no, vergi numarası, vergi kimlik no, VKN,
    TC kimlik no, TC no, TCKN, TC, tax ID or national ID, tax ID, tax number, tax no, national ID`,
  taxOffice: 'vergi dairesi, VD, tax office',
  email: 'e-posta, e-posta adresi, mail, email, email address',
  address: 'adres, adresi, açık adres, address',
  district: 'ilçe, district',
  city: 'il, şehir, province, city',
  note: 'not, notlar, açıklama, note, notes',
};

const STOCK_HEADERS = {
  itemName: `ürün adı, ürün ismi, stok adı, parça adı, malzeme adı, ürün, parça, malzeme, ad, adı,
    isim, cinsi, açıklama, item name, product name, part name, name, item, product, description`,
  barcode: 'barkod, barkodu, barkod no, barkod numarası, barcode, EAN, GTIN, UPC',
  buyPrice: `alış fiyatı, alış fiyat, birim alış fiyatı, alış, geliş fiyatı, maliyet, birim maliyet,
    buy price, purchase price, cost price, unit cost, cost`,
  sellPrice: `satış fiyatı, satış fiyat, birim satış fiyatı, satış, birim fiyat, birim fiyatı, fiyat,
    fiyatı, sell price, selling price, sale price, sales price, retail price, unit price, price`,
  priceIncludesVat: 'KDV dahil, KDV dahil mi, VAT included, includes VAT, price includes VAT',
  vatRate: 'KDV oranı, KDV oran, KDV, VAT rate, VAT, tax rate',
  qty: `stok miktarı, stok adedi, mevcut stok, miktar, miktarı, adet, adedi, stok, mevcut, quantity,
    qty, stock, in stock, on hand`,
  minQty: `en az miktar, en az, minimum stok, min stok, minimum miktar, min miktar, min adet,
    kritik stok, kritik seviye, asgari stok, minimum quantity, min quantity, min qty, minimum stock,
    min stock, minimum level, reorder level, minimum, min`,
};

export type ImportField = keyof typeof CUSTOMER_HEADERS | keyof typeof STOCK_HEADERS;

const GROSS_QUALIFIER = /kdvdahil|kdvli|(incl|including|with)vat/;
const NET_QUALIFIER = /kdvharic|kdvsiz|(excl|excluding|without)vat/;
const UNIT_SUFFIX = /(tl|try|adet)$/;
const FOREIGN_CURRENCY = /[$€£]/;

interface FieldHeaders {
  field: ImportField;
  keys: string[];
}

/** Gives `Satış Fiyatı`, `SATIS_FIYATI` and `satisFiyati` the same key. */
function toHeaderKey(header: string): string {
  return FOREIGN_CURRENCY.test(header) ? header : splitWords(header).join('');
}

function parseHeaderLists(headers: Partial<Record<ImportField, string>>): FieldHeaders[] {
  return Object.entries(headers).map(([field, list]) => ({
    field: field as ImportField,
    keys: list.split(',').map(toHeaderKey),
  }));
}

const FIELD_HEADERS_BY_KIND: Record<ImportKind, FieldHeaders[]> = {
  customers: parseHeaderLists(CUSTOMER_HEADERS),
  stock: parseHeaderLists(STOCK_HEADERS),
};

export function listFields(kind: ImportKind): ImportField[] {
  return FIELD_HEADERS_BY_KIND[kind].map(({ field }) => field);
}

/** Turns the key of `Fiyat (KDV dahil, TL)` into that of `Fiyat`, but leaves `KDV dahil` whole. */
function removeQualifiers(key: string): string {
  return (
    key.replace(GROSS_QUALIFIER, '').replace(NET_QUALIFIER, '').replace(UNIT_SUFFIX, '') || key
  );
}

/** Returns the field that each of `headers` names, or null. No field is returned twice. */
export function matchHeaders(kind: ImportKind, headers: Cell[]): (ImportField | null)[] {
  const spellings = headers.map((header) => {
    const key = toHeaderKey(toCellText(header));
    return [key, removeQualifiers(key)];
  });
  const fieldByIndex = new Map<number, ImportField>();
  for (const { field, keys } of FIELD_HEADERS_BY_KIND[kind]) {
    const columnIndex = keys
      .map((key) => spellings.findIndex((spelling) => spelling.includes(key)))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) fieldByIndex.set(columnIndex, field);
  }
  return headers.map((_header, index) => fieldByIndex.get(index) ?? null);
}

/** Finds the row near the top that names the most fields. Title rows may precede it. */
export function findHeaderRow(
  kind: ImportKind,
  rows: Cell[][],
): { index: number; fieldCount: number } | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({ index, fieldCount: matchHeaders(kind, row).filter(Boolean).length }))
    .filter(({ fieldCount }) => fieldCount >= MIN_HEADER_FIELD_COUNT);
  return findMaxBy(candidates, ({ fieldCount }) => fieldCount);
}

/** Returns whether a price's `header` says that it includes VAT, or null if it does not say. */
export function parseVatQualifier(header: string): boolean | null {
  const key = toHeaderKey(header);
  if (GROSS_QUALIFIER.test(key)) return true;
  return NET_QUALIFIER.test(key) ? false : null;
}
