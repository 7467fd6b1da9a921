import { HEIC_FILE } from '../../server/test/support/files.js';
import { test } from '../support/screenshotFixtures.mjs';

async function openBooks(phone, t, actor) {
  await phone.open(actor);
  await phone.openTab(t('books.title'));
}

const openRow = (phone, label) => phone.press(new RegExp(`^${label}: `));

test('ledger', async ({ phone, backend, t, capture }) => {
  await openBooks(phone, t, await backend.getSeededOwner());
  await capture('ledger');
  await phone.pressText(t('books.availableCash'));
  await capture('available-cash');
  await phone.press(t('common.close'));
  await phone.openPicker(t('books.category'));
  await capture('ledger-categories');
  await phone.press(new RegExp(t('books.categoryFilters.rent')), 'radio');
  await phone.openPicker(t('reports.period'));
  await capture('periods');
  await phone.pressText(t('reports.periods.custom'));
  await phone.pickDate(t('reports.startDate'), '2001-01-01');
  await phone.press(t('reports.applyPeriod'));
  await capture('custom-period-invalid');
});

test('ledger without matches', async ({ phone, backend, t, capture }) => {
  await openBooks(phone, t, await backend.getSeededOwner());
  await phone.fill(t('books.search'), 'zzz');
  await phone.getControl(t('books.clearFilters')).waitFor();
  await capture('ledger-no-matches');
});

test('empty books', async ({ phone, backend, t, capture }) => {
  await openBooks(phone, t, await backend.createOwner());
  await capture('ledger-empty');
  await phone.press(t('books.addOpeningBalance'));
  await capture('opening-balance');
  await phone.press(t('common.close'));
  await phone.openTab(t('books.tabs.reports'));
  await capture('profit-and-loss-empty');
});

test('transaction editor', async ({ phone, backend, t, capture }) => {
  await openBooks(phone, t, await backend.getSeededOwner());
  await phone.fill(t('books.search'), 'Studio rent');
  await phone.page.getByText('Studio rent').first().click();
  await capture('transaction-editor');
  await phone.openPicker(t('books.taxTreatment'));
  await capture('tax-treatments');
  await phone.press(t('common.close'));
  await phone.press(t('common.delete'));
  await capture('transaction-delete');
  await phone.press(t('common.cancel'));
  await phone.press(t('common.back'));
  await phone.press(t('books.addTransaction'));
  await phone.press(t('common.save'));
  await capture('transaction-invalid');
});

test('reports', async ({ phone, backend, t, capture }) => {
  await openBooks(phone, t, await backend.getSeededOwner());
  await phone.openTab(t('books.tabs.reports'));
  await capture('profit-and-loss');
  await openRow(phone, t('reports.rows.revenue'));
  await capture('account-entries');
  await phone.press(t('common.back'));
  await phone.press(t('reports.balanceSheet'), 'radio');
  await capture('balance-sheet');
  await phone.press(t('reports.cashFlow'), 'radio');
  await capture('cash-flow');
  await openRow(phone, t('reports.rows.total_expense'));
  await capture('cash-flow-entries');
  await phone.press(t('common.back'));
  await phone.press(t('reports.unpaidInvoices'), 'radio');
  await capture('invoice-aging');
  await openRow(phone, t('reports.totalUnpaid'));
  await capture('unpaid-invoices');
});

test('refused receipt', async ({ phone, backend, t, capture }) => {
  await openBooks(phone, t, await backend.createOwner());
  await phone.press(t('books.addTransaction'));
  await phone.fill(t('books.amount'), '999,999,999.99');
  await phone.select(
    t('books.category'),
    t('books.categories.expense.rent.title'),
  );
  await phone.pressText(t('books.attachReceipt'));
  await phone.attachFile({
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: HEIC_FILE,
  });
  await phone.getText('receipt.jpg').waitFor();
  await phone.press(t('common.save'));
  await phone.getText(t('books.editTransaction')).waitFor();
  await capture('receipt-refused');
  await phone.press(t('common.back'));
  await phone.getText(t('books.availableCash')).waitFor();
  await capture('ledger-large-amount');
});

test("a client's books", async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededAdvisor());
  await phone.press(t('advisor.clients'));
  await phone.pressText('Palm Studio FZCO');
  await phone.pressText(t('books.title'));
  await capture('client-books');
  await phone.fill(t('books.search'), 'Studio rent');
  await phone.page.getByText('Studio rent').first().click();
  await capture('transaction-details');
});
