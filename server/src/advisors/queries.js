import { normalizeDigits } from '@marsa/domain/input';
import {
  CASE_COLUMNS,
  IS_OPEN,
  MISSING_DOCUMENT_COUNT,
} from '../cases/queries.js';
import {
  buildSearchPattern,
  empty,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import {
  buildPage,
  isIntegerKey,
  isTextKey,
  isUuidKey,
  parseCursor,
} from '../http/pagination.js';

// The SQL counterpart of getCaseTurn in @marsa/domain/cases.
const IS_WITH_CLIENT = sql`(stage = 'awaiting_documents' AND ${MISSING_DOCUMENT_COUNT} > 0)`;
const QUEUE_CONDITIONS = {
  my_turn: sql`${IS_OPEN} AND stage <> 'with_authority' AND NOT ${IS_WITH_CLIENT}`,
  with_client: IS_WITH_CLIENT,
  with_authority: sql`stage = 'with_authority'`,
  closed: sql`NOT (${IS_OPEN})`,
};

function buildSearchCondition(search) {
  const pattern = buildSearchPattern(search);
  return sql`AND (
    legal_name ILIKE ${pattern}
    OR 'C-' || number ILIKE ${normalizeDigits(pattern)}
    OR form_data -> 'tradeNames' ->> 0 ILIKE ${pattern}
    OR EXISTS (SELECT FROM people WHERE people.id = person_id AND full_name ILIKE ${pattern})
  )`;
}

/** Open queues list the oldest case first; the closed queue lists the newest first. */
export async function listQueueCases(
  database,
  advisorId,
  { queue, search, limit, cursor },
) {
  const sortKey = parseCursor(cursor, [isIntegerKey]);
  const [comparison, direction] =
    queue === 'closed' ? [sql`<`, sql`DESC`] : [sql`>`, sql`ASC`];
  const rows = await queryRows(
    database,
    sql`
    SELECT ${CASE_COLUMNS}, legal_name AS company_name,
      (SELECT count(*)::int FROM messages
        WHERE messages.company_id = cases.company_id AND thread_id = cases.id
          AND sender_role = 'client' AND read_at IS NULL) AS unread_message_count,
      ARRAY[number::text] AS sort_key
    FROM cases JOIN companies ON companies.id = company_id
    WHERE assigned_advisor_id = ${advisorId}
      ${queue ? sql`AND ${QUEUE_CONDITIONS[queue]}` : empty}
      ${search ? buildSearchCondition(search) : empty}
      ${sortKey ? sql`AND number ${comparison} ${sortKey[0]}::bigint` : empty}
    ORDER BY number ${direction}
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export function countQueueCases(database, advisorId) {
  return queryRow(
    database,
    sql`
    SELECT
      count(*) FILTER (WHERE ${QUEUE_CONDITIONS.my_turn})::int AS my_turn,
      count(*) FILTER (WHERE ${QUEUE_CONDITIONS.with_client})::int AS with_client,
      count(*) FILTER (WHERE ${QUEUE_CONDITIONS.with_authority})::int AS with_authority,
      (SELECT count(*)::int FROM companies WHERE advisor_id IS NULL) AS unassigned
    FROM cases
    WHERE assigned_advisor_id = ${advisorId} AND ${IS_OPEN}`,
  );
}

/** Any advisor may read this, so it holds a summary only. */
export async function listUnassignedCompanies(database, { limit, cursor }) {
  const sortKey = parseCursor(cursor, [isIntegerKey, isUuidKey]);
  const createdAtKey = sql`extract(epoch FROM created_at)::bigint`;
  const rows = await queryRows(
    database,
    sql`
    SELECT id, legal_name, jurisdiction_type, jurisdiction, other_zone_name, other_zone_emirate, created_at,
      ARRAY(SELECT type FROM cases WHERE company_id = companies.id AND ${IS_OPEN} ORDER BY number) AS open_case_types,
      ARRAY[${createdAtKey}::text, id::text] AS sort_key
    FROM companies
    WHERE advisor_id IS NULL
      ${sortKey ? sql`AND (${createdAtKey}, id) > (${sortKey[0]}::bigint, ${sortKey[1]}::uuid)` : empty}
    ORDER BY ${createdAtKey}, id
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export async function listAdvisors(database, { limit, cursor }) {
  const sortKey = parseCursor(cursor, [isTextKey, isUuidKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT id, name, ARRAY[lower(name), id::text] AS sort_key,
      (SELECT count(*)::int FROM cases WHERE assigned_advisor_id = users.id AND ${IS_OPEN}) AS open_case_count
    FROM users
    WHERE role = 'advisor'
      ${sortKey ? sql`AND (lower(name), id) > (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY lower(name), id
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

/** Creates an advisor, or promotes a user. Returns undefined when that user owns a company. */
export function upsertAdvisor(database, { email, name, createdAt }) {
  return queryRow(
    database,
    sql`
    INSERT INTO users (email, name, role, created_at) VALUES (${email}, ${name}, 'advisor', ${createdAt})
    ON CONFLICT (email) DO UPDATE SET role = 'advisor', name = excluded.name
    WHERE NOT EXISTS (SELECT FROM companies WHERE owner_id = users.id)
    RETURNING id, email, name`,
  );
}
