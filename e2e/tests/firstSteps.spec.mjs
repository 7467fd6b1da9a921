import { expect, test } from '../support/fixtures.mjs';

test.beforeEach(async ({ phone, backend }) => {
  await phone.open(await backend.createOwner({ address: null }));
  await expect(phone.getText('0 of 5 done')).toBeVisible();
});

test('saving an address and an IBAN completes their step', async ({
  phone,
}) => {
  await phone.pressText('Add your address and IBAN');
  await phone.fill('Company address', 'Cluster F, JLT, Dubai');
  await phone.fill('IBAN', 'ae07 0331 2345 6789 0123 456');

  await phone.press('Save');

  await expect(phone.getText('1 of 5 done')).toBeVisible();
});

test('saving an opening balance completes its step', async ({ phone }) => {
  await phone.pressText('Enter your bank balance');
  await phone.fill('Bank balance', '50,000');

  await phone.press('Save');

  await expect(phone.getText('1 of 5 done')).toBeVisible();
});

test('the people step opens the list of people', async ({ phone }) => {
  await phone.pressText('Add yourself and your team');

  await expect(phone.getText('No people yet')).toBeVisible();
});

test('"Hide" removes the checklist', async ({ phone }) => {
  await phone.press('Hide');

  await phone.press('Hide');

  await expect(phone.getText('First steps')).toBeHidden();
});
