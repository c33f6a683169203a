import { parseBackup, serializeBackup, type BackupParseResult } from '@/domain/backup';
import { getCalendarDate } from '@/domain/calendarDate';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import type { BackupContent, RecordSet } from '@/domain/records';
import { listRecords, markDeleted } from '@/domain/recordSet';
import { getRemovedRecords, stampContent } from '@/domain/replacement';

import { recordsReplaced } from './recordActions';
import { createEditTimestamp } from './recordThunks';
import type { RootState } from './rootReducer';
import { selectVisibleRecords } from './selectors';
import { refreshSync } from './sync/refreshThunks';
import { selectSyncedSettings } from './sync/syncSelectors';
import type { AppThunk } from './types';

export function selectBackupContent(state: RootState): BackupContent {
  const { activeBabyId, disclaimerAcceptedAt } = state.settings;
  return {
    ...selectVisibleRecords(state),
    settings: { ...selectSyncedSettings(state), activeBabyId, disclaimerAcceptedAt },
  };
}

export function exportBackup(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { clock, fileService }) => {
    const now = clock.getNow();
    const json = serializeBackup(selectBackupContent(getState()), now.toISOString());
    return fileService.shareJsonFile(`three-spoons-backup-${getCalendarDate(now)}.json`, json);
  };
}

/** Lets the user pick a file and parses it. Resolves to null if the user cancels. */
export function pickBackup(): AppThunk<Promise<BackupParseResult | null>> {
  return async (dispatch, _getState, { fileService }) => {
    const file = await fileService.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) return { ok: false, reason: 'tooLarge' };

    const result = parseBackup(await file.readText());
    // The preview has to count the records of linked phones too, since a replace removes them.
    if (result.ok) await dispatch(refreshSync());
    return result;
  };
}

/**
 * With sync on, the replacement is stamped as a new change and the removed records are
 * soft-deleted, so that the next pull does not undo it. With sync off, it keeps its timestamps and
 * queues no deletion, so that syncing later does not overwrite newer edits.
 */
function replaceContent(
  replacement: BackupContent,
  replacedRecords: RecordSet,
  operation: 'import' | 'undo',
): AppThunk<Promise<void>> {
  return (dispatch, getState, { persistence }) => {
    const { isEnabled: isSyncEnabled, lastError } = getState().sync;
    const updatedAt = dispatch(createEditTimestamp());
    // Only the preview after a successful refresh has counted the reactions of linked phones.
    const hasCurrentPreview = operation === 'import' && lastError === null;
    const baseTrials = hasCurrentPreview ? [] : replacedRecords.trials;
    const content = isSyncEnabled ? stampContent(replacement, updatedAt, baseTrials) : replacement;
    const deletions = markDeleted(getRemovedRecords(replacedRecords, content), updatedAt);
    const isUndoable = operation === 'import' && getState().session.loadStatus === 'loaded';
    return persistence.dispatchAfterWrite(() =>
      recordsReplaced({
        records: [...deletions, ...listRecords(content)],
        shouldQueueDeletions: isSyncEnabled,
        settings: content.settings,
        undoContent: isUndoable ? selectBackupContent(getState()) : null,
      }),
    );
  };
}

/**
 * Replaces `previewedRecords`, the current records as the preview counted them, with `backup`. A
 * record pulled since then is kept. Rejects, and changes nothing, if the write fails.
 */
export function importBackup(
  backup: BackupContent,
  previewedRecords: RecordSet,
): AppThunk<Promise<void>> {
  return replaceContent(backup, previewedRecords, 'import');
}

export function undoImport(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { importUndo } = getState();
    if (importUndo)
      await dispatch(replaceContent(importUndo, selectVisibleRecords(getState()), 'undo'));
  };
}
