import { act, screen, waitFor } from '@testing-library/react-native';
import { createSignedInPhone, fill, press } from '../support/renderApp';

const RENT = {
  source: 'manual',
  date: '2027-01-01',
  direction: 'expense',
  category: 'rent',
  amount: '5250.00',
  vatAmount: '250.00',
  taxTreatment: null,
  description: 'Studio rent',
};

async function openRentEditor() {
  const phone = await createSignedInPhone();
  const listPath = `${phone.companyPath}/transactions`;
  phone.server.addRecord(listPath, RENT);
  phone.start();
  await press('Books', 'tab');
  await press(/Studio rent/);
  await screen.findByText('Edit transaction');
  return {
    ...phone,
    getStoredRent: () => phone.server.listRecords(listPath)[0],
  };
}

test('one tap sets the VAT to 5/105 of the amount', async () => {
  await openRentEditor();
  await fill('Amount, including any VAT', '4,200');

  await press('The amount includes 5% VAT');

  expect(screen.getByLabelText('VAT amount')).toHaveDisplayValue('200.00');
});

test('marking a cost as bought from abroad removes its VAT', async () => {
  const { getStoredRent } = await openRentEditor();
  await press(/^For tax, this is/);
  await press(/Bought from abroad/, 'radio');

  await press('Save');

  await waitFor(() =>
    expect(getStoredRent()).toMatchObject({
      taxTreatment: 'reverse_charge',
      vatAmount: '0.00',
    }),
  );
});

test('a transaction refused in the queue opens with the reason', async () => {
  const { server, platform } = await openRentEditor();
  server.overrides.set('updateTransaction', () => [
    422,
    { code: 'validation_failed', fields: { vatAmount: 'vat_not_allowed' } },
  ]);
  await act(async () => platform.connectivity.setOnline(false));
  await press('Save');
  await screen.findByText('Waiting to sync');
  await act(async () => platform.connectivity.setOnline(true));
  await screen.findByText('Needs attention');

  await press(/Studio rent/);

  expect(
    await screen.findByText(
      "This couldn't sync. This kind of transaction carries no VAT",
    ),
  ).toBeVisible();
});

test("an editor left open over a discarded conflict does not claim the other device's version", async () => {
  const { server, platform } = await openRentEditor();
  server.overrides.set('updateTransaction', () => [
    409,
    { code: 'version_conflict', fields: {} },
  ]);
  await act(async () => platform.connectivity.setOnline(false));
  await press('Save');
  await screen.findByText('Waiting to sync');
  await press(/Studio rent/);
  await screen.findByText('Edit transaction');
  await act(async () => platform.connectivity.setOnline(true));
  await press(/1 change needs your attention/);
  await press('Discard');
  await screen.findByText('Discard this change?');
  await press('Discard');
  await screen.findByText('Everything is synced');
  await press('Go back');

  await press('Save');

  await waitFor(() =>
    expect(
      server.requests
        .filter(({ operationId }) => operationId === 'updateTransaction')
        .map(({ body }) => body.version),
    ).toEqual([1, 1]),
  );
});
