import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInput } from '../src/fields.js';
import { findRestrictedWord, freeZoneSetupSchema } from '../src/setupForms.js';

function parseShares(shares) {
  const shareholders = shares.map(share => ({
    fullName: 'Layla Mansour',
    nationality: 'JO',
    share,
  }));
  return parseInput(freeZoneSetupSchema.pick(['shareholders']), {
    shareholders,
  });
}

test('accepts shares in Arabic-Indic digits that total 100', () => {
  assert.deepEqual(
    parseShares(['٦٠', '٤٠']).values.shareholders.map(({ share }) => share),
    ['60', '40'],
  );
});

test('accepts shares of 33.33, 33.33 and 33.34', () => {
  assert.equal(parseShares(['33.33', '33.33', '33.34']).fieldErrors, undefined);
});

test('rejects shares that total 90', () => {
  assert.deepEqual(parseShares(['60', '30']).fieldErrors, {
    shareholders: 'shares_must_total_100',
  });
});

test('finds a restricted word in a trade name', () => {
  assert.equal(findRestrictedWord('Sandline Global Trading'), 'Global');
});
