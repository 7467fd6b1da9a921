import { isValidDate } from '@marsa/domain/dates';
import { empty, queryRows, sql } from '../database/query.js';
import { buildPage, isIntegerKey, parseCursor } from '../http/pagination.js';

const IS_UNPAID = sql`settlement_status IN ('sent', 'partially_paid')`;

function buildDueDateCondition({ startDate, endDate }) {
  return sql`
    ${startDate ? sql`AND due_date >= ${startDate}` : empty}
    ${endDate ? sql`AND due_date <= ${endDate}` : empty}`;
}

/** `dueDates` is an inclusive range, in which either date may be missing. */
export async function sumUnpaidInvoices(database, companyId, dueDates) {
  const [totals] = await queryRows(
    database,
    sql`
    SELECT count(*)::integer AS invoice_count, coalesce(sum(balance), 0.00) AS amount
    FROM invoices WHERE company_id = ${companyId} AND ${IS_UNPAID} ${buildDueDateCondition(dueDates)}`,
  );
  return totals;
}

export async function listInvoicesByDueDate(
  database,
  companyId,
  { dueDates, limit, cursor },
) {
  const sortKey = parseCursor(cursor, [isValidDate, isIntegerKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT id, number, recipient->>'name' AS customer_name, issue_date, due_date, total, balance,
      ARRAY[due_date::text, position::text] AS sort_key
    FROM invoices
    WHERE company_id = ${companyId} AND ${IS_UNPAID} ${buildDueDateCondition(dueDates)}
      ${sortKey ? sql`AND (due_date, position) > (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY due_date, position
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}
