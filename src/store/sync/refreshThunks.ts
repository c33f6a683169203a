import { refreshEnded, refreshStarted } from '../sessionSlice';
import { installIdRemoved, refreshFailed, refreshSucceeded } from '../syncSlice';
import type { AppThunk } from '../types';
import { INSTALL_ID_KEY, type RefreshOutcome } from './connection';
import { pullChanges } from './pullThunks';
import { pushPendingRecords } from './pushThunks';

function pushAndPull(isStale: () => boolean): AppThunk<Promise<RefreshOutcome>> {
  return async (dispatch, _getState, { secureStorage }) => {
    let installId: string | null;
    try {
      installId = await secureStorage.getItem(INSTALL_ID_KEY);
    } catch {
      return 'secureStorageError';
    }
    if (isStale()) return 'discarded';
    if (installId === null) {
      // A device backup restores the stored state, but not secure storage.
      dispatch(installIdRemoved({ needsRelink: true }));
      return 'discarded';
    }

    const pushOutcome = await dispatch(pushPendingRecords({ installId, isStale }));
    if (isStale()) return 'discarded';
    // A refused record must not keep another phone's records from arriving.
    if (pushOutcome !== 'succeeded' && pushOutcome !== 'rejected') return pushOutcome;
    const pullOutcome = await dispatch(pullChanges({ installId, isStale }));
    return pullOutcome === 'succeeded' ? pushOutcome : pullOutcome;
  };
}

/** Pushes and pulls, if sync is on. One refresh runs at a time; calls during it queue one more. */
export function refreshSync(): AppThunk<Promise<void>> {
  return (dispatch, getState, { enqueueRefresh, clock }) =>
    enqueueRefresh(async () => {
      const { isEnabled, generation } = getState().sync;
      if (!isEnabled) return;
      const isStale = (): boolean => getState().sync.generation !== generation;

      dispatch(refreshStarted());
      const outcome = await dispatch(pushAndPull(isStale));
      dispatch(refreshEnded());

      if (outcome === 'discarded' || isStale()) return;
      if (outcome === 'succeeded') dispatch(refreshSucceeded(clock.getNow().toISOString()));
      else dispatch(refreshFailed(outcome));
    });
}
