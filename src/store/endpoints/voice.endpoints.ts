import {
  findVoiceCommand,
  listPendingVoiceCommands,
  listVoiceCommands,
} from '../../database/queries/voiceCommand.queries';
import { matchSpokenCustomer, matchSpokenItems } from '../../database/queries/voiceMatch.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

/** A match is read once for each use: if a sync changed it, it would replace a form in mid-edit. */
const UNCACHED = { keepUnusedDataFor: 0 };

/** A command is confirmed by the save of its record, which reports a change of the outbox. */
const COMMAND_TAGS: ('voiceCommands' | 'outbox')[] = ['voiceCommands', 'outbox'];

export const voiceApi = dataApi
  .enhanceEndpoints({ addTagTypes: ['voiceCommands'] })
  .injectEndpoints({
    endpoints: (build) => ({
      voiceCommand: build.query(defineQuery(findVoiceCommand, COMMAND_TAGS)),
      voiceCommands: build.infiniteQuery(definePagedQuery(listVoiceCommands, COMMAND_TAGS)),
      pendingVoiceCommands: build.query(defineQuery(listPendingVoiceCommands, COMMAND_TAGS)),
      spokenCustomerMatch: build.query({ ...defineQuery(matchSpokenCustomer, []), ...UNCACHED }),
      spokenItemMatches: build.query({ ...defineQuery(matchSpokenItems, []), ...UNCACHED }),
    }),
  });

export const {
  useVoiceCommandQuery,
  useVoiceCommandsInfiniteQuery,
  usePendingVoiceCommandsQuery,
  useSpokenCustomerMatchQuery,
  useSpokenItemMatchesQuery,
} = voiceApi;
