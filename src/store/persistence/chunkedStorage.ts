import { z } from 'zod/v3';

import type { KeyValueStorage } from '@/services/types';

const MANIFEST_KEY = 'state:manifest';
const CHUNK_KEY_PREFIX = 'state:chunk:';

/** In UTF-16 code units: at most 1.5 MB of UTF-8, below Android's row limit of about 2 MB. */
export const MAX_CHUNK_LENGTH = 500_000;

const manifestSchema = z.object({
  generation: z.string(),
  chunkCount: z.number().int(),
  textLength: z.number().int(),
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

async function readManifest(storage: KeyValueStorage): Promise<Manifest | null> {
  const manifestJson = await storage.getItem(MANIFEST_KEY);
  return manifestJson === null ? null : manifestSchema.parse(JSON.parse(manifestJson));
}

/** Resolves to null if no text was ever written. Rejects if the stored text is incomplete. */
export async function readChunkedText(storage: KeyValueStorage): Promise<string | null> {
  const manifest = await readManifest(storage);
  if (manifest === null) return null;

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
    await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  } finally {
    // Also after a failure, or each retry on a full disk would leave another generation.
    await removeUnreferencedChunks(storage);
  }
}

async function removeUnreferencedChunks(storage: KeyValueStorage): Promise<void> {
  try {
    const manifest = await readManifest(storage);
    const referencedKeys = manifest ? getChunkKeys(manifest) : [];
    const staleKeys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(CHUNK_KEY_PREFIX) && !referencedKeys.includes(key),
    );
    if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
  } catch {
    // Stale chunks do not affect the stored text, and the next write removes them.
  }
}
