import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { flushState, loadStoredState } from '@/store/persistence/persistenceThunks';
import { FONT_ASSETS } from '@/theme/fonts';

/**
 * Keeps the splash screen up until the fonts and the stored state have loaded or failed, so that
 * the first frame already has the user's theme.
 */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStateLoading = useAppSelector((state) => state.session.loadStatus === 'loading');
  const isReady = !isStateLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void dispatch(loadStoredState());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // Timers stop in the background, including the one that starts the next write.
  useAppStateListener('background', () => void dispatch(flushState()));

  return isReady ? children : null;
}
