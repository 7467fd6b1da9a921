import { expect, test } from '../support/fixtures.mjs';
import { fillCompanySteps, fillSetupForm } from '../support/setupForm.mjs';

async function openSetupFormFromHome(phone, backend) {
  await phone.open(await backend.createOwner());
  await phone.press('Start a request');
  await phone.pressText('Free zone setup');
}

test('acceptance 2: a free zone request with shares of 60 and 40 shows on Home as submitted', async ({
  phone,
  backend,
}) => {
  await openSetupFormFromHome(phone, backend);
  await fillSetupForm(phone, ['60', '40']);

  await phone.press('Submit request');
  await expect(phone.getText('With the authority')).toBeVisible();
  await phone.press('Go back');
  await phone.openTab('Home');

  await expect(
    phone.getControl(/Free zone setup.*Dune Signal.*Submitted/),
  ).toBeVisible();
});

test('acceptance 3: shares of 60 and 30 block the request', async ({
  phone,
  backend,
}) => {
  await openSetupFormFromHome(phone, backend);

  await fillSetupForm(phone, ['60', '30']);

  await expect(
    phone.getText('Shares must total 100%. They add up to 90%.'),
  ).toBeVisible();
  await expect(phone.getControl('Submit request')).toBeHidden();
});

test('"Start a company" ends on the new case', async ({ phone, backend }) => {
  await phone.open(await backend.createUser());
  await phone.press('Start a company');
  await phone.pressText('Free zone setup');
  await fillSetupForm(phone, ['60', '40']);

  await phone.press('Submit request');

  await expect(phone.getText(/^Dune Signal · C-\d+$/)).toBeVisible();
});

test('"Start a company" accepts a mainland LLC', async ({ phone, backend }) => {
  await phone.open(await backend.createUser());
  await phone.press('Start a company');
  await phone.pressText('Mainland or LLC');
  await phone.press('Start request');
  await phone.select('Emirate', 'Sharjah');
  await phone.select('Legal form', 'LLC');
  await fillCompanySteps(phone, ['60', '40']);

  await phone.press('Submit request');

  await expect(phone.getText(/^Dune Signal · C-\d+$/)).toBeVisible();
  await expect(phone.getText('Mainland · Sharjah')).toBeVisible();
});
