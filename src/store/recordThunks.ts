import type { AnyRecord } from '@/domain/records';
import { markDeleted } from '@/domain/recordSet';
import type { ThemeId } from '@/domain/themeOptions';
import { getNextTimestamp, type Timestamp } from '@/domain/timestamp';

import { recordsEdited } from './recordActions';
import { themeEdited } from './settingsSlice';
import type { AppThunk } from './types';

/** Returns the `updatedAt` for every record that one user action changes. */
export function createEditTimestamp(): AppThunk<Timestamp> {
  return (_dispatch, getState, { clock }) =>
    getNextTimestamp(clock.getNow(), getState().outbox.latestUpdatedAt);
}

/** Stores `records`, which the caller has stamped, and marks them pending. */
export function saveRecords(records: AnyRecord[]): AppThunk {
  return (dispatch, getState) => {
    const shouldQueueDeletions = getState().sync.hasInstallId;
    dispatch(recordsEdited({ records, shouldQueueDeletions }));
  };
}

export function deleteRecords(records: readonly AnyRecord[]): AppThunk {
  return (dispatch) => {
    const updatedAt = dispatch(createEditTimestamp());
    dispatch(saveRecords(markDeleted(records, updatedAt)));
  };
}

export function changeTheme(themeId: ThemeId): AppThunk {
  return (dispatch) => {
    dispatch(themeEdited({ themeId, updatedAt: dispatch(createEditTimestamp()) }));
  };
}
