import type { UnknownAction } from '@reduxjs/toolkit';

import type { BackupContent } from '@/domain/records';

import { isRecordAction, recordsReplaced } from './recordActions';

/**
 * Holds the data that the last import replaced, until the next change to any record. A plain
 * reducer, because `createSlice` would freeze each of up to 50,000 trials.
 */
export function importUndoReducer(
  content: BackupContent | null = null,
  action: UnknownAction,
): BackupContent | null {
  if (recordsReplaced.match(action)) return action.payload.undoContent;
  return isRecordAction(action) && action.payload.records.length > 0 ? null : content;
}
