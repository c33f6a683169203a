import * as z from 'zod/mini';

import type { KeyValueStorage } from '@/services/types';

const MANIFEST_KEY = 'state:manifest';
const CHUNK_KEY_PREFIX = 'state:chunk:';

/** In UTF-16 code units: at most 1.5 MB of UTF-8, below Android's row limit of about 2 MB. */
export const MAX_CHUNK_LENGTH = 500_000;

const manifestSchema = z.object({
  generation: z.string(),
  chunkCount: z.int(),
  textLength: z.int(),
});

type Manifest = z.infer<typeof manifestSchema>;

function getChunkKey(generation: string, chunkIndex: number): string {
  return `${CHUNK_KEY_PREFIX}${generation}:${chunkIndex}`;
}

function getChunkKeys({ generation, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(generation, index));
}

/** Never splits a surrogate pair, since native storage would replace each half with U+FFFD. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    if (/[\uDC00-\uDFFF]/.test(text.charAt(endIndex))) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** Resolves to null if no text was ever written. Rejects if the stored text is incomplete. */
export async function readChunkedText(storage: KeyValueStorage): Promise<string | null> {
  const manifestJson = await storage.getItem(MANIFEST_KEY);
  if (manifestJson === null) return null;

  const manifest = manifestSchema.parse(JSON.parse(manifestJson));
  const chunks = await Promise.all(getChunkKeys(manifest).map((key) => storage.getItem(key)));
  const text = chunks.join('');
  if (text.length !== manifest.textLength) {
    throw new Error(`text.length=${text.length} differs from textLength=${manifest.textLength}`);
  }
  return text;
}

/**
 * Writes `text` under the unused id `generation`, then switches the manifest to it, so that an
 * interruption leaves the previous text or the new one. Calls must not overlap.
 */
export async function writeChunkedText(
  storage: KeyValueStorage,
  text: string,
  generation: string,
): Promise<void> {
  const chunks = splitText(text);
  const manifest: Manifest = { generation, chunkCount: chunks.length, textLength: text.length };
  try {
    for (const [index, chunk] of chunks.entries()) {
      await storage.setItem(getChunkKey(generation, index), chunk);
    }
  } catch (error) {
    // Without this, each retry on a full disk would leave another partial generation.
    await storage.multiRemove(getChunkKeys(manifest));
    throw error;
  }
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  await removeOtherGenerations(storage, manifest);
}

async function removeOtherGenerations(storage: KeyValueStorage, manifest: Manifest): Promise<void> {
  const currentKeys = getChunkKeys(manifest);
  try {
    const staleKeys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(CHUNK_KEY_PREFIX) && !currentKeys.includes(key),
    );
    if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
  } catch {
    // The write is already committed, and the next write removes the stale chunks.
  }
}
