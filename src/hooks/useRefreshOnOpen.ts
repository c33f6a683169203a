import { useEffect } from 'react';

import { refreshSync } from '@/store/sync/refreshThunks';

import { useAppDispatch } from './useStore';

/** Pulls in the background on a screen where a linked phone's newest reaction matters. */
export function useRefreshOnOpen(): void {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(refreshSync()), [dispatch]);
}
