import { releaseCompanyAppointments } from '../appointments/bookings.js';
import { findCase, insertCaseEvent, updateCase } from '../cases/queries.js';
import { CASE_HANDLERS } from '../cases/types/index.js';
import { runInTransaction } from '../database/pool.js';
import { listOpenCases } from '../deadlines/queries.js';
import { createRuleError } from '../http/errors.js';
import { enqueueJob } from '../jobs/queue.js';
import { publishCompanyChange, publishLiveEvent } from '../live/events.js';
import {
  eraseCompanyData,
  eraseCompanyFiles,
  eraseUser,
  lockOwnedCompanies,
} from './queries.js';

// The authority has these applications, so the advisor still has to record their outcome.
const AUTHORITY_STAGES = ['with_authority', 'approved'];

async function cancelOpenCases(context) {
  const { client, company, user, currentTime } = context;
  for (const { id } of await listOpenCases(client, company.id)) {
    const serviceCase = await findCase(client, company.id, id);
    if (AUTHORITY_STAGES.includes(serviceCase.stage)) {
      throw createRuleError(
        'case_with_authority',
        `Case ${serviceCase.number} has stage "${serviceCase.stage}"`,
      );
    }
    await CASE_HANDLERS[serviceCase.type].onAbort?.({
      ...context,
      serviceCase,
    });
    await updateCase(client, id, {
      stage: 'cancelled',
      updatedAt: currentTime,
    });
    await insertCaseEvent(client, {
      caseId: id,
      stage: 'cancelled',
      authorId: user.id,
      createdAt: currentTime,
    });
  }
}

async function closeCompany(context) {
  const { client, company, currentTime } = context;
  await cancelOpenCases(context);
  await releaseCompanyAppointments(client, company.id, currentTime);
  const fileKeys = await eraseCompanyFiles(client, company.id);
  await eraseCompanyData(client, company.id);
  await enqueueJob(client, 'delete_files', { fileKeys });
  await publishCompanyChange(client, company.id, company.advisorId);
}

/**
 * Ends every session of a client and erases their personal data, all or nothing. The records that tax
 * law requires stay, and no user can open them any more.
 */
export function closeAccount({ pool, clock }, user) {
  const currentTime = clock.getCurrentTime();
  const currentDate = clock.getCurrentDate();
  return runInTransaction(pool, async client => {
    for (const company of await lockOwnedCompanies(client, user.id)) {
      await closeCompany({ client, company, user, currentTime, currentDate });
    }
    await eraseUser(client, user, currentTime);
    await publishLiveEvent(client, [user.id], { type: 'signOut' });
  });
}
