import DataLoader from 'dataloader';
import {
  type DocumentData,
  type Firestore,
  GrpcStatus,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { Backend } from '@/functions/src/backend';
import { buildQuery } from '@/functions/src/store/read';
import { throwRefusal } from '@/shared/refusals';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import { decodeSnapshot } from '@/shared/store/decodeSnapshot';
import type { QuerySpec } from '@/shared/store/query';

type Effect = () => Promise<unknown>;

/** Firestore's TTL policy only reads Timestamp fields. */
function encodeFields(fields: DocumentData): DocumentData {
  return typeof fields.deleteAt === 'number'
    ? { ...fields, deleteAt: Timestamp.fromMillis(fields.deleteAt) }
    : fields;
}

/** A query that is resumed inside an aborted transaction fails as INVALID_ARGUMENT, which the SDK would not retry. */
function rethrowForRetry(error: unknown): never {
  const isClosedTransaction = error instanceof Error && /INVALID_ARGUMENT.*transaction/i.test(error.message);
  throw isClosedTransaction ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/**
 * One attempt of a Firestore transaction, with typed documents. Writes are buffered until the commit,
 * so services may read and write in any order, and `get` returns what this unit has written.
 * Reads that start in the same tick, as in `Promise.all`, share one round trip.
 */
export class UnitOfWork {
  readonly backend: Backend;
  readonly now: number;
  private readonly transaction: Transaction;
  /** The latest known version of each document read or written, by path. Null means that it does not exist. */
  private readonly documents = new Map<string, DocumentData | null>();
  private readonly changedPaths = new Set<string>();
  private readonly patches = new Map<string, DocumentData>();
  private readonly effects: Effect[] = [];
  private readonly reads: Promise<unknown>[] = [];
  private readonly backgroundReads: Promise<unknown>[] = [];
  private isReadable = true;
  private readonly loader = new DataLoader(async (paths: readonly string[]) =>
    this.startRead(() => this.readPaths(this.transaction, paths)),
  );
  private readonly backgroundLoader = new DataLoader((paths: readonly string[]) =>
    this.readPaths(this.backend.firestore, paths),
  );

  private constructor(backend: Backend, now: number, transaction: Transaction) {
    this.backend = backend;
    this.now = now;
    this.transaction = transaction;
  }

  /** Runs `work` in a transaction, then its `afterCommit` effects. Firestore reruns `work` on contention. */
  static async run<Result>(
    backend: Backend,
    now: number,
    work: (unit: UnitOfWork) => Result | Promise<Result>,
  ): Promise<Result> {
    const attempts: UnitOfWork[] = [];
    const { result, effects } = await backend.firestore
      .runTransaction(async (transaction) => {
        const unit = new UnitOfWork(backend, now, transaction);
        attempts.push(unit);
        const workResult = await Promise.resolve(work(unit))
          .finally(() => unit.finishReads())
          .catch(rethrowForRetry);
        unit.flushWrites();
        return { result: workResult, effects: unit.effects };
      })
      .finally(() => Promise.all(attempts.flatMap((unit) => unit.backgroundReads)));
    await Promise.all(
      effects.map((effect) =>
        effect().catch((error: unknown) => logger.error('After-commit effect failed', error)),
      ),
    );
    return result;
  }

  createId(): string {
    return this.backend.firestore.collection('ids').doc().id;
  }

  async get<Name extends CollectionName>(collection: Name, id: string): Promise<DocumentOf<Name> | null> {
    return (await this.getAtPath(`${collection}/${id}`)) as DocumentOf<Name> | null;
  }

  /** Checks a document in a subcollection. */
  async existsAtPath(path: string): Promise<boolean> {
    return Boolean(await this.getAtPath(path));
  }

  /** Like `get`, but refuses with `notFound` when the document does not exist. */
  async require<Name extends CollectionName>(collection: Name, id: string): Promise<DocumentOf<Name>> {
    return (await this.get(collection, id)) ?? throwRefusal('notFound');
  }

  /** Matches against the committed data, and returns each match with this unit's changes applied. */
  async query<Name extends CollectionName>(spec: QuerySpec<Name>): Promise<DocumentOf<Name>[]> {
    const { docs } = await this.startRead(() =>
      this.transaction.get(buildQuery(this.backend.firestore, spec)),
    );
    for (const snapshot of docs) this.cacheDocument(snapshot.ref.path, decodeSnapshot(snapshot));
    return docs.flatMap((snapshot) => this.documents.get(snapshot.ref.path) ?? []) as DocumentOf<Name>[];
  }

  /** Creates or replaces a document. */
  set<Name extends CollectionName>(collection: Name, document: DocumentOf<Name>): void {
    this.setAtPath(`${collection}/${document.id}`, document);
  }

  /** Writes untyped fields, for a document in a subcollection. Null deletes the document. */
  setAtPath(path: string, fields: DocumentData | null): void {
    this.documents.set(path, fields);
    this.changedPaths.add(path);
  }

  /** Applies `changes` to a document that this unit has read or written, and returns the new version. */
  update<Name extends CollectionName>(
    collection: Name,
    id: string,
    changes: Partial<DocumentOf<Name>>,
  ): DocumentOf<Name> {
    const current = this.documents.get(`${collection}/${id}`);
    if (!current) throw new Error(`Document ${collection}/${id} must exist and be read before update()`);
    const updated = { ...current, ...changes } as DocumentOf<Name>;
    this.set(collection, updated);
    return updated;
  }

  /** Changes fields of a document without reading it. The commit fails if the document does not exist. */
  patch<Name extends CollectionName>(collection: Name, id: string, changes: Partial<DocumentOf<Name>>): void {
    const path = `${collection}/${id}`;
    this.patches.set(path, { ...this.patches.get(path), ...changes });
  }

  delete(collection: CollectionName, id: string): void {
    this.setAtPath(`${collection}/${id}`, null);
  }

  /** Runs `effect` once after the commit. A failure is logged and does not fail the command. */
  afterCommit(effect: Effect): void {
    this.effects.push(effect);
  }

  /** Reads committed data for an `afterCommit` effect. The read takes no lock, and the commit does not wait for it. */
  getInBackground<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<DocumentOf<Name> | null> {
    const read = this.backgroundLoader.load(`${collection}/${id}`);
    this.backgroundReads.push(Promise.allSettled([read]));
    return read as Promise<DocumentOf<Name> | null>;
  }

  private async getAtPath(path: string): Promise<DocumentData | null> {
    if (!this.documents.has(path)) this.cacheDocument(path, await this.loader.load(path));
    return this.documents.get(path) ?? null;
  }

  private async readPaths(
    reader: Pick<Firestore, 'getAll'>,
    paths: readonly string[],
  ): Promise<(DocumentData | null)[]> {
    const references = paths.map((path) => this.backend.firestore.doc(path));
    const snapshots = await reader.getAll(...references);
    return snapshots.map((snapshot) => (snapshot.exists ? decodeSnapshot(snapshot) : null));
  }

  private startRead<Result>(read: () => Promise<Result>): Promise<Result> {
    if (!this.isReadable) throw new Error('A read was started after its unit of work had ended');
    const result = read();
    this.reads.push(result);
    return result;
  }

  /** A refusal in one branch of `Promise.all` leaves the others running, and no read may outlive the transaction. */
  private async finishReads(): Promise<void> {
    this.isReadable = false;
    await Promise.allSettled(this.reads);
  }

  private cacheDocument(path: string, document: DocumentData | null): void {
    if (!this.documents.has(path)) this.documents.set(path, document);
  }

  private flushWrites(): void {
    const { firestore } = this.backend;
    for (const path of this.changedPaths) {
      const document = this.documents.get(path);
      if (document) this.transaction.set(firestore.doc(path), encodeFields(document));
      else this.transaction.delete(firestore.doc(path));
    }
    for (const [path, changes] of this.patches)
      this.transaction.update(firestore.doc(path), encodeFields(changes));
  }
}
