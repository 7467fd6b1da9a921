import { readFile } from 'node:fs/promises';
import {
  createPayment,
  createSentInvoice,
} from '../../server/test/support/invoices.js';
import { createTransaction } from '../../server/test/support/ledger.js';
import { expect, test } from '../support/fixtures.mjs';

async function openBooks(phone, owner) {
  await phone.open(owner);
  await phone.openTab('Books');
}

async function createOwnerWithRent(backend) {
  const owner = await backend.createOwner();
  await createTransaction(owner, {
    date: backend.currentDate,
    description: 'Studio rent',
  });
  return owner;
}

async function addTransaction(phone, direction, category, amount) {
  await phone.press('Add transaction');
  await phone.press(direction, 'radio');
  await phone.fill('Amount, including any VAT', amount);
  await phone.select('Category', category);
  await phone.press('Save');
}

test('acceptance 8: revenue of 1,000 and rent of 400 give a net profit of 600', async ({
  phone,
  backend,
}) => {
  await openBooks(phone, await backend.createOwner());
  await addTransaction(phone, 'Income', 'Sales', '1,000');
  await addTransaction(phone, 'Expense', 'Rent', '400');

  await phone.openTab('Reports');

  await expect(phone.getValueRow('Net profit', '600.00')).toBeVisible();
});

test('an opening bank balance becomes cash', async ({ phone, backend }) => {
  await openBooks(phone, await backend.createOwner());

  await phone.press('Enter opening bank balance');
  await phone.fill('Bank balance', '٥٠٬٠٠٠');
  await phone.press('Save');

  await phone.pressText('Available cash');
  await expect(phone.getValueRow('Cash', '50,000.00')).toBeVisible();
});

test("an edit made from a report's entries changes the report", async ({
  phone,
  backend,
}) => {
  await openBooks(phone, await createOwnerWithRent(backend));
  await phone.openTab('Reports');
  await phone.getValueRow('Rent', '−400.00').click();
  await phone.pressText('Studio rent');

  await phone.fill('Amount, including any VAT', '450');
  await phone.press('Save');
  await expect(phone.getText('Transaction saved')).toBeVisible();
  await phone.press('Go back');

  await expect(phone.getValueRow('Net profit', '−450.00')).toBeVisible();
});

test('a deleted transaction leaves the ledger', async ({ phone, backend }) => {
  await openBooks(phone, await createOwnerWithRent(backend));
  await phone.pressText('Studio rent');

  await phone.press('Delete');
  await phone.press('Delete');

  await expect(phone.getText('No transactions yet')).toBeVisible();
});

test('the ledger export follows the search', async ({ phone, backend }) => {
  const owner = await createOwnerWithRent(backend);
  await createTransaction(owner, {
    date: backend.currentDate,
    description: 'قهوة & شاي',
  });
  await openBooks(phone, owner);
  await phone.fill('Search by name or amount', 'قهوة &');
  await expect(phone.getText('Studio rent')).toBeHidden();

  const download = phone.page.waitForEvent('download');
  await phone.press('Export as CSV');

  const csvText = await readFile(await (await download).path(), 'utf8');
  expect(csvText.split('\r\n').slice(1, -1)).toEqual([
    `${backend.currentDate},Rent,قهوة & شاي,,-400.00,0.00,,Entered by hand,`,
  ]);
});

test("a payment's ledger row opens its invoice", async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  const { currentDate } = backend;
  await createPayment(
    owner,
    await createSentInvoice(owner, {
      issueDate: currentDate,
      dueDate: currentDate,
    }),
  );
  await openBooks(phone, owner);

  await phone.pressText('40.00');

  await expect(phone.getText('Brand workshop')).toBeVisible();
});

test('closing cash opens the entries that add up to it', async ({
  phone,
  backend,
}) => {
  await openBooks(phone, await createOwnerWithRent(backend));
  await phone.openTab('Reports');
  await phone.press('Cash flow', 'radio');

  await phone.getValueRow('Cash at the end', '−400.00').click();

  await expect(phone.getText('Studio rent')).toBeVisible();
});
