import { parseBackup } from '@/domain/backup';
import { undoImport } from '@/store/backupThunks';
import { selectFoodStatus, selectRecordCounts } from '@/store/selectors';

import { createFakeServices } from './fakes/fakeServices';
import backupFile from './fixtures/backup-v1.json';
import storageRows from './fixtures/storage-rows-v1.json';
import { launchDevice, type Device } from './storeDevice';

// Version 1 wrote these fixtures, and users still hold such data. Never edit or regenerate them:
// when a format changes, add a migration.

describe('a version 1 backup', () => {
  it('opens with every field', () => {
    expect(parseBackup(JSON.stringify(backupFile))).toMatchObject({ ok: true, backup: backupFile });
  });
});

describe('version 1 storage rows', () => {
  let device: Device;

  beforeEach(async () => {
    const services = createFakeServices();
    for (const [key, value] of Object.entries(storageRows))
      await services.keyValueStorage.setItem(key, value);
    device = await launchDevice(services);
  });

  it('load with every field of every slice', () => {
    const [, json] = Object.entries(storageRows).find(([key]) => key.startsWith('state:chunk:'))!;
    expect(device.getState()).toMatchObject(JSON.parse(json).state);
  });

  it('give the statuses that version 1 showed', () => {
    const [firstBaby, secondBaby] = backupFile.babies;
    expect(selectFoodStatus(device.getState(), firstBaby!.id, 'egg').status).toBe('reaction');
    expect(selectFoodStatus(device.getState(), secondBaby!.id, 'pear').status).toBe('checked');
  });

  it('hold an import that can still be undone', async () => {
    await device.dispatch(undoImport());
    expect(selectRecordCounts(device.getState())).toEqual({
      babyCount: 3,
      trialCount: 7,
      reactionCount: 3,
    });
  });
});
