import { createCustomer } from '../../server/test/support/invoices.js';
import {
  createTransaction,
  putTransaction,
} from '../../server/test/support/ledger.js';
import { readBody } from '../support/backend.mjs';
import { expect, test } from '../support/fixtures.mjs';

test('saving a transaction that was edited elsewhere opens the choice between both versions', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const transaction = await createTransaction(owner, {
    date: backend.currentDate,
    amount: '100.00',
  });
  await phone.open(owner);
  await phone.openTab('Books');
  await phone.press(/Rent.*100\.00/);
  await phone.fill('Amount, including any VAT', '300');
  await readBody(putTransaction(owner, transaction, { amount: '200.00' }));

  await phone.press('Save');
  await phone.press('Keep mine');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  expect(
    await readBody(owner.get(`/transactions/${transaction.id}`)),
  ).toMatchObject({
    amount: '300.00',
  });
});

test('saving a customer who was edited elsewhere opens the choice between both versions', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const { id, version, name, email } = await createCustomer(owner);
  await phone.open(owner);
  await phone.openTab('Invoices');
  await phone.press('Customers');
  await phone.press(/^Falcon Events/);
  await phone.press('Edit customer');
  await phone.fill('Address', 'Deira, Dubai');
  await readBody(
    owner.put(`/customers/${id}`, { version, name, email, address: 'Al Ain' }),
  );

  await phone.press('Save customer');
  await phone.press('Keep mine');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  expect(await readBody(owner.get(`/customers/${id}`))).toMatchObject({
    address: 'Deira, Dubai',
  });
});
