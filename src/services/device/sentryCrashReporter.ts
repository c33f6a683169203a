import {
  captureException,
  init as initSentry,
  type ErrorEvent,
  type Exception,
  type ReactNativeOptions,
  type StackFrame,
} from '@sentry/react-native';

import type { CrashReporter } from '../crashReporter';

const ERROR_TYPE_PATTERN = /^[\w.]*(Error|Exception)$/;

/**
 * Rebuilds `event` from the fields that cannot hold a user's text. That leaves out the user,
 * breadcrumbs, extras, the device name and every exception message.
 */
function scrubEvent(event: ErrorEvent): ErrorEvent {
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

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    // The SDK takes the type of a cause from its `name`, which on a baby record is the baby's name.
    type: type && ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: scrubFrames(stacktrace?.frames ?? []) },
  };
}

/**
 * The stack parser reads a message line such as "at lunch (12:30:00)" as a frame of the function
 * "lunch", so only positions are kept. The SDK has already replaced `filename` with the bundle's
 * name, and the source maps supply the function names.
 */
function scrubFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter((frame) => frame.colno !== undefined)
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
}

/** Tracing and replay rates stay unset, because even a rate of 0 installs those integrations. */
function createSentryOptions(dsn: string): ReactNativeOptions {
  return {
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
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
  initSentry(createSentryOptions(dsn));
  return { reportError: (error) => void captureException(error) };
}
