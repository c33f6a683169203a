import type { AnyRecord, BackupContent, RecordSet } from './records';
import { getRecordKey, listRecords } from './recordSet';
import type { Timestamp } from './timestamp';
import { getReactionTrials } from './trials';

/** Makes `content` supersede every version of its records that a linked phone already holds. */
export function stampContent(content: BackupContent, updatedAt: Timestamp): BackupContent {
  return {
    babies: content.babies.map((baby) => ({ ...baby, updatedAt })),
    trials: content.trials.map((trial) => ({ ...trial, updatedAt, reactionUpdatedAt: updatedAt })),
    achievements: content.achievements.map((achievement) => ({ ...achievement, updatedAt })),
    settings: { ...content.settings, updatedAt },
  };
}

/** Returns the `currentRecords` that `replacement` lacks. */
export function getRemovedRecords(currentRecords: RecordSet, replacement: RecordSet): AnyRecord[] {
  const replacementKeys = new Set(listRecords(replacement).map(getRecordKey));
  return listRecords(currentRecords).filter((record) => !replacementKeys.has(getRecordKey(record)));
}

/** Counts the flagged trials of `currentRecords` that are absent or unflagged in `replacement`. */
export function countMissingReactions(currentRecords: RecordSet, replacement: RecordSet): number {
  const keptIds = new Set(getReactionTrials(replacement.trials).map((trial) => trial.id));
  return getReactionTrials(currentRecords.trials).filter((trial) => !keptIds.has(trial.id)).length;
}
