import { millisecondsInHour } from 'date-fns/constants';

import {
  BABY_ID,
  createAchievementRecord,
  createBabyRecord,
  createTrialRecord,
} from '@test/recordBuilders';
import {
  advanceClock,
  createLinkedDevices,
  createSyncedDevice,
  findTrial,
  getRecords,
  getTrials,
  logTrial,
  refreshDevices,
  restartDevice,
  runDuringNextRequest,
} from '@test/storeDevice';

import { deleteBaby } from '../babyThunks';
import { flushState } from '../persistence/persistenceThunks';
import { changeTheme, saveRecords } from '../recordThunks';
import { syncDisabled } from '../syncSlice';
import { updateTrial } from '../trialThunks';
import { forgetInstallId } from './accountThunks';
import { refreshSync } from './refreshThunks';
import { selectPendingCount, selectSyncStatus } from './syncSelectors';

const trial = createTrialRecord({ foodId: 'egg' });
const records = [createBabyRecord(), trial, createAchievementRecord()];

describe('pending changes', () => {
  it('are pushed after a restart', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    const newTrial = logTrial(deviceA);
    await deviceA.dispatch(flushState());

    await refreshDevices(await restartDevice(deviceA), deviceB);

    expect(findTrial(deviceB, newTrial.id)).toEqual(newTrial);
  });

  it('keep a record that was edited during its push', async () => {
    const device = await createSyncedDevice(records);
    device.dispatch(updateTrial(trial, { amount: 'tiny' }));
    runDuringNextRequest(device, () => device.dispatch(updateTrial(trial, { amount: 'large' })));
    device.services.syncClient.pullRecords.mockResolvedValue({ ok: false, failure: 'timeout' });

    await refreshDevices(device);

    expect(device.getState().outbox.pendingRecordKeys).toEqual([trial.id]);
  });

  it('keep a theme that was changed during its push', async () => {
    const device = await createSyncedDevice(records);
    device.dispatch(changeTheme('mango'));
    runDuringNextRequest(device, () => device.dispatch(changeTheme('plum')));

    await refreshDevices(device);

    expect(device.getState().settings.themeId).toBe('plum');
    expect(selectSyncStatus(device.getState())).toBe('pending');
  });

  it('keep a record whose acknowledgement was lost', async () => {
    const device = await createSyncedDevice(records);
    const newTrial = logTrial(device);
    device.services.syncClient.responseFailure = 'timeout';

    await refreshDevices(device);

    expect(device.getState().outbox.pendingRecordKeys).toEqual([newTrial.id]);
  });

  it('keep only the batches that were not acknowledged', async () => {
    const device = await createSyncedDevice(records);
    device.dispatch(saveRecords(Array.from({ length: 620 }, () => createTrialRecord())));
    runDuringNextRequest(device, () => (device.services.syncClient.requestFailure = 'unreachable'));

    await refreshDevices(device);

    expect(selectPendingCount(device.getState())).toBe(120);
  });

  it('hold a deleted baby, its trials and its achievements until acknowledged', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    deviceA.dispatch(deleteBaby(BABY_ID));
    expect(deviceA.getState().outbox.softDeletedRecords).toHaveLength(3);

    await refreshDevices(deviceA, deviceB);

    expect(deviceA.getState().outbox.softDeletedRecords).toEqual([]);
    expect(getRecords(deviceB)).toEqual([]);
  });
});

describe('refreshSync', () => {
  it('stores the refresh time and clears the last error on success', async () => {
    const device = await createSyncedDevice(records);
    device.services.syncClient.pullRecords.mockResolvedValueOnce({ ok: false, failure: 'timeout' });
    advanceClock(device, millisecondsInHour);

    await refreshDevices(device, device);

    expect(device.getState().sync).toMatchObject({
      accountStatus: 'available',
      lastRefreshAt: device.services.clock.now.toISOString(),
      lastError: null,
    });
  });

  it.each([
    ['restricted', 'restricted'],
    ['unreachable', 'unknown'],
    ['timeout', 'unknown'],
    ['rejected', 'unknown'],
    ['serverError', 'unknown'],
    ['invalidResponse', 'unknown'],
  ] as const)('maps the failure %s to the account status %s', async (failure, accountStatus) => {
    const device = await createSyncedDevice(records);
    const { lastRefreshAt, cursor } = device.getState().sync;
    advanceClock(device, millisecondsInHour);
    logTrial(device);
    device.services.syncClient.requestFailure = failure;

    await refreshDevices(device);

    expect(device.getState().sync).toMatchObject({
      accountStatus,
      lastError: failure,
      lastRefreshAt,
      cursor,
    });
    expect(selectPendingCount(device.getState())).toBe(1);
  });

  it('pulls until hasMore is false', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    for (const foodId of ['oat', 'pear', 'beef']) logTrial(deviceA, { foodId });
    deviceB.services.syncClient.pageSize = 1;

    await refreshDevices(deviceA, deviceB);

    expect(deviceB.services.syncClient.pullRecords).toHaveBeenCalledTimes(3);
    expect(getRecords(deviceB)).toEqual(getRecords(deviceA));
  });

  it('pulls after a rejected push, and still counts as failed', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    const newTrial = logTrial(deviceA);
    logTrial(deviceB);
    deviceB.services.syncClient.pushRecords.mockResolvedValue({ ok: false, failure: 'rejected' });

    await refreshDevices(deviceA, deviceB);

    expect(findTrial(deviceB, newTrial.id)).toEqual(newTrial);
    expect(selectSyncStatus(deviceB.getState())).toBe('failed');
  });

  it('queues one more refresh for any number of triggers during one', async () => {
    const device = await createSyncedDevice(records);
    let queuedRefreshes: Promise<void>[] = [];
    runDuringNextRequest(device, () => {
      queuedRefreshes = [1, 2, 3].map(() => device.dispatch(refreshSync()));
    });

    await refreshDevices(device);
    await Promise.all(queuedRefreshes);

    expect(device.services.syncClient.pullRecords).toHaveBeenCalledTimes(2);
  });

  it('discards a page that arrives after sync was switched off', async () => {
    const [deviceA, deviceB] = await createLinkedDevices(records);
    logTrial(deviceA);
    runDuringNextRequest(deviceB, () => deviceB.dispatch(syncDisabled()));

    await refreshDevices(deviceA, deviceB);

    expect(getTrials(deviceB)).toEqual([trial]);
    expect(deviceB.getState().sync.accountStatus).toBe('noAccount');
  });

  it('discards an acknowledgement that arrives after the install id changed', async () => {
    const device = await createSyncedDevice(records);
    logTrial(device);
    runDuringNextRequest(device, () => device.dispatch(forgetInstallId()));

    await refreshDevices(device);

    expect(selectPendingCount(device.getState())).toBe(1);
    expect(device.services.syncClient.pullRecords).not.toHaveBeenCalled();
  });
});
