import type { z } from 'zod/v3';

import {
  BACKUP_FORMAT_VERSION,
  backupFileSchema,
  backupListsSchema,
  backupVersionSchema,
  MAX_BACKUP_TIMESTAMP,
  type ParsedBackupFile,
} from './backupSchema';
import { MAX_ACHIEVEMENT_COUNT, MAX_BABY_COUNT, MAX_BACKUP_BYTES, MAX_TRIAL_COUNT } from './limits';
import type { Achievement, AnyRecord, BackupContent, RecordSet } from './records';
import { getRecordKey, groupRecordsByType, listRecords, omitOrphanRecords } from './recordSet';
import { EPOCH_TIMESTAMP, type Timestamp } from './timestamp';

export interface BackupFile extends BackupContent {
  formatVersion: typeof BACKUP_FORMAT_VERSION;
  exportedAt: Timestamp;
}

export interface BackupFailure {
  ok: false;
  reason:
    | 'tooLarge'
    | 'empty'
    | 'malformedJson'
    | 'notABackup'
    | 'newerVersion'
    | 'tooManyBabies'
    | 'tooManyTrials'
    | 'tooManyAchievements'
    | 'invalidField'
    | 'duplicateId'
    | 'missingBaby';
  /** Locates the cause in the file, as in `['trials', 2, 'date']`. */
  path?: readonly PropertyKey[];
}

export type BackupParseResult = { ok: true; backup: BackupFile } | BackupFailure;

/** Keeps `fields` importable after a wrong clock has stamped them past `MAX_BACKUP_TIMESTAMP`. */
function clampTimestamps<Fields extends object>(fields: Fields): Fields {
  const lateEntries = Object.entries(fields).filter(
    ([name, value]) => name.endsWith('At') && String(value ?? '') > MAX_BACKUP_TIMESTAMP,
  );
  return {
    ...fields,
    ...Object.fromEntries(lateEntries.map(([name]) => [name, MAX_BACKUP_TIMESTAMP])),
  };
}

/** No timestamp that a phone puts on a record is later than its `updatedAt`. */
function clampRecord<T extends AnyRecord>(record: T): T {
  return record.updatedAt > MAX_BACKUP_TIMESTAMP ? clampTimestamps(record) : record;
}

export function serializeBackup(content: BackupContent, exportedAt: Timestamp): string {
  const backup: BackupFile = {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    babies: content.babies.map(clampRecord),
    trials: content.trials.map(clampRecord),
    achievements: content.achievements.map(clampRecord),
    settings: clampTimestamps(content.settings),
  };
  return JSON.stringify(clampTimestamps(backup));
}

function getFieldFailure(error: z.ZodError): BackupFailure {
  return { ok: false, reason: 'invalidField', path: error.issues[0]?.path };
}

/** Checks the version and the record counts, which takes no time even for a huge file. */
function findEnvelopeFailure(json: unknown): BackupFailure | undefined {
  const version = backupVersionSchema.safeParse(json);
  if (!version.success) return { ok: false, reason: 'notABackup' };
  if (version.data.formatVersion > BACKUP_FORMAT_VERSION)
    return { ok: false, reason: 'newerVersion' };

  const lists = backupListsSchema.safeParse(json);
  if (!lists.success) return getFieldFailure(lists.error);
  const { babies, trials, achievements } = lists.data;
  if (babies.length > MAX_BABY_COUNT) return { ok: false, reason: 'tooManyBabies' };
  if (trials.length > MAX_TRIAL_COUNT) return { ok: false, reason: 'tooManyTrials' };
  if (achievements.length > MAX_ACHIEVEMENT_COUNT)
    return { ok: false, reason: 'tooManyAchievements' };
  return undefined;
}

function findDuplicateIndex(records: readonly AnyRecord[]): number {
  const seenKeys = new Set<string>();
  for (const [index, record] of records.entries()) {
    if (seenKeys.has(getRecordKey(record))) return index;
    seenKeys.add(getRecordKey(record));
  }
  return -1;
}

function findIdFailure(records: RecordSet): BackupFailure | undefined {
  for (const listName of ['babies', 'trials', 'achievements'] as const) {
    const index = findDuplicateIndex(records[listName]);
    if (index !== -1) return { ok: false, reason: 'duplicateId', path: [listName, index] };
  }
  const babyIds = new Set(records.babies.map((baby) => baby.id));
  const orphanIndex = records.trials.findIndex(
    (trial) => !trial.deleted && !babyIds.has(trial.babyId),
  );
  return orphanIndex === -1
    ? undefined
    : { ok: false, reason: 'missingBaby', path: ['trials', orphanIndex] };
}

/** Omits locked achievements. One with no `babyId` is kept only if the file has a single baby. */
function getUnlockedAchievements({ achievements, babies }: ParsedBackupFile): Achievement[] {
  const soleBabyId = babies.length === 1 ? babies[0]?.id : undefined;
  return achievements.flatMap(({ id, unlockedAt, updatedAt, deleted, ...achievement }) => {
    const babyId = achievement.babyId ?? soleBabyId;
    if (!babyId || !unlockedAt) return [];
    return {
      id,
      babyId,
      unlockedAt,
      updatedAt: updatedAt ?? unlockedAt,
      deleted: deleted ?? false,
    };
  });
}

function validateBackup(json: unknown): BackupParseResult {
  const { success, data: file, error } = backupFileSchema.safeParse(json);
  if (!success) return getFieldFailure(error);

  const records = {
    babies: file.babies,
    trials: file.trials,
    achievements: getUnlockedAchievements(file),
  };
  const liveRecords = groupRecordsByType(listRecords(records).filter((record) => !record.deleted));
  const backup: BackupFile = {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: file.exportedAt,
    ...omitOrphanRecords(liveRecords),
    settings: { ...file.settings, updatedAt: file.settings.updatedAt ?? EPOCH_TIMESTAMP },
  };
  return findIdFailure(records) ?? { ok: true, backup };
}

/** Never throws, whatever `text` holds. */
export function parseBackup(text: string): BackupParseResult {
  if (text.length > MAX_BACKUP_BYTES) return { ok: false, reason: 'tooLarge' };
  // `trim` also removes a byte-order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: false, reason: 'empty' };

  let json: unknown;
  try {
    json = JSON.parse(trimmedText);
  } catch {
    return { ok: false, reason: 'malformedJson' };
  }
  return findEnvelopeFailure(json) ?? validateBackup(json);
}
