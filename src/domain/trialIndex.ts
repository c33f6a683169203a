import { groupBy } from './collections';
import type { Trial } from './records';
import { compareTrialsNewestFirst } from './trials';

/** One baby's live trials of one food, newest first. */
export type TrialHistory = readonly Trial[];

/**
 * Every non-empty history, keyed by `getHistoryKey`. A change replaces only the histories that it
 * affects, so a value derived from a history can be memoized on the history's identity.
 */
export type TrialIndex = Record<string, Trial[]>;

const EMPTY_HISTORY: TrialHistory = [];

function getHistoryKey(babyId: string, foodId: string): string {
  return `${babyId}:${foodId}`;
}

export function getTrialHistory(index: TrialIndex, babyId: string, foodId: string): TrialHistory {
  return index[getHistoryKey(babyId, foodId)] ?? EMPTY_HISTORY;
}

export function getBabyHistories(index: TrialIndex, babyId: string): TrialHistory[] {
  return Object.values(index).filter((history) => history[0]?.babyId === babyId);
}

/** Returns `index` with each of `changedTrials` upserted by id, or removed if it is deleted. */
export function applyTrialChanges(index: TrialIndex, changedTrials: readonly Trial[]): TrialIndex {
  if (changedTrials.length === 0) return index;

  const changedIds = new Set(changedTrials.map((trial) => trial.id));
  const isUnchanged = (trial: Trial): boolean => !changedIds.has(trial.id);

  // Every history is searched, because a pull or an import can move a trial to another baby.
  const nextIndex: TrialIndex = {};
  for (const [key, history] of Object.entries(index)) {
    const remainingTrials = history.every(isUnchanged) ? history : history.filter(isUnchanged);
    if (remainingTrials.length > 0) nextIndex[key] = remainingTrials;
  }

  const liveTrials = changedTrials.filter((trial) => !trial.deleted);
  const trialsByKey = groupBy(liveTrials, (trial) => getHistoryKey(trial.babyId, trial.foodId));
  for (const [key, trials] of trialsByKey) {
    nextIndex[key] = [...trials, ...(nextIndex[key] ?? [])].sort(compareTrialsNewestFirst);
  }
  return nextIndex;
}
