import {
  buildLine,
  createCustomer,
  createDraft,
  createSentInvoice,
} from '../../server/test/support/invoices.js';
import { readBody } from '../support/backend.mjs';
import { test } from '../support/screenshotFixtures.mjs';

test('first invoice', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.createOwner({ trn: null, address: null }));
  await phone.openTab(t('invoices.title'));
  await phone.press(t('invoices.new'));
  await phone.press(t('common.send'));
  await capture('invoice-editor-invalid');
  await phone.press(t('customers.choose'));
  await capture('customer-picker-empty');
  await phone.press(t('customers.new'));
  await phone.fill(t('customers.name'), 'Falcon Events');
  await phone.press(t('customers.save'));
  await capture('customer-form-invalid');
  await phone.fill(t('common.email'), 'accounts@falcon.example');
  await phone.fill(t('customers.address'), 'Al Quoz, Dubai');
  await phone.press(t('customers.save'));
  await phone.getText(t('common.change')).waitFor();
  await phone.press(t('common.send'));
  await phone.getControl(t('invoices.saveAndSend')).waitFor();
  await capture('invoice-missing-details');
});

test('undeliverable e-mail', async ({ phone, backend, t, capture }) => {
  const owner = await backend.createOwner();
  const customer = await createCustomer(owner, {
    name: 'Al Mansoori International General Trading and Contracting LLC',
    email: 'accounts@mansoori.invalid',
  });
  await createSentInvoice(owner, {
    customerId: customer.id,
    issueDate: backend.currentDate,
    lines: [buildLine({ unitPrice: '123456789.00' })],
  });
  await phone.open(owner);
  await phone.openTab(t('invoices.title'));
  await capture('invoices-long');
  await phone.pressText(/^INV-/);
  await phone.getControl(t('invoices.undeliverable.correct')).waitFor();
  await capture('invoice-undeliverable');
  await phone
    .getText(t('invoices.events.undeliverable'))
    .scrollIntoViewIfNeeded();
  await capture('invoice-undeliverable-history');
  await phone.press(t('invoices.undeliverable.correct'));
  await phone.fill(t('common.email'), 'accounts@mansoori.example');
  await phone.press(t('customers.save'));
  await phone.getControl(t('invoices.actions.resend')).waitFor();
  await capture('invoice-address-corrected');
});

test('draft changed elsewhere', async ({ phone, backend, t, capture }) => {
  const owner = await backend.createOwner();
  const customer = await createCustomer(owner, {
    email: 'accounts@falcon.example',
  });
  const draft = await createDraft(owner, {
    customerId: customer.id,
    reference: 'PO-1',
  });
  await phone.open(owner);
  await phone.openTab(t('invoices.title'));
  await phone.pressText('Falcon Events');
  await phone.fill(t('invoices.reference'), 'PO-3');
  await readBody(
    owner.put(`/invoices/${draft.id}`, { ...draft, reference: 'PO-2' }),
  );
  await phone.press(t('invoices.saveDraft'));
  await phone.getControl(t('invoices.reviewChange')).waitFor();
  await capture('invoice-editor-conflict');
});
