import { runInTransaction } from '../database/pool.js';
import { lockCompany } from './queries.js';

/**
 * Runs `callback(client, company)` in a SQL transaction that holds the company's row lock. Every
 * write under a company goes through here, so writes of one company never interleave, on any
 * number of instances, and a rule that was checked still holds at the commit.
 */
export function runWithCompanyLock(pool, companyId, callback) {
  return runInTransaction(pool, async client =>
    callback(client, await lockCompany(client, companyId)),
  );
}
