import * as v from 'valibot';
import type { KeyValueStore } from '../../types';
import { hasSameItems } from '../../utils';

// About 40 kB of nodes or messages, which bounds what one changed row rewrites.
const CHUNK_ROW_COUNT = 100;
const CHUNKED_PROPERTY = 'rows';

const chunkIdsSchema = v.array(v.number());
const chunkTextSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.custom<unknown[]>(Array.isArray),
);

interface Chunk {
  id: number;
  rows: readonly unknown[];
}

/** Every method throws when the store does. */
export interface StoredDocument {
  /** Returns undefined for a document that was never written. Throws for a corrupt one. */
  read(): unknown;
  write(value: unknown): void;
}

/** Splits `rows` at the full chunks already stored, so an insertion shifts no other chunk. */
function splitRows(
  rows: readonly unknown[],
  chunkByFirstRow: ReadonlyMap<unknown, Chunk>,
) {
  const segments: (readonly unknown[])[] = [];
  let startIndex = 0;
  while (startIndex < rows.length) {
    const segment = rows.slice(startIndex, startIndex + CHUNK_ROW_COUNT);
    const nextChunkIndex = segment.findIndex(
      (row, index) =>
        index > 0 && chunkByFirstRow.get(row)?.rows.length === CHUNK_ROW_COUNT,
    );
    segments.push(
      nextChunkIndex === -1 ? segment : segment.slice(0, nextChunkIndex),
    );
    startIndex += nextChunkIndex === -1 ? segment.length : nextChunkIndex;
  }
  return segments;
}

/**
 * A JSON document at `key`. Each array named `rows` is stored as chunks at `key/ID`, and only
 * changed chunks are written. They get new ids and are written before the document that lists
 * them, so an interrupted write leaves the previous version whole.
 */
export function openDocument(
  store: KeyValueStore,
  key: string,
): StoredDocument {
  const chunkPrefix = `${key}/`;
  const storedChunkIds = new Set(
    store
      .listKeys()
      .filter(storedKey => storedKey.startsWith(chunkPrefix))
      .map(storedKey => Number(storedKey.slice(chunkPrefix.length))),
  );
  let nextChunkId = Math.max(0, ...storedChunkIds) + 1;
  let chunkByFirstRow = new Map<unknown, Chunk>();
  let chunksByArray = new Map<unknown, Chunk[]>();
  let storedText: string | null = null;

  function readChunk(id: number): readonly unknown[] {
    const rows = v.parse(chunkTextSchema, store.read(chunkPrefix + id));
    chunkByFirstRow.set(rows[0], { id, rows });
    return rows;
  }

  function writeChunk(rows: readonly unknown[]): Chunk {
    const storedChunk = chunkByFirstRow.get(rows[0]);
    if (storedChunk && hasSameItems(storedChunk.rows, rows)) {
      return storedChunk;
    }
    const id = nextChunkId++;
    storedChunkIds.add(id);
    store.write(chunkPrefix + id, JSON.stringify(rows));
    return { id, rows };
  }

  function removeChunksExcept(chunks: readonly Chunk[]) {
    const keptIds = new Set(chunks.map(chunk => chunk.id));
    for (const id of storedChunkIds) {
      if (!keptIds.has(id)) {
        store.remove(chunkPrefix + id);
        storedChunkIds.delete(id);
      }
    }
  }

  return {
    read() {
      const text = store.read(key);
      if (text === null) {
        return undefined;
      }
      const value: unknown = JSON.parse(text, (name, field: unknown) =>
        name === CHUNKED_PROPERTY
          ? v.parse(chunkIdsSchema, field).flatMap(readChunk)
          : field,
      );
      storedText = text;
      return value;
    },
    write(value) {
      const nextChunksByArray = new Map<unknown, Chunk[]>();
      const text = JSON.stringify(value, (name, field: unknown) => {
        if (name !== CHUNKED_PROPERTY || !Array.isArray(field)) {
          return field;
        }
        const fieldChunks =
          nextChunksByArray.get(field) ??
          chunksByArray.get(field) ??
          splitRows(field, chunkByFirstRow).map(writeChunk);
        nextChunksByArray.set(field, fieldChunks);
        return fieldChunks.map(chunk => chunk.id);
      });
      if (text !== storedText) {
        store.write(key, text);
        storedText = text;
      }
      const chunks = Array.from(nextChunksByArray.values()).flat();
      chunksByArray = nextChunksByArray;
      chunkByFirstRow = new Map(chunks.map(chunk => [chunk.rows[0], chunk]));
      removeChunksExcept(chunks);
    },
  };
}
