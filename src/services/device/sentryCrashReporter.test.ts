import { flush, getClient, getCurrentScope, type ErrorEvent } from '@sentry/react-native';
import { NativeModules } from 'react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

const DSN = 'https://key@sentry.invalid/1';
const BABY_NAME = 'Marisol';
const NOTE = 'hives on both cheeks';
const USER_TEXT = `${BABY_NAME} had ${NOTE}`;

// The SDK is real. Only its native module, which is also its transport, is replaced.
jest.mock('@sentry/react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    addBreadcrumb: jest.fn(),
    setContext: jest.fn(),
    setTag: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
    fetchModules: jest.fn(),
    fetchNativeSdkInfo: jest.fn(),
    fetchNativeRelease: async () => ({ id: 'app.example', version: '1.2.3', build: '4' }),
    fetchNativeDeviceContexts: async () => ({
      user: { id: 'installation-id' },
      contexts: { device: { name: 'Marisol’s mom’s phone', model: 'Phone 1' } },
    }),
  };
  return jest.requireActual('@sentry/react-native');
});

const nativeSentry: Record<'initNativeSdk' | 'captureEnvelope' | 'addBreadcrumb', jest.Mock> =
  NativeModules.RNSentry;

/** Returns the only envelope that was sent: JSON lines, of which the third is the event. */
async function readSentEnvelope(): Promise<string> {
  await flush();
  expect(nativeSentry.captureEnvelope).toHaveBeenCalledTimes(1);
  return Buffer.from(nativeSentry.captureEnvelope.mock.calls[0][0], 'base64').toString();
}

async function readSentEvent(): Promise<ErrorEvent> {
  const [, , eventJson = ''] = (await readSentEnvelope()).split('\n');
  return JSON.parse(eventJson);
}

beforeEach(() => {
  jest.clearAllMocks();
  // With `__DEV__` set, the SDK sends each stack to Metro for symbolication.
  jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', false);
  getCurrentScope().setClient(undefined);
});

beforeAll(() => {
  // The SDK wraps the console once, so the spy must exist before the first initialization.
  jest.spyOn(console, 'info').mockImplementation();
});

describe('with a DSN', () => {
  it.each([
    ['a message', new Error(USER_TEXT)],
    ['a multi-line message', new Error(`Invalid note:\n${USER_TEXT}\nat lunch ${USER_TEXT}`)],
    ['a line shaped like a function', new Error(`Invalid note:\nat ${USER_TEXT} (12:30:00)`)],
    ['a line shaped like a file', new Error(`Invalid note:\nat lunch ${USER_TEXT} 12:30:00`)],
    ['a cause', new Error('Write failed', { cause: new Error(USER_TEXT) })],
    [
      'a cause that is a plain object',
      new Error('Write failed', { cause: { name: BABY_NAME, message: NOTE } }),
    ],
    ['a thrown plain object', { name: BABY_NAME, notes: NOTE }],
    ['a thrown string', USER_TEXT],
  ])('sends neither the name nor the note in %s', async (_description, error) => {
    createSentryCrashReporter(DSN).reportError(error);

    const envelope = await readSentEnvelope();
    expect(envelope).not.toContain(BABY_NAME);
    expect(envelope).not.toContain(NOTE);
  });

  it('keeps console output out of the event and the native scope', async () => {
    const crashReporter = createSentryCrashReporter(DSN);

    console.info(USER_TEXT);
    crashReporter.reportError(new Error('Render failed'));

    const envelope = await readSentEnvelope();
    expect(envelope).not.toContain(BABY_NAME);
    expect(envelope).not.toContain(NOTE);
    expect(nativeSentry.addBreadcrumb).not.toHaveBeenCalled();
  });

  it('sends the error type, the code position, the release and the device model', async () => {
    createSentryCrashReporter(DSN).reportError(new RangeError(USER_TEXT));

    const { exception, release, contexts } = await readSentEvent();
    expect(exception?.values?.[0]?.type).toBe('RangeError');
    expect(exception?.values?.[0]?.stacktrace?.frames).toContainEqual({
      filename: expect.stringMatching(/^app:\/\/\/.+bundle$/),
      lineno: expect.any(Number),
      colno: expect.any(Number),
      in_app: true,
    });
    expect(release).toBe('app.example@1.2.3+4');
    expect(contexts?.device).toEqual({ model: 'Phone 1' });
  });

  it('omits the installation id', async () => {
    createSentryCrashReporter(DSN).reportError(new Error('Render failed'));

    expect(await readSentEnvelope()).not.toContain('installation-id');
  });

  it('starts the native SDK without breadcrumbs, sessions or screen contents', () => {
    createSentryCrashReporter(DSN);

    expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        attachScreenshot: false,
        attachViewHierarchy: false,
      }),
    );
  });
});

it.each([undefined, ''])('does not start Sentry when the DSN is %p', (dsn) => {
  createSentryCrashReporter(dsn).reportError(new Error('Render failed'));

  expect(getClient()).toBeUndefined();
  expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
});
