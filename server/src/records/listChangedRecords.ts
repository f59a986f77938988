import type { RecordByTable, TableChanges, TableName } from '@tezgah/domain';

export function listChangedRecords<Table extends TableName>(
  changes: TableChanges[],
  table: Table,
): RecordByTable[Table][] {
  const isOfTable = (entry: TableChanges): entry is TableChanges<Table> => entry.table === table;
  return changes.find(isOfTable)?.records ?? [];
}
