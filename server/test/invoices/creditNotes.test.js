import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildLine,
  createCreditNote,
  createPayment,
  createSentInvoice,
  getInvoice,
  issueCreditNote,
  listInvoiceHistory,
  recordRefund,
} from '../support/invoices.js';
import { getAccountBalances, listTransactions } from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createOverpaidInvoice(owner) {
  const invoice = await createSentInvoice(owner);
  await createPayment(owner, invoice, { amount: '105.00' });
  await createCreditNote(owner, invoice, { lineNet: '20.00' });
  return invoice;
}

test('credits exactly the invoiced VAT over three credit notes', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, {
    lines: [buildLine({ qty: '3', unitPrice: '10.10' })],
  });
  const creditUnit = () =>
    createCreditNote(owner, invoice, { lineNet: '10.10' });

  const creditNotes = [
    await creditUnit(),
    await creditUnit(),
    await creditUnit(),
  ];

  assert.deepEqual(
    creditNotes.map(note => note.vatTotal),
    ['0.51', '0.50', '0.51'],
  );
});

test('numbers a second credit note and states the value before it', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await createCreditNote(owner, invoice, { lineNet: '20.00' });

  const { number, totalBefore } = await createCreditNote(owner, invoice);

  assert.deepEqual([number, totalBefore], ['CN-0002', '84.00']);
});

test('stays paid after the due date when payment and credit settle the invoice', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, {
    unitPrice: '1000.00',
    dueDate: '2027-06-05',
  });
  await createPayment(owner, invoice, { amount: '400.00' });
  await createCreditNote(owner, invoice, { lineNet: '619.05' });

  server.setDate('2027-06-06');

  const { status, amountCredited, balance } = await getInvoice(owner, invoice);
  assert.deepEqual(
    [status, amountCredited, balance],
    ['paid', '650.00', '0.00'],
  );
});

test('sends no reminder for an invoice that payment and credit settled', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, {
    issueDate: '2027-04-01',
    dueDate: '2027-05-01',
  });
  await createPayment(owner, invoice, { amount: '84.00' });
  await createCreditNote(owner, invoice, { lineNet: '20.00' });

  const response = await owner.post(`/invoices/${invoice.id}/emails`, {
    id: randomUUID(),
    kind: 'reminder',
  });

  assert.equal(response.body.code, 'reminder_not_overdue');
});

test('shows a fully credited invoice without a payment as void', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);

  await createCreditNote(owner, invoice, { lineNet: '100.00' });

  assert.equal((await getInvoice(owner, invoice)).status, 'void');
});

test("rejects a credit above the line's remaining net", async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await createCreditNote(owner, invoice, { lineNet: '20.00' });

  const response = await issueCreditNote(owner, invoice, { lineNet: '80.01' });

  assert.deepEqual(response.body.fields, {
    'lines[0].lineNet': 'credit_exceeds_line',
  });
});

test('rejects a credit note that lists a line twice', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  const line = { invoiceLineId: invoice.lines[0].id, lineNet: '60.00' };

  const response = await issueCreditNote(owner, invoice, {
    lines: [line, line],
  });

  assert.deepEqual(response.body.fields, { lines: 'invalid' });
});

test('rejects a line of another invoice', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  const { lines } = await createSentInvoice(await server.createOwner());

  const response = await issueCreditNote(owner, { ...invoice, lines });

  assert.deepEqual(response.body.fields, {
    'lines[0].invoiceLineId': 'invalid',
  });
});

test('issues one credit note for a repeated request', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  const id = randomUUID();

  await createCreditNote(owner, invoice, { id });
  await createCreditNote(owner, invoice, { id });

  assert.equal((await getInvoice(owner, invoice)).amountCredited, '21.00');
});

test('pays a refund out of cash and customer credit', async () => {
  const owner = await server.createOwner();
  const invoice = await createOverpaidInvoice(owner);

  await recordRefund(owner, invoice, { amount: '21.00' });

  const balances = await getAccountBalances(owner, '2027-06-01');
  const [{ direction, amount }] = await listTransactions(owner);
  assert.deepEqual(
    [balances.cash, balances.customer_credit],
    ['84.00', undefined],
  );
  assert.deepEqual([direction, amount], ['expense', '21.00']);
});

test('rejects a refund above the customer credit', async () => {
  const owner = await server.createOwner();
  const invoice = await createOverpaidInvoice(owner);

  const response = await recordRefund(owner, invoice, { amount: '21.01' });

  assert.deepEqual(response.body.fields, { amount: 'refund_exceeds_credit' });
});

test('lists the events of an invoice in order', async () => {
  const owner = await server.createOwner();
  const invoice = await createOverpaidInvoice(owner);
  await recordRefund(owner, invoice, { amount: '21.00' });

  const events = await listInvoiceHistory(owner, invoice);

  assert.deepEqual(
    events.map(({ type, amount }) => [type, amount]),
    [
      ['sent', '105.00'],
      ['payment', '105.00'],
      ['credit_note', '21.00'],
      ['refund', '21.00'],
    ],
  );
});
