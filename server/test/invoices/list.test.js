import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  buildLine,
  createCustomer,
  createDraft,
  createSentInvoice,
  postPaidEvent,
} from '../support/invoices.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createOwnerWithTwoInvoices() {
  const owner = await server.createOwner();
  for (const name of ['Dune Coffee', 'Harbour Clinics']) {
    const customer = await createCustomer(owner, { name });
    await createSentInvoice(owner, { customerId: customer.id });
  }
  return owner;
}

async function listNumbers(owner, query) {
  const { items } = await readBody(owner.get('/invoices').query(query));
  return items.map(invoice => invoice.number);
}

for (const [search, expectedNumbers] of [
  ['dune', ['INV-0001']],
  ['INV-0002', ['INV-0002']],
  ['inv 2', ['INV-0002']],
  ['٠٠٠٢', ['INV-0002']],
  ['%', []],
]) {
  test(`searches invoices for "${search}"`, async () => {
    const owner = await createOwnerWithTwoInvoices();

    assert.deepEqual(await listNumbers(owner, { search }), expectedNumbers);
  });
}

test("lists one customer's invoices", async () => {
  const owner = await createOwnerWithTwoInvoices();
  const { customerId } = await createSentInvoice(owner);

  assert.deepEqual(await listNumbers(owner, { customerId }), ['INV-0003']);
});

test("sums a customer's sent invoices and leaves out drafts", async () => {
  const owner = await server.createOwner();
  const { customerId } = await createDraft(owner);
  await createSentInvoice(owner, {
    customerId,
    issueDate: '2027-04-01',
    dueDate: '2027-05-01',
  });
  await postPaidEvent(
    server,
    await createSentInvoice(owner, { customerId }),
    '110.00',
  );

  const balance = await readBody(owner.get(`/customers/${customerId}/balance`));

  assert.deepEqual(balance, {
    unpaidTotal: '105.00',
    overdueTotal: '105.00',
    creditTotal: '5.00',
    invoicedTotal: '210.00',
  });
});

test('suggests each earlier line once, with its latest price', async () => {
  const owner = await server.createOwner();
  await createDraft(owner, { lines: [buildLine({ unitPrice: '100.00' })] });
  await createDraft(owner, { lines: [buildLine({ unitPrice: '120.00' })] });

  const { items } = await readBody(owner.get('/line-suggestions'));

  assert.deepEqual(items, [
    { description: 'Brand workshop', unitPrice: '120.00', vatRate: '5' },
  ]);
});
