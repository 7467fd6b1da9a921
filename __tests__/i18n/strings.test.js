import { STRING_BUNDLES } from '../../src/i18n/bundles';
import {
  listBaseKeys,
  listKeys,
  listStrings,
  PLURAL_SUFFIX,
  readFiles,
} from '../support/strings';

const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

// Arabic spells out one and two, so `count` may be absent.
const listPlaceholders = text =>
  [...new Set(text.match(/\{\{\w+/g))]
    .filter(name => name !== '{{count')
    .sort();

describe.each(['src', 'server/src'])('the strings of %s', directory => {
  test('have the same keys in Arabic and English', () => {
    expect(listBaseKeys(directory, 'ar')).toEqual(
      listBaseKeys(directory, 'en'),
    );
  });

  test('have all six Arabic forms of every plural', () => {
    const arabicKeys = listKeys(directory, 'ar');
    const expectedKeys = listKeys(directory, 'en')
      .filter(key => key.endsWith('_one'))
      .flatMap(key =>
        ARABIC_PLURAL_FORMS.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)),
      );

    expect(expectedKeys.filter(key => !arabicKeys.includes(key))).toEqual([]);
  });

  test('have the same placeholders in Arabic and English', () => {
    const arabicStrings = new Map(listStrings(directory, 'ar'));

    const mismatches = listStrings(directory, 'en').filter(
      ([key, text]) =>
        listPlaceholders(text).join() !==
        listPlaceholders(arabicStrings.get(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });

  test.each(['en', 'ar'])('define each key once in %s', language => {
    const keys = listKeys(directory, language);

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual(
      [],
    );
  });

  test('cover every literal key in the source', () => {
    const definedKeys = listBaseKeys(directory, 'en');
    const usedKeys = readFiles(directory, '.js').flatMap(source =>
      [...source.matchAll(/\bt\(\s*'(\w+\.[\w.]+)'/g)].map(match => match[1]),
    );

    expect(usedKeys.filter(key => !definedKeys.includes(key))).toEqual([]);
  });
});

test("bundles.js lists each of the app's strings files", () => {
  expect(STRING_BUNDLES).toHaveLength(readFiles('src/i18n/en', '.json').length);
});
