export function createFakeCrashReporter() {
  const reportedErrors: unknown[] = [];
  return { reportedErrors, reportError: (error: unknown) => void reportedErrors.push(error) };
}
