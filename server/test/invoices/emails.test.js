import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  buildLine,
  createCreditNote,
  createCustomer,
  createDraft,
  createSentInvoice,
  getInvoice,
  postPaidEvent,
  sendInvoice,
  voidInvoice,
} from '../support/invoices.js';
import { downloadPdf } from '../support/pdf.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const resendInvoice = (owner, invoice, id = randomUUID()) =>
  owner.post(`/invoices/${invoice.id}/emails`, { id, kind: 'invoice' });

async function deliverEmails(address) {
  await server.runJobs();
  return server.listEmails(address);
}

async function deliverLastEmail(invoice) {
  return (await deliverEmails(invoice.recipient.email)).at(-1);
}

/** Adds 499 e-mails to the one of `invoice`. */
function reachDailyLimit(invoice) {
  return server.dependencies.pool.query(
    `INSERT INTO invoice_emails (id, company_id, invoice_id, kind, recipient_email, is_automatic, status, date, created_at)
    SELECT gen_random_uuid(), company_id, invoice_id, kind, recipient_email, false, 'sent', date, created_at
    FROM invoice_emails, generate_series(1, 499) WHERE invoice_id = $1`,
    [invoice.id],
  );
}

test('attaches the PDF that the app shows', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);

  const { attachments } = await deliverLastEmail(invoice);

  assert.ok(
    attachments[0].content.equals(
      await downloadPdf(owner, `/invoices/${invoice.id}`),
    ),
  );
});

test('directs replies to the owner', async () => {
  const owner = await server.createOwner();

  const { replyTo } = await deliverLastEmail(await createSentInvoice(owner));

  assert.equal(replyTo, owner.user.email);
});

test('states the total of the rounded lines', async () => {
  const line = buildLine({ qty: '1.5', unitPrice: '333.33' });
  const invoice = await createSentInvoice(await server.createOwner(), {
    lines: [line, line],
  });

  assert.match(
    (await deliverLastEmail(invoice)).text,
    /Invoice total: AED 1,050\.00/,
  );
});

test("escapes markup in the customer's name", async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner, { name: '<b>Smith & Sons</b>' });
  const invoice = await createSentInvoice(owner, { customerId: customer.id });

  assert.match(
    (await deliverLastEmail(invoice)).html,
    /Hello &lt;b&gt;Smith &amp; Sons&lt;\/b&gt;,/,
  );
});

test('sends the payer a receipt with what is left to pay', async () => {
  const invoice = await createSentInvoice(await server.createOwner());
  await server.runJobs();

  await postPaidEvent(server, invoice, '40.00');

  assert.match(
    (await deliverLastEmail(invoice)).text,
    /Amount paid: AED 40\.00.*Left to pay: AED 65\.00/s,
  );
});

test('attaches a credit note to its e-mail', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await server.runJobs();

  await createCreditNote(owner, invoice);

  assert.equal(
    (await deliverLastEmail(invoice)).attachments[0].filename,
    'CN-0001.pdf',
  );
});

test("resends to the customer's corrected address", async () => {
  const owner = await server.createOwner();
  const { id, name, address, version } = await createCustomer(owner);
  const invoice = await createSentInvoice(owner, { customerId: id });
  const email = 'corrected@example.com';
  await readBody(
    owner.put(`/customers/${id}`, { name, address, version, email }),
  );

  await readBody(resendInvoice(owner, invoice));

  assert.equal((await deliverEmails(email)).length, 1);
});

test('resends once for a repeated request', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  const id = randomUUID();

  await readBody(resendInvoice(owner, invoice, id));
  await readBody(resendInvoice(owner, invoice, id));

  assert.equal((await deliverEmails(invoice.recipient.email)).length, 2);
});

test('sends no plain invoice that was voided before delivery', async () => {
  const owner = await server.createOwner({ vatRegistered: false });
  const invoice = await createSentInvoice(owner, { vatRate: 'none' });
  await readBody(voidInvoice(owner, invoice));

  await server.runJobs();

  assert.deepEqual(server.listEmails(invoice.recipient.email), []);
});

test('resends with an IBAN that was added after Send', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await server.runJobs();
  await readBody(owner.patch('', { iban: 'AE070331234567890123456' }));

  await owner.post(`/invoices/${invoice.id}/emails`, { kind: 'invoice' });
  await server.runJobs();

  const [, resentEmail] = server.listEmails(invoice.recipient.email);
  assert.match(resentEmail.text, /AE07 0331 2345 6789 0123 456/);
});

test('rejects an e-mail of a draft', async () => {
  const owner = await server.createOwner();

  const response = await resendInvoice(owner, await createDraft(owner));

  assert.equal(response.body.code, 'email_for_draft');
});

test('rejects the 501st e-mail of a day', async () => {
  const owner = await server.createOwner();
  await reachDailyLimit(await createSentInvoice(owner));

  const response = await sendInvoice(owner, await createDraft(owner));

  assert.deepEqual(
    [response.status, response.body.code],
    [429, 'invoice_email_limit'],
  );
});

test('sends again on the day after the limit', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await reachDailyLimit(invoice);

  server.setDate('2027-06-02');

  assert.equal((await resendInvoice(owner, invoice)).status, 201);
});

test('records a card payment past the limit', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await reachDailyLimit(invoice);

  await postPaidEvent(server, invoice, '105.00');

  assert.equal((await getInvoice(owner, invoice)).status, 'paid');
});
