import { FOODS } from '@/domain/atlas';
import type { FakeServices } from '@test/fakes/fakeServices';
import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';
import {
  copyServices,
  createDevice,
  createUnloadedDevice,
  getTrials,
  launchDevice,
  logTrial,
  restartDevice,
} from '@test/storeDevice';

import { changeTheme } from '../recordThunks';
import { readChunkedText, writeChunkedText } from './chunkedStorage';
import { flushState, loadStoredState } from './persistenceThunks';

type Storage = FakeServices['keyValueStorage'];

const trial = createTrialRecord({ possibleReaction: true });
const records = [createBabyRecord(), trial];

function getChunkKey(storage: Storage): string {
  return [...storage.rows.keys()].find((key) => key.startsWith('state:chunk:'))!;
}

async function replaceStoredText(storage: Storage, searchText: string, replacement: string) {
  const text = await readChunkedText(storage);
  await writeChunkedText(storage, text!.replace(searchText, replacement), 'edited');
}

function waitForTimer(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loading', () => {
  it.each<[string, (storage: Storage) => unknown]>([
    ['a read error', (storage) => (storage.shouldFailReads = true)],
    ['a corrupt manifest', (storage) => storage.setItem('state:manifest', '{"generation')],
    ['a missing chunk', (storage) => storage.rows.delete(getChunkKey(storage))],
    ['a truncated chunk', (storage) => storage.setItem(getChunkKey(storage), '{}')],
    ['malformed JSON', (storage) => replaceStoredText(storage, '{', '')],
    ['a missing field', (storage) => replaceStoredText(storage, '"possibleReaction":true,', '')],
    ['an unknown version', (storage) => replaceStoredText(storage, '"version":', '"version":99')],
  ])('fails and never writes after %s', async (_description, corruptStorage) => {
    const services = copyServices(await createDevice(records));
    await corruptStorage(services.keyValueStorage);
    const previousRows = new Map(services.keyValueStorage.rows);

    const device = await launchDevice(services);
    device.dispatch(changeTheme('plum'));
    await jest.runAllTimersAsync();

    expect(await device.dispatch(flushState())).toBe(false);
    expect(device.getState().session.loadStatus).toBe('failed');
    expect(services.keyValueStorage.rows).toEqual(previousRows);
  });

  it('waits for a slow read without writing', async () => {
    const device = createUnloadedDevice(copyServices(await createDevice(records)));
    const storage = device.services.keyValueStorage;
    storage.getItem.mockImplementationOnce((key) =>
      waitForTimer(60_000).then(() => storage.getItem(key)),
    );

    void device.dispatch(loadStoredState());
    await jest.advanceTimersByTimeAsync(59_000);
    expect(await device.dispatch(flushState())).toBe(false);
    await jest.runAllTimersAsync();

    expect(getTrials(device)).toEqual([trial]);
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  it('succeeds on a retry after a read error', async () => {
    const device = createUnloadedDevice(copyServices(await createDevice(records)));
    device.services.keyValueStorage.getItem.mockRejectedValueOnce(new Error('getItem failed'));

    expect(await device.dispatch(loadStoredState())).toBe(false);
    expect(await device.dispatch(loadStoredState())).toBe(true);
    expect(getTrials(device)).toEqual([trial]);
  });

  it('writes nothing on a launch with no change', async () => {
    const device = await restartDevice(await createDevice(records));
    await jest.runAllTimersAsync();

    expect(await device.dispatch(flushState())).toBe(true);
    expect(device.services.keyValueStorage.setItem).not.toHaveBeenCalled();
  });

  it('writes nothing on a launch that finds no state', async () => {
    const device = await launchDevice();
    await jest.runAllTimersAsync();

    expect(await device.dispatch(flushState())).toBe(true);
    expect(device.services.keyValueStorage.setItem).not.toHaveBeenCalled();
  });

  it('reloads 20,000 trials from storage that refuses rows over 2 MB', async () => {
    const trials = Array.from({ length: 20_000 }, (_, index) =>
      createTrialRecord({ foodId: FOODS[index % FOODS.length]!.id, notes: `粥 🥑 ${index}` }),
    );
    const device = await createDevice([createBabyRecord(), ...trials]);

    const reloadedTrials = getTrials(await restartDevice(device));

    expect(reloadedTrials).toHaveLength(20_000);
    expect(JSON.stringify(reloadedTrials)).toBe(JSON.stringify(getTrials(device)));
  });
});

describe('writing', () => {
  it('stores a change without a flush', async () => {
    const device = await createDevice(records);
    const newTrial = logTrial(device);
    await jest.runAllTimersAsync();

    expect(getTrials(await restartDevice(device))).toEqual([newTrial, trial]);
  });

  it('runs one write at a time and skips superseded states', async () => {
    const device = await restartDevice(await createDevice(records));
    const storage = device.services.keyValueStorage;
    storage.setItem.mockImplementation(async (key, value) => {
      await waitForTimer(5000);
      storage.rows.set(key, Buffer.from(value));
    });

    for (const themeId of ['mango', 'blueberry', 'plum'] as const) {
      device.dispatch(changeTheme(themeId));
      await jest.advanceTimersByTimeAsync(900);
    }
    await jest.runAllTimersAsync();

    const rowTypes = storage.setItem.mock.calls.map(([key]) => key.split(':')[1]);
    expect(rowTypes).toEqual(['chunk', 'manifest', 'chunk', 'manifest']);
    expect((await restartDevice(device)).getState().settings.themeId).toBe('plum');
  });

  it('flags a failed write until a retry stores the change', async () => {
    const device = await createDevice(records);
    device.services.keyValueStorage.shouldFailWrites = true;
    const newTrial = logTrial(device);

    expect(await device.dispatch(flushState())).toBe(false);
    expect(device.getState().session.hasWriteFailed).toBe(true);
    expect(getTrials(await restartDevice(device))).toEqual([trial]);

    device.services.keyValueStorage.shouldFailWrites = false;

    expect(await device.dispatch(flushState())).toBe(true);
    expect(device.getState().session.hasWriteFailed).toBe(false);
    expect(getTrials(await restartDevice(device))).toEqual([newTrial, trial]);
  });
});
