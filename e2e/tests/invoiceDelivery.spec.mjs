import { readFile } from 'node:fs/promises';
import {
  createCustomer,
  createSentInvoice,
} from '../../server/test/support/invoices.js';
import { expect, test } from '../support/fixtures.mjs';

async function openInvoices(phone, backend, customerFields) {
  const owner = await backend.createOwner();
  const customer = await createCustomer(owner, customerFields);
  await createSentInvoice(owner, {
    customerId: customer.id,
    issueDate: backend.currentDate,
    dueDate: backend.currentDate,
  });
  await phone.open(owner);
  await phone.openTab('Invoices');
}

const UNDELIVERABLE_CUSTOMER = { email: 'accounts@falcon.invalid' };

test('a resend shows in the history', async ({ phone, backend }) => {
  await openInvoices(phone, backend);
  await phone.press(/INV-0001/);

  await phone.press('More');
  await phone.pressText('Send again');

  await expect(phone.getText('Sent again')).toBeVisible();
});

test('a refused e-mail shows in the history', async ({ phone, backend }) => {
  await openInvoices(phone, backend, UNDELIVERABLE_CUSTOMER);

  await phone.press(/INV-0001/);

  await expect(phone.getText('E-mail not delivered')).toBeVisible();
});

test('a refused invoice reaches the corrected address', async ({
  phone,
  backend,
}) => {
  await openInvoices(phone, backend, UNDELIVERABLE_CUSTOMER);
  await phone.press(/INV-0001/);

  await phone.press('Fix address');
  await phone.fill('E-mail', 'corrected@falcon.example');
  await phone.press('Save customer');
  await phone.press('Send again');

  expect(
    await backend.waitForEmailText('corrected@falcon.example', /INV-\d+/),
  ).toBe('INV-0001');
});

test('the export holds the listed invoice', async ({ phone, backend }) => {
  await openInvoices(phone, backend);
  const download = phone.page.waitForEvent('download');

  await phone.press(/^Export/);

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /INV-0001.*Falcon Events.*105\.00/,
  );
});
