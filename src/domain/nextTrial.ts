import type { CalendarDate } from './calendarDate';
import { CHECKED_TRIAL_COUNT } from './foodStatus';
import type { Trial } from './records';
import type { TrialHistory } from './trialIndex';
import { getNextTrialNumber } from './trials';

/** What saving one more trial of a food would mean. */
export interface NextTrialPreview {
  trialNumber: number;
  willBeChecked: boolean;
  isDateAlreadyLogged: boolean;
  lastReactionDate: CalendarDate | null;
}

export function previewNextTrial(
  history: TrialHistory,
  nextTrial: Pick<Trial, 'date' | 'possibleReaction'>,
): NextTrialPreview {
  const lastReaction = history.find((trial) => trial.possibleReaction);
  const hasReaction = lastReaction !== undefined || nextTrial.possibleReaction;
  return {
    trialNumber: getNextTrialNumber(history.length),
    willBeChecked: !hasReaction && history.length + 1 === CHECKED_TRIAL_COUNT,
    isDateAlreadyLogged: history.some((trial) => trial.date === nextTrial.date),
    lastReactionDate: lastReaction?.date ?? null,
  };
}
