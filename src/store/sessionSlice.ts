import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AchievementId } from '@/domain/achievements';

import { refreshFailed, refreshSucceeded } from './syncSlice';

interface Celebration {
  achievementId: AchievementId;
  babyId: string;
}

/** State that lasts until the process ends. */
interface SessionState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** True while the store holds changes that the last write failed to store. */
  hasWriteFailed: boolean;
  isRefreshing: boolean;
  /** The number of refreshes that have failed since one last succeeded. */
  refreshFailureCount: number;
  /** Achievements unlocked on this phone that have not been announced yet. */
  pendingCelebrations: Celebration[];
}

const initialState: SessionState = {
  loadStatus: 'loading',
  hasWriteFailed: false,
  isRefreshing: false,
  refreshFailureCount: 0,
  pendingCelebrations: [],
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    loadSucceeded(session) {
      session.loadStatus = 'loaded';
    },
    loadFailed(session) {
      session.loadStatus = 'failed';
    },
    writeSucceeded(session) {
      session.hasWriteFailed = false;
    },
    writeFailed(session) {
      session.hasWriteFailed = true;
    },
    refreshStarted(session) {
      session.isRefreshing = true;
    },
    refreshEnded(session) {
      session.isRefreshing = false;
    },
    celebrationsQueued(session, action: PayloadAction<Celebration[]>) {
      session.pendingCelebrations.push(...action.payload);
    },
    celebrationEnded(session) {
      session.pendingCelebrations = [];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(refreshSucceeded, (session) => {
      session.refreshFailureCount = 0;
    });
    builder.addCase(refreshFailed, (session) => {
      session.refreshFailureCount += 1;
    });
  },
});

export const {
  loadSucceeded,
  loadFailed,
  writeSucceeded,
  writeFailed,
  refreshStarted,
  refreshEnded,
  celebrationsQueued,
  celebrationEnded,
} = sessionSlice.actions;
