import { millisecondsInHour } from 'date-fns/constants';

import { serializeBackup } from '@/domain/backup';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { createPickedFile } from '@test/fakes/fakeServices';
import {
  createAchievementRecord,
  createBabyRecord,
  createBackupContent,
  createTrialRecord,
} from '@test/recordBuilders';
import {
  advanceClock,
  copyServices,
  createDevice,
  createLinkedDevices,
  createSyncedDevice,
  findTrial,
  getRecords,
  getTrials,
  importContent,
  launchDevice,
  logTrial,
  refreshDevices,
  restartDevice,
} from '@test/storeDevice';

import {
  exportBackup,
  importBackup,
  pickBackup,
  selectBackupContent,
  undoImport,
} from './backupThunks';
import { flushState } from './persistence/persistenceThunks';
import { selectVisibleRecords } from './selectors';
import { enableSync } from './sync/accountThunks';
import { syncDisabled } from './syncSlice';
import { addReaction, deleteTrials } from './trialThunks';

const sharedTrial = createTrialRecord();
const reactionTrial = createTrialRecord({ foodId: 'not-in-atlas', possibleReaction: true });
const achievements = [createAchievementRecord()];
const records = [createBabyRecord(), sharedTrial, reactionTrial, ...achievements];
const backup = createBackupContent({ trials: [sharedTrial], achievements });

describe('exportBackup', () => {
  it('shares a file that restores every record and setting on another device', async () => {
    const [deviceA, deviceB] = [await createDevice(records), await launchDevice()];
    await deviceA.dispatch(exportBackup());
    const [fileName, json] = deviceA.services.fileService.shareJsonFile.mock.lastCall!;
    deviceB.services.fileService.pickFile.mockResolvedValue(createPickedFile(json));

    const result = await deviceB.dispatch(pickBackup());
    if (result?.ok) await importContent(deviceB, result.backup);

    expect(fileName).toBe('three-spoons-backup-2026-03-09.json');
    expect(selectBackupContent(deviceB.getState())).toEqual(
      selectBackupContent(deviceA.getState()),
    );
  });

  it('omits soft-deleted records', async () => {
    const device = await createSyncedDevice(records);
    device.dispatch(deleteTrials([sharedTrial]));
    await device.dispatch(exportBackup());

    const [, json] = device.services.fileService.shareJsonFile.mock.lastCall!;
    expect(JSON.parse(json).trials).toEqual([reactionTrial]);
  });
});

describe('pickBackup', () => {
  it('resolves to null when the picker is cancelled', async () => {
    expect(await (await launchDevice()).dispatch(pickBackup())).toBeNull();
  });

  it('refuses a file over the size limit without reading it', async () => {
    const device = await launchDevice();
    const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };
    device.services.fileService.pickFile.mockResolvedValue(file);

    expect(await device.dispatch(pickBackup())).toEqual({ ok: false, reason: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('pulls the records of linked devices before the preview', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    const newTrial = logTrial(deviceB);
    await refreshDevices(deviceB);
    const json = serializeBackup(backup, sharedTrial.updatedAt);
    deviceA.services.fileService.pickFile.mockResolvedValue(createPickedFile(json));

    await deviceA.dispatch(pickBackup());

    expect(findTrial(deviceA, newTrial.id)).toEqual(newTrial);
  });
});

describe('importBackup', () => {
  it('has stored the replacement when it resolves', async () => {
    const device = await createDevice(records);
    await importContent(device, backup);
    expect(getTrials(await restartDevice(device))).toEqual([sharedTrial]);
  });

  it('leaves the old data in the store and after a restart when the write fails', async () => {
    const device = await createDevice(records);
    const previousState = device.getState();
    device.services.keyValueStorage.shouldFailWrites = true;

    await expect(importContent(device, backup)).rejects.toThrow('setItem failed');

    expect(device.getState()).toEqual(previousState);
    expect((await restartDevice(device)).getState()).toEqual(previousState);
  });

  it('replaces unreadable state and resumes writing', async () => {
    const services = copyServices(await createDevice(records));
    services.keyValueStorage.rows.set('state:manifest', Buffer.from('{'));
    const device = await launchDevice(services);

    await importContent(device, backup);
    expect(device.getState()).toMatchObject({
      session: { loadStatus: 'loaded' },
      importUndo: null,
    });
    const newTrial = logTrial(device);
    await device.dispatch(flushState());

    expect(getTrials(await restartDevice(device))).toEqual([newTrial, sharedTrial]);
  });

  it('keeps the stored rows when the write fails after a failed load', async () => {
    const services = copyServices(await createDevice(records));
    Object.assign(services.keyValueStorage, { shouldFailReads: true, shouldFailWrites: true });
    const device = await launchDevice(services);

    await expect(importContent(device, backup)).rejects.toThrow('setItem failed');

    expect(getTrials(await restartDevice(device))).toEqual([sharedTrial, reactionTrial]);
  });

  it('with sync on, replaces the records and reactions of linked devices', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    deviceB.dispatch(addReaction([sharedTrial], 'Rash'));
    await refreshDevices(deviceB, deviceA);

    await importContent(deviceA, backup);
    await refreshDevices(deviceA, deviceB);

    expect(getTrials(deviceB)).toMatchObject([{ id: sharedTrial.id, possibleReaction: false }]);
    expect(getRecords(deviceA)).toEqual(getRecords(deviceB));
  });

  it('with sync on, keeps a record that was pulled after the preview', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    const previewedRecords = selectVisibleRecords(deviceA.getState());
    const newTrial = logTrial(deviceB, { possibleReaction: true });
    await refreshDevices(deviceB, deviceA);

    await deviceA.dispatch(importBackup(backup, previewedRecords));

    expect(findTrial(deviceA, newTrial.id)).toEqual(newTrial);
  });

  it('with sync off, neither overwrites nor deletes cloud records later', async () => {
    const device = await createSyncedDevice(records);
    device.dispatch(addReaction([sharedTrial], 'Rash'));
    await refreshDevices(device);
    const cloudRecords = getRecords(device);
    device.dispatch(syncDisabled());

    await importContent(device, backup);
    await device.dispatch(enableSync());
    await refreshDevices(device);

    expect(getRecords(device)).toEqual(cloudRecords);
  });
});

describe('undoImport', () => {
  it('restores the previous records and settings, also after a restart', async () => {
    const device = await createDevice(records);
    const previousContent = selectBackupContent(device.getState());
    await importContent(device, backup);
    const restartedDevice = await restartDevice(device);

    await restartedDevice.dispatch(undoImport());

    expect(selectBackupContent(restartedDevice.getState())).toEqual(previousContent);
    expect(restartedDevice.getState().importUndo).toBeNull();
  });

  it('does nothing after a record has changed', async () => {
    const device = await createDevice(records);
    await importContent(device, backup);
    const newTrial = logTrial(device);

    await device.dispatch(undoImport());

    expect(getTrials(device)).toEqual([newTrial, sharedTrial]);
  });

  it('restores removed and cleared reactions on linked devices', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    deviceA.dispatch(addReaction([sharedTrial], 'Rash'));
    await importContent(deviceA, backup);
    await refreshDevices(deviceA, deviceB, deviceB, deviceA);

    await deviceA.dispatch(undoImport());
    await refreshDevices(deviceA, deviceB);

    expect(getTrials(deviceB).map((trial) => trial.possibleReaction)).toEqual([true, true]);
    expect(getRecords(deviceA)).toEqual(getRecords(deviceB));
  });

  it('stays available when a linked device unlocks an achievement that the file lacks', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    await importContent(deviceA, { ...backup, achievements: [] });
    await refreshDevices(deviceA, deviceB, deviceB, deviceA);

    await deviceA.dispatch(undoImport());

    expect(findTrial(deviceA, reactionTrial.id)).toMatchObject({ possibleReaction: true });
  });

  it('keeps a reaction that a linked device flagged after the import', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    await importContent(deviceA, backup);
    await refreshDevices(deviceA, deviceB);
    deviceB.dispatch(addReaction([sharedTrial], 'Rash'));
    advanceClock(deviceA, millisecondsInHour);

    await deviceA.dispatch(undoImport());
    await refreshDevices(deviceB, deviceA, deviceB);

    expect(findTrial(deviceA, sharedTrial.id)).toMatchObject({ reactionNotes: 'Rash' });
    expect(getRecords(deviceB)).toEqual(getRecords(deviceA));
  });

  it('keeps a record that was pulled while the import was being written', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    const newTrial = logTrial(deviceB, { possibleReaction: true });
    await deviceA.dispatch(flushState());
    const storage = deviceA.services.keyValueStorage;
    storage.setItem.mockImplementationOnce(async (key, value) => {
      await refreshDevices(deviceB, deviceA);
      await storage.setItem(key, value);
    });
    await importContent(deviceA, backup);

    await deviceA.dispatch(undoImport());

    expect(findTrial(deviceA, newTrial.id)).toMatchObject({ possibleReaction: true });
  });
});
