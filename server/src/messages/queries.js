import {
  buildValues,
  empty,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import { buildPage, isIntegerKey, parseCursor } from '../http/pagination.js';

const MESSAGE_COLUMNS = sql`
  id, thread_id, sender_id, sender_role, body, attachment_key, attachment, sent_at, read_at,
  (SELECT name FROM users WHERE users.id = sender_id) AS sender_name`;

const buildMessageCondition = ({ companyId, threadId, messageId }) =>
  sql`company_id = ${companyId} AND thread_id = ${threadId} AND id = ${messageId}`;

/** @param {{ companyId: string, threadId: string, messageId: string }} ids */
export function findMessage(database, ids) {
  return queryRow(
    database,
    sql`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE ${buildMessageCondition(ids)}`,
  );
}

export function findAttachment(database, ids) {
  return queryRow(
    database,
    sql`
    SELECT attachment_key, attachment FROM messages
    WHERE ${buildMessageCondition(ids)} AND attachment_key IS NOT NULL`,
  );
}

export async function listMessages(database, threadId, { limit, cursor }) {
  const sortKey = parseCursor(cursor, [isIntegerKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT ${MESSAGE_COLUMNS}, ARRAY[sequence_number::text] AS sort_key
    FROM messages
    WHERE thread_id = ${threadId} ${sortKey ? sql`AND sequence_number < ${sortKey[0]}` : empty}
    ORDER BY sequence_number DESC
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

/** Also makes the message its thread's last one. */
export function insertMessage(client, message) {
  return queryRow(
    client,
    sql`
    WITH inserted AS (INSERT INTO messages ${buildValues(message)} RETURNING *),
    updated AS (
      UPDATE threads SET last_sequence_number = sequence_number FROM inserted WHERE threads.id = thread_id
    )
    SELECT ${MESSAGE_COLUMNS} FROM inserted`,
  );
}

/** Marks the other role's messages up to `messageId`, so that one that the reader has not seen stays unread. */
export async function updateReadMarks(
  client,
  { threadId, messageId, readerRole, readAt },
) {
  await queryRow(
    client,
    sql`
    UPDATE messages SET read_at = ${readAt}
    WHERE thread_id = ${threadId} AND read_at IS NULL AND sender_role <> ${readerRole}
      AND sequence_number <= (SELECT sequence_number FROM messages WHERE id = ${messageId})`,
  );
}

/** Returns the thread's last message, or undefined. */
export function findLastMessage(database, threadId) {
  return queryRow(
    database,
    sql`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE thread_id = ${threadId} ORDER BY sequence_number DESC LIMIT 1`,
  );
}
