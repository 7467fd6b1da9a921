import { buildValues, queryRow, sql } from '../database/query.js';

const NOTIFICATION_COLUMNS = sql`
  notifications.id, company_id, legal_name AS company_name, type, params, is_read,
  json_build_object('type', subject_type, 'id', subject_id) AS subject, notifications.created_at`;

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
