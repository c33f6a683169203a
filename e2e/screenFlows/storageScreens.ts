import type { Page } from '@playwright/test';

import type { BackupFile } from '@/domain/backup';

import type { ScreenVisitor } from './types';
import {
  answerDialog,
  downloadText,
  getText,
  openSetting,
  openTab,
  pickFile,
  pressButton,
} from '../support/actions';
import { failStorageReads, failStorageWrites } from '../support/storageFaults';

export async function visitStorageScreens(page: Page, visitScreen: ScreenVisitor) {
  await openSetting(page, 'Backup');
  await visitScreen('backup');
  const backup: BackupFile = JSON.parse(await downloadText(page, 'Export a backup'));

  await pickFile(
    page,
    JSON.stringify({ ...backup, trials: [{ ...backup.trials[0], date: '2026-02-30' }] }),
  );
  await getText(page, 'This file is not a valid backup').waitFor();
  await visitScreen('import-invalid');
  await pickFile(
    page,
    JSON.stringify({ ...backup, trials: backup.trials.slice(0, 30) }),
    'Choose another file',
  );
  await getText(page, 'In this file').waitFor();
  await visitScreen('import-preview');
  await pressButton(page, 'Replace current data');
  await answerDialog(page, 'Replace');
  await getText(page, 'Undo import').waitFor();
  await visitScreen('backup-undo');

  await openTab(page, 'Home');
  await failStorageWrites(page);
  await pressButton(page, /^Log .* again$/);
  await pressButton(page, /^Save \d/);
  await getText(page, 'Your latest changes aren’t saved yet').waitFor();
  await visitScreen('write-failed');

  await page.reload();
  // The food search normalizes text while it renders.
  await page.evaluate(() => Object.assign(String.prototype, { normalize: undefined }) && null);
  await openTab(page, 'Foods');
  await getText(page, 'Something went wrong').waitFor();
  await visitScreen('crash');

  await failStorageReads(page);
  await page.reload();
  await getText(page, 'We couldn’t open your log').waitFor();
  await visitScreen('load-failed');
}
