import { ACHIEVEMENT_IDS, ACHIEVEMENT_TARGETS } from '@/domain/achievements';

import { createEditTimestamp, saveRecords } from './recordThunks';
import { selectAchievementCounts, selectUnlockedAchievements } from './selectors';
import { celebrationsQueued } from './sessionSlice';
import type { AppThunk } from './types';

/** Unlocks each locked achievement whose target the baby has reached. It locks none. */
export function unlockAchievements(babyId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const unlockedIds = selectUnlockedAchievements(state, babyId).map(({ id }) => id);
    const reachedIds = ACHIEVEMENT_IDS.filter(
      (id) =>
        !unlockedIds.includes(id) &&
        selectAchievementCounts(state, babyId)[id] >= ACHIEVEMENT_TARGETS[id],
    );
    if (reachedIds.length === 0) return;

    const fields = {
      babyId,
      unlockedAt: clock.getNow().toISOString(),
      updatedAt: dispatch(createEditTimestamp()),
      deleted: false,
    };
    dispatch(saveRecords(reachedIds.map((id) => ({ id, ...fields }))));
    dispatch(celebrationsQueued(reachedIds.map((achievementId) => ({ achievementId, babyId }))));
  };
}

/** Two phones' trials together can reach a target that neither phone reached alone. */
export function unlockMergedAchievements(): AppThunk {
  return (dispatch, getState) => {
    for (const baby of getState().babies) dispatch(unlockAchievements(baby.id));
  };
}
