import type { AppThunk } from '../types';

/** Resolves to whether the stored state is loaded. */
export function loadStoredState(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { persistence }) => {
    await persistence.loadState();
    return getState().session.loadStatus === 'loaded';
  };
}

/** Resolves to whether the current state is stored. */
export function flushState(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.flushState();
}
