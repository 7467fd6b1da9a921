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

/** `case_id` is the person's newest open case, or else the newest closed one. */
const PERSON_COLUMNS = sql`
  people.*,
  (SELECT id FROM cases WHERE person_id = people.id ORDER BY stage = ANY(${CLOSED_STAGES}), number DESC LIMIT 1) AS case_id`;

/** Also finds a removed person. Returns the stored statuses: `visaStatus` is never "expired" here. */
export function findPerson(database, companyId, personId) {
  return queryRow(
    database,
    sql`SELECT ${PERSON_COLUMNS} FROM people WHERE company_id = ${companyId} AND id = ${personId}`,
  );
}

export function findPersonByPassport(database, companyId, passportNo) {
  return queryRow(
    database,
    sql`SELECT id FROM people WHERE company_id = ${companyId} AND passport_no = ${passportNo}`,
  );
}

export async function listPeople(database, companyId, { limit, cursor }) {
  const sortKey = parseCursor(cursor, [isTextKey, isUuidKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT ${PERSON_COLUMNS}, ARRAY[lower(full_name), id::text] AS sort_key
    FROM people
    WHERE company_id = ${companyId} AND NOT is_removed
      ${sortKey ? sql`AND (lower(full_name), id) > (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY lower(full_name), id
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export function insertPerson(client, person) {
  return queryRow(
    client,
    sql`INSERT INTO people ${buildValues(person)} RETURNING ${PERSON_COLUMNS}`,
  );
}

export function updatePerson(client, personId, changes) {
  return queryRow(
    client,
    sql`UPDATE people SET ${buildAssignments(changes)} WHERE id = ${personId} RETURNING ${PERSON_COLUMNS}`,
  );
}
