import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getMonthEnd,
  getMonthStart,
} from '@marsa/domain/dates';
import { empty, preparedSql, queryRows, sql } from '../database/query.js';

export const EARLIEST_DATE = '1900-01-01';

/** Each pair of tables holds the same sums of `amount` by `keyColumns`, per month and per day. */
const JOURNAL_TABLES = {
  monthlyTable: sql`journal_balances`,
  dailyTable: sql`journal_daily_balances`,
  keyColumns: sql`account, treatment`,
};
const CASH_TABLES = {
  monthlyTable: sql`monthly_cash_totals`,
  dailyTable: sql`daily_cash_totals`,
  keyColumns: sql`direction, ledger_category`,
};

/** Selects an inclusive date range by month: the stored sums of whole months, plus the days of partial months. */
function buildMovements(
  { monthlyTable, dailyTable, keyColumns },
  companyId,
  { startDate = EARLIEST_DATE, endDate },
) {
  const wholeMonthsStart = addDays(getMonthEnd(addDays(startDate, -1)), 1);
  const afterEndDate = addDays(endDate, 1);
  const wholeMonthsEnd = getLaterDate(
    wholeMonthsStart,
    getMonthStart(afterEndDate),
  );
  const buildPartialMonth = (fromDate, beforeDate) =>
    fromDate < beforeDate
      ? sql`
        UNION ALL
        SELECT ${getMonthStart(fromDate)}::date, ${keyColumns}, sum(amount) FROM ${dailyTable}
        WHERE company_id = ${companyId} AND date >= ${fromDate} AND date < ${beforeDate}
        GROUP BY ${keyColumns}`
      : empty;
  return sql`(
    SELECT month, ${keyColumns}, amount FROM ${monthlyTable}
    WHERE company_id = ${companyId} AND month >= ${wholeMonthsStart} AND month < ${wholeMonthsEnd}
    ${buildPartialMonth(startDate, getEarlierDate(wholeMonthsStart, afterEndDate))}
    ${buildPartialMonth(wholeMonthsEnd, afterEndDate)}
  ) AS movements`;
}

/** Returns `{ month, account, amount }` rows of `accounts`. Debits are positive. */
export function listMonthlyMovements(database, companyId, range, accounts) {
  return queryRows(
    database,
    preparedSql`
    SELECT month, account, sum(amount) AS amount FROM ${buildMovements(JOURNAL_TABLES, companyId, range)}
    WHERE account = ANY(${accounts})
    GROUP BY month, account`,
  );
}

/** Returns `{ account, treatment, amount }` rows for the whole range. Debits are positive. */
export function listAccountTotals(database, companyId, range) {
  return queryRows(
    database,
    preparedSql`
    SELECT account, treatment, sum(amount) AS amount FROM ${buildMovements(JOURNAL_TABLES, companyId, range)}
    GROUP BY account, treatment`,
  );
}

/**
 * Returns one array of `{ account, treatment, amount }` rows per period. Debits are positive.
 * @param {Array<{ start: string, end: string }>} periods Consecutive, and each ending on a month's last day.
 */
export async function listTotalsByPeriod(database, companyId, periods) {
  const range = { startDate: periods[0].start, endDate: periods.at(-1).end };
  const firstMonths = periods.map(({ start }) => getMonthStart(start));
  const rows = await queryRows(
    database,
    preparedSql`
    SELECT width_bucket(month, ${firstMonths}::date[]) - 1 AS period_index, account, treatment, sum(amount) AS amount
    FROM ${buildMovements(JOURNAL_TABLES, companyId, range)}
    GROUP BY period_index, account, treatment`,
  );
  return periods.map((_period, index) =>
    rows.filter(row => row.periodIndex === index),
  );
}

/** Returns `{ month, direction, category, amount }` rows. Amounts are positive in both directions. */
export function listMonthlyCashTotals(database, companyId, range) {
  return queryRows(
    database,
    preparedSql`SELECT month, direction, ledger_category AS category, amount FROM ${buildMovements(CASH_TABLES, companyId, range)}`,
  );
}
