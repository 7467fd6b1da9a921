import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures.mjs';

test('acceptance 1: a new account sees the empty picker, then "No cases yet" on Home', async ({
  phone,
  backend,
}) => {
  const email = `${randomUUID()}@example.com`;
  await phone.open();
  await phone.fill('E-mail', email);
  await phone.press('Send me a code');
  await phone.fill(
    '6-digit code',
    await backend.waitForEmailText(email, /\d{6}/),
  );
  await expect(phone.getText('Welcome to Marsa')).toBeVisible();
  await expect(phone.getControl('Start a company')).toBeVisible();

  await phone.press('Add existing company');
  await phone.fill('Legal name', 'Creek Trading LLC');
  await phone.press('Mainland', 'radio');
  await phone.select('Emirate', 'Sharjah');
  await phone.fill('Licence number', '804112');
  await phone.pickDate('Licence expiry date', '2099-03-01');
  await phone.press('Add company');

  await expect(phone.getText('No cases yet')).toBeVisible();
});
