import { listMonthStarts } from '@marsa/domain/dates';
import { getMaxAmount, subtractAmounts } from '@marsa/domain/money';
import { periodSchema } from '@marsa/domain/periods';
import { COST_CATEGORIES } from '@marsa/domain/transactions';
import { requireValidInput } from '../http/contract.js';
import { ACCOUNTS } from '../ledger/accounts.js';
import { listAccountTotals, listMonthlyMovements } from '../ledger/balances.js';
import { ACCOUNT_GROUPS, sumCredits, sumDebits, sumRows } from './sums.js';

function summarizeProfit(movements) {
  const revenue = sumCredits(movements, [ACCOUNTS.revenue]);
  const totalCosts = sumDebits(movements, COST_CATEGORIES);
  return {
    revenue,
    totalCosts,
    netProfit: subtractAmounts(revenue, totalCosts),
  };
}

export async function getProfitAndLoss({ pool }, companyId, query) {
  const { startDate, endDate } = requireValidInput(periodSchema, query);
  const movements = await listMonthlyMovements(
    pool,
    companyId,
    { startDate, endDate },
    ACCOUNT_GROUPS.retained_profit,
  );
  return {
    startDate,
    endDate,
    ...summarizeProfit(movements),
    costs: COST_CATEGORIES.map(account => ({
      account,
      amount: sumDebits(movements, [account]),
    })),
    corporateTaxPaid: sumDebits(movements, [ACCOUNTS.corporateTax]),
    months: listMonthStarts(startDate, endDate).map(month => ({
      month,
      ...summarizeProfit(movements.filter(row => row.month === month)),
    })),
  };
}

export async function getBalanceSheet({ pool }, companyId, asOfDate) {
  const totals = await listAccountTotals(pool, companyId, {
    endDate: asOfDate,
  });
  const buildDebitRow = account => ({
    account,
    amount: sumDebits(totals, [account]),
  });
  const buildCreditRow = account => ({
    account,
    amount: sumCredits(totals, [account]),
  });
  // VAT is an asset while the FTA owes a refund, and a liability otherwise.
  const keepPositive = row => ({ ...row, amount: getMaxAmount(row.amount, 0) });
  const retainedProfit = sumCredits(totals, ACCOUNT_GROUPS.retained_profit);

  const assets = [
    ...[ACCOUNTS.cash, ACCOUNTS.receivables, 'asset'].map(buildDebitRow),
    keepPositive(buildDebitRow(ACCOUNTS.vat)),
  ];
  const liabilities = [
    keepPositive(buildCreditRow(ACCOUNTS.vat)),
    ...[ACCOUNTS.customerCredit, 'liability'].map(buildCreditRow),
  ];
  const equity = [
    buildCreditRow('equity'),
    { account: 'retained_profit', amount: retainedProfit },
  ];
  return {
    asOfDate,
    assets,
    liabilities,
    equity,
    totalAssets: sumRows(assets),
    totalLiabilities: sumRows(liabilities),
    totalEquity: sumRows(equity),
  };
}
