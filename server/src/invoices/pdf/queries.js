import { buildValues, queryRow, sql } from '../../database/query.js';

export function findStoredPdf(database, invoiceId, number) {
  return queryRow(
    database,
    sql`SELECT file_key FROM invoice_pdfs WHERE invoice_id = ${invoiceId} AND number = ${number}`,
  );
}

/** Returns undefined when the document already has a stored PDF. */
export function insertStoredPdf(database, storedPdf) {
  return queryRow(
    database,
    sql`INSERT INTO invoice_pdfs ${buildValues(storedPdf)} ON CONFLICT DO NOTHING RETURNING file_key`,
  );
}
