import {
  BABY_ID,
  createAchievementRecord,
  createBabyRecord,
  createTrialRecord,
} from '@test/recordBuilders';
import { createDevice } from '@test/storeDevice';

import type { RootState } from './rootReducer';
import {
  selectHasReactionFood,
  selectReactionRecords,
  selectRecentMeals,
  selectRecordCounts,
  selectStatusCounts,
  selectUnlockedAchievements,
} from './selectors';

const TWIN_ID = 'twin';

let state: RootState;

beforeAll(async () => {
  const device = await createDevice([
    createBabyRecord(),
    createBabyRecord({ id: TWIN_ID }),
    ...['oat', 'oat', 'oat', 'pear'].map((foodId) => createTrialRecord({ foodId })),
    createTrialRecord({ foodId: 'egg', date: '2026-03-02', possibleReaction: true }),
    createTrialRecord({ foodId: 'egg', date: '2026-03-03', possibleReaction: true }),
    createTrialRecord({ foodId: 'not-in-atlas', date: '2026-03-04', possibleReaction: true }),
    createTrialRecord({ foodId: 'egg', date: '2026-03-05' }),
    createTrialRecord({ foodId: 'egg', babyId: TWIN_ID }),
    createTrialRecord({ babyId: 'not-pulled-yet' }),
    ...['first-trial', 'unknown', 'constructor'].map((id) => createAchievementRecord({ id })),
  ]);
  state = device.getState();
});

describe('selectStatusCounts', () => {
  it('counts the 140 atlas foods for each baby separately', () => {
    expect(selectStatusCounts(state, BABY_ID)).toEqual({
      checked: 1,
      inProgress: 1,
      reaction: 1,
      untried: 137,
    });
    expect(selectStatusCounts(state, TWIN_ID)).toEqual({
      checked: 0,
      inProgress: 1,
      reaction: 0,
      untried: 139,
    });
  });
});

describe('selectRecordCounts', () => {
  it('counts the records of every live baby', () => {
    expect(selectRecordCounts(state)).toEqual({ babyCount: 2, trialCount: 9, reactionCount: 3 });
  });
});

describe('selectReactionRecords', () => {
  it('includes a flagged trial of a food outside the atlas', () => {
    const foodIds = selectReactionRecords(state, BABY_ID).map(({ trial }) => trial.foodId);
    expect(foodIds).toEqual(['not-in-atlas', 'egg', 'egg']);
  });

  it('omits the reactions of another baby', () => {
    expect(selectReactionRecords(state, TWIN_ID)).toEqual([]);
  });
});

describe('selectHasReactionFood', () => {
  it('considers other meals of the same baby only', () => {
    expect(selectHasReactionFood(state, selectRecentMeals(state, BABY_ID, 1)[0]!)).toBe(true);
    expect(selectHasReactionFood(state, selectRecentMeals(state, TWIN_ID, 1)[0]!)).toBe(false);
  });
});

describe('selectUnlockedAchievements', () => {
  it('omits unknown ids', () => {
    expect(selectUnlockedAchievements(state, BABY_ID)).toMatchObject([{ id: 'first-trial' }]);
  });
});
