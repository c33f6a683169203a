import { selectBackupContent } from '@/store/backupThunks';
import { flushState } from '@/store/persistence/persistenceThunks';
import { INSTALL_ID_KEY } from '@/store/sync/connection';

import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import type { FakeCloud } from './fakes/fakeSyncClient';
import { createBabyRecord, createTrialRecord } from './recordBuilders';
import { createSyncedDevice, refreshDevices, type Device } from './storeDevice';
import { ALL_OPERATIONS, type OperationName, type Simulation } from './syncOperations';

export interface Operation {
  name: OperationName;
  deviceIndex: number;
  choice: number;
  /** Whether the device refreshes after the operation. */
  shouldRefresh: boolean;
}

/** Returns a factory of services with one install id and sequential UUIDs, so that runs replay. */
function createServicesFactory(): () => FakeServices {
  let uuidCount = 0;
  const generateUuid = () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`;
  const installId = generateUuid();
  const cloud: FakeCloud = new Map();
  return () => {
    const services = { ...createFakeServices(cloud), generateUuid };
    services.secureStorage.items.set(INSTALL_ID_KEY, installId);
    return services;
  };
}

async function createSimulation(createServices: () => FakeServices): Promise<Simulation> {
  const services = createServices();
  const trials = ['egg', 'oat'].map((foodId) =>
    createTrialRecord({ id: services.generateUuid(), foodId }),
  );
  const firstDevice = await createSyncedDevice([createBabyRecord(), ...trials], services);
  const devices = [
    firstDevice,
    await createSyncedDevice([], createServices()),
    await createSyncedDevice([], createServices()),
  ];
  for (const device of devices) await device.dispatch(flushState());
  return {
    devices,
    backups: [selectBackupContent(firstDevice.getState())],
    trialIds: new Set(trials.map(({ id }) => id)),
    flaggedTrialIds: new Set(),
  };
}

/**
 * Runs `operations` on three linked devices, then reconnects and refreshes them. `newDevice` is
 * linked last, so it holds exactly the server's records.
 */
export async function runScenario(
  operations: readonly Operation[],
): Promise<Simulation & { newDevice: Device }> {
  const createServices = createServicesFactory();
  const simulation = await createSimulation(createServices);
  const { devices } = simulation;

  for (const { name, deviceIndex, choice, shouldRefresh } of operations) {
    await ALL_OPERATIONS[name](devices[deviceIndex]!, choice, simulation);
    if (shouldRefresh) await refreshDevices(devices[deviceIndex]!);
  }

  for (const device of devices) {
    device.services.syncClient.requestFailure = null;
    await ALL_OPERATIONS.enableSync(device);
  }
  // The first round pulls what every device pushed. That can leave a merged reaction or a new
  // achievement pending, which the second round pushes and the third pulls.
  await refreshDevices(...devices, ...devices, ...devices);
  return { ...simulation, newDevice: await createSyncedDevice([], createServices()) };
}
