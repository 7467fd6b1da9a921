import { expect, test } from '../support/fixtures.mjs';

async function addTransaction(phone, direction, category, amount) {
  await phone.press('Add transaction');
  await phone.press(direction, 'radio');
  await phone.fill('Amount, including any VAT', amount);
  await phone.select('Category', category);
  await phone.press('Save');
}

test('acceptance 8: revenue of 1,000 and rent of 400 give a net profit of 600', async ({
  phone,
  backend,
}) => {
  await phone.open(await backend.createOwner());
  await phone.openTab('Books');
  await addTransaction(phone, 'Income', 'Sales', '1,000');
  await addTransaction(phone, 'Expense', 'Rent', '400');

  await phone.openTab('Reports');

  await expect(phone.getValueRow('Net profit', '600.00')).toBeVisible();
});
