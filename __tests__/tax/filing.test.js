import { screen } from '@testing-library/react-native';
import { createSignedInPhone, press } from '../support/renderApp';

async function openTaxTab(phone) {
  await phone.start();
  await press('Books', 'tab');
  await press('Tax', 'tab');
}

test('confirms the figures that are on screen, and says so when they have changed', async () => {
  const phone = await createSignedInPhone();
  phone.server.overrides.set('createCase', () => [
    422,
    { code: 'tax_figures_changed', fields: {} },
  ]);
  await openTaxTab(phone);

  await press('Request filing');
  await press('Confirm these figures');

  expect(
    await screen.findByText(
      'The figures have just changed. Check them and confirm again.',
    ),
  ).toBeOnTheScreen();
  expect(
    phone.server.requests.find(
      ({ operationId }) => operationId === 'createCase',
    ).body.formData.checksum,
  ).toBe('5c1f');
});

test('offers registration to an unregistered company above the voluntary threshold', async () => {
  await openTaxTab(
    await createSignedInPhone({
      company: { vatRegistered: false, vatRegistrationDate: null },
    }),
  );

  expect(
    await screen.findByRole('button', { name: 'Register for VAT' }),
  ).toBeOnTheScreen();
});
