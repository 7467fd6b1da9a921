import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getMonthEnd,
  getMonthStart,
} from '@marsa/domain/dates';
import { queryRows, sql } from '../database/query.js';

export const EARLIEST_DATE = '1900-01-01';

/** Selects an inclusive date range as the balances of its whole months plus those of the remaining days. */
function buildMovements(companyId, startDate, endDate) {
  const wholeMonthsStart = addDays(getMonthEnd(addDays(startDate, -1)), 1);
  const afterEndDate = addDays(endDate, 1);
  const wholeMonthsEnd = getLaterDate(
    wholeMonthsStart,
    getMonthStart(afterEndDate),
  );
  const buildDays = (fromDate, beforeDate) => sql`
    SELECT ${getMonthStart(fromDate)}::date, account, treatment, sum(amount) FROM journal_daily_balances
    WHERE company_id = ${companyId} AND date >= ${fromDate} AND date < ${beforeDate}
    GROUP BY account, treatment`;
  return sql`
    SELECT month, account, treatment, amount FROM journal_balances
    WHERE company_id = ${companyId} AND month >= ${wholeMonthsStart} AND month < ${wholeMonthsEnd}
    UNION ALL ${buildDays(startDate, getEarlierDate(wholeMonthsStart, afterEndDate))}
    UNION ALL ${buildDays(wholeMonthsEnd, afterEndDate)}`;
}

/** Returns `{ month, account, treatment, amount }` rows. Debits are positive. */
export function listMonthlyMovements(
  database,
  companyId,
  { startDate, endDate },
) {
  return queryRows(database, buildMovements(companyId, startDate, endDate));
}

/** Returns `{ account, treatment, amount }` rows for the whole range. Debits are positive. */
export function listAccountTotals(
  database,
  companyId,
  { startDate = EARLIEST_DATE, endDate },
) {
  return queryRows(
    database,
    sql`
    SELECT account, treatment, sum(amount) AS amount
    FROM (${buildMovements(companyId, startDate, endDate)}) AS movements
    GROUP BY account, treatment`,
  );
}
