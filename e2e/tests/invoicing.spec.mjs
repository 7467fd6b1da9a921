import { createCustomer } from '../../server/test/support/invoices.js';
import { expect, test } from '../support/fixtures.mjs';

async function addItem(phone, description, quantity, unitPrice, vatRate) {
  await phone.press('Add an item');
  await phone.fill('Description', description);
  await phone.fill('Quantity', quantity);
  await phone.fill('Unit price', unitPrice);
  await phone.press(vatRate, 'radio');
  await phone.press('Done');
}

/** Leaves the editor open on an invoice of 260.00, and returns its customer. */
async function fillInvoice(phone, owner) {
  const customer = await createCustomer(owner);
  await phone.open(owner);
  await phone.press('New invoice');
  await phone.press('Choose a customer');
  await phone.pressText(customer.name);
  await addItem(phone, 'Brand workshop', '2', '100.00', 'VAT 5%');
  await addItem(phone, 'Local passenger transport', '1', '50.00', 'Exempt');
  return customer;
}

test('acceptance 4: the editor totals 250.00, 10.00 VAT and 260.00', async ({
  phone,
  backend,
}) => {
  await fillInvoice(phone, await backend.createOwner());

  await expect(phone.getValueRow('Subtotal', '250.00')).toBeVisible();
  await expect(phone.getValueRow('VAT', '10.00')).toBeVisible();
  await expect(phone.getValueRow('Total', 'AED 260.00')).toBeVisible();
});

test('acceptance 5: Send is blocked without a TRN', async ({
  phone,
  backend,
}) => {
  await fillInvoice(phone, await backend.createOwner({ trn: null }));

  await phone.press('Send');

  await expect(
    phone.getText('Add your TRN to issue tax invoices'),
  ).toBeVisible();
});

test('Send continues after the missing TRN is entered', async ({
  phone,
  backend,
}) => {
  await fillInvoice(phone, await backend.createOwner({ trn: null }));
  await phone.press('Send');

  await phone.fill('TRN', '100 7712 0000 0003');
  await phone.press('Save and send');

  await expect(phone.getControl('INV-0001', 'heading')).toBeVisible();
});

test('acceptance 6: paying through the link marks the invoice paid and adds the income', async ({
  phone,
  createPhone,
  backend,
}) => {
  const customer = await fillInvoice(phone, await backend.createOwner());
  await phone.press('Send');

  const payer = await createPhone();
  await payer.page.goto(
    await backend.waitForEmailText(customer.email, /http\S+\/pay\/\S+/),
  );
  await payer.press('Pay by card');
  await payer.press('Pay');
  await expect(payer.getText('Paid')).toBeVisible();

  await phone.open();
  await phone.openTab('Invoices');
  await expect(phone.getControl(/AED 260\.00.*INV-0001.*Paid/)).toBeVisible();
  await phone.openTab('Books');
  await expect(phone.getText(/Invoice payment/)).toBeVisible();
  await expect(phone.getText('260.00')).toBeVisible();
});
