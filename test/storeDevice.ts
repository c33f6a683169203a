import { compareStrings } from '@/domain/collections';
import type { AnyRecord, BackupContent, Trial } from '@/domain/records';
import { getRecordKey, listRecords } from '@/domain/recordSet';
import type { NewTrialFields } from '@/domain/trials';
import { importBackup } from '@/store/backupThunks';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import { flushState, loadStoredState } from '@/store/persistence/persistenceThunks';
import { saveRecords } from '@/store/recordThunks';
import { selectLiveRecords, selectVisibleRecords } from '@/store/selectors';
import { enableSync } from '@/store/sync/accountThunks';
import { INSTALL_ID_KEY } from '@/store/sync/connection';
import { refreshSync } from '@/store/sync/refreshThunks';
import { createTrials } from '@/store/trialThunks';

import { createFakeKeyValueStorage } from './fakes/fakeKeyValueStorage';
import { createFakeServices, TODAY, type FakeServices } from './fakes/fakeServices';

/** A real store on fake services, with no user interface. */
export type Device = Pick<AppStore, 'dispatch' | 'getState'> & { services: FakeServices };

export function createUnloadedDevice(services = createFakeServices()): Device {
  const { dispatch, getState } = createAppStore(services);
  return { dispatch, getState, services };
}

export async function launchDevice(services = createFakeServices()): Promise<Device> {
  const device = createUnloadedDevice(services);
  await device.dispatch(loadStoredState());
  return device;
}

/** Returns a device with sync off that has stored `records`. */
export async function createDevice(records: AnyRecord[], services?: FakeServices): Promise<Device> {
  const device = await launchDevice(services);
  device.dispatch(saveRecords(records));
  await device.dispatch(flushState());
  return device;
}

/** Copies the storage rows, so that a later write by `device` does not reach the result. */
export function copyServices({ services }: Device): FakeServices {
  const rows = new Map(services.keyValueStorage.rows);
  return { ...services, keyValueStorage: createFakeKeyValueStorage(rows) };
}

/** Launches a new process on what `device` has stored so far. It does not flush. */
export function restartDevice(device: Device): Promise<Device> {
  return launchDevice(copyServices(device));
}

export async function refreshDevices(...devices: Device[]): Promise<void> {
  for (const device of devices) await device.dispatch(refreshSync());
}

export function getInstallId(device: Device): string {
  return device.services.secureStorage.items.get(INSTALL_ID_KEY)!;
}

/** Returns a device with sync on that has pushed `records`. */
export async function createSyncedDevice(
  records: AnyRecord[],
  services?: FakeServices,
): Promise<Device> {
  const device = await createDevice(records, services);
  await device.dispatch(enableSync());
  await refreshDevices(device);
  device.services.syncClient.pushRecords.mockClear();
  device.services.syncClient.pullRecords.mockClear();
  return device;
}

/** Returns two devices that share an install id and hold `records`. */
export async function createLinkedDevices(records: AnyRecord[]): Promise<[Device, Device]> {
  const deviceA = await createSyncedDevice(records);
  const services = createFakeServices(deviceA.services.syncClient.cloud);
  services.secureStorage.items.set(INSTALL_ID_KEY, getInstallId(deviceA));
  return [deviceA, await createSyncedDevice([], services)];
}

/** Runs `callback` once, after the server has processed the next request and before its response. */
export function runDuringNextRequest({ services }: Device, callback: () => unknown): void {
  services.syncClient.beforeResponse = () => {
    services.syncClient.beforeResponse = undefined;
    return callback();
  };
}

export function advanceClock({ services: { clock } }: Device, durationMs: number): void {
  clock.now = new Date(clock.now.getTime() + durationMs);
}

export function createTrialFields(
  babyId: string,
  fields: Partial<NewTrialFields> = {},
): NewTrialFields {
  return {
    babyId,
    foodId: 'avocado',
    date: TODAY,
    amount: 'small',
    preference: 'neutral',
    possibleReaction: false,
    reactionNotes: null,
    notes: null,
    dishName: null,
    ...fields,
  };
}

/** Logs one trial, by default for the active baby. */
export function logTrial(device: Device, fields: Partial<NewTrialFields> = {}): Trial {
  const babyId = device.getState().settings.activeBabyId!;
  return device.dispatch(createTrials([createTrialFields(babyId, fields)]))[0]!;
}

export function importContent(device: Device, content: BackupContent): Promise<void> {
  return device.dispatch(importBackup(content, selectVisibleRecords(device.getState())));
}

export function getTrials(device: Device): Trial[] {
  return selectLiveRecords(device.getState()).trials;
}

export function findTrial(device: Device, trialId: string): Trial | undefined {
  return getTrials(device).find(({ id }) => id === trialId);
}

export function sortRecords(records: readonly AnyRecord[]): AnyRecord[] {
  return [...records].sort((first, second) =>
    compareStrings(getRecordKey(first), getRecordKey(second)),
  );
}

/** Returns every live record, ordered by key. */
export function getRecords(device: Device): AnyRecord[] {
  return sortRecords(listRecords(selectLiveRecords(device.getState())));
}
