import { test } from '../support/screenshotFixtures.mjs';

test('first steps', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.createOwner({ address: null }));
  await phone.getText(t('firstSteps.title')).waitFor();
  await capture('home-first-steps');
  await phone.getControl(t('cases.start')).scrollIntoViewIfNeeded();
  await capture('home-no-cases');
  await phone.pressText(t('firstSteps.steps.invoice_details.title'));
  await phone.fill(t('company.iban'), 'AE07');
  await phone.press(t('common.save'));
  await capture('first-steps-details-invalid');
  await phone.restart();
  await phone.press(t('firstSteps.hide'));
  await capture('first-steps-hide');
});
