import { randomUUID } from 'node:crypto';
import { test } from '../support/screenshotFixtures.mjs';

test('sign-in', async ({ phone, t, capture }) => {
  await phone.open();
  await phone.fill(
    t('common.email'),
    `omar.${randomUUID().slice(0, 4)}@example.com`,
  );
  await capture('sign-in');
  await phone.press(t('signIn.submit'));
  await phone.fill(t('signIn.codeLabel'), '042');
  await capture('sign-in-code');
});

test('first company', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.createUser());
  await phone.getText(t('company.emptyTitle')).waitFor();
  await capture('companies-empty');
  await phone.press(t('company.addExisting'));
  await phone.press(t('company.add'));
  await capture('company-add-invalid');
});

test('home and settings', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await phone.getText(t('home.unpaidInvoices')).waitFor();
  await capture('home');
  await phone.pressText('Palm Studio FZCO');
  await capture('companies');
  await phone.pressText(t('company.settings'));
  await capture('company-settings');
  await phone.press(t('common.back'));
  await phone.press(t('account.title'));
  await phone.pressText(t('account.signOut'));
  await capture('account-sign-out');
});
