import type { AnyRecord, BackupContent, RecordSet, Trial } from './records';
import { getRecordKey, listRecords } from './recordSet';
import type { Timestamp } from './timestamp';
import { getReactionTrials } from './trials';

function haveSameReaction(first: Trial, second: Trial): boolean {
  return (
    first.possibleReaction === second.possibleReaction &&
    first.reactionNotes === second.reactionNotes
  );
}

/**
 * Makes `content` supersede every version of its records that a linked phone already holds. A
 * trial with the same reaction as in `baseTrials` keeps that version's `reactionUpdatedAt`, so that
 * it does not erase a reaction that a linked phone has flagged since.
 */
export function stampContent(
  content: BackupContent,
  updatedAt: Timestamp,
  baseTrials: readonly Trial[],
): BackupContent {
  const baseTrialsById = new Map(baseTrials.map((trial) => [trial.id, trial]));
  const stampTrial = (trial: Trial): Trial => {
    const baseTrial = baseTrialsById.get(trial.id);
    const reactionUpdatedAt =
      baseTrial && haveSameReaction(baseTrial, trial) ? baseTrial.reactionUpdatedAt : updatedAt;
    return { ...trial, updatedAt, reactionUpdatedAt };
  };
  return {
    babies: content.babies.map((baby) => ({ ...baby, updatedAt })),
    trials: content.trials.map(stampTrial),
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
