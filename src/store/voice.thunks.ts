import type { Schemas } from '../api/types';
import type { Executor } from '../database/database';
import {
  findVoiceCommand,
  listPendingVoiceCommands,
  queueVoiceCommand,
  updateVoiceCommand,
  type VoiceCommand,
  type VoiceCommandChanges,
  type VoiceCommandCondition,
} from '../database/queries/voiceCommand.queries';
import { toErrorCode } from '../errors';
import { getLanguage } from '../i18n';
import { createId } from '../platform/createId';
import { voiceApi } from './endpoints/voice.endpoints';
import { requireWorkspace, type Services } from './services';
import type { AppThunk } from './store';
import { isDueForParsing } from './voiceRetry';

export type CommandInput = { audioPath: string } | { transcript: string };

/** Covers the upload and the server's own timeout for the recogniser. */
const RECOGNITION_TIMEOUT_MS = 60_000;

const CLEARED_QUEUE_FIELDS = { audioPath: null, errorCode: null, failedAt: null };

const idsInFlight = new Set<string>();

function writeCommands(runStatements: (executor: Executor) => Promise<void>): AppThunk {
  return async (dispatch, _getState, services) => {
    await requireWorkspace(services).database.write(runStatements);
    dispatch(voiceApi.util.invalidateTags(['voiceCommands']));
  };
}

function changeCommand(condition: VoiceCommandCondition, changes: VoiceCommandChanges): AppThunk {
  return writeCommands((executor) => updateVoiceCommand(executor, condition, changes));
}

/** Neither a question nor an unknown command has anything to confirm once it has been shown. */
function getShownStatus(intent: VoiceCommand['intent']): VoiceCommand['status'] {
  if (intent === 'report_query') return 'confirmed';
  return intent === 'unknown' ? 'discarded' : 'parsed';
}

async function requestParsing(
  { api, platform }: Services,
  { audioPath, transcript, language, at: recordedAt }: VoiceCommand,
): Promise<Schemas['ParsedCommand']> {
  if (!audioPath) {
    return api.request('post', '/voice/parse', {
      body: { text: transcript, language, recordedAt },
    });
  }
  const body = new FormData();
  body.append('language', language);
  body.append('recordedAt', recordedAt);
  body.append('audio', await platform.recorder.getUploadPart(audioPath));
  return api.request('post', '/voice/parse', { body, timeoutMs: RECOGNITION_TIMEOUT_MS });
}

function sendQueuedCommand(id: string): AppThunk {
  return async (dispatch, _getState, services) => {
    const workspace = requireWorkspace(services);
    const command = await workspace.database.read((executor) => findVoiceCommand(executor, id));
    if (command?.status !== 'queued') return;

    let changes: VoiceCommandChanges;
    try {
      const parsedCommand = await requestParsing(services, command);
      changes = { ...parsedCommand, ...CLEARED_QUEUE_FIELDS, status: 'parsed' };
    } catch (error) {
      changes = { errorCode: toErrorCode(error), failedAt: workspace.clock.getNow() };
    }

    // During the request, the user can sign out or discard the command.
    if (services.workspace !== workspace) return;
    await dispatch(changeCommand({ id, expectedStatuses: ['queued'] }, changes));
    if (changes.status === 'parsed' && command.audioPath) {
      await services.platform.recorder.deleteAudio(command.audioPath);
    }
  };
}

/** Parses a queued command, unless that is under way. A failed request is stored on the command. */
export function parseCommand(id: string): AppThunk {
  return async (dispatch) => {
    if (idsInFlight.has(id)) return;
    idsInFlight.add(id);
    try {
      await dispatch(sendQueuedCommand(id));
    } finally {
      idsInFlight.delete(id);
    }
  };
}

/** Parses the queued commands that are due, from the oldest. */
export function parseDueCommands(): AppThunk {
  return async (dispatch, _getState, services) => {
    const { workspace } = services;
    if (!workspace) return;
    const commands = await workspace.database.read((executor) =>
      listPendingVoiceCommands(executor, 'queued'),
    );
    for (const command of commands) {
      if (services.workspace !== workspace) return;
      if (isDueForParsing(command, workspace.clock.getNow()))
        await dispatch(parseCommand(command.id));
    }
  };
}

/** Resolves to the command's id once it is on the phone; it is parsed in the background. */
export function submitCommand(input: CommandInput): AppThunk<Promise<string>> {
  return async (dispatch, _getState, services) => {
    const command = {
      id: createId(),
      at: requireWorkspace(services).clock.getNow(),
      language: getLanguage(),
      audioPath: null,
      transcript: '',
      ...input,
    };
    await dispatch(writeCommands((executor) => queueVoiceCommand(executor, command)));
    dispatch(parseCommand(command.id)).catch(toErrorCode);
    return command.id;
  };
}

/** Parses `transcript` in place of the command's own. A failure leaves the command unchanged. */
export function correctCommand(command: VoiceCommand, transcript: string): AppThunk {
  return async (dispatch, _getState, services) => {
    const parsedCommand = await requestParsing(services, { ...command, transcript });
    // During the request, the user can close the correction and save the command's form.
    const condition = { id: command.id, expectedStatuses: [command.status] };
    const status = getShownStatus(parsedCommand.intent);
    await dispatch(changeCommand(condition, { ...parsedCommand, status }));
  };
}

export function markCommandShown({ id, intent, status }: VoiceCommand): AppThunk {
  return async (dispatch) => {
    const shownStatus = getShownStatus(intent);
    if (status !== 'parsed' || shownStatus === 'parsed') return;
    await dispatch(changeCommand({ id, expectedStatuses: ['parsed'] }, { status: shownStatus }));
  };
}

/** A confirmed command stays confirmed, because a discarded one can be opened and saved again. */
export function discardCommand({ id, audioPath }: VoiceCommand): AppThunk {
  return async (dispatch, _getState, { platform }) => {
    await dispatch(
      changeCommand(
        { id, expectedStatuses: ['queued', 'parsed'] },
        { ...CLEARED_QUEUE_FIELDS, status: 'discarded' },
      ),
    );
    if (audioPath) await platform.recorder.deleteAudio(audioPath);
  };
}

/** Deletes the recordings of the queued commands, which are files outside the database. */
export function deleteQueuedRecordings(): AppThunk {
  return async (_dispatch, _getState, { workspace, platform }) => {
    const commands = await workspace?.database.read((executor) =>
      listPendingVoiceCommands(executor, 'queued'),
    );
    for (const { audioPath } of commands ?? []) {
      if (audioPath) await platform.recorder.deleteAudio(audioPath);
    }
  };
}
