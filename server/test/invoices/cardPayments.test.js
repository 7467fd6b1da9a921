import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createSentInvoice,
  getInvoice,
  getPayPath,
  postPaidEvent,
  voidInvoice,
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

async function listOwnerEmailSubjects(owner) {
  await server.runJobs();
  return server.listEmails(owner.user.email).map(email => email.subject);
}

for (const [amount, expectedSubject] of [
  ['105.00', 'Falcon Events paid AED 105.00'],
  ['130.00', 'INV-0001 was overpaid by AED 25.00'],
]) {
  test(`notifies the owner of a card payment of ${amount} on a balance of 105.00`, async () => {
    const owner = await server.createOwner();

    await postPaidEvent(server, await createSentInvoice(owner), amount);

    assert.deepEqual(await listOwnerEmailSubjects(owner), [expectedSubject]);
  });
}

test('notifies the owner of card money after a void', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await voidInvoice(owner, invoice);

  await postPaidEvent(server, invoice, '105.00');

  assert.deepEqual(await listOwnerEmailSubjects(owner), [
    'Void invoice INV-0001 was paid',
  ]);
});
