import type { KeyValueStorage } from '@/services/types';
import { createFakeKeyValueStorage } from '@test/fakes/fakeKeyValueStorage';

import { MAX_CHUNK_LENGTH, readChunkedText, writeChunkedText } from './chunkedStorage';

const TEXTS = { old: 'old text', new: 'n'.repeat(MAX_CHUNK_LENGTH + 1) };
const WRITE_STEPS = [
  { stepIndex: 0, stepName: 'the first chunk', expected: 'old' },
  { stepIndex: 1, stepName: 'the second chunk', expected: 'old' },
  { stepIndex: 2, stepName: 'the manifest', expected: 'old' },
  { stepIndex: 3, stepName: 'the cleanup', expected: 'new' },
] as const;

async function createStorage(text = TEXTS.old) {
  const storage = createFakeKeyValueStorage();
  await writeChunkedText(storage, text, 'old');
  return storage;
}

/** Numbers the mutating calls from 0, and rejects those for which `shouldFail` is true. */
function injectFailures(
  storage: KeyValueStorage,
  shouldFail: (callIndex: number) => boolean,
): KeyValueStorage {
  let callCount = 0;
  const runMutation = (mutation: () => Promise<void>) =>
    shouldFail(callCount++) ? Promise.reject(new Error('injected failure')) : mutation();
  return {
    ...storage,
    setItem: (key, value) => runMutation(() => storage.setItem(key, value)),
    multiRemove: (keys) => runMutation(() => storage.multiRemove(keys)),
  };
}

describe('chunked storage', () => {
  it('reads null when nothing was written', async () => {
    expect(await readChunkedText(createFakeKeyValueStorage())).toBeNull();
  });

  it.each([2, 1, 0])(
    'keeps an emoji that starts %i code units before a chunk boundary',
    async (offset) => {
      const text = `${'a'.repeat(MAX_CHUNK_LENGTH - offset)}🥑b`;
      expect(await readChunkedText(await createStorage(text))).toBe(text);
    },
  );

  it('keeps rows of three-byte characters readable', async () => {
    const text = '粥'.repeat(MAX_CHUNK_LENGTH * 2);
    expect(await readChunkedText(await createStorage(text))).toBe(text);
  });

  it.each(WRITE_STEPS)(
    'holds the $expected text after a kill at $stepName',
    async ({ stepIndex, expected }) => {
      const storage = await createStorage();
      const killedStorage = injectFailures(storage, (callIndex) => callIndex >= stepIndex);

      const [result] = await Promise.allSettled([
        writeChunkedText(killedStorage, TEXTS.new, 'new'),
      ]);

      expect(result.status).toBe(expected === 'new' ? 'fulfilled' : 'rejected');
      expect(await readChunkedText(storage)).toBe(TEXTS[expected]);
    },
  );

  it.each(WRITE_STEPS.slice(0, 3))(
    'leaves only the old rows after a failure at $stepName',
    async ({ stepIndex }) => {
      const storage = await createStorage();
      const failingStorage = injectFailures(storage, (callIndex) => callIndex === stepIndex);

      await expect(writeChunkedText(failingStorage, TEXTS.new, 'new')).rejects.toThrow('injected');

      expect(await storage.getAllKeys()).toEqual(['state:chunk:old:0', 'state:manifest']);
      expect(await readChunkedText(storage)).toBe(TEXTS.old);
    },
  );

  it('keeps the new chunks when the manifest is stored but its write reports a failure', async () => {
    const storage = await createStorage();
    storage.setItem.mockImplementation(async (key, value) => {
      storage.rows.set(key, Buffer.from(value));
      if (key === 'state:manifest') throw new Error('injected failure');
    });

    await expect(writeChunkedText(storage, 'new text', 'new')).rejects.toThrow('injected');

    expect(await readChunkedText(storage)).toBe('new text');
  });

  it('removes the chunks of every earlier generation, and no other key', async () => {
    const storage = await createStorage();
    await storage.setItem('state:chunk:interrupted:0', 'partial');
    await storage.setItem('other', 'value');

    await writeChunkedText(storage, 'new text', 'new');

    expect(await storage.getAllKeys()).toEqual(['state:manifest', 'other', 'state:chunk:new:0']);
  });
});
