import type { ShopDay, TableName } from '@tezgah/domain';
import type { RecordLists } from '../../database/queries/export.queries';
import { t } from '../../i18n';
import type { SharedFile } from '../../platform/files';
import { yieldToEventLoop } from '../chunks';
import { writeWorkbook, type Sheet } from '../workbook';
import { createBusinessSheet, createFlagSheet, createMemberSheet } from './businessSheets';
import {
  createCashBoxSheet,
  createCashCategorySheet,
  createCashMoveSheet,
  createDayCloseSheet,
  createPaymentSheet,
} from './cashSheets';
import { createCustomerSheets, createDeviceSheet, createLedgerSheet } from './customerSheets';
import { ExportSource } from './exportSource';
import {
  createInvoiceSheets,
  createLineSheets,
  createSaleReturnSheet,
  createSaleSheet,
} from './saleSheets';
import { createStockItemSheets, createStockMoveSheet } from './stockSheets';
import { createWorkOrderSheet, WORK_ORDER_DETAIL_SHEET_FACTORIES } from './workOrderSheets';

/** In the workbook's order. The type check fails until a new synced table has its sheet. */
const SHEET_FACTORIES: Record<TableName, (source: ExportSource) => Sheet | Sheet[]> = {
  customers: createCustomerSheets,
  stockItems: createStockItemSheets,
  workOrders: createWorkOrderSheet,
  sales: createSaleSheet,
  saleReturns: createSaleReturnSheet,
  lines: createLineSheets,
  invoices: createInvoiceSheets,
  payments: createPaymentSheet,
  ledgerEntries: createLedgerSheet,
  cashMoves: createCashMoveSheet,
  cashBoxes: createCashBoxSheet,
  dayCloses: createDayCloseSheet,
  stockMoves: createStockMoveSheet,
  devices: createDeviceSheet,
  ...WORK_ORDER_DETAIL_SHEET_FACTORIES,
  cashCategories: createCashCategorySheet,
  flags: createFlagSheet,
  members: createMemberSheet,
  businesses: createBusinessSheet,
};

/** Writes every record of the shop as one workbook. */
export async function writeExport(records: RecordLists, today: ShopDay): Promise<SharedFile> {
  const source = new ExportSource(records);
  const sheets: (Sheet | Sheet[])[] = [];
  for (const createSheets of Object.values(SHEET_FACTORIES)) {
    await yieldToEventLoop();
    sheets.push(createSheets(source));
  }
  return writeWorkbook(t('spreadsheets.export.fileName', { day: today }), sheets.flat());
}
