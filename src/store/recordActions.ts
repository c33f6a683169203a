import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type { PullResolution } from '@/domain/pullResolution';
import type { AnyRecord, BackupContent, BackupSettings, SyncedSettings } from '@/domain/records';
import type { Timestamp } from '@/domain/timestamp';

// Every change to a baby, trial or achievement is one of these actions. The record slices upsert
// each of `payload.records`, or remove it if it has `deleted: true`, so they hold live records only.

export interface LocalChange {
  records: AnyRecord[];
  /** Whether deleted records wait in the outbox for a push. Otherwise they are purged at once. */
  shouldQueueDeletions: boolean;
}

/** A user action on this phone. */
export const recordsEdited = createAction<LocalChange>('records/edited');

/** An import, or the undoing of one. */
export const recordsReplaced = createAction<
  LocalChange & { settings: BackupSettings; undoContent: BackupContent | null }
>('records/replaced');

/** One page of a pull. `settings` is null unless it replaces the local settings. */
export const recordsPulled = createAction<
  PullResolution & { settings: SyncedSettings | null; latestUpdatedAt: Timestamp; cursor: string }
>('records/pulled');

export const isRecordAction = isAnyOf(recordsEdited, recordsReplaced, recordsPulled);
