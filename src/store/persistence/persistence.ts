import type { Reducer, Store, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import type { Services } from '@/services/types';

import { rootReducer, type RootState } from '../rootReducer';
import { loadFailed, loadSucceeded, writeFailed, writeSucceeded } from '../sessionSlice';
import { createTaskQueue } from '../taskQueue';
import { readChunkedText, writeChunkedText } from './chunkedStorage';
import {
  deserializeState,
  hasSameSlices,
  PERSISTED_SLICE_NAMES,
  PERSISTED_STATE_VERSION,
  pickPersistedSlices,
  serializeState,
  type PersistedState,
} from './persistedState';

/** Lets the screen draw a change before its write, and merges the writes of a sync's batches. */
const WRITE_THROTTLE_MS = 100;

export interface Persistence {
  /** `rootReducer`, wrapped by redux-persist. */
  reducer: Reducer<RootState>;
  /** Reads the stored state and sets `session.loadStatus`. Nothing is written until it succeeds. */
  loadState(): Promise<void>;
  /** Writes any unstored change now, and resolves to whether the current state is stored. */
  flushState(): Promise<boolean>;
  /**
   * Stores the state that an action produces, and only then dispatches it. If the write fails, it
   * rejects and changes nothing. After a failed load, it replaces the unreadable state.
   * `createAction` runs before the write and again after it, since the state can change meanwhile.
   */
  dispatchAfterWrite(createAction: () => UnknownAction): Promise<void>;
}

export function createPersistence(
  { keyValueStorage, generateUuid }: Services,
  getStore: () => Store<RootState>,
): Persistence {
  const enqueueTask = createTaskQueue();
  // redux-persist overwrites stored data after a failed read, so it starts only after a valid one.
  let persistor: Persistor | undefined;
  let storedState: PersistedState | undefined;
  let latestState: PersistedState | undefined;

  async function writeState(state: PersistedState): Promise<void> {
    await writeChunkedText(keyValueStorage, serializeState(state), generateUuid());
    storedState = state;
  }

  function writeLatestState(): Promise<boolean> {
    return enqueueTask(async () => {
      try {
        if (latestState && !hasSameSlices(latestState, storedState)) await writeState(latestState);
      } catch {
        getStore().dispatch(writeFailed());
        return false;
      }
      getStore().dispatch(writeSucceeded());
      return true;
    });
  }

  async function startPersistor(): Promise<void> {
    await new Promise<void>((resolve) => {
      persistor = persistStore(getStore(), null, resolve);
    });
    getStore().dispatch(loadSucceeded());
  }

  const persistConfig = {
    key: 'state',
    version: PERSISTED_STATE_VERSION,
    whitelist: PERSISTED_SLICE_NAMES,
    timeout: 0,
    throttle: WRITE_THROTTLE_MS,
    // The storage below exchanges objects, so that a superseded state is never serialized.
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async (): Promise<PersistedState | undefined> => storedState,
      setItem: async (_key: string, state: PersistedState): Promise<void> => {
        // redux-persist mutates `state` between calls.
        latestState = { ...state };
        void writeLatestState();
      },
      removeItem: (): Promise<void> => Promise.reject(new Error('purge() is not supported')),
    },
  };

  return {
    // The cast hides the `_persist` key, which only redux-persist reads.
    reducer: persistReducer(persistConfig, rootReducer) as unknown as Reducer<RootState>,

    loadState: () =>
      enqueueTask(async () => {
        if (persistor) return;
        try {
          const json = await readChunkedText(keyValueStorage);
          storedState = json === null ? getStore().getState() : deserializeState(json);
        } catch {
          getStore().dispatch(loadFailed());
          return;
        }
        await startPersistor();
      }),

    flushState: async () => {
      if (!persistor) return false;
      await persistor.flush();
      return writeLatestState();
    },

    dispatchAfterWrite: (createAction) =>
      enqueueTask(async () => {
        const state = getStore().getState();
        await writeState(
          rootReducer({ ...pickPersistedSlices(state), session: state.session }, createAction()),
        );
        // Rehydration applies the state that was just written.
        if (!persistor) return startPersistor();
        getStore().dispatch(createAction());
        // Updates `latestState` before a queued write can store the previous state again.
        await persistor.flush();
      }),
  };
}
