import {
  buildAssignments,
  buildValues,
  queryRow,
  queryRows,
  sql,
} from '../../database/query.js';

const EMAIL_COLUMNS = sql`
  id, invoice_id, kind, payment_id, credit_note_id, recipient_email, is_automatic, status, date, created_at, sent_at`;

export function insertInvoiceEmail(client, email) {
  return queryRow(
    client,
    sql`INSERT INTO invoice_emails ${buildValues(email)} RETURNING ${EMAIL_COLUMNS}`,
  );
}

export async function updateInvoiceEmail(database, emailId, changes) {
  await queryRow(
    database,
    sql`UPDATE invoice_emails SET ${buildAssignments(changes)} WHERE id = ${emailId}`,
  );
}

export function findInvoiceEmail(database, invoiceId, emailId) {
  return queryRow(
    database,
    sql`SELECT ${EMAIL_COLUMNS} FROM invoice_emails WHERE invoice_id = ${invoiceId} AND id = ${emailId}`,
  );
}

/** Lists an invoice's e-mails, oldest first, each with `status` "queued", "sent" or "undeliverable". */
export function listInvoiceEmails(database, invoiceId) {
  return queryRows(
    database,
    sql`
    SELECT ${EMAIL_COLUMNS} FROM invoice_emails
    WHERE invoice_id = ${invoiceId} AND status <> 'cancelled'
    ORDER BY position`,
  );
}

export async function countInvoiceEmails(database, companyId, date) {
  const { emailCount } = await queryRow(
    database,
    sql`SELECT count(*)::integer AS email_count FROM invoice_emails WHERE company_id = ${companyId} AND date = ${date}`,
  );
  return emailCount;
}

/** Returns the customer's address of today, which can differ from the one that Send copied. */
export async function getCustomerEmail(database, customerId) {
  const { email } = await queryRow(
    database,
    sql`SELECT email FROM customers WHERE id = ${customerId}`,
  );
  return email;
}

export function findCompanyOwner(database, companyId) {
  return queryRow(
    database,
    sql`
    SELECT users.id, email, language FROM companies JOIN users ON users.id = owner_id
    WHERE companies.id = ${companyId}`,
  );
}

export async function listRemindingCompanyIds(database) {
  const companies = await queryRows(
    database,
    sql`SELECT id FROM companies WHERE sends_reminders`,
  );
  return companies.map(company => company.id);
}

/** Lists the unpaid invoices due in the range that were not e-mailed since they became `daysOverdue` days overdue. */
export function listInvoicesToRemind(
  database,
  companyId,
  { firstDueDate, lastDueDate, daysOverdue },
) {
  return queryRows(
    database,
    sql`
    SELECT id, company_id, customer_id FROM invoices
    WHERE company_id = ${companyId} AND settlement_status IN ('sent', 'partially_paid')
      AND due_date BETWEEN ${firstDueDate} AND ${lastDueDate}
      AND NOT EXISTS (
        SELECT 1 FROM invoice_emails
        WHERE invoice_id = invoices.id AND kind IN ('invoice', 'reminder')
          AND date >= due_date + ${daysOverdue}::integer
      )`,
  );
}
