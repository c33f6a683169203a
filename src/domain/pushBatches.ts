import { chunkItems } from './collections';
import { MAX_PUSH_RECORD_COUNT } from './limits';
import type { AnyRecord, RecordSet, SyncedSettings } from './records';
import { groupRecordsByType, isBaby } from './recordSet';

export interface PushBatch extends RecordSet {
  settings: SyncedSettings | null;
}

/**
 * Orders `records` as deletions, babies, then the rest. Deletions free room under the server's
 * limits, and a restored baby has to replace its tombstone before its trials arrive.
 */
export function buildPushBatches(
  records: readonly AnyRecord[],
  settings: SyncedSettings | null,
): PushBatch[] {
  const liveRecords = records.filter((record) => !record.deleted);
  const orderedItems = [
    ...records.filter((record) => record.deleted),
    ...liveRecords.filter(isBaby),
    ...liveRecords.filter((record) => !isBaby(record)),
    ...(settings ? [settings] : []),
  ];
  return chunkItems(orderedItems, MAX_PUSH_RECORD_COUNT).map((items) => ({
    ...groupRecordsByType(items.filter((item) => 'id' in item)),
    settings: items.find((item) => 'themeId' in item) ?? null,
  }));
}
