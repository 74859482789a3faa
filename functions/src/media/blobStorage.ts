import { getDocumentPath, type CollectionPath, type DocumentPath } from '@bulbit/domain';
import { range } from 'es-toolkit';

import type { Database } from '../core/database';

export interface StoredBlob {
  bytes: Buffer;
  contentType: string;
}

export interface BlobStorage {
  /** Stores the whole blob or none of it. */
  write(name: string, blob: StoredBlob): Promise<void>;
  read(name: string): Promise<StoredBlob | null>;
  /** Succeeds for a missing blob. */
  delete(name: string): Promise<void>;
}

interface BlobChunk {
  id: string;
  bytes: Buffer;
  chunk_count: number;
  content_type: string;
}

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTES = 900_000;

function getChunkCollection(name: string): CollectionPath<BlobChunk> {
  return `media_blobs/${name}/chunks`;
}

function getChunkPath(name: string, index: number): DocumentPath<BlobChunk> {
  return getDocumentPath(getChunkCollection(name), String(index));
}

/** Keeps blobs in Firestore. Each chunk describes its blob, so a thumbnail costs one read. */
export function createBlobStorage(database: Database): BlobStorage {
  const { firestore } = database;
  return {
    async write(name, { bytes, contentType }) {
      const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
      const batch = firestore.batch();
      for (const index of range(chunkCount)) {
        batch.set(firestore.doc(getChunkPath(name, index)), {
          id: String(index),
          bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
          chunk_count: chunkCount,
          content_type: contentType,
        } satisfies BlobChunk);
      }
      await batch.commit();
    },
    async read(name) {
      const first = await database.find(getChunkPath(name, 0));
      if (!first) return null;
      const rest = await Promise.all(
        range(1, first.chunk_count).map((index) => database.get(getChunkPath(name, index))),
      );
      const bytes = Buffer.concat([first, ...rest].map((chunk) => chunk.bytes));
      return { bytes, contentType: first.content_type };
    },
    async delete(name) {
      const batch = firestore.batch();
      const references = await firestore.collection(getChunkCollection(name)).listDocuments();
      for (const reference of references) batch.delete(reference);
      await batch.commit();
    },
  };
}
