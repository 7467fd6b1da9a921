import { listMonthStarts } from '@marsa/domain/dates';
import {
  getMaxAmount,
  negateAmount,
  subtractAmounts,
  sumAmounts,
} from '@marsa/domain/money';
import { COST_CATEGORIES } from '@marsa/domain/transactions';
import { createRuleError } from '../http/errors.js';
import { ACCOUNTS } from '../ledger/accounts.js';
import { listAccountTotals, listMonthlyMovements } from '../ledger/balances.js';

const sumDebits = (rows, accounts) =>
  sumAmounts(
    rows.filter(row => accounts.includes(row.account)).map(row => row.amount),
  );
const sumCredits = (rows, accounts) => negateAmount(sumDebits(rows, accounts));
const sumRows = rows => sumAmounts(rows.map(row => row.amount));

function summarizeProfit(movements) {
  const revenue = sumCredits(movements, [ACCOUNTS.revenue]);
  const totalCosts = sumDebits(movements, COST_CATEGORIES);
  return {
    revenue,
    totalCosts,
    netProfit: subtractAmounts(revenue, totalCosts),
  };
}

export async function getProfitAndLoss(
  { pool },
  companyId,
  { startDate, endDate },
) {
  if (endDate < startDate) {
    throw createRuleError(
      'end_before_start',
      `endDate ${endDate} is before startDate ${startDate}`,
      'endDate',
    );
  }
  const movements = await listMonthlyMovements(pool, companyId, {
    startDate,
    endDate,
  });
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
  const retainedProfit = sumCredits(totals, [
    ACCOUNTS.revenue,
    ...COST_CATEGORIES,
    ACCOUNTS.corporateTax,
  ]);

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
