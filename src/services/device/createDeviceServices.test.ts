import Constants from 'expo-constants';

import { createDeviceServices } from './createDeviceServices';
import { createSentryCrashReporter } from './sentryCrashReporter';
import { createHttpSyncClient } from '../sync/httpSyncClient';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('../sync/httpSyncClient', () => ({ createHttpSyncClient: jest.fn() }));
jest.mock('./DeviceDatePicker', () => ({}));
jest.mock('./sentryCrashReporter', () => ({ createSentryCrashReporter: jest.fn() }));

function setBundlerHost(hostUri: string | undefined): void {
  jest.replaceProperty(Constants, 'expoConfig', { name: 'App', slug: 'app', hostUri });
}

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
});

it('syncs with the development server on the bundler host by default', () => {
  setBundlerHost('192.0.2.7:8081');

  createDeviceServices();

  expect(createHttpSyncClient).toHaveBeenLastCalledWith('http://192.0.2.7:5050');
});

it('prefers EXPO_PUBLIC_API_URL to the bundler host', () => {
  setBundlerHost('192.0.2.7:8081');
  process.env.EXPO_PUBLIC_API_URL = 'https://sync.example.com';

  createDeviceServices();

  expect(createHttpSyncClient).toHaveBeenLastCalledWith('https://sync.example.com');
});

it('starts without an API URL when neither is set', () => {
  setBundlerHost(undefined);

  createDeviceServices();

  expect(createHttpSyncClient).toHaveBeenLastCalledWith(undefined);
});

it('passes EXPO_PUBLIC_SENTRY_DSN to the crash reporter', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';

  createDeviceServices();

  expect(createSentryCrashReporter).toHaveBeenLastCalledWith('https://key@sentry.invalid/1');
});
