import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` each time the app enters `appState`. */
export function useAppStateListener(appState: AppStateStatus, listener: () => void): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextAppState) => {
      if (nextAppState === appState) callListener();
    });
    return () => subscription.remove();
  }, [appState]);
}
