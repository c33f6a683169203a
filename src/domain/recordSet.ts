import type { Achievement, AnyRecord, Baby, RecordSet, Tombstone, Trial } from './records';
import { getLatestTimestamp, type Timestamp } from './timestamp';
import { getReactionTrials } from './trials';

/** Identifies one synced record among all record types. */
export type RecordKey = string;

export interface RecordCounts {
  babyCount: number;
  trialCount: number;
  reactionCount: number;
}

export const SETTINGS_KEY: RecordKey = 'settings';

export function isBaby(record: AnyRecord): record is Baby {
  return 'birthDate' in record;
}

export function isTrial(record: AnyRecord): record is Trial {
  return 'foodId' in record;
}

export function isAchievement(record: AnyRecord): record is Achievement {
  return 'unlockedAt' in record;
}

/** Returns the tombstone that would stand for `record` if it were deleted. */
export function createTombstone(record: AnyRecord): Tombstone {
  const { id, updatedAt } = record;
  if (isBaby(record)) return { recordType: 'baby', id, babyId: id, updatedAt };
  return {
    recordType: isTrial(record) ? 'trial' : 'achievement',
    id,
    babyId: record.babyId,
    updatedAt,
  };
}

/** A trial's key is its bare id, which saves building a string for each of up to 50,000 trials. */
export function getTombstoneKey({ recordType, babyId, id }: Tombstone): RecordKey {
  return recordType === 'trial' ? id : `${recordType}:${babyId}:${id}`;
}

export function getRecordKey(record: AnyRecord): RecordKey {
  return getTombstoneKey(createTombstone(record));
}

export function listRecords(records: RecordSet): AnyRecord[] {
  return [...records.babies, ...records.trials, ...records.achievements];
}

export function groupRecordsByType(records: readonly AnyRecord[]): RecordSet {
  return {
    babies: records.filter(isBaby),
    trials: records.filter(isTrial),
    achievements: records.filter(isAchievement),
  };
}

export function indexRecordsByKey<T extends AnyRecord>(records: readonly T[]): Map<RecordKey, T> {
  return new Map(records.map((record) => [getRecordKey(record), record]));
}

/** Omits each trial and achievement whose baby is not in `records`. */
export function omitOrphanRecords({ babies, trials, achievements }: RecordSet): RecordSet {
  const babyIds = new Set(babies.map((baby) => baby.id));
  return {
    babies,
    trials: trials.filter((trial) => babyIds.has(trial.babyId)),
    achievements: achievements.filter((achievement) => babyIds.has(achievement.babyId)),
  };
}

export function countRecords({ babies, trials }: RecordSet): RecordCounts {
  return {
    babyCount: babies.length,
    trialCount: trials.length,
    reactionCount: getReactionTrials(trials).length,
  };
}

export function markDeleted(records: readonly AnyRecord[], updatedAt: Timestamp): AnyRecord[] {
  return records.map((record) => ({ ...record, deleted: true, updatedAt }));
}

/** Returns `liveRecords` with each of `changedRecords` upserted, or removed if it is deleted. */
export function applyRecordChanges<T extends AnyRecord>(
  liveRecords: readonly T[],
  changedRecords: readonly T[],
): T[] {
  const recordsByKey = indexRecordsByKey([...liveRecords, ...changedRecords]);
  return [...recordsByKey.values()].filter((record) => !record.deleted);
}

/** Includes `reactionUpdatedAt`, which in a backup file can be later than `updatedAt`. */
export function getLatestUpdatedAt(
  records: readonly { updatedAt: Timestamp; reactionUpdatedAt?: Timestamp | null }[],
): Timestamp {
  return getLatestTimestamp(
    records.flatMap(({ updatedAt, reactionUpdatedAt }) => [
      updatedAt,
      reactionUpdatedAt ?? updatedAt,
    ]),
  );
}
