import { fireEvent, screen } from '@testing-library/react-native';
import InvoiceLineRow from '../../src/screens/client/invoices/InvoiceLineRow';
import { addDraft, addSentInvoice, buildLine } from '../support/invoices';
import { createSignedInPhone, fill, press } from '../support/renderApp';

// The real component, wrapped to count its renders.
jest.mock('../../src/screens/client/invoices/InvoiceLineRow', () => ({
  __esModule: true,
  default: jest.fn(
    jest.requireActual('../../src/screens/client/invoices/InvoiceLineRow')
      .default,
  ),
}));

const listRenderedLines = () =>
  InvoiceLineRow.mock.calls.map(([{ line }]) => line.description);

async function openDraftWith200Lines() {
  const phone = await createSignedInPhone();
  addDraft(phone, {
    note: 'Thank you',
    lines: Array.from({ length: 200 }, (_line, index) =>
      buildLine(`Item ${index + 1}`),
    ),
  });
  phone.start();
  await press('Invoices', 'tab');
  await press(/^Draft ·/);
  await screen.findByText('Item 200');
  InvoiceLineRow.mockClear();
}

test('mounts only the first screenful of 5,000 invoices', async () => {
  const phone = await createSignedInPhone();
  for (let index = 1; index <= 5000; index += 1) {
    addSentInvoice(phone, { number: `INV-${index}` });
  }
  phone.start();

  await press('Invoices', 'tab');

  expect(await screen.findAllByText(/^INV-/)).toHaveLength(10);
});

test('re-renders only the edited line of a 200-line invoice', async () => {
  await openDraftWith200Lines();
  fireEvent.press(screen.getByText('Item 7'));

  await fill('Quantity', '3');
  fireEvent.press(screen.getByText('Done'));

  await screen.findByText('AED 21,210.00');
  expect(listRenderedLines()).toEqual(['Item 7']);
});

test('re-renders no line for a key in the note', async () => {
  await openDraftWith200Lines();

  await fill('Note to the customer', 'Thank you!');

  expect(listRenderedLines()).toEqual([]);
});

test('shows a visited invoice on first render, while the server is silent', async () => {
  const phone = await createSignedInPhone();
  addSentInvoice(phone);
  phone.start();
  await press('Invoices', 'tab');
  await press(/^INV-0001/);
  await screen.findByText('Invoice sent');
  await press('Go back');
  expect(screen.queryByText('Brand workshop')).toBeNull();
  phone.server.overrides.set('getInvoice', () => new Promise(() => {}));

  fireEvent.press(screen.getByText(/^INV-0001/));

  expect(screen.getByText('Brand workshop')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});
