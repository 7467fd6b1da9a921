import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  buildLine,
  createCreditNote,
  createCustomer,
  createDraft,
  createSentInvoice,
} from '../support/invoices.js';
import { downloadPdf, listPdfWords, readPdfText } from '../support/pdf.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const getInvoiceText = async (owner, invoice) =>
  readPdfText(await downloadPdf(owner, `/invoices/${invoice.id}`));

function assertIncludesAll(text, expectedTexts) {
  assert.deepEqual(
    expectedTexts.filter(expectedText => !text.includes(expectedText)),
    [],
  );
}

test('shows every field that a tax invoice requires', async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner, { trn: '100264908000003' });
  const invoice = await createSentInvoice(owner, {
    customerId: customer.id,
    supplyDate: '2027-05-25',
    lines: [buildLine({ qty: '2' })],
  });

  assertIncludesAll(await getInvoiceText(owner, invoice), [
    'Tax Invoice',
    'Palm Studio FZCO',
    'Dubai Digital Park, Dubai',
    '100482130000003',
    'Falcon Events',
    'Al Quoz, Dubai',
    '100264908000003',
    'INV-0001',
    '1 Jun 2027',
    '25 May 2027',
    'Brand workshop 2 100.00 200.00 5% 10.00',
    'AED 10.00',
    'AED 210.00',
  ]);
});

test('shows the IBAN and the pay link', async () => {
  const owner = await server.createOwner({ iban: 'AE070331234567890123456' });
  const invoice = await createSentInvoice(owner);

  assertIncludesAll(await getInvoiceText(owner, invoice), [
    'AE07 0331 2345 6789 0123 456',
    invoice.payUrl,
  ]);
});

test('shows no tax wording on a plain invoice', async () => {
  const owner = await server.createOwner({ vatRegistered: false });
  const invoice = await createSentInvoice(owner, { vatRate: 'none' });

  assert.doesNotMatch(await getInvoiceText(owner, invoice), /Tax|VAT|TRN/);
});

test('totals the rounded lines', async () => {
  const owner = await server.createOwner();
  const line = buildLine({ qty: '1.5', unitPrice: '333.33' });
  const invoice = await createSentInvoice(owner, { lines: [line, line] });

  assertIncludesAll(await getInvoiceText(owner, invoice), [
    '1.5 333.33 500.00',
    'AED 1,000.00',
    'AED 1,050.00',
  ]);
});

test('prints markup and formulas literally', async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner, { name: '<b>Smith & Sons</b>' });
  const invoice = await createSentInvoice(owner, {
    customerId: customer.id,
    lines: [buildLine({ description: '=1+1' })],
  });

  assertIncludesAll(await getInvoiceText(owner, invoice), [
    '<b>Smith & Sons</b>',
    '=1+1',
  ]);
});

test('orders an Arabic line right to left, and its numbers left to right', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, {
    lines: [buildLine({ description: 'استشارات شهر مارس 2027 (PO-148)' })],
  });

  const words = listPdfWords(
    await downloadPdf(owner, `/invoices/${invoice.id}`),
  );

  const { y } = words.find(word => word.text.includes('PO-148'));
  const leftToRight = words
    .filter(word => Math.abs(word.y - y) < 10)
    .sort((left, right) => left.x - right.x);
  assert.match(
    leftToRight.map(word => word.text).join(' '),
    /^.PO-148. 2027 \p{Script=Arabic}/u,
  );
});

test("prints a customer's Chinese name", async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner, {
    name: '上海东方贸易有限公司',
  });
  const invoice = await createSentInvoice(owner, { customerId: customer.id });

  assert.match(await getInvoiceText(owner, invoice), /上海东方贸易有限公司/);
});

test('wraps a long reference without adding a hyphen', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, {
    lines: [buildLine({ description: 'X'.repeat(100) })],
  });

  assert.doesNotMatch(await getInvoiceText(owner, invoice), /X-/);
});

test('prints a question mark for a character that no font has', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, {
    lines: [buildLine({ description: 'Дизайн 🎉 logo' })],
  });

  assert.match(await getInvoiceText(owner, invoice), /Дизайн \? logo/);
});

test('prints each of 200 lines once, in order', async () => {
  const owner = await server.createOwner();
  const descriptions = Array.from(
    { length: 200 },
    (_value, index) => `Item ${index}`,
  );
  const invoice = await createSentInvoice(owner, {
    lines: descriptions.map(description => buildLine({ description })),
  });

  const text = await getInvoiceText(owner, invoice);

  assert.deepEqual(text.match(/Item \d+/g), descriptions);
});

test('repeats the table header and numbers the second page', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, {
    lines: Array(25).fill(buildLine()),
  });

  const [, secondPage] = (await getInvoiceText(owner, invoice)).split('\f');

  assertIncludesAll(secondPage, ['Description', 'INV-0001 · 2 / 2']);
});

test('marks a draft', async () => {
  const owner = await server.createOwner();
  const draft = await createDraft(owner, { lines: [] });

  assert.match(
    await getInvoiceText(owner, draft),
    /Draft, not an issued invoice/,
  );
});

test('returns the same bytes to concurrent first requests', async () => {
  const owner = await server.createOwner();
  const path = `/invoices/${(await createSentInvoice(owner)).id}`;

  const [first, second] = await Promise.all([
    downloadPdf(owner, path),
    downloadPdf(owner, path),
  ]);

  assert.ok(first.equals(second));
});

test("keeps the company's details of the day it was sent", async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);

  await readBody(owner.patch('', { address: 'Corniche Road, Abu Dhabi' }));

  assert.match(await getInvoiceText(owner, invoice), /Dubai Digital Park/);
});

test('shows every field that a tax credit note requires', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner, { unitPrice: '1000.00' });
  await createCreditNote(owner, invoice, { lineNet: '100.00' });
  const creditNote = await createCreditNote(owner, invoice, {
    lineNet: '60.00',
  });

  const text = readPdfText(
    await downloadPdf(
      owner,
      `/invoices/${invoice.id}/credit-notes/${creditNote.id}`,
    ),
  );

  assertIncludesAll(text, [
    'Tax Credit Note',
    'CN-0002',
    'INV-0001',
    '100482130000003',
    'Falcon Events',
    'Agreed discount',
  ]);
  assert.deepEqual(text.match(/AED [\d,.]+\d/g), [
    'AED 1,000.00',
    'AED 100.00',
    'AED 840.00',
    'AED 60.00',
    'AED 3.00',
    'AED 63.00',
  ]);
});
