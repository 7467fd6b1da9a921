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
