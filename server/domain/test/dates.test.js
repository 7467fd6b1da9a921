import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatDate,
  getFinancialYear,
  getUaeDate,
  isValidDate,
} from '../src/dates.js';

test('starts the UAE date at 20:00 UTC', () => {
  assert.equal(getUaeDate('2027-06-10T19:59:00Z'), '2027-06-10');
  assert.equal(getUaeDate('2027-06-10T20:00:00Z'), '2027-06-11');
});

test('rejects 30 February', () => {
  assert.equal(isValidDate('2027-02-30'), false);
});

test('ends a February financial year on the leap day', () => {
  assert.deepEqual(getFinancialYear('2027-02-28', '2027-03-01'), {
    startDate: '2027-03-01',
    endDate: '2028-02-29',
  });
});

test('formats a date with the Arabic month name', () => {
  assert.equal(formatDate('2027-01-28', 'ar'), '28 يناير 2027');
});
