import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import type { Persistence } from './persistence/persistence';
import type { RootState } from './rootReducer';
import type { EnqueueCoalescedTask } from './taskQueue';

/** The extra argument of thunks and listeners. */
export interface StoreContext extends Services {
  persistence: Persistence;
  enqueueRefresh: EnqueueCoalescedTask;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreContext>;
