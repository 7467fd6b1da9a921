import { addDays } from '../../server/domain/src/dates.js';
import { createRenewalCase } from '../../server/test/support/cases.js';
import { expect, test } from '../support/fixtures.mjs';

const createOwner = (backend, daysLeft) =>
  backend.createOwner({
    licenceExpiry: addDays(backend.currentDate, daysLeft),
  });

test('acceptance 12: a licence expiring in 30 days shows the renewal prompt on Home', async ({
  phone,
  backend,
}) => {
  await phone.open(await createOwner(backend, 30));

  await expect(phone.getText(/^Expires in 30 days/)).toBeVisible();
  await phone.press('Renew');

  await expect(phone.getText('Licence renewal')).toBeVisible();
});

test('the renewal prompt stays after the licence has expired', async ({
  phone,
  backend,
}) => {
  await phone.open(await createOwner(backend, -5));

  await expect(phone.getControl('Renew')).toBeVisible();
});

test('the renewal prompt gives way to the open renewal case', async ({
  phone,
  backend,
}) => {
  const owner = await createOwner(backend, 30);
  await createRenewalCase(owner);

  await phone.open(owner);

  await expect(phone.getControl(/^Trade licence.*In progress/)).toBeVisible();
  await expect(phone.getControl('Renew')).toBeHidden();
});
