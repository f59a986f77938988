import { MAX_AMOUNT, MAX_BALANCE, MAX_QUANTITY } from '@tezgah/domain';
import fc from 'fast-check';

const SEED = 20_270_108;

/** Values at and past the edges of JSON, of the limits, and of PostgreSQL's types. */
const EDGE_VALUES = [
  [undefined, null, true, [], [[]], [null], {}, { length: 1e9 }, { toString: 0 }],
  [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, MAX_AMOUNT, -MAX_AMOUNT, MAX_QUANTITY, -MAX_BALANCE],
  ['', ' ', '\u0000', '\ud800', '\uffff', '%', '\\', "'", 'constructor', 'İ'.repeat(200)],
  ['9'.repeat(400), 'a'.repeat(4001), '00000000-0000-0000-0000-000000000000'],
  ['0000-01-01', '2027-02-30', '9999-12-31', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z'],
].flat();

/** Lists the path of `value` itself and of every value inside it. */
function listPaths(value) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    [],
    ...entries.flatMap(([key, child]) => listPaths(child).map((path) => [key].concat(path))),
  ];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const child = replaceAtPath(value[key], remainingPath, replacement);
  return Array.isArray(value) ? value.with(Number(key), child) : { ...value, [key]: child };
}

/** An edge value, any JSON, or one of `knownIds`, which is then mostly of the wrong table. */
function createValueArbitrary(knownIds) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...EDGE_VALUES) },
    { weight: 2, arbitrary: fc.constantFrom(...knownIds) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
  );
}

/** Returns `count` seeded copies of `validValue`, in each of which one part is replaced. */
export function generateCorruptions(validValue, { count, knownIds }) {
  const arbitrary = fc.tuple(
    fc.constantFrom(...listPaths(validValue)),
    createValueArbitrary(knownIds),
  );
  return fc
    .sample(arbitrary, { seed: SEED, numRuns: count, unbiased: true })
    .map(([path, replacement]) => replaceAtPath(validValue, path, replacement));
}
