import { queryRow, sql } from '../database/query.js';

/** Returns which kinds of record the company has. Each check reads one index entry. */
export function findCompanyActivity(database, companyId) {
  return queryRow(
    database,
    sql`
    SELECT
      EXISTS (
        SELECT FROM transactions WHERE company_id = ${companyId} AND ledger_category = 'equity' AND NOT is_deleted
      ) AS has_capital,
      EXISTS (SELECT FROM invoices WHERE company_id = ${companyId} AND number IS NOT NULL) AS has_sent_invoice,
      EXISTS (SELECT FROM people WHERE company_id = ${companyId} AND NOT is_removed) AS has_people`,
  );
}
