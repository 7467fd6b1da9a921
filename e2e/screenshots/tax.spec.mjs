import { addMonths, getMonthStart } from '../../server/domain/src/dates.js';
import { listTaxPeriods, requestFiling } from '../../server/dev/taxActions.js';
import { createTransaction } from '../../server/test/support/ledger.js';
import {
  createSale,
  markFiledElsewhere,
} from '../../server/test/support/tax.js';
import { readBody } from '../support/backend.mjs';
import { test } from '../support/screenshotFixtures.mjs';

async function openTaxTab(phone, t, owner) {
  await phone.open(owner);
  await phone.openTab(t('books.title'));
  await phone.openTab(t('books.tabs.tax'));
}

/** The company's first quarter ended with last month. */
async function createEndedQuarter(backend) {
  const vatRegistrationDate = getMonthStart(addMonths(backend.currentDate, -3));
  const owner = await backend.createOwner({ vatRegistrationDate });
  await createSale(owner, vatRegistrationDate, 168500);
  const [period] = await listTaxPeriods(owner, 'vat');
  return { owner, period };
}

const getPeriodTitlePattern = (t, taxType) =>
  new RegExp(`^${t(`tax.periodTitles.${taxType}`, { range: '' })}`);

test('deadlines', async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededOwner());
  await capture('home-coming-up');
  await phone.press(t('deadlines.all'));
  await capture('deadlines');
});

test('VAT return', async ({ phone, backend, t, capture }) => {
  await openTaxTab(phone, t, await backend.getSeededOwner());
  await capture('tax');
  await phone.press(t('tax.requestFiling'));
  await capture('tax-confirmation');
  await phone.press(t('common.close'));
  await phone.getText(t('tax.receiptAttached')).scrollIntoViewIfNeeded();
  await capture('tax-periods');
  await phone.pressText(t('tax.seeReturn.vat'));
  await capture('vat-return');
  await phone.getText(t('tax.boxes.14')).scrollIntoViewIfNeeded();
  await capture('vat-boxes');
  await phone.pressText(t('tax.boxes.9'));
  await capture('vat-box-entries');
});

test('corporate tax', async ({ phone, backend, t, capture }) => {
  await openTaxTab(phone, t, await backend.getSeededOwner());
  await phone.press(getPeriodTitlePattern(t, 'ct'));
  await capture('corporate-tax');
  await phone.getText(t('tax.steps.tax')).scrollIntoViewIfNeeded();
  await capture('corporate-tax-steps');
  await phone.pressText(t('tax.steps.costs'));
  await capture('corporate-tax-entries');
  await phone.press(t('common.back'));
  await phone.pressText(t('tax.inputs.title'));
  await phone.fill(t('tax.inputs.losses'), '12,50');
  await phone.press(t('common.save'));
  await capture('corporate-tax-inputs-invalid');
});

test('VAT threshold', async ({ phone, backend, t, capture }) => {
  const owner = await backend.createOwner({ vatRegistered: false });
  await readBody(
    owner.post('/transactions', {
      date: backend.currentDate,
      direction: 'income',
      category: 'revenue',
      amount: '240000',
    }),
  );
  await openTaxTab(phone, t, owner);
  await capture('vat-threshold');
  await phone.pressText(t('tax.threshold.turnover'));
  await capture('turnover-entries');
});

test('filing snapshot', async ({ phone, backend, t, capture }) => {
  const { owner, period } = await createEndedQuarter(backend);
  await requestFiling(owner, period);
  await openTaxTab(phone, t, owner);
  await phone.press(t('tax.followFiling'));
  await phone.getText(t('tax.boxes.sales')).scrollIntoViewIfNeeded();
  await capture('filing-snapshot');
});

test('disclosure and payment', async ({ phone, backend, t, capture }) => {
  const { owner, period } = await createEndedQuarter(backend);
  await markFiledElsewhere(owner, period);
  await createSale(owner, period.end, 240000);
  await createTransaction(owner, {
    date: period.end,
    category: 'other_expense',
    amount: '3672',
    taxTreatment: 'reverse_charge',
  });
  await openTaxTab(phone, t, owner);
  await phone.pressText(t('tax.statuses.disclosure'));
  await capture('vat-disclosure');
  await phone.press(t('tax.view'));
  await capture('vat-late-entries');
  await phone.press(t('common.back'));
  await phone.press(t('tax.disclosure.record'));
  await capture('vat-disclosure-confirmation');
  await phone.press(t('tax.yesFiled'));
  await phone
    .getControl(t('tax.disclosure.record'))
    .waitFor({ state: 'hidden' });
  await capture('vat-disclosed');
  await phone.press(t('tax.recordPayment'));
  await capture('tax-payment');
});

test("a client's tax", async ({ phone, backend, t, capture }) => {
  await phone.open(await backend.getSeededAdvisor());
  await phone.press(t('advisor.clients'));
  await phone.pressText('Palm Studio FZCO');
  await phone.pressText(t('books.title'));
  await phone.openTab(t('books.tabs.tax'));
  await capture('client-tax');
  await phone.pressText(t('tax.seeReturn.vat'));
  await capture('client-vat-return');
});
