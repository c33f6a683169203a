import type { Baby } from '@/domain/records';

import { createEditTimestamp, deleteRecords, saveRecords } from './recordThunks';
import { selectBaby, selectBabyTrials } from './selectors';
import { activeBabySelected } from './settingsSlice';
import type { AppThunk } from './types';

export type EditableBabyFields = Pick<Baby, 'name' | 'birthDate' | 'avatar'>;

/** Adds a baby and makes it the active one. */
export function createBaby(fields: EditableBabyFields): AppThunk<Baby> {
  return (dispatch, _getState, { generateUuid }) => {
    const createdAt = dispatch(createEditTimestamp());
    const baby = { ...fields, id: generateUuid(), createdAt, updatedAt: createdAt, deleted: false };
    dispatch(saveRecords([baby]));
    dispatch(activeBabySelected(baby.id));
    return baby;
  };
}

/** Applies `changes` to the stored version, which a pull may have replaced during the edit. */
export function updateBaby(babyId: string, changes: Partial<EditableBabyFields>): AppThunk {
  return (dispatch, getState) => {
    const baby = selectBaby(getState(), babyId);
    if (!baby || Object.keys(changes).length === 0) return;
    const updatedAt = dispatch(createEditTimestamp());
    dispatch(saveRecords([{ ...baby, ...changes, updatedAt }]));
  };
}

/** Deletes the baby with its trials and achievements. */
export function deleteBaby(babyId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      deleteRecords([
        ...state.babies.filter((baby) => baby.id === babyId),
        ...selectBabyTrials(state, babyId),
        ...state.achievements.filter((achievement) => achievement.babyId === babyId),
      ]),
    );
  };
}
