import { buildValues, queryRow, sql } from '../../database/query.js';

export function findLogo(database, logoId) {
  return queryRow(
    database,
    sql`SELECT id, file_key, mime FROM company_logos WHERE id = ${logoId}`,
  );
}

export function insertLogo(client, logo) {
  return queryRow(
    client,
    sql`INSERT INTO company_logos ${buildValues(logo)} RETURNING id`,
  );
}

/** Returns the deleted logo, or undefined when a sent invoice shows it. */
export function deleteUnusedLogo(client, companyId, logoId) {
  return queryRow(
    client,
    sql`
    DELETE FROM company_logos
    WHERE id = ${logoId} AND NOT EXISTS (
      SELECT 1 FROM invoices WHERE company_id = ${companyId} AND supplier->>'logoId' = company_logos.id::text
    )
    RETURNING file_key`,
  );
}
