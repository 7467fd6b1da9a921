import { buildValues, queryRow, queryRows, sql } from '../database/query.js';

const PAYMENT_COLUMNS = sql`id, invoice_id, amount, method, external_ref, date, paid_at, reversed_at`;
const REFUND_COLUMNS = sql`id, invoice_id, amount, method, external_ref, date, created_at`;

export function insertPayment(client, payment) {
  return queryRow(
    client,
    sql`INSERT INTO payments ${buildValues(payment)} RETURNING ${PAYMENT_COLUMNS}`,
  );
}

export function findPayment(database, invoiceId, paymentId) {
  return queryRow(
    database,
    sql`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE invoice_id = ${invoiceId} AND id = ${paymentId}`,
  );
}

export function findCardPayment(database, invoiceId, externalRef) {
  return queryRow(
    database,
    sql`SELECT id FROM payments WHERE invoice_id = ${invoiceId} AND method = 'card' AND external_ref = ${externalRef}`,
  );
}

export function listPayments(database, invoiceId) {
  return queryRows(
    database,
    sql`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE invoice_id = ${invoiceId} ORDER BY paid_at`,
  );
}

/** Also deletes the payment's transaction, so that the ledger still adds up to cash. */
export function markPaymentReversed(client, paymentId, reversedAt) {
  return queryRow(
    client,
    sql`
    WITH deleted_transaction AS (
      UPDATE transactions SET is_deleted = true, version = version + 1 WHERE id = ${paymentId}
    )
    UPDATE payments SET reversed_at = ${reversedAt} WHERE id = ${paymentId} RETURNING ${PAYMENT_COLUMNS}`,
  );
}

export function insertRefund(client, refund) {
  return queryRow(
    client,
    sql`INSERT INTO refunds ${buildValues(refund)} RETURNING ${REFUND_COLUMNS}`,
  );
}

export function findRefund(database, invoiceId, refundId) {
  return queryRow(
    database,
    sql`SELECT ${REFUND_COLUMNS} FROM refunds WHERE invoice_id = ${invoiceId} AND id = ${refundId}`,
  );
}

export function listRefunds(database, invoiceId) {
  return queryRows(
    database,
    sql`SELECT ${REFUND_COLUMNS} FROM refunds WHERE invoice_id = ${invoiceId} ORDER BY created_at`,
  );
}
