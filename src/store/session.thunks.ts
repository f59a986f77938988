import type { Schemas } from '../api/types';
import { getSyncState } from '../database/queries/syncState.queries';
import { toErrorCode, type AppErrorCode } from '../errors';
import { moveRecordsToArchive } from '../sync/archives';
import { Workspace } from '../sync/workspace';
import { dataApi } from './dataApi';
import { requireWorkspace } from './services';
import { completeFirstSync, setSession, type SessionState } from './session.slice';
import type { AppThunk } from './store';
import { endSync, resetSync, setSyncProgress } from './sync.slice';

type Account = Schemas['Account'];

function handleSyncEnd(errorCode: AppErrorCode | null): AppThunk {
  return async (dispatch, _getState, services) => {
    dispatch(endSync({ errorCode, endedAt: requireWorkspace(services).clock.getNow() }));
    if (errorCode === null) dispatch(completeFirstSync());

    const account = services.sessionStore.getSession()?.account;
    const isDeactivated = errorCode === 'member_inactive';
    if (account && (isDeactivated || errorCode === 'setup_required')) {
      await dispatch(updateAccount({ ...account, isDeactivated, membership: null }));
    }
  };
}

/** Shows `nextState`, then closes the database. Its file and queue stay on the phone. */
function closeWorkspace(nextState: SessionState): AppThunk {
  return async (dispatch, _getState, services) => {
    const { workspace } = services;
    dispatch(setSession(nextState));
    services.workspace = null;
    await workspace?.close();
  };
}

function openWorkspace(account: Account, membership: NonNullable<Account['membership']>): AppThunk {
  return async (dispatch, _getState, services) => {
    const workspace = await Workspace.open({
      ...membership,
      sqlite: services.platform.sqlite,
      api: services.api,
      onTablesChanged: (tables) => dispatch(dataApi.util.invalidateTags(tables)),
      onProgress: (progress) => dispatch(setSyncProgress(progress)),
      onSyncEnded: (errorCode) => void dispatch(handleSyncEnd(errorCode)),
    });
    const { syncedAt } = await workspace.database.read(getSyncState);
    services.workspace = workspace;
    dispatch(dataApi.util.resetApiState());
    dispatch(resetSync({ syncedAt }));
    dispatch(setSession({ status: syncedAt ? 'ready' : 'firstSync', account }));
  };
}

/** Shows the part of the app that `account` belongs in. */
function enterAccount(account: Account): AppThunk {
  return async (dispatch, getState, { workspace }) => {
    const { membership } = account;
    if (!membership) return dispatch(closeWorkspace({ status: 'needsSetup', account }));

    const { session } = getState();
    if ('account' in session && session.account.membership?.memberId === membership.memberId) {
      dispatch(setSession({ ...session, account }));
      return;
    }
    if (workspace) await dispatch(closeWorkspace({ status: 'restoring' }));
    await dispatch(openWorkspace(account, membership));
  };
}

/** Opens the stored session. It needs no connection. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { sessionStore }) => {
    try {
      const session = await sessionStore.loadSession();
      if (session) await dispatch(enterAccount(session.account));
      else dispatch(setSession({ status: 'signedOut', hasExpired: false }));
    } catch (error) {
      dispatch(setSession({ status: 'failed', errorCode: toErrorCode(error) }));
    }
  };
}

export function startSession(session: Schemas['Session']): AppThunk {
  return async (dispatch, _getState, { sessionStore }) => {
    await sessionStore.saveSession(session);
    await dispatch(enterAccount(session.account));
  };
}

/** Adopts a changed account, such as one that has just set up or joined a business. */
export function updateAccount(account: Account): AppThunk {
  return async (dispatch, _getState, { sessionStore }) => {
    const session = sessionStore.getSession();
    if (session) await dispatch(startSession({ ...session, account }));
  };
}

export function reloadAccount(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await dispatch(updateAccount(await api.request('get', '/auth/account', {})));
  };
}

/** Follows a restored server: archives the phone's records, and syncs afresh with its queue. */
export function restartSync(account: Account): AppThunk {
  return async (dispatch, getState, services) => {
    const { database, clock, scheduler, uploadScheduler } = requireWorkspace(services);
    // The records go only when no transfer is under way, and the server has just answered.
    await uploadScheduler.requestSync();
    await scheduler.requestSync();
    if (getState().sync.errorCode !== 'epoch_changed' || !account.membership) return;

    const { syncedAt } = getState().sync;
    dispatch(resetSync({ syncedAt }));
    dispatch(setSession({ status: 'firstSync', account }));
    try {
      const details = { ...account.membership, createdAt: clock.getNow() };
      await moveRecordsToArchive(services.platform.sqlite, database, details);
      dispatch(dataApi.util.resetApiState());
    } catch (error) {
      dispatch(setSession({ status: 'ready', account }));
      throw error;
    } finally {
      await scheduler.requestSync();
    }
  };
}

/** Forgets the session on this phone. */
export function endSession({ hasExpired }: { hasExpired: boolean }): AppThunk {
  return async (dispatch, _getState, { sessionStore }) => {
    await dispatch(closeWorkspace({ status: 'signedOut', hasExpired }));
    await sessionStore.clearSession();
  };
}

/** Signs out at once, also offline; the server then drops the token when it expires. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { api, sessionStore }) => {
    const refreshToken = sessionStore.getSession()?.refreshToken;
    await dispatch(endSession({ hasExpired: false }));
    if (refreshToken)
      api.request('post', '/auth/sign-out', { body: { refreshToken } }).catch(toErrorCode);
  };
}
