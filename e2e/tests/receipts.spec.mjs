import { HEIC_FILE, PNG_FILE } from '../../server/test/support/files.js';
import { listTransactions } from '../../server/test/support/ledger.js';
import { expect, test } from '../support/fixtures.mjs';

const PNG_RECEIPT = {
  name: 'rent.png',
  mimeType: 'image/png',
  buffer: PNG_FILE,
};
const HEIC_RECEIPT = {
  name: 'receipt.jpg',
  mimeType: 'image/jpeg',
  buffer: HEIC_FILE,
};
const REFUSAL_TEXT =
  /^The transaction is saved, but not its receipt\. Files must be PDF, JPG or PNG/;

async function openEditor(phone, backend) {
  const owner = await backend.createOwner();
  await phone.open(owner);
  await phone.openTab('Books');
  await expect(phone.getText('No transactions yet')).toBeVisible();
  await phone.press('Add transaction');
  await phone.fill('Amount, including any VAT', '400');
  await phone.select('Category', 'Rent');
  return owner;
}

async function saveWithReceipt(phone, file) {
  await phone.pressText('Attach a receipt');
  await phone.attachFile(file);
  await expect(phone.getText(file.name)).toBeVisible();
  await phone.press('Save');
}

async function saveOffline(phone, file) {
  await phone.page.context().setOffline(true);
  await saveWithReceipt(phone, file);
  await expect(phone.getText('Waiting to sync')).toBeVisible();
  await phone.page.context().setOffline(false);
}

async function correctAmountAndReceipt(phone) {
  await expect(phone.getText(REFUSAL_TEXT)).toBeVisible();
  await phone.fill('Amount, including any VAT', '450');
  await phone.press('Remove receipt');
  await saveWithReceipt(phone, PNG_RECEIPT);
}

function pollLedger(owner) {
  return expect.poll(async () =>
    (await listTransactions(owner)).map(({ amount, receipt }) => [
      amount,
      receipt?.fileName,
    ]),
  );
}

const countKeptFiles = phone =>
  phone.page.evaluate(
    async () =>
      (await (await globalThis.caches.open('kept-files')).keys()).length,
  );

test('a receipt chosen offline uploads after reconnecting, and its copy is deleted', async ({
  phone,
  backend,
}) => {
  const owner = await openEditor(phone, backend);

  await saveOffline(phone, PNG_RECEIPT);

  await pollLedger(owner).toEqual([['400.00', 'rent.png']]);
  await expect.poll(() => countKeptFiles(phone)).toBe(0);
});

test('HEIC bytes named receipt.jpg keep the form, and the correction edits the same transaction', async ({
  phone,
  backend,
}) => {
  const owner = await openEditor(phone, backend);
  await saveWithReceipt(phone, HEIC_RECEIPT);

  await correctAmountAndReceipt(phone);

  await pollLedger(owner).toEqual([['450.00', 'rent.png']]);
});

test('a receipt refused in the queue is corrected in the editor', async ({
  phone,
  backend,
}) => {
  const owner = await openEditor(phone, backend);
  await saveOffline(phone, HEIC_RECEIPT);

  await phone.pressText('Needs attention');
  await correctAmountAndReceipt(phone);

  await pollLedger(owner).toEqual([['450.00', 'rent.png']]);
});

test('a removed receipt is deleted on the server', async ({
  phone,
  backend,
}) => {
  const owner = await openEditor(phone, backend);
  await saveWithReceipt(phone, PNG_RECEIPT);
  await phone.getControl('Has a receipt', 'img').click();

  await phone.press('Remove receipt');
  await phone.press('Save');

  await pollLedger(owner).toEqual([['400.00', undefined]]);
});
