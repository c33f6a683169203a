import { format } from 'node:util';

import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Covers a few frames, which is enough for a storage write, and ends before any toast hides. */
const FLUSH_DURATION_MS = 50;

// React's development build captures a stack for each element, which is slow at Jest's limit of 100.
Error.stackTraceLimit = 10;

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values: unknown[]) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(() => {
  jest.clearAllTimers();
  // The recorded calls of native mocks would retain every rendered tree.
  jest.clearAllMocks();
  expect(consoleMessages).toEqual([]);
});

/** Removes and returns the console errors and warnings, which otherwise fail the test. */
export function takeConsoleMessages(): string[] {
  return consoleMessages.splice(0);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, renders its result, and then runs the timers that the render started. */
export async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => void action());
  await advanceTime(FLUSH_DURATION_MS);
}

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function setAppState(appState: AppStateStatus): Promise<void> {
  await runAndFlush(() => appStateListeners.forEach((listener) => listener(appState)));
}

/** Makes the next call of a fake service method take `delayMs` longer. */
export function delayNextCall<Result, Args extends unknown[]>(
  method: jest.Mock<Promise<Result>, Args>,
  delayMs: number,
): void {
  const implementation = method.getMockImplementation()!;
  method.mockImplementationOnce(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return implementation(...args);
  });
}

/** A change that shows no "saved" toast, such as a theme or a pull, is stored within a second. */
export async function waitForThrottledWrite(): Promise<void> {
  await advanceTime(1000);
}
