import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPresetPeriods } from '@marsa/domain/periods';
import { createSentInvoice, voidInvoice } from '../support/invoices.js';
import {
  createTransaction,
  getAccountBalances,
  getProfitAndLoss,
  postTransaction,
} from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('reports a net profit of 600 for revenue of 1,000 and rent of 400', async () => {
  const owner = await server.createOwner();
  await createTransaction(owner, {
    direction: 'income',
    category: 'revenue',
    amount: '1000.00',
  });
  await createTransaction(owner, { category: 'rent', amount: '400.00' });

  assert.equal(
    (await getProfitAndLoss(owner, '2027-05-01', '2027-05-31')).netProfit,
    '600.00',
  );
});

test('counts only the days inside a range that starts and ends in mid-month', async () => {
  const owner = await server.createOwner();
  const amountsByDate = {
    '2027-02-09': '1',
    '2027-02-10': '10',
    '2027-03-15': '100',
    '2027-04-20': '1000',
    '2027-04-21': '10000',
  };
  for (const [date, amount] of Object.entries(amountsByDate)) {
    await createTransaction(owner, { date, amount });
  }

  const { months } = await getProfitAndLoss(owner, '2027-02-10', '2027-04-20');

  assert.deepEqual(
    months.map(month => month.totalCosts),
    ['10.00', '100.00', '1000.00'],
  );
});

test('keeps recoverable VAT out of the cost', async () => {
  const owner = await server.createOwner();

  await createTransaction(owner, { amount: '5250.00', vatAmount: '250.00' });

  assert.deepEqual(await getAccountBalances(owner, '2027-05-31'), {
    cash: '-5250.00',
    vat: '250.00',
    retained_profit: '-5000.00',
  });
});

test("counts an unregistered company's VAT as cost", async () => {
  const owner = await server.createOwner({ vatRegistered: false });

  await createTransaction(owner, { amount: '5250.00', vatAmount: '250.00' });

  assert.equal(
    (await getProfitAndLoss(owner, '2027-05-01', '2027-05-31')).totalCosts,
    '5250.00',
  );
});

test('rejects VAT on a sale of an unregistered company', async () => {
  const owner = await server.createOwner({ vatRegistered: false });

  const response = await postTransaction(owner, {
    direction: 'income',
    category: 'revenue',
    vatAmount: '5.00',
  });

  assert.deepEqual(response.body.fields, {
    vatAmount: 'vat_charged_unregistered',
  });
});

test('ends a financial year on 31 May', async () => {
  const owner = await server.createOwner({ financialYearEnd: '2027-05-31' });
  const sale = { direction: 'income', category: 'revenue' };
  await createTransaction(owner, {
    ...sale,
    date: '2027-05-31',
    amount: '700',
  });
  await createTransaction(owner, {
    ...sale,
    date: '2027-06-01',
    amount: '900',
  });
  const { lastYear } = getPresetPeriods(
    owner.company.financialYearEnd,
    '2027-06-01',
  );

  const report = await getProfitAndLoss(
    owner,
    lastYear.startDate,
    lastYear.endDate,
  );

  assert.equal(report.revenue, '700.00');
});

test('keeps a voided invoice in receivables until the day of the void', async () => {
  const owner = await server.createOwner();
  server.setDate('2027-02-03');
  const invoice = await createSentInvoice(owner, {
    issueDate: '2027-02-03',
    unitPrice: '2000',
  });
  server.setDate('2027-02-09');

  await voidInvoice(owner, invoice, {});

  const openBalances = {
    receivables: '2100.00',
    vat: '100.00',
    retained_profit: '2000.00',
  };
  const dates = ['2027-02-02', '2027-02-03', '2027-02-08', '2027-02-09'];
  assert.deepEqual(
    await Promise.all(dates.map(date => getAccountBalances(owner, date))),
    [{}, openBalances, openBalances, {}],
  );
});
