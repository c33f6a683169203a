import { MAX_BABY_COUNT, MAX_TRIAL_COUNT } from '@/domain/limits';
import {
  getBabyMergeChanges,
  getCloudRecords,
  parseSyncCode,
  type BabyMapping,
} from '@/domain/linking';
import type { RecordSet } from '@/domain/records';
import { applyRecordChanges } from '@/domain/recordSet';
import type { PullResponse, SyncFailure } from '@/services/sync/syncClient';

import { unlockMergedAchievements } from '../achievementThunks';
import { recordsEdited } from '../recordActions';
import { createEditTimestamp } from '../recordThunks';
import { selectLiveRecords } from '../selectors';
import { activeBabySelected } from '../settingsSlice';
import { installIdRemoved } from '../syncSlice';
import type { AppThunk } from '../types';
import { startSyncing } from './accountThunks';
import { INSTALL_ID_KEY } from './connection';
import { applyPulledPage } from './pullThunks';

export interface LinkPreview {
  installId: string;
  pages: PullResponse[];
  cloudRecords: RecordSet;
}

export type LinkFailure = SyncFailure | 'malformedCode' | 'noBabies' | 'overLimit';

type LinkPreviewResult = { ok: true; preview: LinkPreview } | { ok: false; failure: LinkFailure };

function exceedsLimits(localRecords: RecordSet, cloudRecords: RecordSet): boolean {
  return (
    applyRecordChanges(localRecords.babies, cloudRecords.babies).length > MAX_BABY_COUNT ||
    applyRecordChanges(localRecords.trials, cloudRecords.trials).length > MAX_TRIAL_COUNT
  );
}

/** Downloads what `syncCode` holds. It sends no record and changes nothing on the phone. */
export function fetchLinkPreview(syncCode: string): AppThunk<Promise<LinkPreviewResult>> {
  return async (_dispatch, getState, { syncClient }) => {
    const installId = parseSyncCode(syncCode);
    if (installId === null) return { ok: false, failure: 'malformedCode' };

    const pages: PullResponse[] = [];
    do {
      const result = await syncClient.pullRecords(installId, pages.at(-1)?.cursor ?? null);
      if (!result.ok) return result;
      pages.push(result.data);
    } while (pages.at(-1)?.hasMore);

    const cloudRecords = getCloudRecords(pages);
    if (cloudRecords.babies.length === 0) return { ok: false, failure: 'noBabies' };
    if (exceedsLimits(selectLiveRecords(getState()), cloudRecords))
      return { ok: false, failure: 'overLimit' };
    return { ok: true, preview: { installId, pages, cloudRecords } };
  };
}

/** Adopts the previewed install id, merges both sets of records and turns sync on. */
export function linkPhone(
  { installId, pages }: LinkPreview,
  babyMapping: BabyMapping,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage }) => {
    await secureStorage.setItem(INSTALL_ID_KEY, installId);
    // Drops the queued deletions, which could otherwise remove a baby that the preview listed.
    dispatch(installIdRemoved({ needsRelink: false }));

    const { activeBabyId } = getState().settings;
    const mergedActiveBabyId = activeBabyId && babyMapping[activeBabyId];
    const updatedAt = dispatch(createEditTimestamp());
    const records = getBabyMergeChanges(selectLiveRecords(getState()), babyMapping, updatedAt);
    // A tombstone for a merged baby would discard the trials of a third phone that still has it.
    if (records.length > 0) dispatch(recordsEdited({ records, shouldQueueDeletions: false }));

    dispatch(startSyncing());
    for (const page of pages) dispatch(applyPulledPage(page));
    if (mergedActiveBabyId) dispatch(activeBabySelected(mergedActiveBabyId));
    dispatch(unlockMergedAchievements());
  };
}
