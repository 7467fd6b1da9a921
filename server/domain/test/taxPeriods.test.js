import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  generateTaxPeriods,
  getCorporateTaxRegistrationDueDate,
} from '../src/taxPeriods.js';

function listPeriods(taxType, companyFields, lastFixedEnd) {
  const company = {
    status: 'licensed',
    createdAt: '2027-06-01T06:00:00Z',
    financialYearEnd: '2000-12-31',
    vatRegistered: true,
    vatRegistrationDate: '2027-01-15',
    ...companyFields,
  };
  return generateTaxPeriods(company, taxType, '2027-06-01', lastFixedEnd).map(
    ({ start, end, dueDate }) => [start, end, dueDate],
  );
}

test('ends the first VAT period with the third calendar month', () => {
  assert.deepEqual(listPeriods('vat'), [
    ['2027-01-15', '2027-03-31', '2027-04-28'],
    ['2027-04-01', '2027-06-30', '2027-07-28'],
  ]);
});

test('follows the VAT period end that was entered', () => {
  assert.deepEqual(listPeriods('vat', { vatPeriodEnd: '2027-08-31' }), [
    ['2027-01-15', '2027-02-28', '2027-03-28'],
    ['2027-03-01', '2027-05-31', '2027-06-28'],
    ['2027-06-01', '2027-08-31', '2027-09-28'],
  ]);
});

test("keeps a new registrant's first VAT period of four months whole", () => {
  assert.deepEqual(
    listPeriods('vat', {
      vatRegistrationDate: '2027-06-01',
      vatPeriodEnd: '2027-09-30',
    }),
    [['2027-06-01', '2027-09-30', '2027-10-28']],
  );
});

test('continues without a gap after the last fixed period', () => {
  const [period] = listPeriods(
    'vat',
    { vatPeriodEnd: '2027-08-31' },
    '2027-03-31',
  );

  assert.deepEqual(period, ['2027-04-01', '2027-05-31', '2027-06-28']);
});

test('gives an unregistered company no VAT period', () => {
  assert.deepEqual(listPeriods('vat', { vatRegistered: false }), []);
});

test('gives a company in formation no corporate tax period', () => {
  assert.deepEqual(listPeriods('ct', { status: 'in_formation' }), []);
});

for (const [licenceIssueDate, expectedPeriod] of [
  ['2023-06-05', ['2023-06-05', '2023-12-31', '2024-09-30']],
  ['2023-08-16', ['2023-08-16', '2024-12-31', '2025-09-30']],
  ['2026-07-01', ['2026-07-01', '2026-12-31', '2027-09-30']],
  ['2015-03-10', ['2024-01-01', '2024-12-31', '2025-09-30']],
  [null, ['2026-01-01', '2026-12-31', '2027-09-30']],
]) {
  test(`ends the first corporate tax period on ${expectedPeriod[1]} for incorporation date ${licenceIssueDate}`, () => {
    assert.deepEqual(
      listPeriods('ct', { licenceIssueDate })[0],
      expectedPeriod,
    );
  });
}

test('requires corporate tax registration three months after incorporation', () => {
  assert.equal(getCorporateTaxRegistrationDueDate('2024-06-16'), '2024-09-16');
});
