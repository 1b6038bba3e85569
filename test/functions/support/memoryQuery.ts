import type { DocumentData, FieldPath } from 'firebase-admin/firestore';

export type DocumentMap = Map<string, DocumentData>;

type Scalar = string | number;
type Snapshot = ReturnType<typeof createSnapshot>;

interface QueryClauses {
  matchesPath: (path: string) => boolean;
  filters: ((fields: DocumentData) => boolean)[];
  order?: { field: string; sign: number };
  cursor?: Snapshot;
  limit?: number;
}

function compareValues(first: unknown, second: unknown) {
  if (typeof first !== typeof second) return NaN;
  return first === second ? 0 : (first as Scalar) < (second as Scalar) ? -1 : 1;
}

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => compareValues(value, operand) < 0,
  '<=': (value, operand) => compareValues(value, operand) <= 0,
  '>': (value, operand) => compareValues(value, operand) > 0,
  '>=': (value, operand) => compareValues(value, operand) >= 0,
  in: (value, operand) => (operand as unknown[]).includes(value),
  'array-contains': (value, operand) => Array.isArray(value) && value.includes(operand),
  'array-contains-any': (value, operand) =>
    Array.isArray(value) && value.some((item) => (operand as unknown[]).includes(item)),
} satisfies Record<string, (value: unknown, operand: unknown) => boolean>;

export function createSnapshot(path: string, fields: DocumentData | undefined) {
  return {
    id: path.slice(path.lastIndexOf('/') + 1),
    ref: { path },
    exists: fields !== undefined,
    data: () => fields,
    get: (field: string): unknown => fields?.[field],
  };
}

function runQuery(documents: DocumentMap, { matchesPath, filters, order, cursor, limit }: QueryClauses) {
  function compareSnapshots(first: Snapshot, second: Snapshot) {
    const fieldOrder = order ? compareValues(first.get(order.field), second.get(order.field)) : 0;
    return (fieldOrder || compareValues(first.ref.path, second.ref.path)) * (order?.sign ?? 1);
  }

  const matches: Snapshot[] = [];
  documents.forEach((fields, path) => {
    if (matchesPath(path) && filters.every((filter) => filter(fields)))
      matches.push(createSnapshot(path, fields));
  });
  return matches
    .filter((snapshot) => !cursor || compareSnapshots(snapshot, cursor) > 0)
    .sort(compareSnapshots)
    .slice(0, limit);
}

/** The part of Firestore's `Query` that a `QuerySpec` needs. */
export class MemoryQuery {
  private readonly documents: DocumentMap;
  private readonly clauses: QueryClauses;

  constructor(documents: DocumentMap, clauses: QueryClauses) {
    this.documents = documents;
    this.clauses = clauses;
  }

  where(field: string, operator: keyof typeof OPERATORS, operand: unknown) {
    const filter = (fields: DocumentData) => OPERATORS[operator](fields[field], operand);
    return this.addClauses({ filters: [...this.clauses.filters, filter] });
  }

  /** The only `FieldPath` in use is the document id, which is the default order. */
  orderBy(field: string | FieldPath, direction = 'asc') {
    if (typeof field !== 'string') return this;
    return this.addClauses({ order: { field, sign: direction === 'asc' ? 1 : -1 } });
  }

  startAfter(cursor: Snapshot | { path: string }) {
    return this.addClauses({ cursor: 'ref' in cursor ? cursor : createSnapshot(cursor.path, undefined) });
  }

  limit(limit: number) {
    return this.addClauses({ limit });
  }

  async get() {
    return { docs: runQuery(this.documents, this.clauses) };
  }

  private addClauses(clauses: Partial<QueryClauses>): MemoryQuery {
    return new MemoryQuery(this.documents, { ...this.clauses, ...clauses });
  }
}
