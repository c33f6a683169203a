import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { startBabyListener } from './babyListener';
import { createPersistence } from './persistence/persistence';
import type { RootState } from './rootReducer';
import { createCoalescingQueue } from './taskQueue';
import type { AppDispatch, StoreContext } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Returns a store with the initial state. Dispatch `loadStoredState` to fill it. */
export function createAppStore(services: Services): AppStore {
  const persistence = createPersistence(services, () => store);
  const context: StoreContext = {
    ...services,
    persistence,
    enqueueRefresh: createCoalescingQueue(),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreContext>({
    extra: context,
  });
  startBabyListener(listeners.startListening);

  const store: AppStore = configureStore({
    reducer: persistence.reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse every trial on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  return store;
}
