import { randomUUID } from 'expo-crypto';
import { delMany, get, keys, set } from 'idb-keyval';

import { resolveApiUrl } from '@/services/sync/apiUrl';
import { createHttpSyncClient } from '@/services/sync/httpSyncClient';
import type { Services } from '@/services/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileService, browserPdfService } from './browserFiles';

export function createBrowserServices(apiUrl: string | undefined): Services {
  return {
    // IndexedDB, because localStorage holds only 5 MB.
    keyValueStorage: {
      getItem: async (key) => (await get<string>(key)) ?? null,
      setItem: (key, value) => set(key, value),
      getAllKeys: () => keys<string>(),
      multiRemove: (removedKeys) => delMany([...removedKeys]),
    },
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    fileService: browserFileService,
    pdfService: browserPdfService,
    textSharing: {
      copyText: (text) => navigator.clipboard.writeText(text),
      pasteText: () => navigator.clipboard.readText(),
      shareText: (text) => navigator.clipboard.writeText(text),
    },
    haptics: { playSuccess: () => undefined },
    systemTheme: {
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
      setBackgroundColor(color) {
        document.body.style.backgroundColor = color;
      },
    },
    DatePicker: BrowserDatePicker,
    syncClient: createHttpSyncClient(resolveApiUrl(apiUrl, window.location.host)),
    crashReporter: { reportError: (error) => console.error(error) },
    clock: { getNow: () => new Date() },
    generateUuid: randomUUID,
  };
}
