import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { listTaxPeriods } from '../../dev/taxActions.js';
import {
  createTransaction,
  getAccountBalances,
  listTransactions,
} from '../support/ledger.js';
import {
  createSale,
  markFiledElsewhere,
  postTaxPayment,
} from '../support/tax.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** The first quarter is filed with 50.00 to pay, less the VAT of `expense`. */
async function createFiledQuarter(expense) {
  const owner = await server.createOwner();
  await createSale(owner, '2027-02-01', 1000);
  if (expense) {
    await createTransaction(owner, { date: '2027-02-01', ...expense });
  }
  const [period] = await listTaxPeriods(owner, 'vat');
  await markFiledElsewhere(owner, period);
  return { owner, period };
}

test('clears the VAT liability with a payment', async () => {
  const { owner, period } = await createFiledQuarter();

  await readBody(postTaxPayment(owner, period, { amount: '50' }));

  assert.deepEqual(await getAccountBalances(owner, '2027-06-01'), {
    cash: '1000.00',
    retained_profit: '1000.00',
  });
});

test('records a refund as income of the period', async () => {
  const { owner, period } = await createFiledQuarter({
    amount: '5250',
    vatAmount: '250',
  });

  await readBody(postTaxPayment(owner, period, { amount: '200' }));

  const [{ source, direction, taxPeriodId }] = await listTransactions(owner);
  assert.deepEqual(
    [source, direction, taxPeriodId],
    ['tax_payment', 'income', period.id],
  );
});

test('records a repeated payment once', async () => {
  const { owner, period } = await createFiledQuarter();
  const payment = { id: randomUUID(), amount: '20' };
  await readBody(postTaxPayment(owner, period, payment));

  assert.equal(
    (await readBody(postTaxPayment(owner, period, payment))).outstandingAmount,
    '30.00',
  );
});

test('rejects a payment above the outstanding amount', async () => {
  const { owner, period } = await createFiledQuarter();

  const response = await postTaxPayment(owner, period, { amount: '50.01' });

  assert.deepEqual(response.body.fields, {
    amount: 'tax_payment_exceeds_balance',
  });
});

test('rejects a payment for an open period', async () => {
  const owner = await server.createOwner();
  const [period] = await listTaxPeriods(owner, 'vat');

  assert.equal(
    (await postTaxPayment(owner, period, { amount: '1' })).body.code,
    'tax_period_not_filed',
  );
});

test('restores the liability when a payment is deleted', async () => {
  const { owner, period } = await createFiledQuarter();
  const { payments } = await readBody(
    postTaxPayment(owner, period, { amount: '50' }),
  );

  await readBody(
    owner.delete(`/tax-periods/${period.id}/payments/${payments[0].id}`),
  );

  assert.equal((await getAccountBalances(owner, '2027-06-01')).vat, '50.00');
});

test('reopens a period that was marked as filed elsewhere', async () => {
  const { owner, period } = await createFiledQuarter();

  const { status, amountDue } = await readBody(
    owner.delete(`/tax-periods/${period.id}/filed-elsewhere`),
  );

  assert.deepEqual([status, amountDue], ['open', '50.00']);
});

test('keeps a period with a payment filed', async () => {
  const { owner, period } = await createFiledQuarter();
  await readBody(postTaxPayment(owner, period, { amount: '50' }));

  assert.equal(
    (await owner.delete(`/tax-periods/${period.id}/filed-elsewhere`)).body.code,
    'tax_period_has_payments',
  );
});

test('marks a period that has not ended as filed elsewhere', async () => {
  const owner = await server.createOwner();
  const [, currentQuarter] = await listTaxPeriods(owner, 'vat');

  const response = await owner.put(
    `/tax-periods/${currentQuarter.id}/filed-elsewhere`,
  );

  assert.equal(response.body.status, 'filed');
});
