import type { Schemas } from '../api/types';
import { AppError } from '../errors';
import { deleteArchives } from '../sync/archives';
import { getDatabaseName } from '../sync/workspace';
import { endSession, reloadAccount, updateAccount } from './session.thunks';
import type { AppThunk } from './store';
import { deleteQueuedRecordings } from './voice.thunks';

export function createBusiness(body: Schemas['BusinessSetup']): AppThunk {
  return async (dispatch, _getState, { api }) => {
    try {
      await dispatch(updateAccount(await api.request('post', '/business', { body })));
    } catch (error) {
      // An earlier attempt has succeeded, and its response was lost.
      if (!(error instanceof AppError && error.code === 'already_member')) throw error;
      await dispatch(reloadAccount());
    }
  };
}

export function acceptInvitation(id: string): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await dispatch(
      updateAccount(await api.request('post', '/invitations/{id}/accept', { path: { id } })),
    );
  };
}

/** Deletes the account on the server, and only then its records on this phone. */
export function deleteAccount(code: string): AppThunk {
  return async (dispatch, _getState, { api, platform, sessionStore }) => {
    const memberId = sessionStore.getSession()?.account.membership?.memberId;
    await api.request('post', '/account/deletion', { body: { code } });
    await dispatch(deleteQueuedRecordings());
    await dispatch(endSession({ hasExpired: false }));
    if (memberId) await platform.sqlite.deleteDatabase(getDatabaseName(memberId));
    await deleteArchives(platform.sqlite, (archive) => archive.memberId === memberId);
  };
}
