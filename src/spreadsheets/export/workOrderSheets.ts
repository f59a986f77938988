import { getWarrantyEndDate, getWorkOrderCode, type WorkOrder } from '@tezgah/domain';
import { t } from '../../i18n';
import { formatDeviceName, joinParts } from '../../i18n/format';
import { createSheet, defineColumn, type Column, type Sheet } from '../workbook';
import type { ExportSource } from './exportSource';
import {
  defineAuthorColumn,
  defineCustomerReference,
  defineDateColumn,
  defineIdColumn,
} from './sharedColumns';

function defineProgressColumns(
  source: ExportSource,
): Column<Pick<WorkOrder, 'status' | 'assignedMemberId'>>[] {
  return [
    defineColumn(t('spreadsheets.columns.status'), 'text', (row) =>
      t(`workOrders.statuses.${row.status}`),
    ),
    defineColumn(
      t('spreadsheets.columns.assignee'),
      'text',
      (row) => source.findRecord('members', row.assignedMemberId)?.name,
    ),
  ];
}

function formatDevice(source: ExportSource, deviceId: string): string | undefined {
  const device = source.findRecord('devices', deviceId);
  return device && joinParts(formatDeviceName(device), device.serial);
}

export function createWorkOrderSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.workOrders'), source.records.workOrders, [
    defineColumn(t('spreadsheets.columns.number'), 'text', (row) => row.number?.toString()),
    defineColumn(t('workOrders.code'), 'text', (row) => getWorkOrderCode(row.id)),
    defineColumn(t('spreadsheets.columns.date'), 'instant', (row) => row.createdAt),
    ...defineCustomerReference(source),
    defineColumn(t('devices.device'), 'text', (row) => formatDevice(source, row.deviceId)),
    defineColumn(t('spreadsheets.columns.fault'), 'text', (row) => row.fault),
    defineColumn(t('spreadsheets.columns.accessories'), 'text', (row) => row.accessories),
    ...defineProgressColumns(source),
    defineColumn(t('spreadsheets.columns.statusDate'), 'instant', (row) => row.statusChangedAt),
    defineColumn(t('spreadsheets.columns.dueDate'), 'day', (row) => row.dueDate),
    defineColumn(t('spreadsheets.columns.estimate'), 'money', (row) => row.estimate),
    defineColumn(t('spreadsheets.columns.total'), 'money', (row) => row.total),
    defineColumn(t('spreadsheets.columns.paid'), 'money', (row) => row.paid),
    defineColumn(t('warranty.endDate'), 'day', getWarrantyEndDate),
    defineColumn(t('warranty.order'), 'text', (row) => source.formatDocument(row.warrantyOfId)),
    defineColumn(
      t('spreadsheets.columns.author'),
      'text',
      (row) => source.findRecord('members', row.createdBy)?.name,
    ),
    defineIdColumn(),
  ]);
}

function createWorkOrderNoteSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.workOrderNotes'), source.records.workOrderNotes, [
    defineDateColumn(),
    defineColumn(t('spreadsheets.columns.document'), 'text', (row) =>
      source.formatDocument(row.workOrderId),
    ),
    defineColumn(t('common.note'), 'text', (row) => row.text),
    defineAuthorColumn(source),
    defineColumn(t('spreadsheets.columns.documentId'), 'text', (row) => row.workOrderId),
  ]);
}

function createWorkOrderEventSheet(source: ExportSource): Sheet {
  return createSheet(t('spreadsheets.sheets.workOrderEvents'), source.records.workOrderEvents, [
    defineDateColumn(),
    defineColumn(t('spreadsheets.columns.document'), 'text', (row) =>
      source.formatDocument(row.workOrderId),
    ),
    defineColumn(t('spreadsheets.columns.kind'), 'text', (row) =>
      t(`spreadsheets.eventKinds.${row.kind}`),
    ),
    ...defineProgressColumns(source),
    defineAuthorColumn(source),
    defineColumn(t('spreadsheets.columns.documentId'), 'text', (row) => row.workOrderId),
  ]);
}

function createAttachmentSheet(source: ExportSource): Sheet {
  const attachments = source.records.attachments.filter(({ deleted }) => !deleted);
  return createSheet(t('attachments.sheetName'), attachments, [
    defineDateColumn(),
    defineColumn(t('spreadsheets.columns.document'), 'text', (row) =>
      source.formatDocument(row.workOrderId),
    ),
    defineColumn(t('spreadsheets.columns.kind'), 'text', (row) =>
      t(`attachments.kinds.${row.kind}`),
    ),
    defineAuthorColumn(source),
    defineIdColumn(),
  ]);
}

/** The sheets of the tables whose records belong to a work order. */
export const WORK_ORDER_DETAIL_SHEET_FACTORIES = {
  workOrderNotes: createWorkOrderNoteSheet,
  workOrderEvents: createWorkOrderEventSheet,
  attachments: createAttachmentSheet,
  // A screen lock is never exported.
  screenLocks: (): Sheet[] => [],
};
