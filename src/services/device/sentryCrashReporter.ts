import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../crashReporter';

/**
 * Rebuilds `event` from the fields that cannot hold a user's text. That leaves out the user,
 * breadcrumbs, extras, the device name and every exception message.
 */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
  } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

function scrubException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // The stack parser reads a message's later lines as frames. Those have no position.
    stacktrace: { frames: stacktrace?.frames?.filter((frame) => frame.colno !== undefined) },
  };
}

/** Tracing and replay rates stay unset, because even a rate of 0 installs those integrations. */
export function createSentryOptions(dsn: string): Sentry.ReactNativeOptions {
  return {
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableCaptureFailedRequests: false,
    // Native crashes bypass `beforeSend`, so nothing may enter the scope.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: scrubEvent,
  };
}

/** Without `dsn`, Sentry is never loaded and reports are dropped. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  Sentry.init(createSentryOptions(dsn));
  return { reportError: (error) => void Sentry.captureException(error) };
}
