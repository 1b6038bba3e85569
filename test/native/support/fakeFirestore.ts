import type { QueryFilter } from '@/shared/store/query';

// An in-memory replacement for the part of `firebase/firestore` that the app calls. It applies no rules.

type Fields = { id: string } & Record<string, unknown>;
type Constraint = (rows: Fields[]) => Fields[];
type Operator = QueryFilter<'users'>[1];

interface Reference {
  path: string;
  /** Undefined for a document. */
  constraints?: Constraint[];
}

const PREDICATES: Record<Operator, (actual: never, operand: never) => boolean> = {
  '==': (actual, operand) => actual === operand,
  '<': (actual, operand) => actual < operand,
  '<=': (actual, operand) => actual <= operand,
  '>': (actual, operand) => actual > operand,
  '>=': (actual, operand) => actual >= operand,
  in: (actual, operand: unknown[]) => operand.includes(actual),
  'array-contains': (actual: unknown[], operand) => actual.includes(operand),
  'array-contains-any': (actual: unknown[], operand: unknown[]) =>
    actual.some((item) => operand.includes(item)),
};

export const firestoreState = {
  /** Documents by the path of their collection. */
  collections: {} as Record<string, { id: string }[]>,
  /** When false, listeners receive one empty `fromCache` snapshot, as the SDK's do after an offline start. */
  isReachable: true,
};

function selectRows({ path, constraints = [] }: Reference): Fields[] {
  const rows = firestoreState.isReachable ? (firestoreState.collections[path] ?? []) : [];
  return constraints.reduce((selectedRows, constraint) => constraint(selectedRows), rows as Fields[]);
}

function buildSnapshot(reference: Reference) {
  const metadata = { fromCache: !firestoreState.isReachable, hasPendingWrites: false };
  if (reference.constraints) {
    const docs = selectRows(reference).map((row) => ({ id: row.id, data: () => row }));
    return { metadata, docs, size: docs.length, empty: docs.length === 0 };
  }
  const segments = reference.path.split('/');
  const id = segments.pop();
  const row = selectRows({ path: segments.join('/') }).find((candidate) => candidate.id === id);
  return { metadata, id, exists: () => row !== undefined, data: () => row };
}

function compareRows(left: Fields, right: Fields, field: string): number {
  if (left[field] === right[field]) return 0;
  return (left[field] as string | number) < (right[field] as string | number) ? -1 : 1;
}

const resolveWithoutEffect = () => Promise.resolve();

export const firestoreModule = {
  getFirestore: () => ({}),
  doc: (_firestore: unknown, ...segments: string[]): Reference => ({ path: segments.join('/') }),
  collection: (_firestore: unknown, path: string): Reference => ({ path, constraints: [] }),
  query: ({ path, constraints = [] }: Reference, ...addedConstraints: Constraint[]): Reference => ({
    path,
    constraints: [...constraints, ...addedConstraints],
  }),
  where(field: string, operator: Operator, operand: never): Constraint {
    return (rows) => rows.filter((row) => field in row && PREDICATES[operator](row[field] as never, operand));
  },
  orderBy(field: string, direction: 'asc' | 'desc'): Constraint {
    const sign = direction === 'asc' ? 1 : -1;
    return (rows) => [...rows].sort((left, right) => sign * compareRows(left, right, field));
  },
  limit(rowCount: number): Constraint {
    return (rows) => rows.slice(0, rowCount);
  },
  onSnapshot(reference: Reference, _options: unknown, listener: (snapshot: object) => void) {
    const timer = setTimeout(() => listener(buildSnapshot(reference)));
    return () => clearTimeout(timer);
  },
  getDocsFromServer: async (reference: Reference) => buildSnapshot(reference),
  getCountFromServer: async (reference: Reference) => ({
    data: () => ({ count: selectRows(reference).length }),
  }),
  serverTimestamp: () => Date.now(),
  updateDoc: resolveWithoutEffect,
  writeBatch: () => ({ update: () => undefined, commit: resolveWithoutEffect }),
  disableNetwork: resolveWithoutEffect,
  enableNetwork: resolveWithoutEffect,
};
