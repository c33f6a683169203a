import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { z } from 'zod/v3';

import { anyRecordSchema } from '@/domain/records';
import { getLatestUpdatedAt, getRecordKey, SETTINGS_KEY, type RecordKey } from '@/domain/recordSet';
import { EPOCH_TIMESTAMP, getLatestTimestamp, type Timestamp } from '@/domain/timestamp';

import { recordsEdited, recordsPulled, recordsReplaced, type LocalChange } from './recordActions';
import { themeEdited } from './settingsSlice';
import { installIdRemoved, syncEnabled } from './syncSlice';

/** The local changes that the server has not acknowledged. */
export const outboxStateSchema = z.object({
  /** The greatest `updatedAt` that this phone has written, imported or pulled. */
  latestUpdatedAt: z.string(),
  pendingRecordKeys: z.array(z.string()),
  softDeletedRecords: z.array(anyRecordSchema),
});

type OutboxState = z.infer<typeof outboxStateSchema>;

/** The server has stored the current version of the records with these keys. */
export const recordsAcknowledged = createAction<RecordKey[]>('outbox/recordsAcknowledged');

const initialState: OutboxState = {
  latestUpdatedAt: EPOCH_TIMESTAMP,
  pendingRecordKeys: [],
  softDeletedRecords: [],
};

function advanceLatestUpdatedAt(outbox: OutboxState, updatedAt: Timestamp): OutboxState {
  return { ...outbox, latestUpdatedAt: getLatestTimestamp([outbox.latestUpdatedAt, updatedAt]) };
}

function enqueueKeys(outbox: OutboxState, keys: readonly RecordKey[]): OutboxState {
  const keySet = new Set(keys);
  const otherKeys = outbox.pendingRecordKeys.filter((key) => !keySet.has(key));
  return { ...outbox, pendingRecordKeys: otherKeys.concat(keys) };
}

/** Clears the pending `keys` and purges their soft-deleted records. */
function dequeueKeys(outbox: OutboxState, keys: readonly RecordKey[]): OutboxState {
  const keySet = new Set(keys);
  return {
    ...outbox,
    pendingRecordKeys: outbox.pendingRecordKeys.filter((key) => !keySet.has(key)),
    softDeletedRecords: outbox.softDeletedRecords.filter(
      (record) => !keySet.has(getRecordKey(record)),
    ),
  };
}

function enqueueLocalChange(
  outbox: OutboxState,
  { records, shouldQueueDeletions }: LocalChange,
): OutboxState {
  const queuedRecords = records.filter((record) => shouldQueueDeletions || !record.deleted);
  const { pendingRecordKeys, softDeletedRecords } = dequeueKeys(outbox, records.map(getRecordKey));
  return {
    ...advanceLatestUpdatedAt(outbox, getLatestUpdatedAt(records)),
    pendingRecordKeys: pendingRecordKeys.concat(queuedRecords.map(getRecordKey)),
    softDeletedRecords: softDeletedRecords.concat(queuedRecords.filter((record) => record.deleted)),
  };
}

function enqueueSettings(outbox: OutboxState, updatedAt: Timestamp): OutboxState {
  return advanceLatestUpdatedAt(enqueueKeys(outbox, [SETTINGS_KEY]), updatedAt);
}

/** A plain reducer, because `createSlice` would proxy a list with one key for each record. */
export function outboxReducer(outbox = initialState, action: UnknownAction): OutboxState {
  if (recordsEdited.match(action)) return enqueueLocalChange(outbox, action.payload);
  if (themeEdited.match(action)) return enqueueSettings(outbox, action.payload.updatedAt);
  if (recordsReplaced.match(action)) {
    return enqueueSettings(
      enqueueLocalChange(outbox, action.payload),
      action.payload.settings.updatedAt,
    );
  }
  if (recordsAcknowledged.match(action)) return dequeueKeys(outbox, action.payload);
  if (recordsPulled.match(action)) {
    const { syncedKeys, unsyncedKeys, latestUpdatedAt } = action.payload;
    return advanceLatestUpdatedAt(
      enqueueKeys(dequeueKeys(outbox, syncedKeys), unsyncedKeys),
      latestUpdatedAt,
    );
  }
  if (syncEnabled.match(action))
    return enqueueKeys(outbox, [...action.payload.recordKeys, SETTINGS_KEY]);
  if (installIdRemoved.match(action))
    return dequeueKeys(outbox, outbox.softDeletedRecords.map(getRecordKey));
  return outbox;
}
