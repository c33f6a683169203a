import { useEffect } from 'react';

import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { refreshSync } from '@/store/sync/refreshThunks';
import { selectPendingCount } from '@/store/sync/syncSelectors';

const CHANGE_DEBOUNCE_MS = 2000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 120_000;

function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Starts every refresh that the user does not request. `refreshSync` ignores them with sync off. */
export function SyncScheduler(): null {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector((state) => state.session.loadStatus);
  const latestUpdatedAt = useAppSelector((state) => state.outbox.latestUpdatedAt);
  const failureCount = useAppSelector((state) => state.session.refreshFailureCount);
  const needsPush = useAppSelector(
    (state) =>
      state.sync.isEnabled &&
      state.sync.accountStatus !== 'restricted' &&
      selectPendingCount(state) > 0,
  );

  useEffect(() => void dispatch(refreshSync()), [dispatch, loadStatus]);
  useAppStateListener('active', () => void dispatch(refreshSync()));
  // Timers stop in the background, and a parent often locks the phone right after saving.
  useAppStateListener('background', () => {
    if (needsPush) void dispatch(refreshSync());
  });

  // Each local change advances `latestUpdatedAt`, which restarts the timer.
  useEffect(() => {
    if (!needsPush) return undefined;
    const timer = setTimeout(() => void dispatch(refreshSync()), CHANGE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, needsPush, latestUpdatedAt]);

  useEffect(() => {
    if (!needsPush || failureCount === 0) return undefined;
    const timer = setTimeout(() => void dispatch(refreshSync()), getRetryDelayMs(failureCount));
    return () => clearTimeout(timer);
  }, [dispatch, needsPush, failureCount]);

  return null;
}
