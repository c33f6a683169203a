import type { UnknownAction } from '@reduxjs/toolkit';

import type { BackupContent } from '@/domain/records';
import { isAchievement } from '@/domain/recordSet';

import { isRecordAction, recordsReplaced } from './recordActions';

/**
 * Holds the data that the last import replaced, until a baby or a trial next changes. A plain
 * reducer, because `createSlice` would freeze each of up to 50,000 trials.
 */
export function importUndoReducer(
  content: BackupContent | null = null,
  action: UnknownAction,
): BackupContent | null {
  if (recordsReplaced.match(action)) return action.payload.undoContent;
  // A linked phone can unlock an achievement in response to the import itself.
  return isRecordAction(action) && !action.payload.records.every(isAchievement) ? null : content;
}
