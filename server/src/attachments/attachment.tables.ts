import { customType, foreignKey, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from '../records/tables/recordColumns.js';
import { attachments } from '../records/tables/workOrder.tables.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const attachmentFiles = pgTable(
  'attachment_files',
  { businessId: recordColumns.businessId, id: uuid().notNull(), bytes: bytea().notNull() },
  (table) => [
    primaryKey({ columns: [table.businessId, table.id] }),
    foreignKey({
      name: 'attachment_files_id_fk',
      columns: [table.businessId, table.id],
      foreignColumns: [attachments.businessId, attachments.id],
    }).onDelete('cascade'),
  ],
);
