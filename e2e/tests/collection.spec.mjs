import { addDays } from '../../server/domain/src/dates.js';
import {
  createCustomer,
  createDraft,
  createPayment,
  createSentInvoice,
} from '../../server/test/support/invoices.js';
import { expect, test } from '../support/fixtures.mjs';

/** Returns an owner with one sent invoice of 1,050.00, due on the current date unless `fields` says otherwise. */
async function createOwnerWithInvoice(backend, fields) {
  const owner = await backend.createOwner({
    vatRegistrationDate: addDays(backend.currentDate, -60),
  });
  const invoice = await createSentInvoice(owner, {
    issueDate: backend.currentDate,
    dueDate: backend.currentDate,
    unitPrice: '1000.00',
    ...fields,
  });
  return { owner, invoice };
}

const getOverdueDates = ({ currentDate }) => ({
  issueDate: addDays(currentDate, -15),
  dueDate: addDays(currentDate, -1),
});

async function openInvoices(phone, owner) {
  await phone.open(owner);
  await phone.openTab('Invoices');
}

async function openFirstInvoice(phone, owner) {
  await openInvoices(phone, owner);
  await phone.press(/INV-0001/);
}

test('acceptance 7: a sent invoice that was due yesterday shows as overdue', async ({
  phone,
  backend,
}) => {
  const { owner } = await createOwnerWithInvoice(
    backend,
    getOverdueDates(backend),
  );

  await openInvoices(phone, owner);

  await expect(
    phone.getControl(/INV-0001 · 1 day late.*Overdue/),
  ).toBeVisible();
});

test('a partial payment, a credit note and a refund settle an invoice', async ({
  phone,
  backend,
}) => {
  const { owner } = await createOwnerWithInvoice(backend);
  await openFirstInvoice(phone, owner);

  await phone.press('Record payment');
  await phone.fill('Amount', '400');
  await phone.press('Save payment');
  await expect(phone.getValueRow('Balance', 'AED 650.00')).toBeVisible();

  await phone.press('More');
  await phone.pressText('Issue a credit note');
  await phone.fill('Reason', 'Most of the work was cancelled');
  await phone.fill('Credit before VAT', '800');
  await phone.press('Issue and send');
  await expect(phone.getValueRow('Balance', 'AED −190.00')).toBeVisible();

  await phone.press('Record refund');
  await phone.press('Save refund');
  await expect(phone.getValueRow('Balance', 'AED 0.00')).toBeVisible();
  await expect(phone.getText('Refund paid')).toBeVisible();
});

test('a reversed payment returns to the balance', async ({
  phone,
  backend,
}) => {
  const { owner, invoice } = await createOwnerWithInvoice(backend);
  await createPayment(owner, invoice, { amount: '1050.00' });
  await openFirstInvoice(phone, owner);

  await phone.pressText('Reverse');
  await phone.press('Reverse');

  await expect(phone.getControl('Record payment')).toBeVisible();
});

test('voiding a tax invoice shows its credit note', async ({
  phone,
  backend,
}) => {
  const { owner } = await createOwnerWithInvoice(backend);
  await openFirstInvoice(phone, owner);

  await phone.press('More');
  await phone.pressText('Void invoice');
  await phone.press('Void invoice');

  await expect(phone.getText('Credit note CN-0001')).toBeVisible();
});

test('one tap sends a reminder', async ({ phone, backend }) => {
  const { owner } = await createOwnerWithInvoice(
    backend,
    getOverdueDates(backend),
  );
  await openFirstInvoice(phone, owner);

  await phone.press('Remind');

  await expect(phone.getText('Reminder sent')).toBeVisible();
});

test('a repeat invoice takes four taps from Home', async ({
  phone,
  backend,
}) => {
  const { owner } = await createOwnerWithInvoice(backend);
  await phone.open(owner);

  await phone.openTab('Invoices');
  await phone.press(/INV-0001/);
  await phone.press('Duplicate');
  await phone.press('Send');

  await expect(phone.getControl('INV-0002', 'heading')).toBeVisible();
});

test('a draft can be sent after its preview', async ({ phone, backend }) => {
  const { owner } = await createOwnerWithInvoice(backend);
  await openFirstInvoice(phone, owner);
  await phone.press('Duplicate');
  await phone.press('Preview');
  await expect(phone.getControl('Draft.pdf', 'heading')).toBeVisible();

  await phone.press('Go back');
  await phone.press('Send');

  await expect(phone.getControl('INV-0002', 'heading')).toBeVisible();
});

test('a draft can be previewed offline', async ({ phone, backend }) => {
  const { owner } = await createOwnerWithInvoice(backend);
  await openFirstInvoice(phone, owner);
  await phone.press('Duplicate');
  await phone.page.context().setOffline(true);

  await phone.press('Preview');

  await expect(phone.getControl('Preview', 'heading')).toBeVisible();
  await expect(phone.getValueRow('Total', 'AED 1,050.00')).toBeVisible();
});

test('a draft that the server refused opens with the reason', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const customer = await createCustomer(owner);
  await openInvoices(phone, owner);
  await phone.press('New invoice');
  await phone.press('Choose a customer');
  await phone.pressText(customer.email);
  await phone.page.context().setOffline(true);
  await phone.press('Save draft');
  await owner.delete(`/customers/${customer.id}`);
  await phone.page.context().setOffline(false);

  await phone.press(/Falcon Events.*Needs attention/);

  await expect(
    phone.getText(/couldn't sync\. This customer was deleted/),
  ).toBeVisible();
});

test('a deleted draft leaves the list', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  await createDraft(owner);
  await openInvoices(phone, owner);
  await phone.press(/Falcon Events/);

  await phone.press('Delete draft');
  await phone.press('Delete');

  await expect(phone.getText('No invoices yet')).toBeVisible();
});

test('a customer without invoices can be deleted', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await createCustomer(owner);
  await openInvoices(phone, owner);
  await phone.press('Customers');
  await phone.press(/Falcon Events/);

  await phone.press('Delete customer');
  await phone.press('Delete');

  await expect(phone.getText('No customers yet')).toBeVisible();
});

test("an advisor reads a client's invoice without its write actions", async ({
  phone,
  backend,
}) => {
  await phone.open(await backend.getSeededAdvisor());
  await phone.press('Clients');
  await phone.pressText('Palm Studio FZCO');
  await phone.pressText('Invoices');
  await phone.openTab('Overdue');

  await phone.pressText(/^INV-/);

  await expect(phone.getControl('View PDF')).toBeVisible();
  await expect(
    phone.getControl(/Record payment|Remind|Duplicate|More/),
  ).toHaveCount(0);
});
