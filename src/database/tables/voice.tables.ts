import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '../../api/types';
import type { AppErrorCode } from '../../errors';
import type { Language } from '../../i18n';
import { idColumn } from './columns';

/** The assistant's commands. They stay on the phone and are never synced. */
export const voiceCommands = sqliteTable(
  'voice_commands',
  {
    ...idColumn,
    /** Null for a typed command, and once the command has left the queue. */
    audioPath: text(),
    transcript: text().notNull(),
    intent: text().$type<Schemas['ParsedCommand']['intent']>().notNull(),
    fields: text({ mode: 'json' }).$type<Schemas['ParsedCommand']['fields']>().notNull(),
    /** A `queued` command has not been parsed yet, and its intent is `unknown`. */
    status: text({ enum: ['queued', 'parsed', 'confirmed', 'discarded'] }).notNull(),
    at: text().notNull(),
    language: text().$type<Language>().notNull(),
    /** Why and when the last attempt to parse a queued command failed. */
    errorCode: text().$type<AppErrorCode>(),
    failedAt: text(),
    /** The work order, sale or customer that a confirmed command opens. */
    recordId: text(),
  },
  (table) => [index('voice_commands_by_status').on(table.status, table.id)],
);
