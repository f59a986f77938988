import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '../api/types';
import type { AppErrorCode } from '../errors';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'failed'; errorCode: AppErrorCode }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'needsSetup' | 'firstSync' | 'ready'; account: Schemas['Account'] };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'restoring' }),
  reducers: {
    setSession: (_state, { payload }: PayloadAction<SessionState>) => payload,
    completeFirstSync: (state) => {
      if (state.status === 'firstSync') state.status = 'ready';
    },
  },
});

export const { setSession, completeFirstSync } = sessionSlice.actions;
