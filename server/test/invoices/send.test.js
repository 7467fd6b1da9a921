import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createDraft,
  createSentInvoice,
  getInvoice,
  sendInvoice,
} from '../support/invoices.js';
import { getAccountBalances } from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { paymentGateway } = server.dependencies;

async function sendWithFailingGateway(owner, draft) {
  paymentGateway.failsToCreateLinks = true;
  await sendInvoice(owner, draft);
  paymentGateway.failsToCreateLinks = false;
}

test('numbers 20 concurrent sends INV-0001 to INV-0020', async () => {
  const owner = await server.createOwner();
  const drafts = await Promise.all(
    Array.from({ length: 20 }, () => createDraft(owner)),
  );

  const responses = await Promise.all(
    drafts.map(draft => sendInvoice(owner, draft)),
  );

  const expectedNumbers = drafts.map(
    (_draft, index) => `INV-${String(index + 1).padStart(4, '0')}`,
  );
  assert.deepEqual(
    responses.map(response => response.body.number).sort(),
    expectedNumbers,
  );
});

test('assigns no second number when Send is repeated', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);

  assert.equal((await sendInvoice(owner, invoice)).body.number, 'INV-0001');
});

test('leaves a draft when link creation fails', async () => {
  const owner = await server.createOwner();
  const draft = await createDraft(owner);

  await sendWithFailingGateway(owner, draft);

  assert.equal((await getInvoice(owner, draft)).status, 'draft');
});

test('leaves no gap in the numbers after a failed Send', async () => {
  const owner = await server.createOwner();
  const draft = await createDraft(owner);
  await sendWithFailingGateway(owner, draft);

  assert.equal((await sendInvoice(owner, draft)).body.number, 'INV-0001');
});

for (const [expectedCode, companyFields, draftFields] of [
  ['trn_required', { trn: null, address: null }, {}],
  ['company_address_required', { address: null }, {}],
  ['lines_required', {}, { lines: [] }],
  ['issue_date_in_future', {}, { issueDate: '2027-06-02' }],
  ['vat_not_registered', { vatRegistered: false }, {}],
  ['vat_before_registration', {}, { supplyDate: '2026-12-31' }],
  ['vat_rate_required', {}, { vatRate: 'none' }],
]) {
  test(`blocks Send with ${expectedCode}`, async () => {
    const owner = await server.createOwner(companyFields);

    const response = await sendInvoice(
      owner,
      await createDraft(owner, draftFields),
    );

    assert.deepEqual(
      [response.status, response.body.code],
      [422, expectedCode],
    );
  });
}

test('posts revenue and VAT when the invoice is sent', async () => {
  const owner = await server.createOwner();

  await createSentInvoice(owner, { unitPrice: '1000.00' });

  assert.deepEqual(await getAccountBalances(owner, '2027-06-01'), {
    receivables: '1050.00',
    vat: '50.00',
    retained_profit: '1000.00',
  });
});

test('e-mails the pay link to the customer', async () => {
  const invoice = await createSentInvoice(await server.createOwner());

  await server.runJobs();

  assert.ok(
    server.listEmails(invoice.recipient.email)[0].text.includes(invoice.payUrl),
  );
});

test('becomes overdue at midnight in Dubai after the due date', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, { dueDate: '2027-06-10' });

  server.setTime('2027-06-10T19:59:00Z');
  const { status: statusBefore } = await getInvoice(owner, invoice);
  server.setTime('2027-06-10T20:01:00Z');
  const { status: statusAfter } = await getInvoice(owner, invoice);

  assert.deepEqual([statusBefore, statusAfter], ['sent', 'overdue']);
});
