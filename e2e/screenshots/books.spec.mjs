import { test } from '../support/screenshotFixtures.mjs';

test('books', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await phone.openTab(t('books.title'));
  await capture('ledger');
  await phone.press(t('books.addTransaction'));
  await capture('transaction-editor');
  await phone.press(t('common.back'));
  await phone.openTab(t('books.tabs.reports'));
  await phone.press(/\d{4}$/);
  await phone.pressText(t('reports.periods.lastYear'));
  await capture('profit-and-loss');
  await phone.press(t('reports.balanceSheet'), 'radio');
  await capture('balance-sheet');
});
