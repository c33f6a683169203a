import { buildPushBatches, type PushBatch } from '@/domain/pushBatches';
import { getRecordKey, listRecords, SETTINGS_KEY, type RecordKey } from '@/domain/recordSet';

import { recordsAcknowledged } from '../outboxSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';
import type { RefreshOutcome, SyncConnection } from './connection';
import { selectLocalVersions, selectSyncedSettings } from './syncSelectors';

function selectPendingBatches(state: RootState): PushBatch[] {
  const { pendingRecordKeys } = state.outbox;
  const records = [...selectLocalVersions(state, pendingRecordKeys).values()];
  const settings = pendingRecordKeys.includes(SETTINGS_KEY) ? selectSyncedSettings(state) : null;
  return buildPushBatches(records, settings);
}

/** Returns the keys of `batch` whose records were not edited again while the request ran. */
function selectUnchangedKeys(state: RootState, batch: PushBatch): RecordKey[] {
  const sentRecords = listRecords(batch);
  const localVersions = selectLocalVersions(state, sentRecords.map(getRecordKey));
  const keys = sentRecords
    .filter((record) => localVersions.get(getRecordKey(record))?.updatedAt === record.updatedAt)
    .map(getRecordKey);
  return batch.settings?.updatedAt === state.settings.themeUpdatedAt
    ? [...keys, SETTINGS_KEY]
    : keys;
}

/** Pushes a snapshot of the pending records, and stops at the first batch that fails. */
export function pushPendingRecords({
  installId,
  isStale,
}: SyncConnection): AppThunk<Promise<RefreshOutcome>> {
  return async (dispatch, getState, { syncClient }) => {
    for (const batch of selectPendingBatches(getState())) {
      const result = await syncClient.pushRecords(installId, batch);
      if (isStale()) return 'discarded';
      if (!result.ok) return result.failure;
      dispatch(recordsAcknowledged(selectUnchangedKeys(getState(), batch)));
    }
    return 'succeeded';
  };
}
