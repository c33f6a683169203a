import type { PushBatch } from '@/domain/pushBatches';
import type { AnyRecord, SyncedSettings, Tombstone } from '@/domain/records';
import {
  createTombstone,
  getRecordKey,
  groupRecordsByType,
  isBaby,
  listRecords,
} from '@/domain/recordSet';
import { mergeVersions } from '@/domain/versionMerge';
import type { PullResponse, PushResponse } from '@/services/sync/syncClient';

interface Row<Value> {
  value: Value;
  /** Milliseconds after the epoch. Each write takes the next value. */
  storedAt: number;
}

type StoredRecord = AnyRecord | Tombstone;

function isTombstone(record: StoredRecord): record is Tombstone {
  return 'recordType' in record;
}

function isLiveRecord(record: StoredRecord): record is AnyRecord {
  return !isTombstone(record);
}

/** The records of one install id, with the merge rules of the Flask server. */
export class MemoryInstall {
  isRevoked = false;
  private readonly recordRows = new Map<string, Row<StoredRecord>>();
  private settingsRow: Row<SyncedSettings> | undefined;
  private lastStoredAt = 0;

  push(batch: PushBatch): PushResponse {
    const records = listRecords(batch);
    for (const record of records) this.mergeRecord(record);
    if (batch.settings && batch.settings.updatedAt > (this.settingsRow?.value.updatedAt ?? '')) {
      this.settingsRow = this.createRow(batch.settings);
    }
    this.deleteRecordsOfDeletedBabies();
    return { receivedCount: records.length + (batch.settings ? 1 : 0) };
  }

  pull(since: string | null, pageSize: number): PullResponse {
    const sinceMs = since ? Date.parse(since) : 0;
    const changedRows = [
      ...this.recordRows.values(),
      ...(this.settingsRow ? [this.settingsRow] : []),
    ]
      .filter((row) => row.storedAt > sinceMs)
      .sort((first, second) => first.storedAt - second.storedAt);
    const pageRows = changedRows.slice(0, pageSize);
    const values = pageRows.map((row) => row.value);
    const records = values.filter((value) => 'id' in value);
    return {
      ...groupRecordsByType(records.filter(isLiveRecord)),
      settings: values.find((value) => 'themeId' in value) ?? null,
      tombstones: records.filter(isTombstone),
      cursor: new Date(pageRows.at(-1)?.storedAt ?? sinceMs).toISOString(),
      hasMore: changedRows.length > pageSize,
    };
  }

  revoke(): void {
    this.isRevoked = true;
    this.recordRows.clear();
    this.settingsRow = undefined;
  }

  private createRow<Value>(value: Value): Row<Value> {
    this.lastStoredAt += 1;
    return { value, storedAt: this.lastStoredAt };
  }

  private mergeRecord(record: AnyRecord): void {
    const storedRecord = this.recordRows.get(getRecordKey(record))?.value;
    if (storedRecord && isLiveRecord(storedRecord)) {
      const mergedRecord = mergeVersions(storedRecord, record);
      if (mergedRecord !== storedRecord) this.storeRecord(mergedRecord);
    } else if (!storedRecord || record.updatedAt > storedRecord.updatedAt) {
      this.storeRecord(record);
    }
  }

  private storeRecord(record: AnyRecord): void {
    const value = record.deleted ? createTombstone(record) : record;
    this.recordRows.set(getRecordKey(record), this.createRow(value));
  }

  private deleteRecordsOfDeletedBabies(): void {
    const records = Array.from(this.recordRows.values(), (row) => row.value);
    const deletedBabyIds = new Set(
      records
        .filter(isTombstone)
        .filter(({ recordType }) => recordType === 'baby')
        .map(({ id }) => id),
    );
    for (const record of records.filter(isLiveRecord)) {
      if (!isBaby(record) && deletedBabyIds.has(record.babyId)) {
        this.storeRecord({ ...record, deleted: true });
      }
    }
  }
}
