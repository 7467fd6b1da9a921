import { expect, test } from '../support/fixtures.mjs';

test('closing the account returns to sign-in and ends the session', async ({
  phone,
  backend,
}) => {
  const client = await backend.createUser();
  await phone.open(client);
  await phone.press('Account');
  await phone.press('Close account');
  await phone.fill('E-mail', client.user.email);

  await phone.press('Close my account');

  await expect(phone.getControl('Send me a code')).toBeVisible();
  expect((await client.get('/me')).status).toBe(401);
});

test('switching to Arabic restarts the app right to left, still signed in', async ({
  phone,
  backend,
}) => {
  await phone.open(await backend.createUser());
  await phone.press('Account');
  await phone.pressText('Language');

  await phone.pressText('العربية');

  await expect(phone.page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(phone.getControl('الحساب')).toBeVisible();
});

test('the server learns the language chosen before the restart', async ({
  phone,
  backend,
}) => {
  const client = await backend.createUser();
  await phone.open(client);
  await phone.press('Account');
  await phone.pressText('Language');

  await phone.pressText('العربية');

  await expect
    .poll(async () => (await client.get('/me')).body.language)
    .toBe('ar');
});
