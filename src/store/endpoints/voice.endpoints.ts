import {
  findVoiceCommand,
  listPendingVoiceCommands,
  listVoiceCommands,
} from '../../database/queries/voiceCommand.queries';
import { matchSpokenCustomer, matchSpokenItems } from '../../database/queries/voiceMatch.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

/** A match is read once for each use: if a sync changed it, it would replace a form in mid-edit. */
const UNCACHED = { keepUnusedDataFor: 0 };

export const voiceApi = dataApi
  .enhanceEndpoints({ addTagTypes: ['voiceCommands'] })
  .injectEndpoints({
    endpoints: (build) => ({
      voiceCommand: build.query(defineQuery(findVoiceCommand, ['voiceCommands'])),
      voiceCommands: build.infiniteQuery(definePagedQuery(listVoiceCommands, ['voiceCommands'])),
      pendingVoiceCommands: build.query(defineQuery(listPendingVoiceCommands, ['voiceCommands'])),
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
