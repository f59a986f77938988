import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { Database } from '../database/database';
import { copyRecords, deleteSyncedData } from '../database/syncedData';
import type { Sqlite } from '../platform/sqlite';

/** The list is outside the members' databases, so that the owner finds a technician's archive. */
const STORAGE_KEY = 'archives';

const archiveSchema = z.object({
  number: z.int(),
  businessId: z.string(),
  memberId: z.string(),
  createdAt: z.string(),
});

/** A database with the records that a member had on this phone when the server was restored. */
export type Archive = z.infer<typeof archiveSchema>;

function getArchiveName({ number }: Archive): string {
  return `tezgah-archive-${number}.db`;
}

/** Lists the archives of every business on this phone, newest first. */
export async function listArchives(): Promise<Archive[]> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return z.array(archiveSchema).parse(JSON.parse(json ?? '[]'));
}

function saveArchiveList(archives: Archive[]): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(archives));
}

/** Keeps the database of `archive` open, at the current schema, while `runTask` runs. */
export async function runWithArchive<Result>(
  sqlite: Sqlite,
  archive: Archive,
  runTask: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = new Database(await sqlite.openDatabase(getArchiveName(archive)));
  try {
    await database.migrate();
    return await runTask(database);
  } finally {
    await database.close();
  }
}

/**
 * Moves the records of `database` to a new archive, so that its next sync is a first sync. They
 * are deleted only once the archive is committed and listed, so no failure loses them.
 */
export function moveRecordsToArchive(
  sqlite: Sqlite,
  database: Database,
  details: Omit<Archive, 'number'>,
): Promise<void> {
  return database.write(async (source) => {
    const archives = await listArchives();
    const archive = { ...details, number: (archives[0]?.number ?? 0) + 1 };
    await runWithArchive(sqlite, archive, (archiveDatabase) =>
      archiveDatabase.write((target) => copyRecords(source, target)),
    );
    await saveArchiveList([archive, ...archives]);
    await deleteSyncedData(source);
  });
}

export async function deleteArchives(
  sqlite: Sqlite,
  shouldDelete: (archive: Archive) => boolean,
): Promise<void> {
  const archives = await listArchives();
  await saveArchiveList(archives.filter((archive) => !shouldDelete(archive)));
  for (const archive of archives.filter(shouldDelete)) {
    await sqlite.deleteDatabase(getArchiveName(archive));
  }
}
