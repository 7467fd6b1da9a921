import { screen } from '@testing-library/react-native';
import { addSentInvoice } from '../support/invoices';
import { createSignedInPhone, press } from '../support/renderApp';

async function openInvoice(fields) {
  const phone = await createSignedInPhone();
  addSentInvoice(phone, fields);
  phone.start();
  await press('Invoices', 'tab');
  await press(/^INV-0001/);
  return phone;
}

test('offers no void for an invoice that has had a payment', async () => {
  await openInvoice({ hasPayments: true });

  await press('More');

  expect(screen.getByText('Issue a credit note')).toBeOnTheScreen();
  expect(screen.queryByText('Void invoice')).toBeNull();
});

test('shares the pay link with the balance', async () => {
  const { platform } = await openInvoice();

  await press('Share link');

  expect(platform.shareText).toHaveBeenCalledWith(
    'Invoice INV-0001 from Palm Studio FZCO: AED 105.00 to pay. https://marsa.example/pay/token',
  );
});

test('retries a failed payment with the same id', async () => {
  const { server } = await openInvoice();
  server.overrides.set('recordPayment', () => [
    503,
    { code: 'internal_error' },
  ]);
  await press('Record payment');
  await press('Save payment');
  await screen.findByText(/Something went wrong/);
  server.overrides.delete('recordPayment');

  await press('Save payment');

  await screen.findByText('Payment of AED 105.00 recorded');
  const [firstId, secondId] = server.requests
    .filter(({ operationId }) => operationId === 'recordPayment')
    .map(({ body }) => body.id);
  expect(secondId).toBe(firstId);
});

test('asks for an IBAN when the pay link offers no way to pay', async () => {
  await openInvoice({ payLinkId: null });

  expect(await screen.findByText(/^Add your IBAN/)).toBeOnTheScreen();
});

test('asks for no IBAN when the pay link takes cards', async () => {
  await openInvoice({ payLinkId: 'link-1' });

  await screen.findByText('Share link');

  expect(screen.queryByText(/^Add your IBAN/)).toBeNull();
});
