import { getRecordKey, listRecords } from '@/domain/recordSet';
import type { SyncResult } from '@/services/sync/syncClient';

import { selectLiveRecords } from '../selectors';
import { installIdRemoved, syncEnabled } from '../syncSlice';
import type { AppThunk } from '../types';
import { INSTALL_ID_KEY } from './connection';
import { refreshSync } from './refreshThunks';

/** Turns sync on under the stored install id: marks every record pending and clears the cursor. */
export function startSyncing(): AppThunk {
  return (dispatch, getState) => {
    const recordKeys = listRecords(selectLiveRecords(getState())).map(getRecordKey);
    dispatch(syncEnabled({ recordKeys }));
    void dispatch(refreshSync());
  };
}

/** Creates the install id if there is none, and turns sync on. Rejects if secure storage fails. */
export function enableSync(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage, generateUuid }) => {
    const installId = await secureStorage.getItem(INSTALL_ID_KEY);
    if (installId === null) await secureStorage.setItem(INSTALL_ID_KEY, generateUuid());
    dispatch(startSyncing());
  };
}

export function readInstallId(): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, { secureStorage }) => secureStorage.getItem(INSTALL_ID_KEY);
}

/** Turns sync off and discards the install id. The phone keeps its records. */
export function forgetInstallId(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.removeItem(INSTALL_ID_KEY);
    dispatch(installIdRemoved({ needsRelink: false }));
  };
}

/** Erases the server's records and forgets the install id. The phone keeps its records. */
export function deleteCloudCopy(): AppThunk<Promise<SyncResult<unknown>>> {
  return async (dispatch, _getState, { syncClient }) => {
    const installId = await dispatch(readInstallId());
    if (installId === null) {
      dispatch(installIdRemoved({ needsRelink: true }));
      return { ok: false, failure: 'secureStorageError' };
    }
    const deletion = await syncClient.deleteCloudCopy(installId);
    if (!deletion.ok) return deletion;

    // A captive portal can answer 204 too. Without the id the copy could never be deleted, so the
    // id is kept until the server shows that it is revoked.
    const probe = await syncClient.pullRecords(installId, null);
    if (probe.ok) return { ok: false, failure: 'invalidResponse' };
    if (probe.failure !== 'restricted') return probe;

    await dispatch(forgetInstallId());
    return deletion;
  };
}
