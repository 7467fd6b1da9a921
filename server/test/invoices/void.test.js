import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCreditNote,
  createPayment,
  createSentInvoice,
  getInvoice,
  listInvoiceHistory,
  postPaidEvent,
  reversePayment,
  voidInvoice,
} from '../support/invoices.js';
import { getAccountBalances } from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listCreditedAmounts(owner, invoice) {
  const events = await listInvoiceHistory(owner, invoice);
  return events
    .filter(event => event.type === 'credit_note')
    .map(event => event.amount);
}

test('reverses the receivable on the day of the void', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, {
    issueDate: '2027-05-03',
    unitPrice: '2000.00',
  });

  await voidInvoice(owner, invoice);

  assert.equal(
    (await getAccountBalances(owner, '2027-05-31')).receivables,
    '2100.00',
  );
  assert.deepEqual(await getAccountBalances(owner, '2027-06-01'), {});
});

test('issues one credit note for what remains of a tax invoice', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await createCreditNote(owner, invoice, { lineNet: '20.00' });

  await voidInvoice(owner, invoice);
  await voidInvoice(owner, invoice);

  assert.deepEqual(await listCreditedAmounts(owner, invoice), [
    '21.00',
    '84.00',
  ]);
});

test('voids a plain invoice without a credit note', async () => {
  const owner = await server.createOwner({
    vatRegistered: false,
    vatRegistrationDate: null,
    trn: null,
  });
  const invoice = await createSentInvoice(owner, { vatRate: 'none' });

  const { body } = await voidInvoice(owner, invoice);

  assert.deepEqual([body.status, body.balance], ['void', '0.00']);
  assert.deepEqual(await listCreditedAmounts(owner, invoice), []);
});

test('rejects a void after a payment, even a reversed one', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await reversePayment(owner, await createPayment(owner, invoice));

  const response = await voidInvoice(owner, invoice);

  assert.deepEqual(
    [response.status, response.body.code],
    [422, 'invoice_not_voidable'],
  );
});

test('keeps card money that arrives after a void as customer credit', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await voidInvoice(owner, invoice);

  await postPaidEvent(server, invoice, '105.00');

  assert.equal((await getInvoice(owner, invoice)).status, 'void');
  assert.deepEqual(await getAccountBalances(owner, '2027-06-01'), {
    cash: '105.00',
    customer_credit: '105.00',
  });
});
