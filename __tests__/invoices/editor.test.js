import { screen } from '@testing-library/react-native';
import { createSignedInPhone, fill, press } from '../support/renderApp';

async function openEditorWithCustomer() {
  const phone = await createSignedInPhone();
  phone.server.addRecord(`${phone.companyPath}/customers`, {
    name: 'Falcon Events',
    email: 'accounts@falcon.example',
    address: 'Al Quoz',
  });
  phone.start();
  await press('Invoices', 'tab');
  await press('New invoice');
  await press('Choose a customer');
  await press(/Falcon Events/);
  return phone;
}

test('keeps the issue date over three saves on a device in Los Angeles', async () => {
  const { server } = await openEditorWithCustomer();
  await press(/^Issue date/);
  await fill('Date picker', '2027-04-01');

  for (let saveIndex = 0; saveIndex < 3; saveIndex += 1) {
    await press('Save draft');
    await press(/^Draft ·/);
    await screen.findByRole('button', { name: 'Issue date: 1 Apr 2027' });
  }

  const savedDates = server.requests
    .filter(({ body }) => body.issueDate)
    .map(({ body }) => body.issueDate);
  expect(savedDates).toEqual(['2027-04-01', '2027-04-01', '2027-04-01']);
});

test('explains an ambiguous price instead of guessing', async () => {
  await openEditorWithCustomer();
  await press('Add an item');
  await fill('Unit price', '12,50');

  await press('Done');

  expect(await screen.findByText(/Use a dot for decimals/)).toBeOnTheScreen();
});

test('asks before leaving a changed invoice', async () => {
  await openEditorWithCustomer();

  await press('Go back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('fills in the price of a suggested item', async () => {
  await openEditorWithCustomer();
  await press('Add an item');

  await press(/Monthly design retainer/);

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('12000.00');
});

test('asks before leaving changes that were made after a preview', async () => {
  await openEditorWithCustomer();
  await press('Preview');
  await screen.findByText('Draft.pdf');
  await press('Go back');
  await press('14 days', 'radio');

  await press('Go back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps a change that was made while a preview was being saved', async () => {
  const { server } = await openEditorWithCustomer();
  let finishSave;
  const savePromise = new Promise(resolve => {
    finishSave = resolve;
  });
  server.overrides.set('createInvoice', async draft => {
    await savePromise;
    return [201, { ...draft, version: 1 }];
  });
  await press('Preview');
  await press('14 days', 'radio');

  finishSave();
  await screen.findByText('Draft.pdf');
  await press('Go back');

  expect(await screen.findByRole('radio', { name: '14 days' })).toBeChecked();
});

test('explains that a company in formation cannot send invoices yet', async () => {
  const phone = await createSignedInPhone({
    company: { status: 'in_formation', licenceExpiry: null },
  });
  phone.server.addRecord(`${phone.companyPath}/cases`, {
    type: 'free_zone_setup',
    stage: 'submitted',
    createdAt: '2026-06-01T06:00:00Z',
    updatedAt: '2026-06-01T06:00:00Z',
  });
  phone.start();

  await press('Invoices', 'tab');

  expect(
    await screen.findByText(/once your licence is issued/),
  ).toBeOnTheScreen();
});
