import { runInTransaction } from '../database/pool.js';
import { publishCompanyChange } from '../live/events.js';
import { lockCompany } from './queries.js';

/**
 * Runs `callback(client, company)` in a SQL transaction that holds the company's row lock. Every
 * write under a company goes through here, so writes of one company never interleave, on any
 * number of instances, and a rule that was checked still holds at the commit.
 *
 * The commit makes the owner's and the advisor's devices refetch the company, so a GET route that
 * called this on every request would make them refetch without end.
 */
export function runWithCompanyLock(pool, companyId, callback) {
  return runInTransaction(pool, async client => {
    const company = await lockCompany(client, companyId);
    const result = await callback(client, company);
    await publishCompanyChange(client, companyId, company?.advisorId);
    return result;
  });
}
