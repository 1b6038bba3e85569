import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';

import { type DocumentData, FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { createSnapshot, type DocumentMap, MemoryQuery } from '@/test/functions/support/memoryQuery';

const DOCUMENT_PATH = /^\w+\/[^/]{1,1500}(\/\w+\/[^/]{1,1500})?$/;

interface Reference {
  path: string;
}

/** Returns a frozen deep copy, and throws for a value that Firestore rejects. */
function encodeValue(value: unknown): unknown {
  assert(value !== undefined, 'Firestore cannot store undefined');
  assert(typeof value !== 'string' || value.isWellFormed(), 'Firestore cannot store a lone surrogate');
  if (value instanceof FieldValue) {
    assert(value.isEqual(FieldValue.serverTimestamp()), 'serverTimestamp is the only supported FieldValue');
    return Timestamp.now();
  }
  if (typeof value !== 'object' || !value || value instanceof Timestamp || value instanceof Uint8Array)
    return value;
  if (Array.isArray(value)) return Object.freeze(value.map(encodeValue));
  return Object.freeze(
    Object.fromEntries(Object.entries(value).map(([key, item]) => [key, encodeValue(item)])),
  );
}

/**
 * An in-memory fake of the part of Firestore that the functions use, for tests that need many thousands of
 * transactions. It runs them serially, so races are tested on the emulator instead.
 */
export class MemoryFirestore {
  /** A write replaces a document's object, so the object's identity is its version. */
  readonly documents: DocumentMap = new Map();
  private lastTransaction: Promise<unknown> = Promise.resolve();

  doc(path: string) {
    assert.match(path, DOCUMENT_PATH);
    return {
      path,
      id: path.split('/').at(-1),
      get: async () => this.readSnapshot({ path }),
      create: async (fields: DocumentData) => {
        if (this.documents.has(path))
          throw Object.assign(new Error(`${path} already exists`), { code: GrpcStatus.ALREADY_EXISTS });
        this.documents.set(path, fields);
      },
      delete: async () => void this.documents.delete(path),
      update: (changes: DocumentData) =>
        this.runTransaction(async (transaction) => transaction.update({ path }, changes)),
    };
  }

  collection(collectionPath: string) {
    const prefix = `${collectionPath}/`;
    const matchesPath = (path: string) => path.startsWith(prefix) && !path.includes('/', prefix.length);
    return Object.assign(new MemoryQuery(this.documents, { matchesPath, filters: [] }), {
      doc: (id = randomBytes(10).toString('hex')) => this.doc(prefix + id),
    });
  }

  collectionGroup(name: string) {
    const pattern = new RegExp(`^(\\w+/[^/]+/)?${name}/[^/]+$`);
    return new MemoryQuery(this.documents, { matchesPath: (path) => pattern.test(path), filters: [] });
  }

  async getAll(...references: Reference[]) {
    return references.map((reference) => this.readSnapshot(reference));
  }

  runTransaction<Result>(work: (transaction: ReturnType<typeof this.beginTransaction>) => Promise<Result>) {
    const result = this.lastTransaction.then(async () => {
      const writes = new Map<string, DocumentData | null>();
      const workResult = await work(this.beginTransaction(writes));
      for (const [path, fields] of writes) {
        if (fields) this.documents.set(path, fields);
        else this.documents.delete(path);
      }
      return workResult;
    });
    this.lastTransaction = result.catch(() => null);
    return result;
  }

  restoreDocuments(documents: DocumentMap) {
    this.documents.clear();
    for (const [path, fields] of documents) this.documents.set(path, fields);
  }

  private readSnapshot({ path }: Reference) {
    return createSnapshot(path, this.documents.get(path));
  }

  private beginTransaction(writes: Map<string, DocumentData | null>) {
    const set = ({ path }: Reference, fields: DocumentData) =>
      void writes.set(path, encodeValue(fields) as DocumentData);
    return {
      get: (query: MemoryQuery) => query.get(),
      getAll: this.getAll.bind(this),
      set,
      delete: ({ path }: Reference) => void writes.set(path, null),
      update: ({ path }: Reference, changes: DocumentData) => {
        const fields = writes.has(path) ? writes.get(path) : this.documents.get(path);
        assert(fields, `Cannot update ${path}, which does not exist`);
        set({ path }, { ...fields, ...changes });
      },
    };
  }
}
