import type { Trial } from '@/domain/records';
import {
  applyTrialEdit,
  getAddedReactionChanges,
  getNextTrialNumber,
  rebaseTrialChanges,
  type EditableTrialFields,
  type NewTrialFields,
} from '@/domain/trials';

import { unlockAchievements } from './achievementThunks';
import { createEditTimestamp, deleteRecords, saveRecords } from './recordThunks';
import { selectCurrentVersion, selectTrialHistory } from './selectors';
import type { AppThunk } from './types';

function unlockTrialAchievements(changedTrials: readonly Trial[]): AppThunk {
  return (dispatch) => {
    const babyIds = new Set(changedTrials.map((trial) => trial.babyId));
    for (const babyId of babyIds) dispatch(unlockAchievements(babyId));
  };
}

function saveTrials(trials: Trial[]): AppThunk {
  return (dispatch) => {
    dispatch(saveRecords(trials));
    dispatch(unlockTrialAchievements(trials));
  };
}

/** Creates trials with one `createdAt`, so that each baby's trials form one meal. */
export function createTrials(fieldsList: readonly NewTrialFields[]): AppThunk<Trial[]> {
  return (dispatch, getState, { generateUuid }) => {
    const createdAt = dispatch(createEditTimestamp());
    const trials = fieldsList.map((fields): Trial => {
      const history = selectTrialHistory(getState(), fields.babyId, fields.foodId);
      return {
        ...fields,
        id: generateUuid(),
        trialNumber: fields.trialNumber ?? getNextTrialNumber(history.length),
        reactionUpdatedAt: null,
        createdAt,
        updatedAt: createdAt,
        deleted: false,
      };
    });
    dispatch(saveTrials(trials));
    return trials;
  };
}

/** `openedTrial` is the version that the editor showed; `changes` holds only the edited fields. */
export function updateTrial(openedTrial: Trial, changes: Partial<EditableTrialFields>): AppThunk {
  return (dispatch, getState) => {
    if (Object.keys(changes).length === 0) return;
    const trial = selectCurrentVersion(getState(), openedTrial);
    const updatedAt = dispatch(createEditTimestamp());
    dispatch(saveTrials([applyTrialEdit(trial, rebaseTrialChanges(trial, changes), updatedAt)]));
  };
}

export function addReaction(trials: readonly Trial[], reactionNotes: string | null): AppThunk {
  return (dispatch, getState) => {
    const updatedAt = dispatch(createEditTimestamp());
    const flaggedTrials = trials
      .map((trial) => selectCurrentVersion(getState(), trial))
      .map((trial) =>
        applyTrialEdit(trial, getAddedReactionChanges(trial, reactionNotes), updatedAt),
      );
    dispatch(saveTrials(flaggedTrials));
  };
}

export function deleteTrials(trials: Trial[]): AppThunk {
  return (dispatch) => {
    dispatch(deleteRecords(trials));
    // Deleting a flagged trial can make its food checked.
    dispatch(unlockTrialAchievements(trials));
  };
}
