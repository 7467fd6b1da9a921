import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { STRING_BUNDLES } from '../../src/i18n/bundles';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listKeys(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : listKeys(value, `${prefix}${key}.`),
  );
}

const listLanguageKeys = language =>
  STRING_BUNDLES.flatMap(bundle => listKeys(bundle[language]));
const listBaseKeys = language =>
  [
    ...new Set(
      listLanguageKeys(language).map(key => key.replace(PLURAL_SUFFIX, '')),
    ),
  ].sort();

test('Arabic and English have the same keys', () => {
  expect(listBaseKeys('ar')).toEqual(listBaseKeys('en'));
});

test('every plural has all six Arabic forms', () => {
  const expectedKeys = listLanguageKeys('en')
    .filter(key => key.endsWith('_one'))
    .flatMap(key =>
      ['zero', 'one', 'two', 'few', 'many', 'other'].map(form =>
        key.replace(PLURAL_SUFFIX, `_${form}`),
      ),
    );

  expect(listLanguageKeys('ar')).toEqual(expect.arrayContaining(expectedKeys));
});

test('every literal key in the source has a string', () => {
  const definedKeys = listBaseKeys('en');
  const sourceFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(
    name => name.endsWith('.js'),
  );
  const usedKeys = sourceFiles.flatMap(name =>
    [
      ...readFileSync(join(SOURCE_DIRECTORY, name), 'utf8').matchAll(
        /\bt\(\s*'(\w+\.[\w.]+)'/g,
      ),
    ].map(match => match[1]),
  );

  expect(usedKeys.filter(key => !definedKeys.includes(key))).toEqual([]);
});
