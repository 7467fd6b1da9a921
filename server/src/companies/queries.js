import { CLOSED_STAGES } from '@marsa/domain/cases';
import {
  buildAssignments,
  buildValues,
  empty,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import {
  buildPage,
  isTextKey,
  isUuidKey,
  parseCursor,
} from '../http/pagination.js';

const COMPANY_COLUMNS = sql`
  companies.*,
  (SELECT name FROM users WHERE users.id = advisor_id) AS advisor_name,
  (SELECT name FROM users WHERE users.id = owner_id) AS owner_name,
  (SELECT email FROM users WHERE users.id = owner_id) AS owner_email`;

const buildAccessCondition = userId =>
  sql`(owner_id = ${userId} OR advisor_id = ${userId})`;

/** Returns the company only when the user is its owner or its assigned advisor. */
export function findAccessibleCompany(database, userId, companyId) {
  return queryRow(
    database,
    sql`SELECT ${COMPANY_COLUMNS} FROM companies WHERE id = ${companyId} AND ${buildAccessCondition(userId)}`,
  );
}

export async function listAccessibleCompanies(
  database,
  userId,
  { limit, cursor },
) {
  const sortKey = parseCursor(cursor, [isTextKey, isUuidKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT ${COMPANY_COLUMNS}, ARRAY[lower(legal_name), id::text] AS sort_key
    FROM companies
    WHERE ${buildAccessCondition(userId)}
      ${sortKey ? sql`AND (lower(legal_name), id) > (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY lower(legal_name), id
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

/** Returns the current `{ accountName, iban }`, or undefined for a company without an IBAN. */
export function findBankAccount(database, companyId) {
  return queryRow(
    database,
    sql`SELECT legal_name AS account_name, iban FROM companies WHERE id = ${companyId} AND iban IS NOT NULL`,
  );
}

export function lockCompany(client, companyId) {
  return queryRow(
    client,
    sql`SELECT ${COMPANY_COLUMNS} FROM companies WHERE id = ${companyId} FOR NO KEY UPDATE`,
  );
}

/** Returns undefined when the id already exists. */
export function insertCompany(database, company) {
  return queryRow(
    database,
    sql`INSERT INTO companies ${buildValues(company)} ON CONFLICT (id) DO NOTHING RETURNING ${COMPANY_COLUMNS}`,
  );
}

export function updateCompany(database, companyId, changes) {
  return queryRow(
    database,
    sql`UPDATE companies SET ${buildAssignments(changes)} WHERE id = ${companyId} RETURNING ${COMPANY_COLUMNS}`,
  );
}

export async function findLeastLoadedAdvisorId(database) {
  const advisor = await queryRow(
    database,
    sql`
    SELECT id FROM users
    WHERE role = 'advisor'
    ORDER BY
      (SELECT count(*) FROM cases WHERE assigned_advisor_id = users.id AND stage <> ALL(${CLOSED_STAGES})),
      created_at
    LIMIT 1`,
  );
  return advisor?.id ?? null;
}

/** Returns the company's next number, such as INV-0001. A rollback returns it to the sequence. */
export async function allocateDocumentNumber(client, companyId, prefix) {
  const { lastValue } = await queryRow(
    client,
    sql`
    INSERT INTO document_sequences VALUES (${companyId}, ${prefix}, 1)
    ON CONFLICT (company_id, prefix) DO UPDATE SET last_value = document_sequences.last_value + 1
    RETURNING last_value`,
  );
  return `${prefix}-${String(lastValue).padStart(4, '0')}`;
}
