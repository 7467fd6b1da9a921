import { buildValues, queryRow, sql } from '../database/query.js';

export async function insertPayment(client, payment) {
  await queryRow(client, sql`INSERT INTO payments ${buildValues(payment)}`);
}

export function findCardPayment(database, invoiceId, externalRef) {
  return queryRow(
    database,
    sql`SELECT id FROM payments WHERE invoice_id = ${invoiceId} AND method = 'card' AND external_ref = ${externalRef}`,
  );
}
