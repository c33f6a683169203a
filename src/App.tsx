import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CelebrationBanner } from '@/components/achievements/CelebrationBanner';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { LaunchGate } from '@/components/app/LaunchGate';
import { SyncScheduler } from '@/components/app/SyncScheduler';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { WriteFailureBanner } from '@/components/app/WriteFailureBanner';
import { ConfirmDialogProvider } from '@/components/ui/ConfirmDialog';
import { ToastHost } from '@/components/ui/Toast';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { TodayProvider } from '@/hooks/useToday';
import { i18n } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';
import { createAppStore } from '@/store/createAppStore';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <LaunchGate>
                <ThemeProvider>
                  <AppContent />
                </ThemeProvider>
              </LaunchGate>
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

function AppContent(): ReactElement {
  const { crashReporter } = useServices();
  return (
    <TodayProvider>
      <ConfirmDialogProvider>
        <WriteFailureBanner>
          <ErrorBoundary crashReporter={crashReporter}>
            <RootNavigator />
            <CelebrationBanner />
          </ErrorBoundary>
        </WriteFailureBanner>
        <ToastHost />
        <SyncScheduler />
      </ConfirmDialogProvider>
    </TodayProvider>
  );
}
