import { randomUUID } from 'node:crypto';

import type { PickedFile } from '@/services/fileService';
import type { Services } from '@/services/types';

import { createFakeCrashReporter } from './fakeCrashReporter';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeSyncClient, type FakeCloud } from './fakeSyncClient';

export const TODAY = '2026-03-09';

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: jest.fn(async (key: string) => void items.delete(key)),
  };
}

/** Assign a `TZDate` to `now` to put the phone in another time zone. */
function createFakeClock() {
  const clock = { now: new Date(`${TODAY}T12:00:00`), getNow: (): Date => clock.now };
  return clock;
}

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

export function createFakeServices(cloud?: FakeCloud) {
  return {
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeSecureStorage(),
    fileService: {
      pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
      shareJsonFile: jest.fn(async (_fileName: string, _json: string) => {}),
    },
    pdfService: { sharePdf: jest.fn(async (_fileName: string, _html: string) => {}) },
    textSharing: {
      copyText: jest.fn(async (_text: string) => {}),
      pasteText: jest.fn(async () => ''),
      shareText: jest.fn(async (_text: string) => {}),
    },
    haptics: { playSuccess: jest.fn() },
    systemTheme: { setAppearance: jest.fn(), setBackgroundColor: jest.fn() },
    DatePicker: (() => null) as Services['DatePicker'],
    syncClient: createFakeSyncClient(cloud),
    crashReporter: createFakeCrashReporter(),
    clock: createFakeClock(),
    generateUuid: (): string => randomUUID(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
