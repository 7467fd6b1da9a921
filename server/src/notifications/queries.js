import {
  buildValues,
  empty,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import { buildPage, isUuidKey, parseCursor } from '../http/pagination.js';

const NOTIFICATION_COLUMNS = sql`
  notifications.id, company_id, legal_name AS company_name, type, params, is_read,
  json_build_object('type', subject_type, 'id', subject_id) AS subject, notifications.created_at`;

/** An advisor who hands a company over loses its notifications with the rest of it. */
const buildVisibleSource = userId => sql`
  notifications JOIN companies ON companies.id = company_id
  WHERE user_id = ${userId} AND ${userId} IN (owner_id, advisor_id)`;

const buildCursorCondition = ([id]) => sql`
  AND (notifications.created_at, sequence_number) <
    (SELECT created_at, sequence_number FROM notifications WHERE id = ${id})`;

export function insertNotification(client, notification) {
  return queryRow(
    client,
    sql`INSERT INTO notifications ${buildValues(notification)} RETURNING id`,
  );
}

export function findNotification(database, notificationId) {
  return queryRow(
    database,
    sql`
    SELECT ${NOTIFICATION_COLUMNS}, user_id
    FROM notifications JOIN companies ON companies.id = company_id
    WHERE notifications.id = ${notificationId}`,
  );
}

export async function listNotifications(database, userId, { limit, cursor }) {
  const sortKey = parseCursor(cursor, [isUuidKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT ${NOTIFICATION_COLUMNS}, ARRAY[notifications.id::text] AS sort_key
    FROM ${buildVisibleSource(userId)}
      ${sortKey ? buildCursorCondition(sortKey) : empty}
    ORDER BY notifications.created_at DESC, sequence_number DESC
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export async function countUnreadNotifications(database, userId) {
  const { count } = await queryRow(
    database,
    sql`SELECT count(*)::integer FROM ${buildVisibleSource(userId)} AND NOT is_read`,
  );
  return count;
}

/** Marks the user's notifications with `id`, those about `caseId` or `threadId`, or all of them. */
export async function markNotificationsRead(
  database,
  userId,
  { id, caseId, threadId },
) {
  await queryRow(
    database,
    sql`
    UPDATE notifications SET is_read = true
    WHERE user_id = ${userId} AND NOT is_read
      ${id ? sql`AND id = ${id}` : empty}
      ${caseId ? sql`AND subject_type = 'case' AND subject_id = ${caseId}` : empty}
      ${threadId ? sql`AND subject_type = 'thread' AND subject_id = ${threadId}` : empty}`,
  );
}
