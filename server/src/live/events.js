import { queryRow, sql } from '../database/query.js';

export const LIVE_CHANNEL = 'live_events';

/**
 * Tells the devices of `userIds`, on every instance, to refetch. PostgreSQL delivers the event
 * when the caller's SQL transaction commits, and drops it on a rollback.
 * @param {Array<string | null>} userIds Null entries are skipped.
 * @param {{ type: 'company', companyId: string } | { type: 'notifications' } | { type: 'signOut' }} event
 */
export async function publishLiveEvent(database, userIds, event) {
  const payload = JSON.stringify({ userIds: userIds.filter(Boolean), event });
  await queryRow(database, sql`SELECT pg_notify(${LIVE_CHANNEL}, ${payload})`);
}
