import { addMonths, getMonthStart } from '../../server/domain/src/dates.js';
import { listTaxPeriods, requestFiling } from '../../server/dev/taxActions.js';
import { createTransaction } from '../../server/test/support/ledger.js';
import {
  createSale,
  markFiledElsewhere,
  postTaxPayment,
} from '../../server/test/support/tax.js';
import { readBody } from '../support/backend.mjs';
import { buildPdf, moveCase, openCaseAsAdvisor } from '../support/cases.mjs';
import { expect, test } from '../support/fixtures.mjs';

/** The company's first quarter ended with last month, with VAT of 1,000 on sales and 250 on rent. */
async function createEndedQuarter(backend, companyFields) {
  const date = getMonthStart(addMonths(backend.currentDate, -3));
  const owner = await backend.createOwner({
    vatRegistrationDate: date,
    ...companyFields,
  });
  await createSale(owner, date, 20000);
  await createTransaction(owner, {
    date,
    description: 'Studio rent',
    amount: '5250',
    vatAmount: '250',
  });
  const [period] = await listTaxPeriods(owner, 'vat');
  return { owner, period };
}

async function openFirstQuarter(phone, owner) {
  await phone.open(owner);
  await phone.openTab('Books');
  await phone.openTab('Tax');
  await phone.press(/^VAT, /);
}

test('takes a quarter from its entries to filed and paid', async ({
  createPhone,
  backend,
}) => {
  test.slow();
  const { owner } = await createEndedQuarter(backend, {
    legalName: 'Gecko Ceramics FZE',
  });
  const [ownerPhone, advisorPhone] = [await createPhone(), await createPhone()];
  await openFirstQuarter(ownerPhone, owner);
  await ownerPhone.press('Request filing');
  await expect(
    ownerPhone.getValueRow('VAT to pay', 'AED 750.00'),
  ).toBeVisible();
  await ownerPhone.press('Confirm these figures');
  await expect(ownerPhone.getText('Bank statements')).toBeVisible();

  await openCaseAsAdvisor(advisorPhone, backend, 'Gecko Ceramics FZE');
  await expect(
    advisorPhone.getControl(
      'Box 1b, Standard-rated sales, Net 20,000.00, VAT 1,000.00',
    ),
  ).toBeVisible();
  await moveCase(
    advisorPhone,
    'Move to review',
    'Mark as applied',
    'Mark as approved',
  );
  await advisorPhone.press('Complete case');
  await advisorPhone.fill('Filing reference', '230004417');
  await advisorPhone.press('Attach');
  await advisorPhone.attachFile(buildPdf('receipt.pdf'));
  await expect(advisorPhone.getText('receipt.pdf · 2 KB')).toBeVisible();
  await advisorPhone.press('Complete case');

  await ownerPhone.press('Go back');
  await expect(ownerPhone.getText('Reference 230004417')).toBeVisible();
  await ownerPhone.press('Record payment');
  await ownerPhone.press('Save');
  await expect(ownerPhone.getText('Paid AED 750.00')).toBeVisible();
  await expect(ownerPhone.getText('Filed')).toBeVisible();
});

test('a warning opens the expense to fix', async ({ phone, backend }) => {
  const { owner } = await createEndedQuarter(backend);
  await openFirstQuarter(phone, owner);

  await phone.pressText('Expenses with VAT but no receipt');
  await phone.pressText('Studio rent');

  await expect(
    phone.getControl('Amount, including any VAT', 'textbox'),
  ).toHaveValue('5250.00');
});

test('the owner confirms figures that changed after the request', async ({
  phone,
  backend,
}) => {
  const { owner, period } = await createEndedQuarter(backend);
  await requestFiling(owner, period);
  await createSale(owner, period.end, 2000);
  await openFirstQuarter(phone, owner);

  await phone.press('Review updated figures');
  await phone.press('Confirm these figures');

  await expect(phone.getControl('Follow the filing')).toBeVisible();
  await expect(phone.getText('850.00')).toBeVisible();
});

test("a VAT payment's ledger row opens its period", async ({
  phone,
  backend,
}) => {
  const { owner, period } = await createEndedQuarter(backend);
  await markFiledElsewhere(owner, period);
  await readBody(
    postTaxPayment(owner, period, { amount: '750', date: backend.currentDate }),
  );
  await phone.open(owner);
  await phone.openTab('Books');

  await phone.pressText('−750.00');

  await expect(phone.getText('Paid AED 750.00')).toBeVisible();
});

test('a recorded disclosure adds to the VAT to pay', async ({
  phone,
  backend,
}) => {
  const { owner, period } = await createEndedQuarter(backend);
  await markFiledElsewhere(owner, period);
  await createSale(owner, period.end, 240000);
  await phone.open(owner);
  await phone.openTab('Books');
  await phone.openTab('Tax');
  await phone.pressText('Disclosure needed');

  await phone.press('Mark the disclosure as filed');
  await phone.press("Yes, it's filed");

  await expect(phone.getText('12,750.00')).toBeVisible();
});

test('a VAT return exports under its dates', async ({ phone, backend }) => {
  const { owner, period } = await createEndedQuarter(backend);
  await openFirstQuarter(phone, owner);
  await expect(phone.getText('Total outputs')).toBeVisible();

  const download = phone.page.waitForEvent('download');
  await phone.press('Export as CSV');

  expect((await download).suggestedFilename()).toBe(
    `vat-return_${period.start}_${period.end}.csv`,
  );
});
