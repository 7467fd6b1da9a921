import {
  buildLine,
  createCustomer,
  getInvoice,
  sendInvoice,
} from '../../server/test/support/invoices.js';
import { readBody } from '../support/backend.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { openOfflineWithDraft } from '../support/offline.mjs';

// The app probes an unreachable server every 3 seconds.
const RECONNECT_TIMEOUT = { timeout: 15000 };

const listItems = async (owner, path) =>
  (await readBody(owner.get(path))).items;
const expectOnline = phone =>
  expect(phone.getText(/^You're offline/)).toBeHidden(RECONNECT_TIMEOUT);

async function addItemAndSave(phone) {
  await phone.press('Add an item');
  await phone.fill('Description', 'Site survey');
  await phone.fill('Unit price', '200');
  await phone.press('Done');
  await phone.press('Save draft');
}

async function addExpense(phone, amount) {
  await phone.press('Add transaction');
  await phone.fill('Amount, including any VAT', amount);
  await phone.select('Category', 'Rent');
  await phone.press('Save');
}

/** Lets the next POST to `resource` reach the server, then runs `onCommitted` and withholds the response. */
function dropNextResponse(phone, resource, onCommitted) {
  let isDropped = false;
  return phone.page.route(`**/${resource}`, async route => {
    if (isDropped || route.request().method() !== 'POST') {
      await route.fallback();
      return;
    }
    isDropped = true;
    await route.fetch();
    await onCommitted(route);
  });
}

/** Leaves an offline edit of the draft, from 105.00 to 315.00, in the queue. */
async function editDraftOffline(phone, backend) {
  const records = await openOfflineWithDraft(phone, backend);
  await phone.openTab('Invoices');
  await phone.press(/^Falcon Events/);
  await addItemAndSave(phone);
  await expect(phone.getText('Waiting to sync')).toBeVisible();
  return records;
}

async function reconnectAndOpenChanges(phone) {
  await phone.unblockApi();
  await phone.press('1 change needs your attention');
}

const editElsewhere = (
  owner,
  { id, version, customerId, issueDate, dueDate },
) =>
  readBody(
    owner.put(`/invoices/${id}`, {
      version,
      customerId,
      issueDate,
      dueDate,
      lines: [buildLine({ unitPrice: '900.00' })],
    }),
  );

test('acceptance 9: a draft made offline syncs and appears on a second device', async ({
  createPhone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await createCustomer(owner);
  const [phone, secondPhone] = [await createPhone(), await createPhone()];
  await secondPhone.open(owner);
  await secondPhone.openTab('Invoices');
  await phone.open(owner);
  await phone.waitUntilStored('Falcon Events');
  await phone.openTab('Invoices');
  await phone.page.context().setOffline(true);
  await phone.press('New invoice');
  await phone.press('Choose a customer');
  await phone.pressText('Falcon Events');
  await addItemAndSave(phone);
  await expect(phone.getText('Waiting to sync')).toBeVisible();

  await phone.page.context().setOffline(false);

  await expect(secondPhone.getControl(/^Falcon Events.*210\.00/)).toBeVisible();
  await expect(phone.getText('Waiting to sync')).toBeHidden();
});

test('after a restart without a network, screens that were never opened come from the cache', async ({
  phone,
  backend,
}) => {
  await phone.open(await backend.getSeededOwner());
  for (const text of [
    '"unpaidTotals"',
    '"cases"',
    '"invoices","list"',
    '"transactions","list"',
    '"customers","list"',
  ]) {
    await phone.waitUntilStored(text);
  }
  await phone.blockApi();

  await phone.restart();

  await expect(phone.getText("You're offline.")).toBeVisible();
  await expect(phone.getText('Free zone setup')).toBeVisible();
  await expect(phone.getText('Reconnect to see this.')).toBeHidden();
  await phone.openTab('Books');
  await expect(phone.getControl(/Rent/)).toBeAttached();
  await phone.openTab('Invoices');
  await expect(phone.getText(/INV-\d+/)).toBeAttached();
  await phone.press('Customers');
  await phone.fill('Search by name or e-mail', 'creek');
  await expect(phone.getControl(/^Creek Logistics/)).toBeVisible();
});

test('two queued expenses exist once each, in order, although the first response is lost', async ({
  phone,
  backend,
}) => {
  const { owner } = await openOfflineWithDraft(phone, backend);
  await phone.openTab('Books');
  await addExpense(phone, '100');
  await addExpense(phone, '200');
  await expect(phone.getText(/2 changes will sync/)).toBeVisible();
  await dropNextResponse(phone, 'transactions', route => route.abort());

  await phone.unblockApi();

  await expect
    .poll(
      async () =>
        (await listItems(owner, '/transactions')).map(({ amount }) => amount),
      RECONNECT_TIMEOUT,
    )
    .toEqual(['200.00', '100.00']);
});

test('an offline customer and its draft survive a restart, and another in mid-request', async ({
  phone,
  backend,
}) => {
  const { owner } = await openOfflineWithDraft(phone, backend);
  await phone.press('New invoice');
  await phone.press('Choose a customer');
  await phone.press('New customer');
  await phone.fill('Customer name', 'Oasis Dental');
  await phone.fill('E-mail', 'accounts@oasis.example');
  await phone.fill('Address', 'Jumeirah, Dubai');
  await phone.press('Save customer');
  await addItemAndSave(phone);
  await expect(phone.getText(/^Saved on this phone/)).toBeVisible();
  await phone.waitUntilStored('Site survey');
  await phone.restart();
  await expect(phone.getText(/2 changes will sync/)).toBeVisible();
  await dropNextResponse(phone, 'customers', () => phone.restart());

  await phone.unblockApi();

  await expect
    .poll(() => listItems(owner, '/invoices?search=Oasis'), RECONNECT_TIMEOUT)
    .toHaveLength(1);
  const [draft] = await listItems(owner, '/invoices?search=Oasis');
  expect(await listItems(owner, '/customers?search=Oasis')).toMatchObject([
    { id: draft.customerId },
  ]);
});

test('a hanging server makes one save wait for the timeout, and the next not at all', async ({
  phone,
  backend,
}) => {
  await phone.page.clock.install();
  await phone.open(await backend.createOwner());
  await phone.openTab('Books');
  await expect(phone.getControl('Add transaction')).toBeVisible();
  await phone.page.route('**/api/**', () => {});
  const request = phone.page.waitForRequest(
    candidate => candidate.method() === 'POST',
  );
  await addExpense(phone, '100');
  await request;
  await phone.page.clock.fastForward(15000);

  await addExpense(phone, '200');

  await expect(phone.getText(/^You're offline. 2 changes/)).toBeVisible();
});

test('"Keep mine" replaces an edit from another device', async ({
  phone,
  backend,
}) => {
  const { owner, draft } = await editDraftOffline(phone, backend);
  await editElsewhere(owner, draft);
  await reconnectAndOpenChanges(phone);
  await expect(phone.getText(/^AED 945\.00/)).toBeVisible();

  await phone.press('Keep mine');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  expect((await getInvoice(owner, draft)).total).toBe('315.00');
});

test("discarding a conflicting change shows the other device's version", async ({
  phone,
  backend,
}) => {
  const { owner, draft } = await editDraftOffline(phone, backend);
  await editElsewhere(owner, draft);
  await reconnectAndOpenChanges(phone);

  await phone.press('Discard');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Discard' })
    .click();
  await expect(phone.getText('Everything is synced')).toBeVisible();
  await phone.press('Go back');

  await expect(phone.getControl(/^Falcon Events.*945\.00/)).toBeVisible();
});

for (const [event, changeElsewhere] of [
  ['sent', sendInvoice],
  ['deleted', (owner, draft) => owner.delete(`/invoices/${draft.id}`)],
]) {
  test(`an edit of a draft that was ${event} elsewhere can be saved as a new draft`, async ({
    phone,
    backend,
  }) => {
    const { owner, draft } = await editDraftOffline(phone, backend);
    await readBody(changeElsewhere(owner, draft));
    await reconnectAndOpenChanges(phone);

    await phone.press('Save as new');

    await expect(phone.getText('Everything is synced')).toBeVisible();
    expect(await listItems(owner, '/invoices?status=draft')).toMatchObject([
      { total: '315.00' },
    ]);
  });
}

test('a draft whose customer was deleted elsewhere is corrected in the editor', async ({
  phone,
  backend,
}) => {
  const { owner, customer, draft } = await openOfflineWithDraft(phone, backend);
  await phone.press('New invoice');
  await phone.press('Choose a customer');
  await phone.pressText('Falcon Events');
  await addItemAndSave(phone);
  await readBody(owner.delete(`/invoices/${draft.id}`));
  await readBody(owner.delete(`/customers/${customer.id}`));
  await createCustomer(owner, { name: 'Oasis Dental' });
  await reconnectAndOpenChanges(phone);
  await expect(
    phone.getText('This customer was deleted. Choose another.'),
  ).toBeVisible();

  await phone.press('Correct');
  await phone.press(/Change$/);
  await phone.pressText('Oasis Dental');
  await phone.press('Save draft');

  await expect(phone.getText('Everything is synced')).toBeVisible();
  await expectOnline(phone);
  expect(await listItems(owner, '/invoices')).toMatchObject([
    { customerName: 'Oasis Dental' },
  ]);
});
