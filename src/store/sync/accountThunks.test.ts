import { getRecordKey, SETTINGS_KEY } from '@/domain/recordSet';
import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';
import {
  createDevice,
  createLinkedDevices,
  createSyncedDevice,
  getInstallId,
  getTrials,
  refreshDevices,
} from '@test/storeDevice';

import { exportBackup } from '../backupThunks';
import { syncDisabled } from '../syncSlice';
import { deleteTrials } from '../trialThunks';
import { deleteCloudCopy, enableSync, forgetInstallId } from './accountThunks';
import { selectPendingCount, selectSyncStatus } from './syncSelectors';

const trial = createTrialRecord();
const records = [createBabyRecord(), trial];

describe('with sync off', () => {
  it('sends no request, creates no install id and counts the pending records', async () => {
    const device = await createDevice(records);
    await refreshDevices(device);

    expect(device.services.syncClient.pushRecords).not.toHaveBeenCalled();
    expect(device.services.syncClient.pullRecords).not.toHaveBeenCalled();
    expect(getInstallId(device)).toBeUndefined();
    expect(device.getState().sync.accountStatus).toBe('noAccount');
    expect(selectPendingCount(device.getState())).toBe(2);
  });
});

describe('enableSync', () => {
  it('keeps the install id out of the state and the backup', async () => {
    const device = await createSyncedDevice(records);
    await device.dispatch(exportBackup());

    const installId = getInstallId(device);
    expect(installId).toHaveLength(36);
    expect(JSON.stringify(device.getState())).not.toContain(installId);
    expect(device.services.fileService.shareJsonFile.mock.lastCall![1]).not.toContain(installId);
  });

  it('reuses the install id, marks every record pending and clears the cursor', async () => {
    const device = await createSyncedDevice(records);
    const installId = getInstallId(device);
    device.dispatch(syncDisabled());
    device.services.syncClient.requestFailure = 'unreachable';

    await device.dispatch(enableSync());

    expect(getInstallId(device)).toBe(installId);
    expect(device.getState().outbox.pendingRecordKeys).toEqual([
      ...records.map(getRecordKey),
      SETTINGS_KEY,
    ]);
    expect(device.getState().sync.cursor).toBeNull();
  });

  it('leaves sync off when the install id cannot be stored', async () => {
    const device = await createDevice(records);
    device.services.secureStorage.setItem.mockRejectedValue(new Error('setItem failed'));

    await expect(device.dispatch(enableSync())).rejects.toThrow('setItem failed');
    expect(selectSyncStatus(device.getState())).toBe('off');
  });
});

describe('with sync on', () => {
  it('turns sync off and asks for a link when the install id is missing', async () => {
    const device = await createSyncedDevice(records);
    device.services.secureStorage.items.clear();
    await refreshDevices(device);

    expect(device.getState().sync).toMatchObject({ isEnabled: false, needsRelink: true });
    expect(getTrials(device)).toEqual([trial]);
  });

  it('keeps sync on when secure storage cannot be read', async () => {
    const device = await createSyncedDevice(records);
    device.services.secureStorage.getItem.mockRejectedValue(new Error('getItem failed'));
    await refreshDevices(device);

    expect(device.getState().sync).toMatchObject({
      isEnabled: true,
      lastError: 'secureStorageError',
    });
  });
});

describe('deleteCloudCopy', () => {
  it('forgets the install id and keeps the records', async () => {
    const device = await createSyncedDevice(records);

    expect(await device.dispatch(deleteCloudCopy())).toMatchObject({ ok: true });
    expect(getInstallId(device)).toBeUndefined();
    expect(selectSyncStatus(device.getState())).toBe('off');
    expect(getTrials(device)).toEqual([trial]);
  });

  it('leaves a linked device restricted, with its records', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    await deviceA.dispatch(deleteCloudCopy());
    await refreshDevices(deviceB);

    expect(selectSyncStatus(deviceB.getState())).toBe('restricted');
    expect(getTrials(deviceB)).toEqual([trial]);
  });

  it('keeps the install id when the server is unreachable', async () => {
    const device = await createSyncedDevice(records);
    device.services.syncClient.requestFailure = 'unreachable';

    expect(await device.dispatch(deleteCloudCopy())).toEqual({ ok: false, failure: 'unreachable' });
    expect(getInstallId(device)).toBeDefined();
  });

  it('keeps the install id when a captive portal answers the deletion', async () => {
    const device = await createSyncedDevice(records);
    device.services.syncClient.deleteCloudCopy.mockResolvedValue({ ok: true, data: undefined });

    expect(await device.dispatch(deleteCloudCopy())).toMatchObject({ failure: 'invalidResponse' });
    expect(getInstallId(device)).toBeDefined();
  });
});

describe('forgetInstallId', () => {
  it('lets a restricted device start again under a new id', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    await deviceA.dispatch(deleteCloudCopy());
    await refreshDevices(deviceB);

    await deviceB.dispatch(forgetInstallId());
    await deviceB.dispatch(enableSync());
    await refreshDevices(deviceB);

    expect(selectSyncStatus(deviceB.getState())).toBe('upToDate');
  });

  it('purges the soft-deleted records', async () => {
    const device = await createSyncedDevice(records);
    device.dispatch(deleteTrials([trial]));
    await device.dispatch(forgetInstallId());

    expect(device.getState().outbox).toMatchObject({
      pendingRecordKeys: [],
      softDeletedRecords: [],
    });
  });
});
