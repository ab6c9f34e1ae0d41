import type { KeyValueStore } from '@/lib/services/types';

/** Android cannot read back a value of about 2 MB. */
export const MAX_VALUE_BYTES = 1_000_000;

// A UTF-16 unit takes at most three bytes.
const CHUNK_LENGTH = Math.floor(MAX_VALUE_BYTES / 3) - 1;

export const exceedsBytes = (text: string, bytes: number) =>
  text.length * 3 > bytes && new TextEncoder().encode(text).length > bytes;

/** Keeps downloads well inside Android's database, leaving the outbox room. */
const MAX_CHUNKS = 60;

interface ChunkIndex {
  generation: number;
  count: number;
}

const endsInHalfAPair = (text: string) =>
  /[\ud800-\udbff]/.test(text.slice(-1));

function split(text: string) {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let chunk = text.slice(start, start + CHUNK_LENGTH);
    if (endsInHalfAPair(chunk)) chunk += text.charAt(start + CHUNK_LENGTH);
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}

const chunkKeys = (key: string, index: ChunkIndex | null) =>
  Array.from(
    { length: index?.count ?? 0 },
    (_, position) => `${key}#${index?.generation}.${position}`
  );

/**
 * The query persister's storage. A value is written beside the old one and
 * takes over when its index is, so an interruption leaves the old one whole.
 */
export function chunkedStorage(store: KeyValueStore) {
  async function readIndex(key: string): Promise<ChunkIndex | null> {
    const match = /^(\d+):(\d+)$/.exec((await store.get(key)) ?? '');
    return match && { generation: Number(match[1]), count: Number(match[2]) };
  }

  async function removeUnusedChunks(key: string, index: ChunkIndex | null) {
    const used = chunkKeys(key, index);
    for (const other of await store.keys()) {
      if (other.startsWith(`${key}#`) && !used.includes(other)) {
        await store.remove(other);
      }
    }
  }

  return {
    async getItem(key: string) {
      const index = await readIndex(key);
      if (!index) return null;
      const chunks = await store.getMany(chunkKeys(key, index));
      return chunks.includes(null) ? null : chunks.join('');
    },

    async setItem(key: string, value: string) {
      const chunks = split(value);
      if (chunks.length > MAX_CHUNKS) throw new Error('Too large to store');
      let current = await readIndex(key);
      const generation = (current?.generation ?? 0) + 1;
      const next = { generation, count: chunks.length };
      try {
        for (const [position, chunkKey] of chunkKeys(key, next).entries()) {
          await store.set(chunkKey, chunks[position] ?? '');
        }
        await store.set(key, `${next.generation}:${next.count}`);
        current = next;
      } finally {
        await removeUnusedChunks(key, current);
      }
    },

    async removeItem(key: string) {
      await store.remove(key);
      await removeUnusedChunks(key, null);
    },
  };
}
