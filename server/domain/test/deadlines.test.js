import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRenewalDue, selectHomeDeadlines } from '../src/deadlines.js';

test('keeps the next tax return and the licence among nearer deadlines', () => {
  const deadlines = [
    'visa',
    'emirates_id',
    'visa',
    'ct_return',
    'vat_return',
    'licence',
  ].map(kind => ({ kind }));

  assert.deepEqual(
    selectHomeDeadlines(deadlines).map(({ kind }) => kind),
    ['visa', 'ct_return', 'licence'],
  );
});

test('keeps the corporate tax registration on Home behind a nearer deadline', () => {
  const deadlines = ['visa', 'ct_registration', 'licence', 'ct_return'].map(
    kind => ({ kind }),
  );

  assert.deepEqual(
    selectHomeDeadlines(deadlines).map(({ kind }) => kind),
    ['visa', 'ct_registration', 'licence', 'ct_return'],
  );
});

test('prompts for renewal from 60 days before expiry, and after it', () => {
  const results = ['2027-08-01', '2027-07-31', '2027-01-01'].map(dueDate =>
    isRenewalDue({ dueDate }, '2027-06-01'),
  );

  assert.deepEqual(results, [false, true, true]);
});
