import { queryRow, sql } from '../database/query.js';

/** Enqueues a job inside the caller's SQL transaction. `payload` holds ids, never content. */
export async function enqueueJob(client, taskName, payload) {
  await queryRow(
    client,
    sql`SELECT 1 FROM graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json)`,
  );
}
