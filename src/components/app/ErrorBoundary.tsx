import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HouseIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import type { CrashReporter } from '@/services/crashReporter';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a render error and offers to mount `children` again. The store is above it and survives. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button icon={HouseIcon} label={t('crash.action')} onPress={onReset} />}>
      <EmptyState illustration="error" title={t('crash.title')} message={t('crash.message')} />
    </Screen>
  );
}
