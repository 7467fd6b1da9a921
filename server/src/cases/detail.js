import { isCaseOpen } from '@marsa/domain/cases';
import { runWithCompanyLock } from '../companies/lock.js';
import { listCaseDocuments } from '../documents/queries.js';
import { createRuleError, requireFound } from '../http/errors.js';
import { findCase, listCaseEvents, updateCase } from './queries.js';

export async function requireCase(database, companyId, caseId) {
  return requireFound(await findCase(database, companyId, caseId), 'case');
}

export async function getCaseDetail(database, companyId, caseId) {
  return {
    ...(await requireCase(database, companyId, caseId)),
    events: await listCaseEvents(database, caseId),
    documents: await listCaseDocuments(database, caseId),
  };
}

export function requireOpenCase(serviceCase) {
  if (!isCaseOpen(serviceCase)) {
    throw createRuleError(
      'case_closed',
      `Case stage is "${serviceCase.stage}"; this change requires an open case`,
    );
  }
}

/**
 * Runs `callback({ client, company, serviceCase, user, currentTime, currentDate })` under the
 * company's lock, and returns the case's detail as the callback leaves it.
 */
export function changeCase(
  { pool, clock },
  { companyId, caseId, user },
  callback,
) {
  return runWithCompanyLock(pool, companyId, async (client, company) => {
    const serviceCase = await requireCase(client, companyId, caseId);
    const currentTime = clock.getCurrentTime();
    await callback({
      client,
      company,
      serviceCase,
      user,
      currentTime,
      currentDate: clock.getCurrentDate(),
    });
    await updateCase(client, caseId, { updatedAt: currentTime });
    return getCaseDetail(client, companyId, caseId);
  });
}
