import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  buildLine,
  createCreditNote,
  createCustomer,
  createPayment,
  createSentInvoice,
  getPayPath,
  postPaidEvent,
  voidInvoice,
} from '../support/invoices.js';
import { downloadPdf, readPdfText } from '../support/pdf.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const getPage = async (invoice, query = '') =>
  (await server.agent.get(`${getPayPath(invoice)}${query}`)).text;

async function createVoidInvoice() {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);
  await readBody(voidInvoice(owner, invoice));
  return invoice;
}

test('shows the total of the rounded lines', async () => {
  const line = buildLine({ qty: '1.5', unitPrice: '333.33' });
  const invoice = await createSentInvoice(await server.createOwner(), {
    lines: [line, line],
  });

  assert.match(
    await getPage(invoice),
    />500\.00<.*>500\.00<.*>1,000\.00<.*>AED 1,050\.00</s,
  );
});

test('asks for the balance after a partial payment', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);

  await createPayment(owner, invoice, { amount: '40.00' });

  assert.match(await getPage(invoice), /class="amount">AED 65\.00/);
});

test("escapes markup in the customer's name", async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner, { name: '<b>Smith & Sons</b>' });
  const invoice = await createSentInvoice(owner, { customerId: customer.id });

  assert.match(await getPage(invoice), /&lt;b&gt;Smith &amp; Sons&lt;\/b&gt;/);
});

test('offers no payment for a void invoice', async () => {
  assert.doesNotMatch(await getPage(await createVoidInvoice()), /Pay by/);
});

test('starts no checkout from a page that was open before the void', async () => {
  const invoice = await createVoidInvoice();

  const response = await server.agent.post(getPayPath(invoice));

  assert.equal(response.headers.location, `${invoice.payUrl}?lang=en`);
});

test('shows money paid after a void as credit', async () => {
  const invoice = await createVoidInvoice();

  await postPaidEvent(server, invoice, '105.00');

  assert.match(
    await getPage(invoice),
    />Void<.*You have AED 105\.00 of credit/s,
  );
});

test('explains a failed checkout on the page', async t => {
  const invoice = await createSentInvoice(await server.createOwner());
  t.mock.method(server.dependencies.paymentGateway, 'createCheckoutUrl', () =>
    Promise.reject(new Error('Connection refused')),
  );

  const response = await server.agent.post(getPayPath(invoice));

  assert.match(response.text, /t open the card payment.*Pay by card/s);
});

test('switches to Arabic', async () => {
  const invoice = await createSentInvoice(await server.createOwner());

  assert.match(await getPage(invoice, '?lang=ar'), /lang="ar" dir="rtl"/);
});

test('is neither indexed nor cached', async () => {
  const invoice = await createSentInvoice(await server.createOwner());

  const { headers } = await server.agent.get(getPayPath(invoice));

  assert.deepEqual(
    [headers['x-robots-tag'], headers['cache-control']],
    ['noindex', 'no-store'],
  );
});

for (const path of ['/pay/unknown', '/pay/unknown/pdf', '/pay/%00']) {
  test(`answers ${path} with the unknown-link page`, async () => {
    const response = await server.agent.get(path);

    assert.deepEqual([response.status, response.type], [404, 'text/html']);
  });
}

test('serves the PDF without a session', async () => {
  const invoice = await createSentInvoice(await server.createOwner());

  assert.match(
    readPdfText(await downloadPdf(server.agent, getPayPath(invoice))),
    /INV-0001/,
  );
});

test('hides the credit note of another invoice of the company', async () => {
  const owner = await server.createOwner();
  const { id } = await createCreditNote(owner, await createSentInvoice(owner));
  const invoice = await createSentInvoice(owner);

  const response = await server.agent.get(
    `${getPayPath(invoice)}/credit-notes/${id}/pdf`,
  );

  assert.equal(response.status, 404);
});

test('shows the current IBAN after the company changes its bank', async () => {
  const owner = await server.createOwner({ iban: 'AE070331234567890123456' });
  const invoice = await createSentInvoice(owner);
  await readBody(owner.patch('', { iban: 'AE460090000000123456789' }));

  const { text } = await server.agent.get(getPayPath(invoice));

  assert.deepEqual(text.match(/AE\d\d [\d ]+/g), [
    'AE46 0090 0000 0012 3456 789',
  ]);
});
