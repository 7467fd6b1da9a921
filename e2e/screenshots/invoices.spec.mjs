import {
  createCreditNote,
  createCustomer,
  createPayment,
  createSentInvoice,
  reversePayment,
} from '../../server/test/support/invoices.js';
import { test } from '../support/screenshotFixtures.mjs';

test('invoice list and editor', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await phone.openTab(t('invoices.title'));
  await capture('invoices');
  await phone.fill(t('invoices.search'), 'zzz');
  await phone.getText(t('common.noMatches')).waitFor();
  await capture('invoices-no-match');
  await phone.fill(t('invoices.search'), '');
  await phone.press(
    new RegExp(`Creek Logistics.*${t('invoices.statuses.draft')}`),
  );
  await capture('invoice-editor');
  await phone.press(t('invoices.addItem'));
  await capture('invoice-item');
  await phone.press(t('common.close'));
  await phone.pressText(t('invoices.moreDetails'));
  await phone.getControl(t('invoices.deleteDraft')).scrollIntoViewIfNeeded();
  await capture('invoice-editor-details');
  await phone.press(t('invoices.deleteDraft'));
  await capture('invoice-delete-draft');
});

test('invoice actions', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await phone.openTab(t('invoices.title'));
  await phone.openTab(t('invoices.statuses.overdue'));
  await phone.pressText(/^INV-/);
  await capture('invoice-detail');
  await phone.press(t('invoices.actions.record_payment'));
  await capture('invoice-payment');
  await phone.press(t('common.close'));
  await phone.press(t('invoices.more'));
  await capture('invoice-actions');
  await phone.pressText(t('invoices.actions.void'));
  await phone.getText(t('invoices.void.taxMessage')).waitFor();
  await capture('invoice-void');
  await phone.press(t('invoices.void.keep'));
  await phone.press(t('invoices.more'));
  await phone.pressText(t('invoices.actions.credit'));
  await phone.fill(t('invoices.creditNote.lineAmount'), '1000');
  await phone.press(t('invoices.creditNote.submit'));
  await capture('credit-note-invalid');
});

test('invoice history', async ({ phone, backend, t, capture }) => {
  const owner = await backend.createOwner();
  const { currentDate } = backend;
  const customer = await createCustomer(owner, {
    email: 'accounts@falcon.example',
  });
  const invoice = await createSentInvoice(owner, {
    customerId: customer.id,
    issueDate: currentDate,
    dueDate: currentDate,
    unitPrice: '12000.00',
    reference: 'PO-148',
  });
  await reversePayment(owner, await createPayment(owner, invoice));
  await createPayment(owner, invoice, { amount: '12600.00' });
  await createCreditNote(owner, invoice, { lineNet: '2000.00' });
  await phone.open(owner);
  await phone.openTab(t('invoices.title'));
  await phone.pressText(/^INV-/);
  await phone.getText(/CN-0001/).scrollIntoViewIfNeeded();
  await capture('invoice-history');
  await phone.press(t('invoices.actions.refund'));
  await capture('invoice-refund');
  await phone.press(t('common.close'));
  await phone.pressText(t('invoices.reversal.action'));
  await capture('invoice-reversal');
});

test('customers', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await phone.openTab(t('invoices.title'));
  await phone.press(t('customers.title'));
  await capture('customers');
  await phone.pressText('accounts@falcon.example');
  await capture('customer-detail');
  await phone.press(t('customers.delete'));
  await capture('customer-delete-refused');
});

test('no invoices', async ({ phone, backend, t, capture }) => {
  const owner = await backend.createOwner();
  const { email } = await createCustomer(owner, {
    email: 'accounts@falcon.example',
  });
  await phone.open(owner);
  await phone.openTab(t('invoices.title'));
  await capture('invoices-empty');
  await phone.press(t('customers.title'));
  await phone.pressText(email);
  await capture('customer-detail-empty');
});
