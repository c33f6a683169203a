import type { UnknownAction } from '@reduxjs/toolkit';

import { isTrial } from '@/domain/recordSet';
import { applyTrialChanges, type TrialIndex } from '@/domain/trialIndex';

import { isRecordAction } from './recordActions';

/** A plain reducer, because `createSlice` would proxy and freeze each of up to 50,000 trials. */
export function trialsReducer(index: TrialIndex = {}, action: UnknownAction): TrialIndex {
  return isRecordAction(action)
    ? applyTrialChanges(index, action.payload.records.filter(isTrial))
    : index;
}
