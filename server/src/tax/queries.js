import {
  buildAssignments,
  buildValues,
  preparedSql,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import { TREATMENTS } from '../ledger/accounts.js';

const MAX_WARNING_COUNT = 100;

/** Oldest first. `paidAmount` is payments less refunds. */
export function listStoredPeriods(database, companyId) {
  return queryRows(
    database,
    sql`
    SELECT tax_periods.*, (SELECT stage FROM cases WHERE cases.id = case_id) AS case_stage,
      (
        SELECT coalesce(sum(CASE direction WHEN 'expense' THEN amount ELSE -amount END), 0.00)
        FROM transactions WHERE tax_period_id = tax_periods.id AND NOT is_deleted
      ) AS paid_amount
    FROM tax_periods WHERE company_id = ${companyId}
    ORDER BY "end", tax_type`,
  );
}

/** Keeps the id of a period whose start moved. */
export async function upsertPeriod(
  client,
  companyId,
  {
    taxType,
    end,
    dueDate,
    start,
    lossesBroughtForward,
    hasEarlierRevenueAboveLimit,
  },
) {
  const changes = { start, lossesBroughtForward, hasEarlierRevenueAboveLimit };
  await queryRow(
    client,
    sql`
    INSERT INTO tax_periods ${buildValues({ companyId, taxType, end, dueDate, ...changes })}
    ON CONFLICT (company_id, tax_type, "end") DO UPDATE SET ${buildAssignments(changes)}`,
  );
}

export async function updatePeriod(client, taxPeriodId, changes) {
  await queryRow(
    client,
    sql`UPDATE tax_periods SET ${buildAssignments(changes)} WHERE id = ${taxPeriodId}`,
  );
}

/** Records which journal lines the period's snapshot includes. Needs the company lock. */
export async function updateLastLineId(client, taxPeriodId) {
  await queryRow(
    client,
    sql`UPDATE tax_periods SET last_line_id = (SELECT coalesce(max(id), 0) FROM journal_lines) WHERE id = ${taxPeriodId}`,
  );
}

export async function deletePeriods(client, taxPeriodIds) {
  await queryRow(
    client,
    sql`UPDATE transactions SET tax_period_id = NULL WHERE tax_period_id = ANY(${taxPeriodIds}) AND is_deleted`,
  );
  await queryRow(
    client,
    sql`DELETE FROM tax_periods WHERE id = ANY(${taxPeriodIds})`,
  );
}

export function listPayments(
  database,
  taxPeriodId,
  { includeDeleted = false } = {},
) {
  return queryRows(
    database,
    sql`
    SELECT id, date, direction, amount, is_deleted FROM transactions
    WHERE tax_period_id = ${taxPeriodId} AND (${includeDeleted} OR NOT is_deleted)
    ORDER BY date, position`,
  );
}

/** Counts up to MAX_WARNING_COUNT. */
export async function countClaimsWithoutReceipt(
  database,
  companyId,
  { start, end },
) {
  const { count } = await queryRow(
    database,
    preparedSql`
    SELECT count(*)::integer FROM (
      SELECT 1 FROM transactions
      WHERE company_id = ${companyId} AND date BETWEEN ${start} AND ${end}
        AND vat_amount > 0 AND direction = 'expense' AND attachment_key IS NULL AND NOT is_deleted
        AND (
          SELECT bool_or(treatment = ${TREATMENTS.standardPurchase}) FROM journal_lines
          WHERE entry_id = (SELECT max(id) FROM journal_entries WHERE transaction_id = transactions.id)
        )
      ORDER BY date
      LIMIT ${MAX_WARNING_COUNT}
    ) AS claims`,
  );
  return count;
}

/** Lists up to MAX_WARNING_COUNT drafts that sending would post in the period. */
export function listDraftsInPeriod(database, companyId, { start, end }) {
  return queryRows(
    database,
    sql`
    SELECT id FROM invoices
    WHERE company_id = ${companyId} AND settlement_status = 'draft' AND NOT is_deleted
      AND issue_date >= ${start} AND least(issue_date, supply_date) BETWEEN ${start} AND ${end}
    ORDER BY issue_date, position
    LIMIT ${MAX_WARNING_COUNT}`,
  );
}
