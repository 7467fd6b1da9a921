import { queryRows, sql } from '../database/query.js';

const PERSONAL_CASE_TYPES = ['visa', 'emirates_id'];

async function runStatements(client, statements) {
  for (const statement of statements) {
    await queryRows(client, statement);
  }
}

/** Takes the lock of runWithCompanyLock on each company, in a fixed order. */
export function lockOwnedCompanies(client, ownerId) {
  return queryRows(
    client,
    sql`SELECT * FROM companies WHERE owner_id = ${ownerId} ORDER BY id FOR NO KEY UPDATE`,
  );
}

/**
 * Deletes messages and case documents, except the company's own licences, certificates and filing
 * receipts. Returns the file keys that no row refers to any more.
 */
export async function eraseCompanyFiles(client, companyId) {
  const rows = await queryRows(
    client,
    sql`
    WITH deleted_documents AS (
      DELETE FROM documents USING cases
      WHERE documents.company_id = ${companyId} AND cases.id = case_id
        AND (NOT is_output OR cases.type = ANY(${PERSONAL_CASE_TYPES}))
      RETURNING documents.id, file_key
    ), deleted_messages AS (
      DELETE FROM messages WHERE thread_id IN (SELECT id FROM threads WHERE company_id = ${companyId})
      RETURNING attachment_key
    )
    SELECT file_key FROM deleted_documents
    UNION SELECT attachment_key FROM deleted_messages
    EXCEPT SELECT file_key FROM documents
      WHERE company_id = ${companyId} AND id NOT IN (SELECT id FROM deleted_documents)`,
  );
  return rows.map(row => row.fileKey).filter(Boolean);
}

/** Erases what is not a tax record, and stops pay links and e-mails. Call it after eraseCompanyFiles. */
export function eraseCompanyData(client, companyId) {
  const isOwned = sql`company_id = ${companyId}`;
  const isDraft = sql`${isOwned} AND settlement_status = 'draft'`;
  return runStatements(client, [
    sql`DELETE FROM threads WHERE ${isOwned}`,
    sql`DELETE FROM notifications WHERE ${isOwned}`,
    sql`DELETE FROM deadline_reminders WHERE ${isOwned}`,
    sql`UPDATE case_events SET note = NULL WHERE case_id IN (SELECT id FROM cases WHERE ${isOwned})`,
    sql`
    UPDATE cases SET form_data = '{}', subject_key = id::text, person_id = NULL, assigned_advisor_id = NULL,
      result = CASE WHEN type <> ALL(${PERSONAL_CASE_TYPES}) THEN result END
    WHERE ${isOwned}`,
    sql`DELETE FROM people WHERE ${isOwned}`,
    sql`DELETE FROM invoice_lines WHERE invoice_id IN (SELECT id FROM invoices WHERE ${isDraft})`,
    sql`DELETE FROM invoices WHERE ${isDraft}`,
    sql`UPDATE invoices SET pay_token = NULL WHERE ${isOwned}`,
    sql`UPDATE invoice_emails SET status = 'cancelled' WHERE ${isOwned} AND status = 'queued'`,
    // A sent invoice holds its own copy of the customer's details.
    sql`UPDATE customers SET name = '', email = '', address = '', trn = NULL, is_deleted = true WHERE ${isOwned}`,
    sql`UPDATE companies SET advisor_id = NULL, iban = NULL, sends_reminders = false WHERE id = ${companyId}`,
  ]);
}

/** Frees the e-mail address, so signing in with it again creates a new account. */
export function eraseUser(client, { id, email }, closedAt) {
  return runStatements(client, [
    sql`DELETE FROM sessions WHERE user_id = ${id}`,
    sql`DELETE FROM sign_in_codes WHERE email = ${email}`,
    sql`UPDATE users SET email = NULL, name = '', closed_at = ${closedAt} WHERE id = ${id}`,
  ]);
}
