import type { Food } from './atlas';
import type { CalendarDate } from './calendarDate';
import type { Preference, Trial } from './records';
import { compareTrialsNewestFirst, getReactionTrials } from './trials';

export const TRIAL_STATUSES = ['checked', 'inProgress', 'untried', 'reaction'] as const;

/** The number of trials with no reaction that makes a food checked. */
export const CHECKED_TRIAL_COUNT = 3;

export type TrialStatus = (typeof TRIAL_STATUSES)[number];
export type StatusCounts = Record<TrialStatus, number>;

export interface FoodStatus {
  status: TrialStatus;
  trialCount: number;
  noReactionCount: number;
  lastPreference: Preference | null;
  lastDate: CalendarDate | null;
}

/** An atlas food with one baby's status for it. */
export interface FoodProgress extends FoodStatus {
  food: Food;
}

function getTrialStatus(trialCount: number, reactionCount: number): TrialStatus {
  if (reactionCount > 0) return 'reaction';
  if (trialCount >= CHECKED_TRIAL_COUNT) return 'checked';
  return trialCount > 0 ? 'inProgress' : 'untried';
}

/** Derives the status from one baby's `trials` of one food, given in any order. */
export function getFoodStatus(trials: readonly Trial[]): FoodStatus {
  const liveTrials = trials.filter((trial) => !trial.deleted).sort(compareTrialsNewestFirst);
  const reactionCount = getReactionTrials(liveTrials).length;
  const [latestTrial] = liveTrials;
  return {
    status: getTrialStatus(liveTrials.length, reactionCount),
    trialCount: liveTrials.length,
    noReactionCount: liveTrials.length - reactionCount,
    lastPreference: latestTrial?.preference ?? null,
    lastDate: latestTrial?.date ?? null,
  };
}

export function countStatuses(foodStatuses: readonly FoodStatus[]): StatusCounts {
  const counts: StatusCounts = { checked: 0, inProgress: 0, untried: 0, reaction: 0 };
  for (const { status } of foodStatuses) counts[status] += 1;
  return counts;
}

export function isTried({ trialCount }: FoodStatus): boolean {
  return trialCount > 0;
}

/** Quick Add omits the note for a checked higher-allergen food, which a baby may eat every day. */
export function needsConsultNoteWhenLogging(food: Food, status: TrialStatus): boolean {
  return status === 'reaction' || (food.allergenLevel === 'high' && status !== 'checked');
}
