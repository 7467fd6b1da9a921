import { addDays, listMonthStarts } from '@marsa/domain/dates';
import { calculateVatInGross } from '@marsa/domain/vat';
import { readBody } from '../actors.js';
import { attachSampleReceipt } from './receipts.js';

const RECEIPT_DELAY_DAYS = 30;

const withVat = amount => ({ amount, vatAmount: calculateVatInGross(amount) });

function listMonthlyExpenses(monthIndex) {
  return [
    {
      dayOffset: 0,
      category: 'rent',
      description: 'Studio rent',
      counterparty: 'Digital Park Offices',
      ...withVat('6300.00'),
    },
    {
      dayOffset: 3,
      category: 'other_expense',
      description: 'Design software',
      counterparty: 'Vectorline Inc.',
      amount: '918.00',
      taxTreatment: 'reverse_charge',
    },
    {
      dayOffset: 7,
      category: 'other_expense',
      description: 'Internet and phones',
      counterparty: 'Gulf Telecom',
      ...withVat('892.50'),
    },
    {
      dayOffset: 14,
      category: 'cost_of_sales',
      description: 'Printing and production',
      counterparty: 'Deira Print House',
      ...withVat(String(5250 + (monthIndex % 4) * 1575)),
    },
    {
      dayOffset: 26,
      category: 'salaries',
      description: 'Salaries',
      amount: '23000.00',
    },
  ];
}

export async function seedTransactions({
  owner,
  currentDate,
  firstMonth,
  setDate,
}) {
  const transactions = [
    {
      date: firstMonth,
      direction: 'income',
      category: 'equity',
      description: 'Share capital',
      amount: '150000.00',
    },
    {
      date: addDays(firstMonth, 9),
      category: 'asset',
      description: 'Two laptops',
      counterparty: 'Marina Computers',
      ...withVat('16800.00'),
    },
    {
      date: addDays(currentDate, -26),
      category: 'other_expense',
      description: 'Client dinner',
      taxTreatment: 'entertainment',
      ...withVat('1260.00'),
    },
    ...listMonthStarts(firstMonth, currentDate).flatMap((month, monthIndex) =>
      listMonthlyExpenses(monthIndex).map(({ dayOffset, ...expense }) => ({
        ...expense,
        date: addDays(month, dayOffset),
      })),
    ),
  ];
  for (const transaction of transactions.filter(
    ({ date }) => date <= currentDate,
  )) {
    setDate(transaction.date);
    const savedTransaction = await readBody(
      owner.post('/transactions', { direction: 'expense', ...transaction }),
    );
    // Recent bills other than the rent have no receipt yet, so the VAT return has something to warn of.
    const isReceiptAvailable =
      transaction.category === 'rent' ||
      transaction.date < addDays(currentDate, -RECEIPT_DELAY_DAYS);
    if (
      transaction.vatAmount &&
      transaction.counterparty &&
      isReceiptAvailable
    ) {
      await attachSampleReceipt(owner, savedTransaction);
    }
  }
}
