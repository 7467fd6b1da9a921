import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listTaxPeriods } from '../../dev/taxActions.js';
import { createCustomer, createSentInvoice } from '../support/invoices.js';
import { createTransaction } from '../support/ledger.js';
import { createSale, markFiledElsewhere } from '../support/tax.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const MAY_QUERY = 'startDate=2027-05-01&endDate=2027-05-31';

async function getCsvLines(owner, path) {
  const response = await owner.get(`/exports/${path}`);
  assert.equal(response.status, 200, response.text);
  return response.text.replace('\uFEFF', '').split('\r\n').slice(0, -1);
}

test('starts with a byte order mark', async () => {
  const owner = await server.createOwner();

  assert.equal((await owner.get('/exports/transactions')).text[0], '\uFEFF');
});

test('escapes a formula and keeps a negative amount numeric', async () => {
  const owner = await server.createOwner();
  await createTransaction(owner, {
    description: '=1+1',
    counterparty: 'شركة المثال, "دبي"',
  });

  const lines = await getCsvLines(owner, 'transactions');

  assert.equal(
    lines[1],
    `2027-05-15,Rent,'=1+1,"شركة المثال, ""دبي""",-400.00,0.00,,Entered by hand,`,
  );
});

test("writes a customer's markup as literal text", async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner, { name: '<b>Smith & Sons</b>' });
  await createSentInvoice(owner, { customerId: customer.id });

  const lines = await getCsvLines(owner, 'invoices');

  assert.equal(
    lines[1],
    'INV-0001,<b>Smith & Sons</b>,2027-06-01,2027-07-01,Sent,100.00,5.00,105.00,0.00,0.00,0.00,105.00',
  );
});

test("writes headers in the user's language", async () => {
  const owner = await server.createOwner();
  await owner.root.patch('/me', { language: 'ar' });

  const [header] = await getCsvLines(owner, 'unpaid-invoices');

  assert.match(header, /^رقم الفاتورة,العميل,/);
});

test('exports every row of a ledger that spans several pages', async () => {
  const owner = await server.createOwner();
  await server.dependencies.pool.query(
    `INSERT INTO transactions (id, company_id, date, direction, category, amount)
     SELECT gen_random_uuid(), $1, '2027-05-15', 'expense', 'rent', generate_series(1, 2500)`,
    [owner.company.id],
  );

  assert.equal(new Set(await getCsvLines(owner, 'transactions')).size, 2501);
});

test('exports profit and loss beside the previous period', async () => {
  const owner = await server.createOwner();
  await createTransaction(owner, { date: '2027-04-15', amount: '300' });
  await createTransaction(owner);

  assert.deepEqual(await getCsvLines(owner, `profit-and-loss?${MAY_QUERY}`), [
    'Amounts in AED,2027-05-01 to 2027-05-31,2027-04-01 to 2027-04-30',
    'Revenue,0.00,0.00',
    'Cost of sales,0.00,0.00',
    'Salaries,0.00,0.00',
    'Rent,-400.00,-300.00',
    'Running costs,0.00,0.00',
    'Net profit,-400.00,-300.00',
    '',
    'Month,Revenue,Costs,Net profit',
    '2027-05,0.00,400.00,-400.00',
  ]);
});

for (const [path, expectedLine] of [
  ['balance-sheet?asOfDate=2027-05-31', 'Total assets,-400.00'],
  [`cash-flow?${MAY_QUERY}`, 'Net cash flow,-400.00,0.00'],
]) {
  test(`exports the total of ${path}`, async () => {
    const owner = await server.createOwner();
    await createTransaction(owner);

    assert.ok((await getCsvLines(owner, path)).includes(expectedLine));
  });
}

test('exports a filed VAT return from its snapshot', async () => {
  const owner = await server.createOwner();
  await createSale(owner, '2027-02-01', 1000);
  const [period] = await listTaxPeriods(owner, 'vat');
  await markFiledElsewhere(owner, period);
  await createSale(owner, '2027-02-02', 200);

  const lines = await getCsvLines(owner, `tax-returns/${period.id}`);

  assert.deepEqual(
    [lines[5], lines.at(-1)],
    [
      '1b,Standard-rated sales,1000.00,50.00',
      '14,"Payable, or refundable",,50.00',
    ],
  );
});

test('exports the steps of a corporate tax estimate', async () => {
  const owner = await server.createOwner();
  await createSale(owner, '2027-02-01', 6000000);
  const [, period] = await listTaxPeriods(owner, 'ct');

  const lines = await getCsvLines(owner, `tax-returns/${period.id}`);

  assert.deepEqual(lines.slice(-3, -1), [
    'Taxed at 9%,5625000.00',
    'Corporate tax,506250.00',
  ]);
});
