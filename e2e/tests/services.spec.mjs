import { expect, test } from '../support/fixtures.mjs';

async function openServices(phone, owner) {
  await phone.open(owner);
  await phone.openTab('Services');
}

async function startService(phone, owner, title) {
  await openServices(phone, owner);
  await phone.pressText(title);
  await phone.press('Start request');
}

async function addPerson(phone) {
  await phone.press('Add a person');
  await phone.fill('Full name, as in the passport', 'Maria Santos');
  await phone.fill('Passport number', 'P2209381');
  await phone.press('Save');
  await expect(phone.getText('Maria Santos')).toBeVisible();
}

async function submitRequest(phone) {
  await phone.press('Continue');
  await phone.press('Submit request');
  await expect(phone.getText('With the authority')).toBeVisible();
}

async function leaveVatFormHalfway(phone, backend) {
  await startService(
    phone,
    await backend.createOwner({ vatRegistered: false }),
    'VAT registration',
  );
  await phone.fill('Last 12 months', '400,000');
  await phone.page.reload();
  await phone.openTab('Services');
  await phone.pressText('VAT registration');
}

test('a person with a visa request opens that case', async ({
  phone,
  backend,
}) => {
  await openServices(phone, await backend.createOwner());
  await phone.openTab('Visas');
  await addPerson(phone);
  await phone.pressText('Maria Santos');
  await phone.pressText('Apply for a visa');
  await phone.press('Start request');
  await phone.press('Continue');
  await phone.select('Visa type', 'Investor visa');
  await submitRequest(phone);
  await phone.press('Go back');

  await phone.press(/Maria Santos.*In progress/);

  await expect(phone.getText(/^Maria Santos · C-\d+$/)).toBeVisible();
});

test('no passport number is stored on the phone', async ({
  phone,
  backend,
}) => {
  await startService(phone, await backend.createOwner(), 'Residence visa');
  await addPerson(phone);
  await phone.press('Continue');
  await phone.select('Visa type', 'Investor visa');
  await phone.press('Continue');
  await expect(phone.getText('Passport P2209381')).toBeVisible();

  const storedText = await phone.page.evaluate(() =>
    JSON.stringify(localStorage),
  );

  expect(storedText).toContain('investor');
  expect(storedText).not.toContain('P2209381');
});

test('an Emirates ID request asks for the visa', async ({ phone, backend }) => {
  await startService(phone, await backend.createOwner(), 'Emirates ID');
  await addPerson(phone);
  await phone.press('Continue');

  await submitRequest(phone);

  await expect(phone.getText('Residence visa')).toBeVisible();
});

test('a renewal is prefilled from the company', async ({ phone, backend }) => {
  await startService(phone, await backend.createOwner(), 'Licence renewal');
  await phone.press('Continue');

  await submitRequest(phone);

  await expect(phone.getText('DMCC-77120')).toBeVisible();
});

test('an edit from the review returns to the review', async ({
  phone,
  backend,
}) => {
  await startService(phone, await backend.createOwner(), 'Licence renewal');
  await phone.press('Continue');
  await phone.press('Continue');
  await phone.press('Edit: Licence');
  await phone.press('2 years', 'radio');

  await phone.press('Continue');

  await expect(phone.getText('Renew for: 2 years')).toBeVisible();
});

test('a corporate tax registration keeps its answers', async ({
  phone,
  backend,
}) => {
  await startService(
    phone,
    await backend.createOwner({ licenceIssueDate: '2026-03-02' }),
    'Corporate tax registration',
  );
  await phone.fill('What you sell, and to whom', 'Software for clinics');
  await phone.press('Continue');
  await phone.press('Continue');

  await submitRequest(phone);

  await expect(phone.getText('Incorporation date: 2 Mar 2026')).toBeVisible();
});

test('a form resumes after a restart', async ({ phone, backend }) => {
  await leaveVatFormHalfway(phone, backend);

  await phone.press('Continue');
  await phone.fill('Expected in the next 30 days', '0');
  await phone.press('Continue');
  await phone.fill('What you sell, and to whom', 'Software for clinics');
  await phone.press('Continue');
  await submitRequest(phone);

  await expect(phone.getText('Last 12 months: AED 400,000.00')).toBeVisible();
});

test('"Start over" clears saved answers', async ({ phone, backend }) => {
  await leaveVatFormHalfway(phone, backend);

  await phone.press('Start over');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Start over' })
    .click();

  await expect(phone.getControl('Last 12 months', 'textbox')).toHaveValue('');
});

test('an untouched form is not saved', async ({ phone, backend }) => {
  await startService(phone, await backend.createOwner(), 'Licence renewal');
  await phone.press('Go back');

  await phone.pressText('Licence renewal');

  await expect(phone.getControl('Start request')).toBeEnabled();
});

test('free zones filter by emirate and focus', async ({ phone, backend }) => {
  await startService(phone, await backend.createOwner(), 'Free zone setup');
  await phone.openPicker('Free zone');

  await phone.press('Abu Dhabi', 'radio');
  await phone.press('Finance', 'radio');

  await expect(phone.getText('ADGM')).toBeVisible();
  await expect(phone.getText('DIFC')).toBeHidden();
  await expect(phone.getText('KEZAD')).toBeHidden();
});

test('a return opens the tax tab of Books', async ({ phone, backend }) => {
  await openServices(phone, await backend.createOwner());

  await phone.press(/VAT return.*Due/);

  await expect(phone.getControl('Tax', 'tab')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
