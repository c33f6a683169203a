const MAX_ROW_BYTES = 2 * 1024 * 1024;

/** Like Android's AsyncStorage, it stores UTF-8 and cannot read a row over 2 MB. */
export function createFakeKeyValueStorage(rows = new Map<string, Buffer>()) {
  const storage = {
    rows,
    shouldFailReads: false,
    shouldFailWrites: false,
    getItem: jest.fn(async (key: string): Promise<string | null> => {
      const row = rows.get(key);
      if (storage.shouldFailReads) throw new Error(`getItem failed for key=${key}`);
      if (row && row.length > MAX_ROW_BYTES)
        throw new Error(`row.length=${row.length} exceeds MAX_ROW_BYTES`);
      return row?.toString() ?? null;
    }),
    setItem: jest.fn(async (key: string, value: string): Promise<void> => {
      if (storage.shouldFailWrites) throw new Error(`setItem failed for key=${key}`);
      rows.set(key, Buffer.from(value));
    }),
    getAllKeys: jest.fn(async () => [...rows.keys()]),
    multiRemove: jest.fn(async (keys: readonly string[]) =>
      keys.forEach((key) => rows.delete(key)),
    ),
  };
  return storage;
}
