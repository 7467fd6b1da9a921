import { negateAmount, sumAmounts } from '@marsa/domain/money';
import { COST_CATEGORIES } from '@marsa/domain/transactions';
import { ACCOUNTS } from '../ledger/accounts.js';

const PROFIT_ACCOUNTS = [ACCOUNTS.revenue, ...COST_CATEGORIES];

/** The report rows that add up several accounts. */
export const ACCOUNT_GROUPS = {
  net_profit: PROFIT_ACCOUNTS,
  retained_profit: [...PROFIT_ACCOUNTS, ACCOUNTS.corporateTax],
};

export const sumRows = rows => sumAmounts(rows.map(row => row.amount));

export const sumDebits = (rows, accounts) =>
  sumRows(rows.filter(row => accounts.includes(row.account)));

export const sumCredits = (rows, accounts) =>
  negateAmount(sumDebits(rows, accounts));
