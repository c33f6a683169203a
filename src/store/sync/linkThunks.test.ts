import { randomUUID } from 'node:crypto';

import { MAX_BABY_COUNT } from '@/domain/limits';
import { formatSyncCode, type BabyMapping } from '@/domain/linking';
import type { AnyRecord } from '@/domain/records';
import { createFakeServices } from '@test/fakes/fakeServices';
import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';
import {
  createDevice,
  createLinkedDevices,
  createSyncedDevice,
  findTrial,
  getInstallId,
  getRecords,
  refreshDevices,
  sortRecords,
  type Device,
} from '@test/storeDevice';

import { deleteBaby } from '../babyThunks';
import { syncDisabled } from '../syncSlice';
import { fetchLinkPreview, linkPhone } from './linkThunks';

const cloudBaby = createBabyRecord();
const cloudTwin = createBabyRecord({
  id: randomUUID(),
  name: 'Leo',
  createdAt: '2026-03-01T11:00:00.000Z',
});
const cloudTrial = createTrialRecord({ possibleReaction: true });
const localBaby = createBabyRecord({ id: randomUUID(), name: 'Leonardo' });
const localTrial = createTrialRecord({ babyId: localBaby.id, possibleReaction: true });

async function createUnlinkedDevices(
  localRecords: AnyRecord[] = [localBaby, localTrial],
  cloudRecords: AnyRecord[] = [cloudBaby, cloudTwin, cloudTrial],
) {
  const deviceA = await createSyncedDevice(cloudRecords);
  const services = createFakeServices(deviceA.services.syncClient.cloud);
  const deviceB = await createDevice(localRecords, services);
  return { deviceA, deviceB, syncCode: formatSyncCode(getInstallId(deviceA)) };
}

async function linkDevice(device: Device, syncCode: string, babyMapping: BabyMapping = {}) {
  const result = await device.dispatch(fetchLinkPreview(syncCode));
  if (!result.ok) throw new Error(`fetchLinkPreview returned failure=${result.failure}`);
  await device.dispatch(linkPhone(result.preview, babyMapping));
  await refreshDevices(device);
}

describe('fetchLinkPreview', () => {
  it('lists the babies of every page without sending or changing anything', async () => {
    const { deviceB, syncCode } = await createUnlinkedDevices();
    deviceB.services.syncClient.pageSize = 1;
    const previousState = deviceB.getState();

    const result = await deviceB.dispatch(fetchLinkPreview(syncCode));

    expect(result).toMatchObject({ preview: { cloudRecords: { babies: [cloudBaby, cloudTwin] } } });
    expect(deviceB.getState()).toBe(previousState);
    expect(deviceB.services.syncClient.pushRecords).not.toHaveBeenCalled();
    expect(getInstallId(deviceB)).toBeUndefined();
  });

  it.each([
    ['malformedCode', 'ABCD 1234'],
    ['noBabies', randomUUID()],
  ])('fails with %s', async (failure, syncCode) => {
    const { deviceB } = await createUnlinkedDevices();
    expect(await deviceB.dispatch(fetchLinkPreview(syncCode))).toEqual({ ok: false, failure });
  });

  it('fails with unreachable when offline', async () => {
    const { deviceB, syncCode } = await createUnlinkedDevices();
    deviceB.services.syncClient.requestFailure = 'unreachable';
    expect(await deviceB.dispatch(fetchLinkPreview(syncCode))).toMatchObject({
      failure: 'unreachable',
    });
  });

  it('fails with overLimit when the union has too many babies', async () => {
    const babies = Array.from({ length: MAX_BABY_COUNT - 1 }, () =>
      createBabyRecord({ id: randomUUID() }),
    );
    const { deviceB, syncCode } = await createUnlinkedDevices(babies);
    expect(await deviceB.dispatch(fetchLinkPreview(syncCode))).toMatchObject({
      failure: 'overLimit',
    });
  });
});

describe('linkPhone', () => {
  it('adopts the install id and merges the records of both devices', async () => {
    const { deviceA, deviceB, syncCode } = await createUnlinkedDevices();

    await linkDevice(deviceB, syncCode, { [localBaby.id]: null });
    await refreshDevices(deviceA, deviceA, deviceB);

    expect(getInstallId(deviceB)).toBe(getInstallId(deviceA));
    expect(getRecords(deviceA)).toEqual(
      expect.arrayContaining([cloudBaby, cloudTwin, cloudTrial, localBaby, localTrial]),
    );
    expect(getRecords(deviceB)).toEqual(getRecords(deviceA));
  });

  it('moves the trials of the same child to the cloud baby before the first push', async () => {
    const { deviceA, deviceB, syncCode } = await createUnlinkedDevices();

    await linkDevice(deviceB, syncCode, { [localBaby.id]: cloudTwin.id });
    await refreshDevices(deviceA);

    expect(deviceB.getState().babies).toEqual([cloudBaby, cloudTwin]);
    expect(findTrial(deviceA, localTrial.id)).toMatchObject({
      babyId: cloudTwin.id,
      possibleReaction: true,
    });
    expect(JSON.stringify(deviceB.services.syncClient.pushRecords.mock.calls)).not.toContain(
      localBaby.id,
    );
  });

  it('keeps the same child active when it is merged into the second twin', async () => {
    const { deviceB, syncCode } = await createUnlinkedDevices();
    await linkDevice(deviceB, syncCode, { [localBaby.id]: cloudTwin.id });
    expect(deviceB.getState().settings.activeBabyId).toBe(cloudTwin.id);
  });

  it('unlocks an achievement that only the merged trials reach', async () => {
    const { deviceB, syncCode } = await createUnlinkedDevices(
      [localBaby, createTrialRecord({ babyId: localBaby.id })],
      [cloudBaby, createTrialRecord(), createTrialRecord()],
    );
    await linkDevice(deviceB, syncCode, { [localBaby.id]: cloudBaby.id });
    expect(deviceB.getState().achievements.map(({ id }) => id)).toContain('first-checked');
  });

  it('restores a previewed baby that was deleted while sync was off', async () => {
    const [deviceA, deviceB] = await createLinkedDevices([cloudBaby, cloudTrial]);
    deviceB.dispatch(syncDisabled());
    deviceB.dispatch(deleteBaby(cloudBaby.id));

    await linkDevice(deviceB, getInstallId(deviceA));
    await refreshDevices(deviceA);

    expect(findTrial(deviceA, cloudTrial.id)).toEqual(cloudTrial);
    expect(findTrial(deviceB, cloudTrial.id)).toEqual(cloudTrial);
  });

  it('changes nothing when secure storage fails', async () => {
    const { deviceB, syncCode } = await createUnlinkedDevices();
    deviceB.services.secureStorage.setItem.mockRejectedValue(new Error('setItem failed'));

    await expect(linkDevice(deviceB, syncCode, { [localBaby.id]: cloudTwin.id })).rejects.toThrow(
      'setItem failed',
    );

    expect(getRecords(deviceB)).toEqual(sortRecords([localBaby, localTrial]));
    expect(deviceB.getState().sync.isEnabled).toBe(false);
  });
});
