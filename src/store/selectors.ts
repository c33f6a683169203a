import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { ACHIEVEMENT_IDS, getAchievementCounts } from '@/domain/achievements';
import { FOODS, type Food } from '@/domain/atlas';
import type { CalendarDate } from '@/domain/calendarDate';
import {
  countStatuses,
  getFoodStatus,
  type FoodProgress,
  type FoodStatus,
} from '@/domain/foodStatus';
import { getRecentMeals, type Meal } from '@/domain/meals';
import { getReactionRecords } from '@/domain/reactions';
import type { Achievement, Baby, RecordSet, Trial } from '@/domain/records';
import { countRecords, omitOrphanRecords } from '@/domain/recordSet';
import {
  getBabyHistories,
  getTrialHistory,
  type TrialHistory,
  type TrialIndex,
} from '@/domain/trialIndex';

import type { RootState } from './rootReducer';

export function selectBabies(state: RootState): Baby[] {
  return state.babies;
}

export function selectBaby(state: RootState, babyId: string | null): Baby | undefined {
  return state.babies.find((baby) => baby.id === babyId);
}

/** Returns undefined only when there is no baby. */
export function selectActiveBaby(state: RootState): Baby | undefined {
  return selectBaby(state, state.settings.activeBabyId) ?? state.babies[0];
}

export function selectTrialIndex(state: RootState): TrialIndex {
  return state.trials;
}

export function selectTrialHistory(state: RootState, babyId: string, foodId: string): TrialHistory {
  return getTrialHistory(state.trials, babyId, foodId);
}

const getMemoizedFoodStatus = weakMapMemoize(getFoodStatus);

export function selectFoodStatus(state: RootState, babyId: string, foodId: string): FoodStatus {
  return getMemoizedFoodStatus(selectTrialHistory(state, babyId, foodId));
}

/** Whether the baby has a possible reaction to any food of `meal`, in that meal or another. */
export function selectHasReactionFood(state: RootState, meal: Meal): boolean {
  return meal.trials.some(
    ({ babyId, foodId }) => selectFoodStatus(state, babyId, foodId).status === 'reaction',
  );
}

export const selectTrialCount = createSelector([selectTrialIndex], (index): number =>
  Object.values(index).reduce((trialCount, history) => trialCount + history.length, 0),
);

/** Every live record. During a pull, a trial or achievement can precede its baby. */
export const selectLiveRecords = createSelector(
  [selectBabies, selectTrialIndex, (state: RootState) => state.achievements],
  (babies, index, achievements): RecordSet => ({
    babies,
    trials: Object.values(index).flat(),
    achievements,
  }),
);

/**
 * Returns the stored version of `trial`, which a pull may have replaced while an editor was open.
 * If the pull deleted it, returns `trial`, so that saving the edit restores it.
 */
export function selectCurrentVersion(state: RootState, trial: Trial): Trial {
  const hasSameId = ({ id }: Trial): boolean => id === trial.id;
  return (
    selectTrialHistory(state, trial.babyId, trial.foodId).find(hasSameId) ??
    // The pull may have moved the trial to another baby.
    selectLiveRecords(state).trials.find(hasSameId) ??
    trial
  );
}

/** The live records of the live babies: what the screens count and a backup holds. */
export const selectVisibleRecords = createSelector([selectLiveRecords], omitOrphanRecords);

export const selectRecordCounts = createSelector([selectVisibleRecords], countRecords);

// The selectors below take `(state, babyId)`.

function selectBabyIdArgument(_state: RootState, babyId: string): string {
  return babyId;
}

/** Memoized on `history`, so that an unchanged food keeps its identity and is not re-rendered. */
const getFoodProgress = weakMapMemoize((food: Food, history: TrialHistory): FoodProgress => ({
  food,
  ...getMemoizedFoodStatus(history),
}));

/** One entry for each atlas food, in atlas order. */
export const selectAtlasProgress = createSelector(
  [selectTrialIndex, selectBabyIdArgument],
  (index, babyId): FoodProgress[] =>
    FOODS.map((food) => getFoodProgress(food, getTrialHistory(index, babyId, food.id))),
);

export const selectStatusCounts = createSelector([selectAtlasProgress], countStatuses);

/** Includes the histories of foods outside the atlas. */
const selectBabyHistories = createSelector(
  [selectTrialIndex, selectBabyIdArgument],
  getBabyHistories,
);

export const selectBabyTrials = createSelector([selectBabyHistories], (histories) =>
  histories.flat(),
);

export const selectTrialDates = createSelector(
  [selectBabyHistories],
  (histories): ReadonlySet<CalendarDate> => {
    const trialDates = new Set<CalendarDate>();
    for (const history of histories) {
      for (const trial of history) trialDates.add(trial.date);
    }
    return trialDates;
  },
);

export const selectRecentMeals = createSelector(
  [selectBabyHistories, (_state: RootState, _babyId: string, mealCount: number) => mealCount],
  getRecentMeals,
);

export const selectAchievementCounts = createSelector(
  [selectAtlasProgress, selectTrialDates],
  getAchievementCounts,
);

export const selectReactionRecords = createSelector([selectBabyTrials], getReactionRecords);

/** Omits achievements with an unknown id, which a backup or a pull can supply. */
export const selectUnlockedAchievements = createSelector(
  [(state: RootState) => state.achievements, selectBabyIdArgument],
  (achievements, babyId): Achievement[] =>
    achievements.filter(
      (achievement) =>
        achievement.babyId === babyId && ACHIEVEMENT_IDS.some((id) => id === achievement.id),
    ),
);
