import {
  createDraft,
  getInvoice,
  sendInvoice,
} from '../../server/test/support/invoices.js';
import { readBody } from '../support/backend.mjs';
import { expect, test } from '../support/fixtures.mjs';

async function openDraft(phone, backend) {
  const owner = await backend.createOwner();
  const draft = await createDraft(owner, {
    issueDate: backend.currentDate,
    reference: 'PO-1',
  });
  await phone.open(owner);
  await phone.openTab('Invoices');
  await phone.press(/Falcon Events/);
  await phone.getControl("Customer's reference", 'textbox').waitFor();
  return { owner, draft };
}

const editReference = (owner, draft, reference) =>
  readBody(owner.put(`/invoices/${draft.id}`, { ...draft, reference }));

async function openSettings(phone, backend) {
  const owner = await backend.createOwner({ vatRegistered: false, trn: null });
  await phone.open(owner);
  await phone.press(/Sandline Labs/);
  await phone.pressText('Company settings');
  await phone.getControl('IBAN', 'textbox').waitFor();
  return owner;
}

test("an untouched editor shows another device's edit", async ({
  phone,
  backend,
}) => {
  const { owner, draft } = await openDraft(phone, backend);

  await editReference(owner, draft, 'PO-2');

  await expect(phone.getControl("Customer's reference", 'textbox')).toHaveValue(
    'PO-2',
  );
});

test('an untouched editor shows the invoice that another device sent', async ({
  phone,
  backend,
}) => {
  const { owner, draft } = await openDraft(phone, backend);

  await readBody(sendInvoice(owner, draft));

  await expect(phone.getControl('INV-0001', 'heading')).toBeVisible();
});

test("a changed editor can keep its version over another device's", async ({
  phone,
  backend,
}) => {
  const { owner, draft } = await openDraft(phone, backend);
  await phone.fill("Customer's reference", 'PO-3');
  await editReference(owner, draft, 'PO-2');

  await phone.press('Save draft');
  await phone.press('Review');
  await phone.press('Keep mine');

  await expect
    .poll(() => getInvoice(owner, draft))
    .toMatchObject({ reference: 'PO-3' });
});

test("the editor shows the other device's version after its own is discarded", async ({
  phone,
  backend,
}) => {
  const { owner, draft } = await openDraft(phone, backend);
  await phone.fill("Customer's reference", 'PO-3');
  await editReference(owner, draft, 'PO-2');
  await phone.press('Save draft');

  await phone.pressText('1 change needs your attention');
  await phone.press('Discard');
  await phone.getText('Discard this change?').waitFor();
  await phone.press('Discard');
  await phone.getText('Everything is synced').waitFor();
  await phone.press('Go back');

  await expect(phone.getControl("Customer's reference", 'textbox')).toHaveValue(
    'PO-2',
  );
});

test('a changed editor keeps its input as a new draft after another device sent the invoice', async ({
  phone,
  backend,
}) => {
  const { owner, draft } = await openDraft(phone, backend);
  await phone.fill("Customer's reference", 'PO-3');
  await readBody(sendInvoice(owner, draft));

  await phone.press('Send');
  await phone.press('Review');
  await phone.press('Save as new');

  await expect
    .poll(async () => (await readBody(owner.get('/invoices'))).items)
    .toMatchObject([{ status: 'draft' }, { status: 'sent' }]);
});

test('saving company settings keeps a registration and a renewal that were recorded meanwhile', async ({
  phone,
  backend,
}) => {
  const owner = await openSettings(phone, backend);
  await phone.fill('IBAN', 'AE070331234567890123456');
  const recordedFields = {
    vatRegistered: true,
    vatRegistrationDate: backend.currentDate,
    trn: '100264908000003',
    licenceExpiry: '2099-06-30',
  };
  await readBody(owner.patch('', recordedFields));

  await phone.press('Save');

  await expect
    .poll(() => readBody(owner.get('')))
    .toMatchObject({ ...recordedFields, iban: 'AE070331234567890123456' });
});

test('untouched company settings show a TRN that was recorded meanwhile', async ({
  phone,
  backend,
}) => {
  const owner = await openSettings(phone, backend);

  await readBody(owner.patch('', { trn: '100264908000003' }));

  await expect(phone.getControl('TRN (optional)', 'textbox')).toHaveValue(
    '100264908000003',
  );
});
