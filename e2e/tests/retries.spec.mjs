import { createRenewalCase } from '../../server/test/support/cases.js';
import {
  createCustomer,
  createDraft,
  createSentInvoice,
  getInvoice,
} from '../../server/test/support/invoices.js';
import { readBody } from '../support/backend.mjs';
import { buildPdf } from '../support/cases.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { fillSetupForm } from '../support/setupForm.mjs';

const REQUEST_TIMEOUT_MS = 15000;
const OFFLINE_TEXT = /^You're offline. Your input is kept/;
const QUESTION = 'Can I claim the VAT on a client dinner?';

const listItems = async (owner, path) =>
  (await readBody(owner.get(path))).items;
const setOffline = (phone, isOffline) =>
  phone.page.context().setOffline(isOffline);

async function openApp(phone, owner) {
  await phone.page.clock.install();
  await phone.open(owner);
}

/** Presses `label`, lets its POST to `urlPattern` commit, and withholds the response until the app times out. */
async function pressUntilTimeout(phone, label, urlPattern) {
  let isCommitted = false;
  await phone.page.route(urlPattern, async route => {
    if (isCommitted || route.request().method() !== 'POST') {
      await route.fallback();
    } else {
      isCommitted = (await route.fetch()).ok();
    }
  });
  await phone.press(label);
  await expect.poll(() => isCommitted).toBe(true);
  await phone.page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expect(phone.getText(OFFLINE_TEXT)).toBeVisible();
}

async function fillPayment(phone, backend) {
  const owner = await backend.createOwner();
  const { currentDate } = backend;
  const invoice = await createSentInvoice(owner, {
    issueDate: currentDate,
    dueDate: currentDate,
    unitPrice: '1000.00',
  });
  await openApp(phone, owner);
  await phone.openTab('Invoices');
  await phone.press(/INV-0001/);
  await phone.press('Record payment');
  await phone.fill('Amount', '400');
  return { owner, invoice };
}

async function openDraft(phone, backend) {
  const owner = await backend.createOwner();
  const { currentDate } = backend;
  const customer = await createCustomer(owner);
  await createDraft(owner, {
    customerId: customer.id,
    issueDate: currentDate,
    dueDate: currentDate,
  });
  await openApp(phone, owner);
  await phone.openTab('Invoices');
  await phone.press(/^Falcon Events/);
  await expect(phone.getText('Brand workshop')).toBeVisible();
  return owner;
}

async function writeQuestion(phone, backend) {
  const owner = await backend.createOwner();
  await openApp(phone, owner);
  await phone.openTab('Support');
  await phone.press('New question');
  await phone.fill('Write a message', QUESTION);
  return owner;
}

test.describe('offline', () => {
  test('sending keeps the draft open, and works after reconnecting', async ({
    phone,
    backend,
  }) => {
    await openDraft(phone, backend);
    await setOffline(phone, true);

    await phone.press('Send');
    await expect(phone.getText(OFFLINE_TEXT)).toBeVisible();
    await setOffline(phone, false);
    await expect(phone.getText(/will sync when you're back/)).toBeHidden();
    await phone.press('Send');

    await expect(phone.getControl('INV-0001', 'heading')).toBeVisible();
  });

  test('a payment keeps its amount', async ({ phone, backend }) => {
    await fillPayment(phone, backend);
    await setOffline(phone, true);

    await phone.press('Save payment');

    await expect(phone.getText(OFFLINE_TEXT)).toBeVisible();
    await expect(phone.getControl('Amount', 'textbox')).toHaveValue(/^400/);
  });

  test('an upload keeps its file for the retry', async ({ phone, backend }) => {
    const owner = await backend.createOwner();
    await createRenewalCase(owner);
    await phone.open(owner);
    await phone.press(/^Licence renewal.*Submitted/);
    await phone.press(/^Upload: /);
    await setOffline(phone, true);

    await phone.attachFile(buildPdf('lease.pdf'));
    await expect(phone.getText(OFFLINE_TEXT)).toBeVisible();
    await setOffline(phone, false);
    await phone.press('Try again');

    await expect(phone.getText(/^lease\.pdf · /)).toBeVisible();
  });

  test('a message keeps its text', async ({ phone, backend }) => {
    await writeQuestion(phone, backend);
    await setOffline(phone, true);

    await phone.press('Send');

    await expect(phone.getText(OFFLINE_TEXT)).toBeVisible();
    await expect(phone.getControl('Write a message', 'textbox')).toHaveValue(
      QUESTION,
    );
  });
});

test.describe('after a timeout', () => {
  test('a retried payment is recorded once', async ({ phone, backend }) => {
    const { owner, invoice } = await fillPayment(phone, backend);
    await pressUntilTimeout(phone, 'Save payment', '**/payments');

    await phone.press('Save payment');

    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
    expect((await getInvoice(owner, invoice)).balance).toBe('650.00');
  });

  test('a payment that is changed and retried says that the first one counts', async ({
    phone,
    backend,
  }) => {
    await fillPayment(phone, backend);
    await pressUntilTimeout(phone, 'Save payment', '**/payments');

    await phone.fill('Amount', '500');
    await phone.press('Save payment');

    await expect(
      phone.getText(/^Your first try had already been saved/),
    ).toBeVisible();
  });

  test('a retried message is sent once', async ({ phone, backend }) => {
    const owner = await writeQuestion(phone, backend);
    await pressUntilTimeout(phone, 'Send', '**/messages');

    await phone.press('Send');

    await expect(phone.getText(/· Sent$/)).toBeVisible();
    const threads = await listItems(owner, '/threads');
    expect(threads).toHaveLength(1);
    expect(
      await listItems(owner, `/threads/${threads[0].id}/messages`),
    ).toHaveLength(1);
  });

  test('a request that is changed and resubmitted names the answers that were not saved', async ({
    phone,
    backend,
  }) => {
    await openApp(phone, await backend.createUser());
    await phone.press('Start a company');
    await phone.pressText('Free zone setup');
    await fillSetupForm(phone, ['60', '40']);
    await pressUntilTimeout(phone, 'Submit request', '**/formations');
    await phone.press('Back');
    await phone.fill('Full name, as in the passport', 'Arjun K Mehta');
    await phone.press('Continue');

    await phone.press('Submit request');

    await expect(
      phone.getText(/without your changes to: Shareholders/),
    ).toBeVisible();
    await phone.press('Open request');
    await expect(phone.getText(/^Dune Signal · C-\d+$/)).toBeVisible();
  });
});
