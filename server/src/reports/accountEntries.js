import { sql } from '../database/query.js';
import { createValidationError } from '../http/errors.js';
import { EARLIEST_DATE, listAccountTotals } from '../ledger/balances.js';
import { listEntries } from '../ledger/entries.js';
import { ACCOUNT_GROUPS, sumCredits, sumDebits } from './sums.js';

/** Returns a page of the entries behind a report row, with the `total` of all pages. */
export async function listAccountEntries(
  { pool },
  companyId,
  { account, side, startDate = EARLIEST_DATE, endDate, limit, cursor },
) {
  if (endDate < startDate) {
    throw createValidationError({ endDate: 'end_before_start' });
  }
  const accounts = ACCOUNT_GROUPS[account] ?? [account];
  const isCredit = side === 'credit';
  // With "=" the index on the account also gives the order; with ANY it does not.
  const accountCondition =
    accounts.length === 1
      ? sql`account = ${account}`
      : sql`account = ANY(${accounts})`;
  const condition = sql`${accountCondition} AND date BETWEEN ${startDate} AND ${endDate}`;
  const [page, totals] = await Promise.all([
    listEntries(pool, companyId, { condition, isCredit, limit, cursor }),
    listAccountTotals(pool, companyId, { startDate, endDate }),
  ]);
  return {
    ...page,
    total: (isCredit ? sumCredits : sumDebits)(totals, accounts),
  };
}
