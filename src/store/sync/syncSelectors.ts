import type { AnyRecord, SyncedSettings } from '@/domain/records';
import { getRecordKey, indexRecordsByKey, listRecords, type RecordKey } from '@/domain/recordSet';

import type { RootState } from '../rootReducer';
import { selectLiveRecords } from '../selectors';

export type SyncStatus = 'off' | 'restricted' | 'syncing' | 'failed' | 'pending' | 'upToDate';

export function selectPendingCount(state: RootState): number {
  return state.outbox.pendingRecordKeys.length;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  if (!state.sync.isEnabled) return 'off';
  if (state.sync.accountStatus === 'restricted') return 'restricted';
  if (state.session.isRefreshing) return 'syncing';
  if (state.sync.lastError !== null) return 'failed';
  return selectPendingCount(state) > 0 ? 'pending' : 'upToDate';
}

export function selectSyncedSettings({ settings }: RootState): SyncedSettings {
  return { themeId: settings.themeId, updatedAt: settings.themeUpdatedAt };
}

/** Returns the live or soft-deleted record for each of `keys` that has one. */
export function selectLocalVersions(
  state: RootState,
  keys: readonly RecordKey[],
): Map<RecordKey, AnyRecord> {
  const keySet = new Set(keys);
  const records = listRecords(selectLiveRecords(state)).concat(state.outbox.softDeletedRecords);
  return indexRecordsByKey(records.filter((record) => keySet.has(getRecordKey(record))));
}
