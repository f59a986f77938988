import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '@tezgah/domain';
import type { AppErrorCode } from '../errors';

export interface SyncStatus {
  /** Why the last sync failed; null if it succeeded. */
  errorCode: AppErrorCode | null;
  syncedAt: Instant | null;
  /** The stored share of the first sync, from 0 to 1. */
  progress: number;
}

const initialState: SyncStatus = { errorCode: null, syncedAt: null, progress: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    resetSync: (_state, { payload }: PayloadAction<Pick<SyncStatus, 'syncedAt'>>) => ({
      ...initialState,
      ...payload,
    }),
    setSyncProgress: (state, { payload }: PayloadAction<number>) => {
      state.progress = payload;
    },
    endSync: (
      state,
      { payload }: PayloadAction<{ errorCode: AppErrorCode | null; endedAt: Instant }>,
    ) => {
      state.errorCode = payload.errorCode;
      if (payload.errorCode === null) state.syncedAt = payload.endedAt;
    },
  },
});

export const { resetSync, setSyncProgress, endSync } = syncSlice.actions;
