import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import type { TestBackend } from '@/test/functions/support/testBackend';

export function getCollectionName(documentPath: string) {
  return documentPath.split('/').at(-2) as CollectionName;
}

export function findChangedPaths(before: Map<string, unknown>, after: Map<string, unknown>) {
  const writtenPaths = after.keys().filter((path) => before.get(path) !== after.get(path));
  return [...writtenPaths, ...before.keys().filter((path) => !after.has(path))];
}

/** An immutable copy of the whole database, with synchronous reads. */
export class StoreView {
  readonly versions: Map<string, unknown>;
  private readonly collections: Map<CollectionName, unknown[]>;

  constructor(versions = new Map<string, unknown>(), collections = new Map<CollectionName, unknown[]>()) {
    this.versions = versions;
    this.collections = collections;
  }

  list<Name extends CollectionName>(collection: Name) {
    return (this.collections.get(collection) ?? []) as DocumentOf<Name>[];
  }

  find<Name extends CollectionName>(collection: Name, id: string | null) {
    return this.list(collection).find((document) => document.id === id);
  }

  /** Returns the current view, reading only the collections that have changed since this one. */
  async readChanges(server: TestBackend) {
    const versions = await server.readVersions();
    const changedPaths = findChangedPaths(this.versions, versions);
    const names = [...new Set(changedPaths.map(getCollectionName))];
    const entries = await Promise.all(
      names.map(async (name) => [name, await server.readCollection(name)] as const),
    );
    return { changedPaths, store: new StoreView(versions, new Map([...this.collections, ...entries])) };
  }
}
