import { empty, queryRow, queryRows, sql } from '../database/query.js';
import { buildPage, isIntegerKey, parseCursor } from '../http/pagination.js';

const TOPIC_LENGTH = 120;

const PARTY_COLUMNS = sql`
  companies.id AS company_id, legal_name AS company_name,
  (SELECT name FROM users WHERE users.id = owner_id) AS owner_name,
  (SELECT name FROM users WHERE users.id = advisor_id) AS advisor_name`;

/** A case has a thread before its first message, although `threads` has no row for it yet. */
export function findThread(database, companyId, threadId) {
  return queryRow(
    database,
    sql`
    SELECT ${threadId}::uuid AS id, topic, cases.type AS case_type, ${PARTY_COLUMNS}
    FROM companies
    LEFT JOIN threads ON threads.company_id = companies.id AND threads.id = ${threadId}
    LEFT JOIN cases ON cases.company_id = companies.id AND cases.id = ${threadId}
    WHERE companies.id = ${companyId} AND (threads.id IS NOT NULL OR cases.id IS NOT NULL)`,
  );
}

/** Lists the threads of one `companyId`, or of every company of `advisorId`. */
export async function listThreads(
  database,
  { companyId, advisorId },
  { limit, cursor },
) {
  const sortKey = parseCursor(cursor, [isIntegerKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT threads.id, topic, cases.type AS case_type, ${PARTY_COLUMNS},
      coalesce(nullif(left(body, ${TOPIC_LENGTH}), ''), attachment->>'fileName') AS last_text,
      sender_role AS last_sender_role, sent_at AS last_sent_at,
      ARRAY[last_sequence_number::text] AS sort_key
    FROM threads
    JOIN companies ON companies.id = threads.company_id
    JOIN messages ON thread_id = threads.id AND sequence_number = last_sequence_number
    LEFT JOIN cases ON cases.company_id = companies.id AND cases.id = threads.id
    WHERE ${companyId ? sql`companies.id = ${companyId}` : sql`advisor_id = ${advisorId}`}
      ${sortKey ? sql`AND last_sequence_number < ${sortKey[0]}` : empty}
    ORDER BY last_sequence_number DESC
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

/** Does nothing when a thread, or a case of another company, already has `id`. */
export async function insertThreadIfMissing(client, { id, companyId, topic }) {
  await queryRow(
    client,
    sql`
    INSERT INTO threads (id, company_id, topic)
    SELECT ${id}, ${companyId}, left(${topic}, ${TOPIC_LENGTH})
    WHERE NOT EXISTS (SELECT 1 FROM cases WHERE id = ${id} AND company_id <> ${companyId})
    ON CONFLICT (id) DO NOTHING`,
  );
}

export function listUnreadThreads(database, user) {
  return queryRows(
    database,
    sql`
    SELECT thread_id, company_id, count(*)::integer AS unread_count
    FROM companies JOIN messages ON company_id = companies.id
    WHERE (owner_id = ${user.id} OR advisor_id = ${user.id})
      AND read_at IS NULL AND sender_role <> ${user.role}
    GROUP BY thread_id, company_id`,
  );
}
