import { queryRow, sql } from '../database/query.js';

// Retries back off to one in six hours, so a job outlasts an outage of three weeks.
const MAX_ATTEMPTS = 100;

/**
 * Enqueues a job inside the caller's SQL transaction. `payload` holds ids, never content.
 * @param {{ runAt?: Date }} [options] Without `runAt`, the job is due at the commit.
 */
export async function enqueueJob(client, taskName, payload, { runAt } = {}) {
  await queryRow(
    client,
    sql`
    SELECT 1 FROM graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}::json, run_at := ${runAt ?? null}, max_attempts := ${MAX_ATTEMPTS}
    )`,
  );
}
