import fc from 'fast-check';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
/** Values per field and category. Set BAD_INPUT_SAMPLE_SIZE=100 to send all of them. */
const SAMPLE_SIZE = Number(process.env.BAD_INPUT_SAMPLE_SIZE ?? 1);

const UUID = '5f0c1d9e-7b52-4c0a-9a44-2f6f3c1b8e10';
const encodeCursor = sortKey =>
  Buffer.from(JSON.stringify(sortKey)).toString('base64url');

const VALUES_BY_CATEGORY = {
  wrongTypes: [
    null,
    true,
    -1,
    1.5,
    'text',
    [],
    [null],
    [[]],
    ['a', 'b'],
    {},
    { toString: null },
    { length: 1 },
  ],
  oversizedValues: [
    'x'.repeat(5000),
    '9'.repeat(400),
    '1000000000000',
    '999999999999.99',
    2 ** 31,
    1e308,
  ],
  invalidCharacters: ['a\0b', '\0', 'a\ud800b', '\udfff'],
  unusualText: [
    '',
    ' ',
    '\u200b',
    'constructor',
    '__proto__',
    "%_\\'",
    'a\r\nb',
    '{{x}} $t(x)',
    'NaN',
    '1e5',
    '-0.01',
    `urn:uuid:${UUID}`,
    UUID.toUpperCase(),
  ],
  impossibleDates: [
    '2027-02-30',
    '2027-13-01',
    '0000-01-01',
    '0001-01-01',
    '9999-12-31',
    '1900-01-01',
    '2109-12-31',
    '2099-12-31',
    '2027-06-01T24:60:00Z',
    '0000-01-01T00:00:00Z',
    '2027-06-30T23:59:60Z',
    '24:60',
  ],
  brokenCursors: [
    '!',
    encodeCursor(null),
    encodeCursor([]),
    ...[
      '\0',
      '\ud800',
      'text',
      '2027-02-30',
      '2027-02-30T00:00:00Z',
      '9'.repeat(18),
      '9'.repeat(30),
      null,
    ].flatMap(value => [
      encodeCursor([value, value, value]),
      encodeCursor([value, UUID, UUID]),
      encodeCursor([value, '1', '1']),
      encodeCursor(['2027-06-01', value, value]),
    ]),
  ],
};

function listCategories(path) {
  const categories = [
    'wrongTypes',
    'oversizedValues',
    'invalidCharacters',
    'unusualText',
  ];
  const isDate = /date|expiry|time|End$|At$/i.test(path.join('.'));
  return isDate ? [...categories, 'impossibleDates'] : categories;
}

let sampleCount = 0;
function sampleValues(values) {
  const size = Math.min(SAMPLE_SIZE, values.length);
  sampleCount += 1;
  return fc.sample(
    fc.shuffledSubarray(values, { minLength: size, maxLength: size }),
    {
      seed: SEED * 100_000 + sampleCount,
      numRuns: 1,
      unbiased: true,
    },
  )[0];
}

/** Returns seeded bad values for the field at `path`. */
export function listBadValues(path) {
  return path.at(-1) === 'cursor'
    ? VALUES_BY_CATEGORY.brokenCursors
    : listCategories(path).flatMap(category =>
        sampleValues(VALUES_BY_CATEGORY[category]),
      );
}

/** Lists the path of every field that `schema` declares or `value` holds, nested ones included. */
export function listFieldPaths(value, schema = {}) {
  const properties = Object.assign(
    {},
    ...[schema, ...(schema.allOf ?? [])].map(part => part.properties),
  );
  const isContainer = typeof value === 'object' && value !== null;
  const keys = Array.isArray(value)
    ? [0]
    : new Set([
        ...Object.keys(properties),
        ...Object.keys(isContainer ? value : {}),
      ]);
  return [...keys].flatMap(key => [
    [key],
    ...listFieldPaths(value?.[key], properties[key] ?? schema.items).map(
      path => [key, ...path],
    ),
  ]);
}

/** Returns a copy of `container` with `value` at `path`. */
export function replaceField(container, [key, ...path], value) {
  if (key === undefined) {
    return value;
  }
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = replaceField(copy[key], path, value);
  return copy;
}

/** Percent-encodes any value. A lone surrogate becomes a byte sequence that is not valid UTF-8. */
export function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}
