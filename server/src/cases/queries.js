import { CLOSED_STAGES } from '@marsa/domain/cases';
import {
  buildValues,
  empty,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import { buildPage, isIntegerKey, parseCursor } from '../http/pagination.js';

const CASE_COLUMNS = sql`cases.*, (SELECT name FROM users WHERE users.id = assigned_advisor_id) AS advisor_name`;

export function findCase(database, companyId, caseId) {
  return queryRow(
    database,
    sql`SELECT ${CASE_COLUMNS} FROM cases WHERE company_id = ${companyId} AND id = ${caseId}`,
  );
}

export async function listCases(
  database,
  companyId,
  { isOpen, limit, cursor },
) {
  const sortKey = parseCursor(cursor, [isIntegerKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT ${CASE_COLUMNS}, ARRAY[number::text] AS sort_key
    FROM cases
    WHERE company_id = ${companyId}
      ${isOpen === undefined ? empty : sql`AND (stage <> ALL(${CLOSED_STAGES})) = ${isOpen}`}
      ${sortKey ? sql`AND number < ${sortKey[0]}::bigint` : empty}
    ORDER BY number DESC
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export function insertCase(client, serviceCase) {
  return queryRow(
    client,
    sql`INSERT INTO cases ${buildValues(serviceCase)} RETURNING ${CASE_COLUMNS}`,
  );
}

export async function insertCaseEvent(client, event) {
  await queryRow(client, sql`INSERT INTO case_events ${buildValues(event)}`);
}

export function listCaseEvents(database, caseId) {
  return queryRows(
    database,
    sql`
    SELECT stage, note, users.name AS author_name, case_events.created_at
    FROM case_events JOIN users ON users.id = author_id
    WHERE case_id = ${caseId}
    ORDER BY case_events.id`,
  );
}
