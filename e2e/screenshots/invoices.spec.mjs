import { test } from '../support/screenshotFixtures.mjs';

test('invoices', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await phone.openTab(t('invoices.title'));
  await capture('invoices');
  await phone.pressText(/INV-0035/);
  await capture('invoice-detail');
  await phone.press(t('common.back'));
  await phone.press(
    new RegExp(`Creek Logistics.*${t('invoices.statuses.draft')}`),
  );
  await capture('invoice-editor');
  await phone.pressText('Packaging design');
  await capture('invoice-item');
});
