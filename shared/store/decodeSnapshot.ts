import type { CollectionName, DocumentOf } from './collections';

/** The part of a document snapshot that the client SDK and the admin SDK have in common. */
interface Snapshot {
  id: string;
  data(): Record<string, unknown> | undefined;
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Converts the snapshot of an existing document to a typed document, with Timestamps as epoch milliseconds. */
export function decodeSnapshot<Name extends CollectionName>(snapshot: Snapshot): DocumentOf<Name> {
  const entries = Object.entries(snapshot.data() ?? {}).map(([field, value]) => [
    field,
    isTimestamp(value) ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(entries), id: snapshot.id } as DocumentOf<Name>;
}
