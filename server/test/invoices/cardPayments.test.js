import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createSentInvoice,
  getInvoice,
  getPayPath,
  postPaidEvent,
} from '../support/invoices.js';
import { listTransactions } from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('creates an income transaction for a card payment', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);

  await postPaidEvent(server, invoice, '105.00');

  const [{ direction, amount, invoiceId }] = await listTransactions(owner);
  assert.deepEqual(
    { direction, amount, invoiceId },
    { direction: 'income', amount: '105.00', invoiceId: invoice.id },
  );
});

test('records one payment for seven deliveries of one event', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, { unitPrice: '800.00' });
  const deliverEvent = () => postPaidEvent(server, invoice, '420.00', 'ref-1');

  const responses = [
    await deliverEvent(),
    await deliverEvent(),
    ...(await Promise.all(Array.from({ length: 5 }, deliverEvent))),
  ];

  assert.deepEqual(
    responses.map(response => response.status),
    Array(7).fill(204),
  );
  const { status, amountPaid } = await getInvoice(owner, invoice);
  assert.deepEqual([status, amountPaid], ['partially_paid', '420.00']);
});

test('charges the current balance through the pay link', async () => {
  const invoice = await createSentInvoice(await server.createOwner());
  await postPaidEvent(server, invoice, '40.00');

  const response = await server.agent.post(getPayPath(invoice));

  assert.equal(
    new URL(response.headers.location).searchParams.get('amount'),
    '65.00',
  );
});
