import { inspect } from 'node:util';

type FieldPath = string[];

export interface Mutation {
  label: string;
  input: unknown;
}

const NESTING_DEPTH = 10_000;
/** Just under the callable's size limit, so that the schemas and handlers have to cope with it. */
const HUGE_LENGTH = 60_000;

export const DEEP_ARRAY_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
export const DEEP_OBJECT_JSON = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;

export const MALFORMED_IDS = [
  '',
  'a/b',
  '/',
  '../users/member1',
  'a/messages/b',
  '.',
  '..',
  '__name__',
  'a b',
  'a\u0000',
  'a'.repeat(201),
];

const VALUES_BY_TYPE: Record<string, unknown[]> = {
  string: ['text'],
  number: [7],
  boolean: [true],
  array: [[{}], JSON.parse(DEEP_ARRAY_JSON)],
  object: [
    { length: 1, toString: 1 },
    JSON.parse(DEEP_OBJECT_JSON),
    JSON.parse('{"__proto__":{"role":"moderator"}}'),
  ],
};

const OVERSIZED_VALUES: Record<string, unknown[]> = {
  string: ['x'.repeat(HUGE_LENGTH), '1 '.repeat(HUGE_LENGTH / 2)],
  number: [1e300, -1e300, Number.MAX_SAFE_INTEGER],
  array: [Array.from({ length: HUGE_LENGTH / 10 }, (_, index) => `id${index}`)],
};

/** Values that a field may either accept or refuse. */
const BOUNDARY_VALUES = [
  ...[undefined, null, false, [], {}, 0, -1, 0.5, 1, 99, 1_000_000, 100_000_000_000],
  ...[
    '',
    ' ',
    '\u200b',
    'a\u0000b',
    'tea \ud83c',
    '\udf75',
    '🍵'.repeat(20),
    '\ufdfa'.repeat(30),
    'a'.repeat(200),
  ],
  ...[
    'constructor',
    '__proto__',
    '=1+1',
    '<script>',
    'javascript:alert(1)',
    'Mars/Olympus',
    'XXX',
    'KWD',
    'HUF',
  ],
  ...['0000-01-01', '9999-12-31', '2031-02-29', '0000-01-01T00:00', '9999-12-31T23:59'],
];

function getType(value: unknown) {
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Lists `value` itself and every field and array item below it. */
function listFields(value: unknown, path: FieldPath = []): { path: FieldPath; value: unknown }[] {
  const children = typeof value === 'object' && value ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listFields(child, [...path, key]))];
}

function replaceField(value: unknown, [key, ...remainingPath]: FieldPath, replacement: unknown): unknown {
  if (key === undefined) return replacement;
  const copy = structuredClone(value) as Record<string, unknown>;
  copy[key] = replaceField(copy[key], remainingPath, replacement);
  return copy;
}

function isIdField(path: FieldPath) {
  return /(^id|Id)$/.test(path.at(-1) ?? '');
}

function mutateFields(
  input: unknown,
  listReplacements: (value: unknown, path: FieldPath) => unknown[],
): Mutation[] {
  return listFields(input).flatMap(({ path, value }) =>
    listReplacements(value, path).map((replacement) => ({
      label: `${['input', ...path].join('.')} = ${inspect(replacement, { maxStringLength: 30, maxArrayLength: 2 })}`,
      input: replaceField(input, path, replacement),
    })),
  );
}

/** Replaces one field at a time with a wrong type, an oversized value or a malformed id. */
export function listInvalidInputs(input: unknown) {
  return mutateFields(input, (value, path) => {
    // The type of a nullable field is unknown while it is null, but none is an array or a boolean.
    const wrongTypes =
      value === null
        ? ['array', 'boolean']
        : Object.keys(VALUES_BY_TYPE).filter((type) => type !== getType(value));
    return [
      ...wrongTypes.flatMap((type) => VALUES_BY_TYPE[type]),
      ...(OVERSIZED_VALUES[value === null ? 'string' : getType(value)] ?? []),
      ...(isIdField(path) ? MALFORMED_IDS : []),
    ];
  });
}

export function listBoundaryInputs(input: unknown) {
  return mutateFields(input, () => BOUNDARY_VALUES);
}

export function listInputsWithIds(input: unknown, ids: string[]) {
  return mutateFields(input, (_value, path) => (isIdField(path) ? ids : []));
}
