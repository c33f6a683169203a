import { compareStrings } from './collections';
import { MAX_NOTES_LENGTH, MAX_TRIAL_NUMBER } from './limits';
import type { Trial } from './records';
import { truncateText } from './text';
import type { Timestamp } from './timestamp';

/** The fields that the Trial Editor can change. */
export type EditableTrialFields = Pick<
  Trial,
  'date' | 'trialNumber' | 'amount' | 'preference' | 'possibleReaction' | 'reactionNotes' | 'notes'
>;

/** Without `trialNumber`, a new trial receives the next number for its baby and food. */
export type NewTrialFields = Pick<Trial, 'babyId' | 'foodId' | 'dishName'> &
  Omit<EditableTrialFields, 'trialNumber'> & { trialNumber?: number };

export function compareTrialsNewestFirst(first: Trial, second: Trial): number {
  return (
    compareStrings(second.date, first.date) ||
    compareStrings(second.createdAt, first.createdAt) ||
    compareStrings(second.id, first.id)
  );
}

export function getNextTrialNumber(trialCount: number): number {
  return Math.min(trialCount + 1, MAX_TRIAL_NUMBER);
}

/** `MAX_TRIAL_NUMBER` is never a duplicate, because every later trial receives it too. */
export function isDuplicateTrialNumber(
  trialNumber: number,
  otherTrials: readonly Trial[],
): boolean {
  return (
    trialNumber < MAX_TRIAL_NUMBER && otherTrials.some((trial) => trial.trialNumber === trialNumber)
  );
}

export function getReactionTrials(trials: readonly Trial[]): Trial[] {
  return trials.filter((trial) => trial.possibleReaction);
}

/** Applies `changes`, and advances `reactionUpdatedAt` only if a reaction field differs. */
export function applyTrialEdit(
  trial: Trial,
  changes: Partial<EditableTrialFields>,
  updatedAt: Timestamp,
): Trial {
  const editedTrial = { ...trial, ...changes, updatedAt };
  const hasReactionChanged =
    editedTrial.possibleReaction !== trial.possibleReaction ||
    editedTrial.reactionNotes !== trial.reactionNotes;
  return hasReactionChanged ? { ...editedTrial, reactionUpdatedAt: updatedAt } : editedTrial;
}

/** Returns the changes that flag `trial`, with `reactionNotes` after any notes that it has. */
export function getAddedReactionChanges(
  trial: Trial,
  reactionNotes: string | null,
): Pick<Trial, 'possibleReaction' | 'reactionNotes'> {
  const combinedNotes = [trial.reactionNotes, reactionNotes].filter(Boolean).join('\n');
  return {
    possibleReaction: true,
    reactionNotes: truncateText(combinedNotes, MAX_NOTES_LENGTH) || null,
  };
}

/**
 * Adapts an editor's `changes` to `currentTrial`, whose reaction a pull may have changed while the
 * editor was open, so that neither caregiver's reaction is lost.
 */
export function rebaseTrialChanges(
  currentTrial: Trial,
  changes: Partial<EditableTrialFields>,
): Partial<EditableTrialFields> {
  if (changes.possibleReaction && currentTrial.possibleReaction) {
    return { ...changes, ...getAddedReactionChanges(currentTrial, changes.reactionNotes ?? null) };
  }
  return changes.reactionNotes ? { ...changes, possibleReaction: true } : changes;
}
