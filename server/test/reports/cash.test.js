import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { createSentInvoice, postPaidEvent } from '../support/invoices.js';
import {
  createTransaction,
  deleteTransaction,
  getCashFlow,
  putTransaction,
} from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('reports money in and out by month', async () => {
  const owner = await server.createOwner();
  await createTransaction(owner, { amount: '420', vatAmount: '20' });
  await postPaidEvent(server, await createSentInvoice(owner), '105.00');

  const { months } = await getCashFlow(owner, '2027-05-01', '2027-06-30');

  assert.deepEqual(months, [
    {
      month: '2027-05-01',
      totalIncome: '0.00',
      totalExpense: '420.00',
      netCashFlow: '-420.00',
    },
    {
      month: '2027-06-01',
      totalIncome: '105.00',
      totalExpense: '0.00',
      netCashFlow: '105.00',
    },
  ]);
});

test('counts only the days of a partial month that are in the period', async () => {
  const owner = await server.createOwner();
  await createTransaction(owner, { date: '2027-03-14', amount: '1' });
  await createTransaction(owner, { date: '2027-03-15', amount: '20' });
  await createTransaction(owner, { date: '2027-04-10', amount: '300' });
  await createTransaction(owner, { date: '2027-05-15', amount: '4000' });
  await createTransaction(owner, { date: '2027-05-16', amount: '50000' });

  const { totalExpense } = await getCashFlow(owner, '2027-03-15', '2027-05-15');

  assert.equal(totalExpense, '4320.00');
});

test('counts neither an edit nor a deletion as money in', async () => {
  const owner = await server.createOwner();
  await putTransaction(owner, await createTransaction(owner), {
    amount: '450',
  });
  await deleteTransaction(owner, await createTransaction(owner));

  const { totalIncome, totalExpense } = await getCashFlow(
    owner,
    '2027-05-01',
    '2027-05-31',
  );

  assert.deepEqual([totalIncome, totalExpense], ['0.00', '450.00']);
});

test('rejects a period of more than five years', async () => {
  const owner = await server.createOwner();

  const response = await owner.get(
    '/reports/cash-flow?startDate=1900-01-01&endDate=2099-12-31',
  );

  assert.deepEqual(response.body.fields, { endDate: 'period_too_long' });
});

test('groups unpaid invoices by days overdue', async () => {
  const owner = await server.createOwner();
  // 0, 1, 30, 31, 90 and 91 days before the current date.
  for (const dueDate of [
    '2027-06-01',
    '2027-05-31',
    '2027-05-02',
    '2027-05-01',
    '2027-03-03',
    '2027-03-02',
  ]) {
    await createSentInvoice(owner, { issueDate: '2027-03-01', dueDate });
  }

  const { groups } = await readBody(owner.get('/reports/invoice-aging'));

  assert.deepEqual(
    groups.map(group => group.amount),
    ['105.00', '210.00', '105.00', '105.00', '105.00'],
  );
});

test("lists an age group's invoices with their remaining balance", async () => {
  const owner = await server.createOwner();
  await createSentInvoice(owner);
  await postPaidEvent(
    server,
    await createSentInvoice(owner, {
      issueDate: '2027-05-01',
      dueDate: '2027-05-22',
    }),
    '5.00',
  );

  const { items } = await readBody(
    owner.get('/reports/unpaid-invoices?age=up_to_30'),
  );

  assert.deepEqual(
    items.map(invoice => [
      invoice.number,
      invoice.daysOverdue,
      invoice.balance,
    ]),
    [['INV-0002', 10, '100.00']],
  );
});

test('deducts VAT, customer credit and corporate tax from available cash', async () => {
  const owner = await server.createOwner();
  await postPaidEvent(
    server,
    await createSentInvoice(owner, { unitPrice: '4000000' }),
    '4200400.00',
  );

  assert.deepEqual(await readBody(owner.get('/reports/cash-position')), {
    cash: '4200400.00',
    vatOwed: '200000.00',
    customerCredit: '400.00',
    unpaidCorporateTax: '326250.00',
    availableCash: '3673750.00',
  });
});

test('does not count a VAT refund that is still due as available cash', async () => {
  const owner = await server.createOwner();
  await createTransaction(owner, { amount: '420', vatAmount: '20' });

  const { availableCash } = await readBody(owner.get('/reports/cash-position'));

  assert.equal(availableCash, '-420.00');
});
