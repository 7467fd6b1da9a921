import { CLOSED_STAGES } from '@marsa/domain/cases';
import { empty, queryRow, queryRows, sql } from '../database/query.js';

export function listPersonExpiries(database, companyId) {
  return queryRows(
    database,
    sql`
    SELECT id AS person_id, full_name AS person_name, kind, due_date
    FROM people, LATERAL (VALUES ('visa', visa_expiry), ('emirates_id', eid_expiry)) AS expiry (kind, due_date)
    WHERE company_id = ${companyId} AND due_date IS NOT NULL
    ORDER BY lower(full_name), id`,
  );
}

export function listOpenCases(database, companyId) {
  return queryRows(
    database,
    sql`
    SELECT id, type, form_data->>'personId' AS person_id FROM cases
    WHERE company_id = ${companyId} AND stage <> ALL(${CLOSED_STAGES})`,
  );
}

export function listLicensedCompanies(database, { afterId, limit }) {
  return queryRows(
    database,
    sql`
    SELECT * FROM companies
    WHERE status = 'licensed' AND (SELECT closed_at FROM users WHERE id = owner_id) IS NULL
      ${afterId ? sql`AND id > ${afterId}` : empty}
    ORDER BY id LIMIT ${limit}`,
  );
}

/** Returns false when the reminder was already recorded. */
export async function insertReminder(
  client,
  companyId,
  deadlineId,
  daysBefore,
) {
  const row = await queryRow(
    client,
    sql`INSERT INTO deadline_reminders VALUES (${companyId}, ${deadlineId}, ${daysBefore}) ON CONFLICT DO NOTHING RETURNING 1`,
  );
  return row !== undefined;
}
