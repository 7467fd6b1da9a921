import { drawLogo } from '../../server/dev/seed/logo.js';
import { readBody } from '../support/backend.mjs';
import { expect, test } from '../support/fixtures.mjs';

test('saves a logo and the reminder setting that was switched on before the upload', async ({
  phone,
  backend,
}) => {
  const owner = await backend.createOwner();
  await phone.open(owner);
  await phone.press(/Sandline Labs/);
  await phone.pressText('Company settings');

  await phone.press('Automatic reminders', 'switch');
  await phone.press('Add a logo');
  await phone.attachFile({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: drawLogo(),
  });
  await expect(phone.getControl('Change logo')).toBeVisible();
  await phone.press('Save');

  await expect
    .poll(() => readBody(owner.get('')))
    .toMatchObject({ sendsReminders: true, logoId: expect.any(String) });
});
