import {
  DISCOUNT_KINDS,
  LINE_KINDS,
  SCREEN_LOCK_KINDS,
  VAT_RATES,
  type TableName,
} from '@tezgah/domain';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { getRecordFields, TABLE_NAMES } from './recordTables.js';

const SCHEMA_BY_SQL_TYPE: Record<string, z.ZodType> = {
  uuid: z.string(),
  text: z.string(),
  date: z.string().meta({ format: 'date' }),
  'timestamp (3) with time zone': z.string().meta({ format: 'date-time' }),
  integer: z.int(),
  bigint: z.int(),
  boolean: z.boolean(),
};

const invoicePartySchema = z
  .object({
    name: z.string(),
    taxId: z.string(),
    taxOffice: z.string().nullable(),
    address: z.string().nullable(),
    district: z.string(),
    city: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'InvoiceParty' });

const invoiceLineSchema = z
  .object({
    id: z.string(),
    kind: z.enum(LINE_KINDS),
    description: z.string(),
    qty: z.int(),
    unitPrice: z.int(),
    vatRate: z.literal(VAT_RATES),
    priceIncludesVat: z.boolean(),
    discount: z.int(),
    net: z.int(),
    vat: z.int(),
    gross: z.int(),
  })
  .meta({ id: 'InvoiceLine' });

/** The columns whose type is narrower than their SQL type, as `name type`. */
const SCHEMA_BY_COLUMN: Record<string, z.ZodType> = {
  'vatRate integer': z.literal(VAT_RATES),
  'discount jsonb': z.object({ kind: z.enum(DISCOUNT_KINDS), value: z.int() }),
  'credential jsonb': z.object({ kind: z.enum(SCREEN_LOCK_KINDS), secret: z.string() }),
  'customerSnapshot jsonb': invoicePartySchema,
  'sellerSnapshot jsonb': invoicePartySchema,
  'lines jsonb': z.array(invoiceLineSchema),
};

function createFieldSchema(column: PgColumn): z.ZodType {
  const sqlType = column.getSQLType();
  const schema = column.enumValues
    ? z.enum(column.enumValues)
    : (SCHEMA_BY_COLUMN[`${column.name} ${sqlType}`] ?? SCHEMA_BY_SQL_TYPE[sqlType]);
  if (!schema) throw new Error(`column ${column.name} of type ${sqlType} has no schema`);
  return column.notNull ? schema : schema.nullable();
}

/** Describes a table's records for the OpenAPI file, from its columns. */
export function createRecordSchema(tableName: TableName): z.ZodType {
  const fields = getRecordFields(tableName);
  return z.object(
    Object.fromEntries(fields.map((column) => [column.name, createFieldSchema(column)])),
  );
}

export const recordChangesSchema = z
  .object(Object.fromEntries(TABLE_NAMES.map((name) => [name, z.array(createRecordSchema(name))])))
  .meta({ id: 'RecordChanges' });
