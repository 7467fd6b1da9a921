import { CLOSED_STAGES } from '@marsa/domain/cases';
import {
  buildAssignments,
  buildValues,
  empty,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import { buildPage, isIntegerKey, parseCursor } from '../http/pagination.js';

export const IS_OPEN = sql`stage <> ALL(${CLOSED_STAGES})`;

export const MISSING_DOCUMENT_COUNT = sql`
  (SELECT count(*)::int FROM documents WHERE case_id = cases.id AND status IN ('requested', 'rejected'))`;

export const CASE_COLUMNS = sql`
  cases.*,
  (SELECT name FROM users WHERE users.id = assigned_advisor_id) AS advisor_name,
  (SELECT full_name FROM people WHERE people.id = person_id) AS person_name,
  ${MISSING_DOCUMENT_COUNT} AS missing_document_count,
  (SELECT count(*)::int FROM documents WHERE case_id = cases.id AND status = 'uploaded') AS unreviewed_document_count`;

export function findCase(database, companyId, caseId) {
  return queryRow(
    database,
    sql`SELECT ${CASE_COLUMNS} FROM cases WHERE company_id = ${companyId} AND id = ${caseId}`,
  );
}

export function findOpenCaseBySubject(database, companyId, subjectKey) {
  return queryRow(
    database,
    sql`SELECT number FROM cases WHERE company_id = ${companyId} AND subject_key = ${subjectKey} AND ${IS_OPEN}`,
  );
}

export async function listCases(
  database,
  companyId,
  { isOpen, type, limit, cursor },
) {
  const sortKey = parseCursor(cursor, [isIntegerKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT ${CASE_COLUMNS}, ARRAY[number::text] AS sort_key
    FROM cases
    WHERE company_id = ${companyId}
      ${isOpen === undefined ? empty : sql`AND (${IS_OPEN}) = ${isOpen}`}
      ${type ? sql`AND type = ${type}` : empty}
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

export function updateCase(client, caseId, changes) {
  return queryRow(
    client,
    sql`UPDATE cases SET ${buildAssignments(changes)} WHERE id = ${caseId} RETURNING ${CASE_COLUMNS}`,
  );
}

export async function reassignCases(client, companyId, advisorId) {
  await queryRow(
    client,
    sql`UPDATE cases SET assigned_advisor_id = ${advisorId} WHERE company_id = ${companyId}`,
  );
}

export async function insertCaseEvent(client, event) {
  await queryRow(client, sql`INSERT INTO case_events ${buildValues(event)}`);
}

export function findCaseEventByRequest(database, caseId, requestId) {
  return queryRow(
    database,
    sql`SELECT stage FROM case_events WHERE case_id = ${caseId} AND request_id = ${requestId}`,
  );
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
