import type { ShopDay, TableName } from '@tezgah/domain';
import type { Database } from '../../database/database';
import {
  countAllRecords,
  findReferences,
  listPages,
  listRecordPage,
} from '../../database/queries/export.queries';
import { t } from '../../i18n';
import type { StreamedFile } from '../../platform/files';
import { yieldToEventLoop } from '../chunks';
import { createXlsxFile, type Sheet, type XlsxWriter } from '../xlsx/xlsxWriter';
import { createBusinessSheet, createFlagSheet, createMemberSheet } from './businessSheets';
import {
  createCashBoxSheet,
  createCashCategorySheet,
  createCashMoveSheetFactory,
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

const PAGE_SIZE = 250;

export interface ExportOptions {
  /** Reports the share of the records that is written, from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Fails the export before its next page. */
  signal?: AbortSignal;
}

type SheetFactory = (source: ExportSource) => Sheet | Sheet[];

/** In the workbook's order. The type check fails until a new synced table has its sheet. */
function createSheetFactories(): Record<TableName, SheetFactory> {
  return {
    customers: createCustomerSheets,
    stockItems: createStockItemSheets,
    workOrders: createWorkOrderSheet,
    sales: createSaleSheet,
    saleReturns: createSaleReturnSheet,
    lines: createLineSheets,
    invoices: createInvoiceSheets,
    payments: createPaymentSheet,
    ledgerEntries: createLedgerSheet,
    cashMoves: createCashMoveSheetFactory(),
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
}

/**
 * Other queries and saves run between the pages, so each sheet lists the records that existed when
 * that sheet was started.
 */
async function writeSheets(
  writer: XlsxWriter,
  database: Pick<Database, 'read'>,
  { onProgress, signal }: ExportOptions,
): Promise<void> {
  const factories = createSheetFactories();
  const recordCount = await database.read(countAllRecords);
  let writtenCount = 0;

  for (const tableName of Object.keys(factories) as TableName[]) {
    const pages = await database.read((executor) => listPages(executor, tableName, PAGE_SIZE));
    for (const pageIds of pages) {
      if (signal?.aborted) throw new Error('signal was aborted during the export');
      const source = await database.read(async (executor) => {
        const records = await listRecordPage(executor, tableName, pageIds);
        return new ExportSource(records, await findReferences(executor, records));
      });
      for (const sheet of [factories[tableName](source)].flat()) writer.appendRows(sheet);
      writtenCount += source.records[tableName].length;
      onProgress?.(Math.min(writtenCount / recordCount, 1));
      await yieldToEventLoop();
    }
    writer.endSheets();
  }
}

/** Returns the workbook with every record of the shop. They are read as its content is written. */
export function createExportFile(
  database: Pick<Database, 'read'>,
  today: ShopDay,
  options: ExportOptions = {},
): StreamedFile {
  return createXlsxFile(t('spreadsheets.export.fileName', { day: today }), (writer) =>
    writeSheets(writer, database, options),
  );
}
