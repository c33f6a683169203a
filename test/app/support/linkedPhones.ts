import type { AnyRecord } from '@/domain/records';
import { groupRecordsByType } from '@/domain/recordSet';
import type { PullResponse } from '@/services/sync/syncClient';
import { flushState } from '@/store/persistence/persistenceThunks';
import { enableSync } from '@/store/sync/accountThunks';
import { INSTALL_ID_KEY } from '@/store/sync/connection';
import { refreshSync } from '@/store/sync/refreshThunks';
import { MemoryInstall } from '@dev/memoryServer/MemoryInstall';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';

import { setAppState } from './environment';
import { MIA } from './fixtures';
import { launchApp, storeRecords } from './renderApp';

export const INSTALL_ID = '1a2b3c4d-0000-4000-8000-00000000abcd';
export const SYNC_CODE = '1A2B 3C4D 0000 4000 8000 0000 0000 ABCD';

/** Starts the app with sync on, after an earlier launch has pushed `records`. */
export async function renderSyncedApp(records: AnyRecord[] = [MIA]): Promise<FakeServices> {
  const services = createFakeServices();
  services.secureStorage.items.set(INSTALL_ID_KEY, INSTALL_ID);
  const store = await storeRecords(services, records);
  await store.dispatch(enableSync());
  await store.dispatch(refreshSync());
  await store.dispatch(flushState());
  services.syncClient.pushRecords.mockClear();
  services.syncClient.pullRecords.mockClear();
  await launchApp(services);
  return services;
}

export function getCloudInstall({ syncClient: { cloud } }: FakeServices): MemoryInstall {
  if (!cloud.has(INSTALL_ID)) cloud.set(INSTALL_ID, new MemoryInstall());
  return cloud.get(INSTALL_ID)!;
}

export function getCloudRecords(services: FakeServices): PullResponse {
  return getCloudInstall(services).pull(null, Infinity);
}

/** Stores `records` on the server as edits that another phone has just made. */
export function pushFromOtherPhone(services: FakeServices, records: AnyRecord[]): void {
  const updatedAt = services.clock.now.toISOString();
  const editedRecords = records.map((record) => ({ ...record, updatedAt }));
  getCloudInstall(services).push({ ...groupRecordsByType(editedRecords), settings: null });
}

/** Another phone edits `records`, and this phone pulls them without leaving its screen. */
export async function pullFromOtherPhone(
  services: FakeServices,
  records: AnyRecord[],
): Promise<void> {
  pushFromOtherPhone(services, records);
  await setAppState('active');
}
