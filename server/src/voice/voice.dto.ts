import { CASH_DIRECTIONS, DEVICE_TYPES, PAYMENT_METHODS } from '@tezgah/domain';
import { z } from 'zod';
import { instantSchema, noteSchema } from '../http/fields.dto.js';
import { LANGUAGES } from '../mail/mail.service.js';

const REPORT_METRICS = [
  'turnover',
  'gross_profit',
  'net_profit',
  'expenses',
  'top_items',
  'cash_balance',
  'receivables',
  'customer_balance',
  'stock_level',
  'low_stock',
  'open_orders',
] as const;

const requestSchema = z.object({
  language: z.enum(LANGUAGES),
  recordedAt: instantSchema.describe('Relative dates resolve against this instant.'),
});

export const textRequestSchema = requestSchema.extend({ text: noteSchema.min(1) });
export const audioRequestSchema = requestSchema.extend({ audio: z.file() });

const customerFieldsSchema = z.object({
  customerName: z.string().optional(),
  phone: z.string().describe('E.164.').optional(),
});

const workOrderFieldsSchema = customerFieldsSchema.extend({
  deviceType: z.enum(DEVICE_TYPES).optional(),
  brand: z.string().optional(),
  model: z.string().optional(),
  fault: z.string().optional(),
  accessories: z.string().optional(),
  estimate: z.int().optional(),
  dueDate: z.iso.date().optional(),
});

const saleFieldsSchema = z.object({
  customerName: z.string().optional(),
  items: z.array(z.object({ name: z.string(), qty: z.int() })).optional(),
  payMethod: z.enum([...PAYMENT_METHODS, 'account']).optional(),
});

const cashEntryFieldsSchema = z.object({
  direction: z.enum(CASH_DIRECTIONS).optional(),
  amount: z.int().optional(),
  method: z.enum(PAYMENT_METHODS).optional(),
  note: z.string().optional(),
  customerName: z.string().describe('With a customer, the entry is a collection.').optional(),
});

const reportFieldsSchema = z.object({
  metric: z.enum(REPORT_METRICS),
  startDate: z.iso.date().optional(),
  endDate: z.iso.date().optional(),
  customerName: z.string().optional(),
  itemName: z.string().optional(),
});

const transcript = z.string().describe('Empty when the recording held no speech.');

export const parsedCommandSchema = z
  .discriminatedUnion('intent', [
    z.object({ transcript, intent: z.literal('new_work_order'), fields: workOrderFieldsSchema }),
    z.object({ transcript, intent: z.literal('new_customer'), fields: customerFieldsSchema }),
    z.object({ transcript, intent: z.literal('new_sale'), fields: saleFieldsSchema }),
    z.object({ transcript, intent: z.literal('cash_entry'), fields: cashEntryFieldsSchema }),
    z.object({ transcript, intent: z.literal('report_query'), fields: reportFieldsSchema }),
    z.object({ transcript, intent: z.literal('unknown'), fields: z.object({}) }),
  ])
  .meta({ id: 'ParsedCommand' });

export type TextRequestDto = z.infer<typeof textRequestSchema>;
export type AudioRequestDto = z.infer<typeof audioRequestSchema>;
export type VoiceRequestDto = TextRequestDto | AudioRequestDto;
export type ParsedCommandDto = z.infer<typeof parsedCommandSchema>;
export type Intent = ParsedCommandDto['intent'];
export type IntentFields<Name extends Intent> = Extract<
  ParsedCommandDto,
  { intent: Name }
>['fields'];
export type ReportMetric = (typeof REPORT_METRICS)[number];
