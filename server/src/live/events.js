import { queryRow, sql } from '../database/query.js';

export const LIVE_CHANNEL = 'live_events';

/**
 * Sends `event` to the devices of `userIds`, on every instance. PostgreSQL delivers it when the
 * caller's SQL transaction commits, and drops it on a rollback. An event holds ids, never content.
 * @param {{ type: 'notifications' | 'signOut' }} event
 */
export async function publishLiveEvent(database, userIds, event) {
  const payload = JSON.stringify({ userIds, event });
  await queryRow(database, sql`SELECT pg_notify(${LIVE_CHANNEL}, ${payload})`);
}

/** Tells a company's owner and advisor to refetch it. After a handover, that includes `previousAdvisorId`. */
export async function publishCompanyChange(
  database,
  companyId,
  previousAdvisorId,
) {
  await queryRow(
    database,
    sql`
    SELECT pg_notify(${LIVE_CHANNEL}, json_build_object(
      'userIds', ARRAY[owner_id, advisor_id, ${previousAdvisorId}::uuid],
      'event', json_build_object('type', 'company', 'companyId', id)
    )::text)
    FROM companies WHERE id = ${companyId}`,
  );
}
