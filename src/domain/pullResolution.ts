import { getChangedFields } from './collections';
import type { AnyRecord, RecordSet, Tombstone } from './records';
import { getRecordKey, getTombstoneKey, listRecords, type RecordKey } from './recordSet';
import { mergeVersions } from './versionMerge';

export interface PulledRecords extends RecordSet {
  tombstones: Tombstone[];
}

/** What one pull page changes on this phone. */
export interface PullResolution {
  /** The new local versions. A record that the page leaves as it is does not appear. */
  records: AnyRecord[];
  /** The keys whose local version now equals the server's. */
  syncedKeys: RecordKey[];
  /** The keys whose local version holds a change that the server lacks. */
  unsyncedKeys: RecordKey[];
}

export function getPulledKeys(page: PulledRecords): RecordKey[] {
  return [...listRecords(page).map(getRecordKey), ...page.tombstones.map(getTombstoneKey)];
}

function haveSameFields(first: AnyRecord, second: AnyRecord): boolean {
  return Object.keys(getChangedFields(first, second)).length === 0;
}

/** `localVersions` holds the live or soft-deleted record for each key of `page` that has one. */
export function resolvePull(
  page: PulledRecords,
  localVersions: ReadonlyMap<RecordKey, AnyRecord>,
): PullResolution {
  const resolution: PullResolution = { records: [], syncedKeys: [], unsyncedKeys: [] };

  for (const serverVersion of listRecords(page)) {
    const key = getRecordKey(serverVersion);
    const localVersion = localVersions.get(key);
    const mergedVersion = localVersion ? mergeVersions(serverVersion, localVersion) : serverVersion;
    if (!localVersion || !haveSameFields(localVersion, mergedVersion))
      resolution.records.push(mergedVersion);
    if (mergedVersion === serverVersion) resolution.syncedKeys.push(key);
    else resolution.unsyncedKeys.push(key);
  }

  for (const tombstone of page.tombstones) {
    const key = getTombstoneKey(tombstone);
    const localVersion = localVersions.get(key);
    if (!localVersion) continue;
    if (localVersion.updatedAt > tombstone.updatedAt) {
      resolution.unsyncedKeys.push(key);
    } else {
      resolution.records.push({ ...localVersion, deleted: true });
      resolution.syncedKeys.push(key);
    }
  }
  return resolution;
}
