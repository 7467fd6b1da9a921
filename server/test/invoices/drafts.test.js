import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildLine,
  createCustomer,
  createDraft,
  createSentInvoice,
  getInvoice,
} from '../support/invoices.js';
import { startTestServer } from '../support/testServer.js';

process.env.TZ = 'Asia/Dubai';
const server = await startTestServer();

test('computes totals from rounded lines', async () => {
  const line = buildLine({ qty: '1.5', unitPrice: '333.33' });

  const draft = await createDraft(await server.createOwner(), {
    lines: [line, line],
  });

  assert.deepEqual(
    [draft.subtotal, draft.vatTotal, draft.total],
    ['1000.00', '50.00', '1050.00'],
  );
});

test('keeps the issue date over three saves on a server in Dubai', async () => {
  const owner = await server.createOwner();
  let draft = await createDraft(owner, { issueDate: '2027-04-01' });

  for (let saveIndex = 0; saveIndex < 3; saveIndex += 1) {
    draft = (await owner.put(`/invoices/${draft.id}`, draft)).body;
  }

  assert.deepEqual([draft.issueDate, draft.version], ['2027-04-01', 4]);
});

test('keeps a draft a draft after its due date', async () => {
  const owner = await server.createOwner();
  const draft = await createDraft(owner, { dueDate: '2027-06-10' });
  server.setTime('2027-06-10T20:01:00Z');

  assert.equal((await getInvoice(owner, draft)).status, 'draft');
});

test("rejects another company's customer", async () => {
  const owner = await server.createOwner();
  const otherCustomer = await createCustomer(await server.createOwner());

  const response = await owner.post('/invoices', {
    customerId: otherCustomer.id,
    issueDate: '2027-06-01',
    dueDate: '2027-06-01',
    lines: [],
  });

  assert.deepEqual(response.body.fields, { customerId: 'customer_not_found' });
});

test('rejects an edit of a sent invoice', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);

  const response = await owner.put(`/invoices/${invoice.id}`, {
    ...invoice,
    lines: [],
  });

  assert.equal(response.body.code, 'invoice_not_draft');
});

test('rejects deleting a sent invoice', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);

  assert.equal(
    (await owner.delete(`/invoices/${invoice.id}`)).body.code,
    'invoice_not_draft',
  );
});

test('rejects a Send of a draft that changed after the user saw it', async () => {
  const owner = await server.createOwner();
  const draft = await createDraft(owner);
  await owner.put(`/invoices/${draft.id}`, {
    ...draft,
    note: 'Edited on another phone',
  });

  const response = await owner
    .post(`/invoices/${draft.id}/send`)
    .query({ version: draft.version });

  assert.equal(response.status, 409);
});
