import { queryRow, sql } from '../database/query.js';

const RENEWALS_PER_LEASE = 3;

function renewLeases(pool, jobIds, leaseSeconds) {
  return queryRow(
    pool,
    sql`
    INSERT INTO job_leases (job_id, expires_at)
    SELECT unnest(${jobIds}::bigint[]), now() + make_interval(secs => ${leaseSeconds})
    ON CONFLICT (job_id) DO UPDATE SET expires_at = excluded.expires_at`,
  );
}

async function unlockAbandonedJobs(pool, leaseSeconds) {
  await queryRow(pool, sql`DELETE FROM job_leases WHERE expires_at < now()`);
  await queryRow(
    pool,
    sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - make_interval(secs => ${leaseSeconds})
      AND id NOT IN (SELECT job_id FROM job_leases)
    HAVING count(*) > 0`,
  );
}

/**
 * graphile-worker keeps the job of a killed process locked for four hours. So each instance renews
 * a lease on every job in `runningJobIds`, and unlocks the jobs whose lease nobody has renewed.
 * Leases use PostgreSQL's time, which all instances share.
 */
export function startLeaseRenewal({ config, logger, pool }, runningJobIds) {
  const { jobLeaseSeconds } = config;
  let pendingRenewal;

  async function maintainLeases() {
    try {
      await renewLeases(pool, [...runningJobIds], jobLeaseSeconds);
      await unlockAbandonedJobs(pool, jobLeaseSeconds);
    } catch (error) {
      logger.warn({ error }, 'Renewing the job leases failed');
    }
    pendingRenewal = undefined;
  }

  const intervalId = setInterval(
    () => {
      pendingRenewal ??= maintainLeases();
    },
    (jobLeaseSeconds * 1000) / RENEWALS_PER_LEASE,
  );
  return {
    async stop() {
      clearInterval(intervalId);
      await pendingRenewal;
    },
  };
}
