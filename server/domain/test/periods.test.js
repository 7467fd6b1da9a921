import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInput } from '../src/fields.js';
import {
  getPresetPeriods,
  getPreviousPeriod,
  periodSchema,
} from '../src/periods.js';

test('counts quarters from the start of the financial year', () => {
  assert.deepEqual(getPresetPeriods('2027-05-31', '2027-01-11').thisQuarter, {
    startDate: '2026-12-01',
    endDate: '2027-02-28',
  });
});

test('compares March with the whole of February', () => {
  assert.deepEqual(
    getPreviousPeriod({ startDate: '2028-03-01', endDate: '2028-03-31' }),
    { startDate: '2028-02-01', endDate: '2028-02-29' },
  );
});

test('compares ten days with the ten days before', () => {
  assert.deepEqual(
    getPreviousPeriod({ startDate: '2027-03-05', endDate: '2027-03-14' }),
    { startDate: '2027-02-23', endDate: '2027-03-04' },
  );
});

test('accepts a period of exactly five years', () => {
  assert.equal(
    parseInput(periodSchema, { startDate: '2022-01-01', endDate: '2026-12-31' })
      .fieldErrors,
    undefined,
  );
});

test('rejects a period of more than five years', () => {
  assert.deepEqual(
    parseInput(periodSchema, { startDate: '2022-01-01', endDate: '2027-01-01' })
      .fieldErrors,
    { endDate: 'period_too_long' },
  );
});
