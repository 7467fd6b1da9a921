import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  getTaxSummary,
  listTaxPeriods,
  requestFiling,
} from '../../dev/taxActions.js';
import { getUnpaidCorporateTax } from '../../src/tax/corporateTax.js';
import { createTransaction } from '../support/ledger.js';
import {
  listTaxEntries,
  markFiledElsewhere,
  postTaxPayment,
} from '../support/tax.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const createRevenue = (owner, date, amount) =>
  createTransaction(owner, {
    date,
    amount,
    direction: 'income',
    category: 'revenue',
  });

async function getEstimate(owner, periodIndex) {
  const periods = await listTaxPeriods(owner, 'ct');
  return (await getTaxSummary(owner, periods[periodIndex])).corporateTax;
}

test('follows a financial year that ends on 31 May', async () => {
  const owner = await server.createOwner({ financialYearEnd: '2027-05-31' });
  await createRevenue(owner, '2027-05-31', '700');
  await createRevenue(owner, '2027-06-01', '900');

  const { end, dueDate, corporateTax } = await getTaxSummary(
    owner,
    (await listTaxPeriods(owner, 'ct'))[0],
  );

  assert.deepEqual(
    [end, dueDate, corporateTax.revenue],
    ['2027-05-31', '2028-02-29', '700.00'],
  );
});

test('adds back half of entertainment and all fines', async () => {
  const owner = await server.createOwner();
  await createTransaction(owner, {
    amount: '1260',
    vatAmount: '60',
    taxTreatment: 'entertainment',
  });
  await createTransaction(owner, {
    amount: '500',
    taxTreatment: 'fine_or_donation',
  });

  const { entertainmentAddBack, finesAddBack } = await getEstimate(owner, 1);

  assert.deepEqual([entertainmentAddBack, finesAddBack], ['630.00', '500.00']);
});

test('refuses relief after a year above the limit in the books', async () => {
  const owner = await server.createOwner();
  await createRevenue(owner, '2026-05-01', '4300000');
  await createRevenue(owner, '2027-05-01', '1900000');

  assert.equal(
    (await getEstimate(owner, 1)).reliefStatus,
    'earlier_revenue_above_limit',
  );
});

test('carries the unused part of entered losses into the next year', async () => {
  const owner = await server.createOwner();
  await createRevenue(owner, '2026-05-01', '5000000');
  const [period] = await listTaxPeriods(owner, 'ct');

  await readBody(
    owner.put(`/tax-periods/${period.id}/inputs`, {
      lossesBroughtForward: '6,000,000',
    }),
  );

  assert.equal(
    (await getEstimate(owner, 1)).lossesBroughtForward,
    '2250000.00',
  );
});

test('stores the estimate in a corporate tax return case', async () => {
  const owner = await server.createOwner();
  await createRevenue(owner, '2026-05-01', '6000000');

  const { formData } = await requestFiling(
    owner,
    (await listTaxPeriods(owner, 'ct'))[0],
  );

  assert.equal(formData.snapshot.amountDue, '506250.00');
});

test('takes a payment off the unpaid corporate tax', async () => {
  const owner = await server.createOwner();
  await createRevenue(owner, '2026-05-01', '6000000');
  const [period] = await listTaxPeriods(owner, 'ct');
  await markFiledElsewhere(owner, period);
  await readBody(postTaxPayment(owner, period, { amount: '500000' }));

  assert.equal(
    await getUnpaidCorporateTax(
      server.dependencies.pool,
      owner.company,
      '2027-06-01',
    ),
    '6250.00',
  );
});

test('creates each period once for concurrent first reads', async () => {
  const owner = await server.createOwner();

  const [first, second] = await Promise.all([
    listTaxPeriods(owner, 'ct'),
    listTaxPeriods(owner, 'ct'),
  ]);

  assert.deepEqual(first, second);
});

test("keeps the owner's inputs when the year end moves", async () => {
  const owner = await server.createOwner();
  const [period] = await listTaxPeriods(owner, 'ct');
  await readBody(
    owner.put(`/tax-periods/${period.id}/inputs`, {
      lossesBroughtForward: '25000',
      hasEarlierRevenueAboveLimit: true,
    }),
  );

  await readBody(owner.patch('', { financialYearEnd: '2000-03-31' }));

  const { lossesBroughtForward, reliefStatus } = await getEstimate(owner, 0);
  assert.deepEqual(
    [lossesBroughtForward, reliefStatus],
    ['25000.00', 'earlier_revenue_above_limit'],
  );
});

test('continues from the filed year when the year end moves', async () => {
  const owner = await server.createOwner();
  await markFiledElsewhere(owner, (await listTaxPeriods(owner, 'ct'))[0]);

  await readBody(owner.patch('', { financialYearEnd: '2000-03-31' }));

  assert.deepEqual(
    (await listTaxPeriods(owner, 'ct')).map(({ start, end }) => [start, end]),
    [
      ['2026-01-01', '2026-12-31'],
      ['2027-01-01', '2028-03-31'],
    ],
  );
});

/** The year is filed with revenue of 6,000,000, and then gets 100,000 more. */
async function createChangedYear() {
  const owner = await server.createOwner();
  await createRevenue(owner, '2026-05-01', '6000000');
  const [period] = await listTaxPeriods(owner, 'ct');
  await markFiledElsewhere(owner, period);
  await createRevenue(owner, '2026-06-01', '100000');
  return { owner, period };
}

test("lists only the entries of a filed year's snapshot", async () => {
  const { owner, period } = await createChangedYear();

  const entries = await listTaxEntries(owner, period, 'revenue');

  assert.deepEqual(
    entries.map(entry => entry.amount),
    ['6000000.00'],
  );
});

test('reports the tax that changed books give for a filed year', async () => {
  const { owner, period } = await createChangedYear();

  const { amountDue, revisedTax } = await getTaxSummary(owner, period);

  assert.deepEqual([amountDue, revisedTax], ['506250.00', '515250.00']);
});
