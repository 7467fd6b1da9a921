import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as yup from 'yup';
import {
  createAmountField,
  createEmailField,
  createIbanField,
  createTrnField,
  parseInput,
} from '../src/fields.js';

const parseField = (field, input) =>
  parseInput(yup.object({ input: field }), { input });

for (const [input, expected] of [
  ['١٬٢٥٠٫٥٠', '1250.50'],
  ['۱۲۵۰', '1250.00'],
  [' \u200F1,250.5 ', '1250.50'],
  ['1 250', '1250.00'],
  ['12,50,000', '1250000.00'],
  ['AED 99', '99.00'],
  ['.5', '0.50'],
]) {
  test(`reads the amount ${JSON.stringify(input)} as ${expected}`, () => {
    assert.deepEqual(parseField(createAmountField(), input), {
      values: { input: expected },
    });
  });
}

for (const [input, expectedCode] of [
  ['12,50', 'ambiguous_number'],
  ['1.250,50', 'ambiguous_number'],
  ['1.234', 'too_many_decimals'],
  ['1e3', 'invalid_number'],
  ['-5', 'negative_number'],
  ['0', 'must_be_positive'],
  ['1000000000000', 'number_too_large'],
]) {
  test(`rejects the amount "${input}" with ${expectedCode}`, () => {
    assert.deepEqual(parseField(createAmountField(), input), {
      fieldErrors: { input: expectedCode },
    });
  });
}

test('removes spaces and dashes from a TRN', () => {
  assert.equal(
    parseField(createTrnField(), '100-1234 5678-9003').values.input,
    '100123456789003',
  );
});

test('rejects a TRN of 14 digits', () => {
  assert.equal(
    parseField(createTrnField(), '10012345678900').fieldErrors.input,
    'invalid_trn',
  );
});

test('accepts a lower-case IBAN typed in groups', () => {
  assert.equal(
    parseField(createIbanField(), 'ae07 0331 2345 6789 0123 456').values.input,
    'AE070331234567890123456',
  );
});

test('rejects an IBAN with a wrong checksum', () => {
  assert.equal(
    parseField(createIbanField(), 'AE080331234567890123456').fieldErrors.input,
    'invalid_iban',
  );
});

test('lower-cases and trims an e-mail address', () => {
  assert.equal(
    parseField(createEmailField(), ' Layla@Example.COM ').values.input,
    'layla@example.com',
  );
});
