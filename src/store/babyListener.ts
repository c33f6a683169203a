import { selectActiveBaby } from './selectors';
import { activeBabySelected, disclaimerAccepted } from './settingsSlice';
import type { AppStartListening } from './types';

/** Keeps the settings consistent with the babies, whether an edit, import or pull changed them. */
export function startBabyListener(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.babies !== previousState.babies,
    effect: (_action, { dispatch, getState, extra: { clock } }) => {
      const activeBaby = selectActiveBaby(getState());
      dispatch(activeBabySelected(activeBaby?.id ?? null));
      if (activeBaby) dispatch(disclaimerAccepted(clock.getNow().toISOString()));
    },
  });
}
