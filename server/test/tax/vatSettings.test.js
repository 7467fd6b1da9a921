import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { getTaxSummary, listTaxPeriods } from '../../dev/taxActions.js';
import {
  createTransaction,
  getAccountBalances,
  putTransaction,
} from '../support/ledger.js';
import {
  createSale,
  createTaxYear,
  listAmountsDue,
  listTaxEntries,
  markFiledElsewhere,
} from '../support/tax.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const deregister = owner => readBody(owner.patch('', { vatRegistered: false }));

const register = (owner, vatRegistrationDate) =>
  readBody(owner.patch('', { vatRegistered: true, vatRegistrationDate }));

async function listPeriodDates(owner) {
  return (await listTaxPeriods(owner, 'vat')).map(({ start, end }) => [
    start,
    end,
  ]);
}

/** The company deregisters on the last day of its first quarter, and then files it. */
async function createDeregisteredOwner() {
  server.setDate('2027-03-31');
  const owner = await server.createOwner();
  await createSale(owner, '2027-02-01', 1000);
  await deregister(owner);
  server.setDate('2027-10-15');
  const [period] = await listTaxPeriods(owner, 'vat');
  await markFiledElsewhere(owner, period);
  return { owner, period };
}

test('reports reverse charge on a purchase that was posted before a backdated registration', async () => {
  const owner = await server.createOwner({ vatRegistered: false });
  for (const date of ['2027-05-14', '2027-05-15']) {
    await createTransaction(owner, {
      date,
      amount: '3672',
      taxTreatment: 'reverse_charge',
    });
  }

  await register(owner, '2027-05-15');

  const [period] = await listTaxPeriods(owner, 'vat');
  const { boxes } = await getTaxSummary(owner, period);
  assert.deepEqual(boxes[3], { net: '3672.00', vat: '183.60' });
});

test('keeps the unfiled returns of a company that deregisters', async () => {
  const owner = await server.createOwner();
  await createSale(owner, '2027-05-01', 1000);

  await deregister(owner);

  assert.deepEqual(await listAmountsDue(owner), ['0.00', '50.00']);
});

test('adds no period after a deregistration', async () => {
  const { owner } = await createDeregisteredOwner();

  assert.deepEqual(await listPeriodDates(owner), [
    ['2027-01-01', '2027-03-31'],
  ]);
});

test('removes the periods of a registration that was never used', async () => {
  const owner = await server.createOwner();

  await deregister(owner);

  assert.deepEqual(await listPeriodDates(owner), []);
});

test('keeps claimed VAT when an expense is edited after a deregistration', async () => {
  const owner = await server.createOwner();
  const expense = await createTransaction(owner, {
    amount: '5250',
    vatAmount: '250',
  });
  await deregister(owner);

  await readBody(putTransaction(owner, expense, { description: 'May rent' }));

  assert.equal((await getAccountBalances(owner, '2027-06-01')).vat, '250.00');
});

test('accepts an edit of a sale with VAT after a deregistration', async () => {
  const owner = await server.createOwner();
  const sale = await createSale(owner, '2027-05-01', 1000);
  await deregister(owner);

  const response = await putTransaction(owner, sale, {
    description: 'Workshop',
  });

  assert.equal(response.status, 200);
});

test('requires a disclosure of any late entry when no return is left', async () => {
  const { owner, period } = await createDeregisteredOwner();

  await createTransaction(owner, {
    date: '2027-03-01',
    direction: 'income',
    category: 'revenue',
    amount: '700',
    taxTreatment: 'zero_rated',
  });

  assert.equal((await getTaxSummary(owner, period)).requiresDisclosure, true);
});

test('has no period between a deregistration and the next registration', async () => {
  const { owner } = await createDeregisteredOwner();

  await register(owner, '2027-08-15');

  assert.deepEqual(await listPeriodDates(owner), [
    ['2027-01-01', '2027-03-31'],
    ['2027-08-15', '2027-10-31'],
  ]);
});

test('reports VAT from before a registration date that moved past a filed quarter', async () => {
  const { owner, quarters } = await createTaxYear(server);
  await markFiledElsewhere(owner, quarters[0]);
  await createSale(owner, '2027-05-01', 1000);
  await createSale(owner, '2027-08-14', 200);

  await register(owner, '2027-08-15');

  const [, period] = await listTaxPeriods(owner, 'vat');
  const entries = await listTaxEntries(owner, period, 'sales_vat');
  assert.deepEqual(await listAmountsDue(owner), ['0.00', '60.00']);
  assert.deepEqual(
    entries.map(entry => entry.amount),
    ['10.00', '50.00'],
  );
});

test('refuses a registration date before the first filed period', async () => {
  const { owner, quarters } = await createTaxYear(server);
  await markFiledElsewhere(owner, quarters[0]);

  const response = await owner.patch('', { vatRegistrationDate: '2026-10-01' });

  assert.deepEqual(response.body.fields, {
    vatRegistrationDate: 'before_filed_vat_period',
  });
});
