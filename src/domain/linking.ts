import type { PulledRecords } from './pullResolution';
import type { AnyRecord, Baby, RecordSet } from './records';
import {
  getRecordKey,
  getTombstoneKey,
  groupRecordsByType,
  listRecords,
  markDeleted,
  omitOrphanRecords,
  type RecordKey,
} from './recordSet';
import type { Timestamp } from './timestamp';

/** A local baby that may be one of `cloudBabies` under another id. */
export interface DuplicateCandidate {
  localBaby: Baby;
  cloudBabies: Baby[];
}

/** Maps a local baby's id to the id of the same child in the cloud, or to null for another child. */
export type BabyMapping = Readonly<Record<string, string | null>>;

/** Returns the install id that `text` spells, ignoring case, spaces and dashes, or null. */
export function parseSyncCode(text: string): string | null {
  // Keyboards and chat apps turn hyphens into other dashes and add invisible format characters.
  const digits = text
    .replace(/[\s\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212-]/g, '')
    .toLowerCase();
  if (!/^[0-9a-f]{32}$/.test(digits)) return null;
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Formats `installId` as groups of four characters, which are easier to read out and type. */
export function formatSyncCode(installId: string): string {
  return installId
    .replaceAll('-', '')
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, '$1 ');
}

/** Returns the live records that remain after applying `pages` in order. */
export function getCloudRecords(pages: readonly PulledRecords[]): RecordSet {
  const recordsByKey = new Map<RecordKey, AnyRecord>();
  for (const page of pages) {
    for (const record of listRecords(page)) recordsByKey.set(getRecordKey(record), record);
    for (const tombstone of page.tombstones) recordsByKey.delete(getTombstoneKey(tombstone));
  }
  return omitOrphanRecords(groupRecordsByType([...recordsByKey.values()]));
}

function excludeBabies(babies: readonly Baby[], excludedBabies: readonly Baby[]): Baby[] {
  return babies.filter((baby) => !excludedBabies.some(({ id }) => id === baby.id));
}

export function findDuplicateCandidates(
  localBabies: readonly Baby[],
  cloudBabies: readonly Baby[],
): DuplicateCandidate[] {
  const cloudOnlyBabies = excludeBabies(cloudBabies, localBabies);
  return excludeBabies(localBabies, cloudBabies)
    .map((localBaby) => ({
      localBaby,
      cloudBabies: cloudOnlyBabies.filter(({ birthDate }) => birthDate === localBaby.birthDate),
    }))
    .filter((candidate) => candidate.cloudBabies.length > 0);
}

/** Answers for `localBabyId`, and clears the answer of any other baby mapped to `cloudBabyId`. */
export function assignCloudBaby(
  mapping: BabyMapping,
  localBabyId: string,
  cloudBabyId: string | null,
): BabyMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([, id]) => id === null || id !== cloudBabyId,
  );
  return { ...Object.fromEntries(otherEntries), [localBabyId]: cloudBabyId };
}

/** Returns the changes that move each mapped baby's records to its cloud baby and remove it. */
export function getBabyMergeChanges(
  records: RecordSet,
  mapping: BabyMapping,
  updatedAt: Timestamp,
): AnyRecord[] {
  const movedRecords = [...records.trials, ...records.achievements].flatMap((record) => {
    const babyId = mapping[record.babyId];
    return babyId ? { ...record, babyId, updatedAt } : [];
  });
  // An achievement's key includes `babyId`, so the record under the old key has to be removed.
  const removedRecords = [
    ...records.babies.filter((baby) => mapping[baby.id]),
    ...records.achievements.filter((achievement) => mapping[achievement.babyId]),
  ];
  return [...movedRecords, ...markDeleted(removedRecords, updatedAt)];
}
