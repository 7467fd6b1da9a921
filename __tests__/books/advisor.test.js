import { screen } from '@testing-library/react-native';
import { createSignedInPhone, press } from '../support/renderApp';

async function openClientBooks() {
  const { server, companyPath, start } = await createSignedInPhone({
    user: { role: 'advisor', name: 'Sara Khalil' },
  });
  server.addRecord(`${companyPath}/transactions`, {
    source: 'manual',
    date: '2027-01-01',
    direction: 'expense',
    category: 'rent',
    amount: '5250.00',
    vatAmount: '250.00',
    description: 'Studio rent',
  });
  start();
  await press('Clients');
  await press(/Palm Studio FZCO/);
  await press(/Books/);
  await screen.findByText('Studio rent');
}

test("an advisor cannot add to a client's ledger", async () => {
  await openClientBooks();

  expect(screen.queryByRole('button', { name: 'Add transaction' })).toBeNull();
});

test("an advisor reads a client's transaction without a form", async () => {
  await openClientBooks();

  await press(/Studio rent/);

  expect(await screen.findByLabelText('VAT amount: AED 250.00')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
