import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { AnyRecord, RecordSet } from '@/domain/records';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import { readChunkedText } from '@/store/persistence/chunkedStorage';
import { deserializeState, type PersistedState } from '@/store/persistence/persistedState';
import { flushState, loadStoredState } from '@/store/persistence/persistenceThunks';
import { saveRecords } from '@/store/recordThunks';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';
import { createBabyRecord } from '@test/recordBuilders';

import { runAndFlush } from './environment';

/** Stores `records` on the phone that `services` represents, without rendering the app. */
export async function storeRecords(
  services: FakeServices,
  records: AnyRecord[],
): Promise<AppStore> {
  const store = createAppStore(services);
  await store.dispatch(loadStoredState());
  store.dispatch(saveRecords(records));
  await store.dispatch(flushState());
  return store;
}

/** Starts the app on whatever `services` has stored. */
export async function launchApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await runAndFlush(() => {});
}

/** Starts the app on a new phone that holds `records`: by default Mia, with no trials. */
export async function renderApp(
  records: AnyRecord[] = [createBabyRecord()],
  now?: Date,
): Promise<FakeServices> {
  const services = createFakeServices();
  if (now) services.clock.now = now;
  if (records.length > 0) await storeRecords(services, records);
  await launchApp(services);
  return services;
}

/** Ends the process, so that only what is already stored survives, and starts the app again. */
export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  jest.clearAllTimers();
  await launchApp(services);
}

export async function readStoredState(services: FakeServices): Promise<PersistedState> {
  return deserializeState((await readChunkedText(services.keyValueStorage))!);
}

/** The trials are ordered by `foodId`, then by `babyId`, then newest first. */
export async function readStoredRecords(services: FakeServices): Promise<RecordSet> {
  const { babies, trials, achievements } = await readStoredState(services);
  const sortedTrials = Object.values(trials)
    .flat()
    .sort(
      (first, second) =>
        first.foodId.localeCompare(second.foodId) || first.babyId.localeCompare(second.babyId),
    );
  return { babies, trials: sortedTrials, achievements };
}

export async function readStoredTrials(services: FakeServices): Promise<RecordSet['trials']> {
  return (await readStoredRecords(services)).trials;
}
