import type { AchievementId } from '@/domain/achievements';
import { FOOD_CATEGORIES, FOODS } from '@/domain/atlas';
import type { NewTrialFields } from '@/domain/trials';
import { BABY_ID, createBabyRecord } from '@test/recordBuilders';
import { advanceClock, createDevice, logTrial } from '@test/storeDevice';

import { deleteTrials } from './trialThunks';

describe('an achievement', () => {
  it.each<[AchievementId, Partial<NewTrialFields>[]]>([
    ['first-trial', [{ possibleReaction: true }]],
    ['first-checked', [{}, {}, {}]],
    ['ten-foods', FOODS.slice(0, 10).map(({ id }) => ({ foodId: id }))],
    [
      'all-categories',
      FOOD_CATEGORIES.map((category) => ({
        foodId: FOODS.find((food) => food.category === category)!.id,
      })),
    ],
    ['seven-day-streak', [3, 4, 5, 7, 8, 9, 6].map((day) => ({ date: `2026-03-0${day}` }))],
  ])('%s unlocks with the trial that reaches its target', async (achievementId, fieldsList) => {
    const device = await createDevice([createBabyRecord()]);
    const getUnlockedIds = () => device.getState().achievements.map(({ id }) => id);

    for (const fields of fieldsList) {
      expect(getUnlockedIds()).not.toContain(achievementId);
      logTrial(device, fields);
    }
    expect(getUnlockedIds()).toContain(achievementId);
  });

  it('belongs to one baby', async () => {
    const device = await createDevice([createBabyRecord(), createBabyRecord({ id: 'twin' })]);
    logTrial(device, { babyId: 'twin' });
    expect(device.getState().achievements).toMatchObject([{ id: 'first-trial', babyId: 'twin' }]);
  });

  it('never locks again and is celebrated once', async () => {
    const device = await createDevice([createBabyRecord()]);
    const unlockedAt = device.services.clock.now.toISOString();

    device.dispatch(deleteTrials([logTrial(device)]));
    advanceClock(device, 1000);
    logTrial(device);

    const { achievements, session } = device.getState();
    expect(achievements).toMatchObject([{ id: 'first-trial', unlockedAt }]);
    expect(session.pendingCelebrations).toEqual([
      { achievementId: 'first-trial', babyId: BABY_ID },
    ]);
  });
});
