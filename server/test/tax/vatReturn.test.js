import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { getTaxSummary, listTaxPeriods } from '../../dev/taxActions.js';
import {
  buildLine,
  createDraft,
  createSentInvoice,
} from '../support/invoices.js';
import { createTransaction } from '../support/ledger.js';
import { createSale, listTaxEntries } from '../support/tax.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function getSecondQuarter(owner) {
  return getTaxSummary(owner, (await listTaxPeriods(owner, 'vat'))[1]);
}

test('splits one invoice over boxes 1b, 4 and 5', async () => {
  const owner = await server.createOwner();
  await createSentInvoice(owner, {
    lines: [
      buildLine({ unitPrice: '6000' }),
      buildLine({ unitPrice: '2500', vatRate: '0' }),
      buildLine({ unitPrice: '800', vatRate: 'exempt' }),
    ],
  });

  const { boxes } = await getSecondQuarter(owner);

  assert.deepEqual(
    [boxes['1b'], boxes[4].net, boxes[5].net],
    [{ net: '6000.00', vat: '300.00' }, '2500.00', '800.00'],
  );
});

test('puts rent and equipment in box 9, and salaries in no box', async () => {
  const owner = await server.createOwner();
  await createTransaction(owner, { amount: '5250', vatAmount: '250' });
  await createTransaction(owner, {
    category: 'asset',
    amount: '4200',
    vatAmount: '200',
  });
  await createTransaction(owner, { category: 'salaries', amount: '9000' });

  const { boxes } = await getSecondQuarter(owner);

  assert.deepEqual(boxes[11], { net: '9000.00', vat: '450.00' });
  assert.deepEqual(boxes[9], { net: '9000.00', vat: '450.00' });
});

test('reports reverse charge on both sides and recovers no VAT on entertainment', async () => {
  const owner = await server.createOwner();
  await createSale(owner, '2027-05-01', 400000);
  for (const fields of [
    {
      direction: 'income',
      category: 'revenue',
      amount: '100000',
      taxTreatment: 'zero_rated',
    },
    { amount: '3672', taxTreatment: 'reverse_charge' },
    { amount: '210000', vatAmount: '10000' },
    { amount: '1260', vatAmount: '60', taxTreatment: 'entertainment' },
  ]) {
    await createTransaction(owner, { category: 'other_expense', ...fields });
  }

  const { boxes } = await getSecondQuarter(owner);

  assert.deepEqual(
    ['1b', 3, 10, 9, 12, 13, 14].map(number => boxes[number].vat),
    [
      '20000.00',
      '183.60',
      '183.60',
      '10000.00',
      '20183.60',
      '10183.60',
      '10000.00',
    ],
  );
});

test('lists the entries behind a box', async () => {
  const owner = await server.createOwner();
  await createSale(owner, '2027-03-31', 500);
  await createSale(owner, '2027-04-01', 2000);
  await createSentInvoice(owner);

  const entries = await listTaxEntries(
    owner,
    await getSecondQuarter(owner),
    'sales_vat',
  );

  assert.deepEqual(
    entries.map(entry => entry.amount),
    ['5.00', '100.00'],
  );
});

test('reports VAT from before a moved registration date in the first return', async () => {
  const owner = await server.createOwner();
  await createSale(owner, '2027-01-10', 1000);
  await readBody(owner.patch('', { vatRegistrationDate: '2027-02-15' }));

  const [period] = await listTaxPeriods(owner, 'vat');

  assert.equal((await getTaxSummary(owner, period)).amountDue, '50.00');
  assert.equal((await listTaxEntries(owner, period, 'sales_vat')).length, 1);
});

test('warns of unmarked revenue, missing receipts, drafts and a late start', async () => {
  const owner = await server.createOwner();
  await createTransaction(owner, {
    direction: 'income',
    category: 'revenue',
    amount: '700',
  });
  await createTransaction(owner, { amount: '105', vatAmount: '5' });
  const draft = await createDraft(owner);

  assert.deepEqual((await getSecondQuarter(owner)).warnings, [
    { code: 'unmarked_sales', amount: '700.00' },
    { code: 'missing_receipts', count: 1 },
    { code: 'drafts', count: 1, invoiceId: draft.id },
    { code: 'incomplete_books' },
  ]);
});

test('lists the claims without a receipt', async () => {
  const owner = await server.createOwner();
  const transaction = await createTransaction(owner, {
    amount: '105',
    vatAmount: '5',
  });

  const entries = await listTaxEntries(
    owner,
    await getSecondQuarter(owner),
    'missing_receipts',
  );

  assert.deepEqual(
    entries.map(entry => entry.transactionId),
    [transaction.id],
  );
});

test('warns of entries that were posted before a backdated registration', async () => {
  const owner = await server.createOwner({ vatRegistered: false });
  await createSentInvoice(owner, { vatRate: 'none' });
  await createTransaction(owner, { amount: '105', vatAmount: '5' });
  await readBody(
    owner.patch('', { vatRegistered: true, vatRegistrationDate: '2027-01-01' }),
  );

  assert.deepEqual((await getSecondQuarter(owner)).warnings, [
    { code: 'unregistered_sales', amount: '100.00' },
    { code: 'unrecovered_vat', amount: '105.00' },
    { code: 'incomplete_books' },
  ]);
});

test('counts 12 months of taxable sales and reverse-charge purchases toward the threshold', async () => {
  const owner = await server.createOwner({ vatRegistered: false });
  const revenue = { direction: 'income', category: 'revenue' };
  await createTransaction(owner, {
    ...revenue,
    date: '2026-06-01',
    amount: '900000',
  });
  await createTransaction(owner, {
    ...revenue,
    date: '2026-06-02',
    amount: '375000',
  });
  await createTransaction(owner, {
    ...revenue,
    amount: '50000',
    taxTreatment: 'exempt',
  });
  await createTransaction(owner, {
    amount: '1',
    taxTreatment: 'reverse_charge',
  });

  const { turnover, requirement } = await readBody(owner.get('/vat-threshold'));

  assert.deepEqual([turnover, requirement], ['375001.00', 'mandatory']);
});

test('lists the entries of the turnover as positive amounts', async () => {
  const owner = await server.createOwner({ vatRegistered: false });
  await createSentInvoice(owner, { vatRate: 'none' });
  await createTransaction(owner, {
    amount: '30',
    taxTreatment: 'reverse_charge',
  });
  await createTransaction(owner);

  const { items } = await readBody(owner.get('/vat-threshold/entries'));

  assert.deepEqual(
    items.map(entry => entry.amount),
    ['100.00', '30.00'],
  );
});
