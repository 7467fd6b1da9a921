import { isValidDate } from '@marsa/domain/dates';
import { empty, queryRows, sql } from '../database/query.js';
import { buildPage, isIntegerKey, parseCursor } from '../http/pagination.js';

/**
 * Pages through the journal lines behind a figure, latest first. A line and its reversal are left
 * out when both match `condition`, so the items always add up to the sum of the matching lines.
 *
 * @param {object} options
 * @param options.condition A `sql` condition on the table `journal_lines`.
 * @param {boolean} [options.isCredit] Returns credits as positive amounts instead of debits.
 * @returns A page of `Entry`, as declared in openapi/ledger.yaml.
 */
export async function listEntries(
  database,
  companyId,
  { condition, isCredit = false, limit, cursor },
) {
  const sortKey = parseCursor(cursor, [isValidDate, isIntegerKey]);
  // Joining the details after the LIMIT shortens planning, which takes longer than execution here.
  const rows = await queryRows(
    database,
    sql`
    WITH page AS (
      SELECT line.*, entry.source, entry.reversed_entry_id, entry.invoice_id, entry.transaction_id
      FROM (SELECT * FROM journal_lines WHERE company_id = ${companyId} AND (${condition})) AS line
      JOIN journal_entries AS entry ON entry.id = line.entry_id
      LEFT JOIN journal_entries AS reversal ON reversal.reversed_entry_id = entry.id
      WHERE NOT EXISTS (
          SELECT 1 FROM journal_lines
          WHERE entry_id = coalesce(entry.reversed_entry_id, reversal.id)
            AND account = line.account AND treatment = line.treatment AND (${condition})
        )
        ${sortKey ? sql`AND (line.date, line.id) < (${sortKey[0]}, ${sortKey[1]})` : empty}
      ORDER BY line.date DESC, line.id DESC
      LIMIT ${limit + 1}
    )
    SELECT page.id::text, page.date, page.account, page.treatment,
      ${isCredit ? sql`-page.amount` : sql`page.amount`} AS amount,
      page.source, page.reversed_entry_id IS NOT NULL AS is_reversal,
      page.invoice_id, invoices.number AS invoice_number,
      CASE WHEN NOT transactions.is_deleted THEN transactions.id END AS transaction_id,
      transactions.direction, transactions.category, transactions.description,
      coalesce(invoices.recipient->>'name', transactions.counterparty) AS counterparty,
      ARRAY[page.date::text, page.id::text] AS sort_key
    FROM page
    LEFT JOIN transactions ON transactions.id = page.transaction_id
    LEFT JOIN invoices ON invoices.id = page.invoice_id
    ORDER BY page.date DESC, page.id DESC`,
  );
  return buildPage(rows, limit);
}
