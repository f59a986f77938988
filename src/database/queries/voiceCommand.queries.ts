import { and, asc, desc, eq, inArray } from 'drizzle-orm';
import type { Schemas } from '../../api/types';
import type { Executor } from '../database';
import type { Page } from '../page';
import { voiceCommands } from '../tables/voice.tables';

type VoiceCommandRow = typeof voiceCommands.$inferSelect;

export type VoiceCommand = Omit<VoiceCommandRow, 'intent' | 'fields'> & Schemas['ParsedCommand'];
export type VoiceCommandChanges = Partial<Omit<VoiceCommandRow, 'id'>>;

export interface VoiceCommandCondition {
  id: string;
  expectedStatuses?: VoiceCommand['status'][];
}

/** `intent` and `fields` are always written together, which the table's type cannot express. */
function toVoiceCommand(row: VoiceCommandRow): VoiceCommand {
  return row as VoiceCommand;
}

export async function findVoiceCommand(
  executor: Executor,
  id: string,
): Promise<VoiceCommand | null> {
  const [row] = await executor.select().from(voiceCommands).where(eq(voiceCommands.id, id));
  return row ? toVoiceCommand(row) : null;
}

/** Lists commands from the newest. */
export async function listVoiceCommands(
  executor: Executor,
  _params: void,
  page: Page,
): Promise<VoiceCommand[]> {
  const rows = await executor
    .select()
    .from(voiceCommands)
    .orderBy(desc(voiceCommands.id))
    .limit(page.limit)
    .offset(page.offset);
  return rows.map(toVoiceCommand);
}

/** Lists commands from the oldest. */
export async function listPendingVoiceCommands(
  executor: Executor,
  status: 'queued' | 'parsed',
): Promise<VoiceCommand[]> {
  const rows = await executor
    .select()
    .from(voiceCommands)
    .where(eq(voiceCommands.status, status))
    .orderBy(asc(voiceCommands.id));
  return rows.map(toVoiceCommand);
}

export async function queueVoiceCommand(
  executor: Executor,
  command: Pick<VoiceCommand, 'id' | 'audioPath' | 'transcript' | 'at' | 'language'>,
): Promise<void> {
  await executor
    .insert(voiceCommands)
    .values({ ...command, status: 'queued', intent: 'unknown', fields: {} });
}

/** With `expectedStatuses`, a command that has another status is left as it is. */
export async function updateVoiceCommand(
  executor: Executor,
  { id, expectedStatuses }: VoiceCommandCondition,
  changes: VoiceCommandChanges,
): Promise<void> {
  await executor
    .update(voiceCommands)
    .set(changes)
    .where(
      and(
        eq(voiceCommands.id, id),
        expectedStatuses && inArray(voiceCommands.status, expectedStatuses),
      ),
    );
}
