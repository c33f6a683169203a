import { getPulledKeys, resolvePull } from '@/domain/pullResolution';
import { getLatestUpdatedAt, listRecords, SETTINGS_KEY } from '@/domain/recordSet';
import type { PullResponse } from '@/services/sync/syncClient';

import { unlockMergedAchievements } from '../achievementThunks';
import { recordsPulled } from '../recordActions';
import type { AppThunk } from '../types';
import type { RefreshOutcome, SyncConnection } from './connection';
import { selectLocalVersions } from './syncSelectors';

/** Stores the records of `page` with its cursor, in one action. */
export function applyPulledPage(page: PullResponse): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const resolution = resolvePull(page, selectLocalVersions(state, getPulledKeys(page)));
    const settings =
      page.settings && page.settings.updatedAt >= state.settings.themeUpdatedAt
        ? page.settings
        : null;
    if (settings) resolution.syncedKeys.push(SETTINGS_KEY);

    const latestUpdatedAt = getLatestUpdatedAt([
      ...listRecords(page),
      ...page.tombstones,
      ...(settings ? [settings] : []),
    ]);
    dispatch(recordsPulled({ ...resolution, settings, latestUpdatedAt, cursor: page.cursor }));
  };
}

export function pullChanges({
  installId,
  isStale,
}: SyncConnection): AppThunk<Promise<RefreshOutcome>> {
  return async (dispatch, getState, { syncClient }) => {
    const trialsBeforePull = getState().trials;
    let hasMore = true;
    while (hasMore) {
      const result = await syncClient.pullRecords(installId, getState().sync.cursor);
      if (isStale()) return 'discarded';
      if (!result.ok) return result.failure;
      dispatch(applyPulledPage(result.data));
      hasMore = result.data.hasMore;
    }
    if (getState().trials !== trialsBeforePull) dispatch(unlockMergedAchievements());
    return 'succeeded';
  };
}
