import { addDays, listMonthStarts } from '@marsa/domain/dates';
import { subtractAmounts, sumAmounts } from '@marsa/domain/money';
import { periodSchema } from '@marsa/domain/periods';
import { LEDGER_CATEGORIES } from '@marsa/domain/transactions';
import { requireValidInput } from '../http/contract.js';
import { ACCOUNTS } from '../ledger/accounts.js';
import {
  listAccountTotals,
  listMonthlyCashTotals,
} from '../ledger/balances.js';
import { sumDebits, sumRows } from './sums.js';

function summarizeCashFlow(totals) {
  const totalIncome = sumRows(totals.filter(row => row.direction === 'income'));
  const totalExpense = sumRows(
    totals.filter(row => row.direction === 'expense'),
  );
  return {
    totalIncome,
    totalExpense,
    netCashFlow: subtractAmounts(totalIncome, totalExpense),
  };
}

export async function getCashFlow({ pool }, companyId, query) {
  const period = requireValidInput(periodSchema, query);
  const [totals, openingTotals] = await Promise.all([
    listMonthlyCashTotals(pool, companyId, period),
    listAccountTotals(pool, companyId, {
      endDate: addDays(period.startDate, -1),
    }),
  ]);
  const listCategories = direction =>
    LEDGER_CATEGORIES.map(category => ({
      category,
      amount: sumRows(
        totals.filter(
          row => row.direction === direction && row.category === category,
        ),
      ),
    }));
  const summary = summarizeCashFlow(totals);
  const openingCash = sumDebits(openingTotals, [ACCOUNTS.cash]);
  return {
    ...period,
    ...summary,
    openingCash,
    closingCash: sumAmounts([openingCash, summary.netCashFlow]),
    income: listCategories('income'),
    expense: listCategories('expense'),
    months: listMonthStarts(period.startDate, period.endDate).map(month => ({
      month,
      ...summarizeCashFlow(totals.filter(row => row.month === month)),
    })),
  };
}
