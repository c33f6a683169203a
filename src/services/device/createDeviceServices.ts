import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { resolveApiUrl } from '../sync/apiUrl';
import { createHttpSyncClient } from '../sync/httpSyncClient';
import type { Services } from '../types';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFileService } from './deviceFileService';
import { deviceHaptics } from './deviceHaptics';
import { devicePdfService } from './devicePdfService';
import { deviceSecureStorage } from './deviceSecureStorage';
import { deviceSystemTheme } from './deviceSystemTheme';
import { deviceTextSharing } from './deviceTextSharing';
import { createSentryCrashReporter } from './sentryCrashReporter';

export function createDeviceServices(): Services {
  return {
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    keyValueStorage: AsyncStorage,
    secureStorage: deviceSecureStorage,
    fileService: deviceFileService,
    pdfService: devicePdfService,
    textSharing: deviceTextSharing,
    haptics: deviceHaptics,
    systemTheme: deviceSystemTheme,
    DatePicker: DeviceDatePicker,
    syncClient: createHttpSyncClient(
      resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri),
    ),
    clock: { getNow: () => new Date() },
    generateUuid: () => randomUUID(),
  };
}
