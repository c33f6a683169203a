import { combineReducers } from '@reduxjs/toolkit';

import { achievementsSlice } from './achievementsSlice';
import { babiesSlice } from './babiesSlice';
import { importUndoReducer } from './importUndoSlice';
import { outboxReducer } from './outboxSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { syncSlice } from './syncSlice';
import { trialsReducer } from './trialsSlice';

export const rootReducer = combineReducers({
  babies: babiesSlice.reducer,
  trials: trialsReducer,
  achievements: achievementsSlice.reducer,
  settings: settingsSlice.reducer,
  outbox: outboxReducer,
  sync: syncSlice.reducer,
  importUndo: importUndoReducer,
  session: sessionSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
