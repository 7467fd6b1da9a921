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

test('account', async ({ phone, backend, t, capture }) => {
  const email = `omar.${randomUUID().slice(0, 4)}@example.com`;
  await phone.open(await backend.createUser({ email }));
  await phone.press(t('account.title'));
  await phone.pressText(t('account.addName'));
  await phone.press(t('common.save'));
  await capture('account-name-invalid');
  await phone.fill(t('account.name'), 'Omar Haddad');
  await phone.press(t('common.save'));
  await phone.getText('Omar Haddad').waitFor();
  await capture('account');
  await phone.pressText(t('account.language'));
  await capture('account-language');
  await phone.press(t('common.close'));
  await phone.press(t('closeAccount.title'));
  await capture('account-close');
  await phone.fill(t('common.email'), 'omar@example');
  await phone.press(t('closeAccount.submit'));
  await capture('account-close-invalid');
});

test("advisor's account", async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededAdvisor());
  await phone.openTab(t('account.title'));
  await capture('account-advisor');
});

test('recovery', async ({ phone, backend, t, capture }) => {
  await phone.page.route('**/api/companies*', route =>
    route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await phone.open(await backend.createUser());
  await phone.getText(t('recovery.title')).waitFor();
  await capture('recovery');
});
