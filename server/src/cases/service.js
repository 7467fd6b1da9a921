import { randomUUID } from 'node:crypto';
import { freeZoneSetupSchema } from '@marsa/domain/setupForms';
import { runWithCompanyLock } from '../companies/lock.js';
import { createCompany } from '../companies/service.js';
import { runInTransaction } from '../database/pool.js';
import { requireValidInput } from '../http/contract.js';
import { requireFound } from '../http/errors.js';
import {
  findCase,
  insertCase,
  insertCaseEvent,
  listCaseEvents,
} from './queries.js';

const FORM_SCHEMAS = { free_zone_setup: freeZoneSetupSchema };

export async function getCaseDetail(database, companyId, caseId) {
  const serviceCase = requireFound(
    await findCase(database, companyId, caseId),
    'case',
  );
  return { ...serviceCase, events: await listCaseEvents(database, caseId) };
}

async function openCase(
  client,
  company,
  { id = randomUUID(), type, formData, createdAt },
) {
  if (!(await findCase(client, company.id, id))) {
    await insertCase(client, {
      id,
      companyId: company.id,
      type,
      formData,
      assignedAdvisorId: company.advisorId,
      createdAt,
      updatedAt: createdAt,
    });
    await insertCaseEvent(client, {
      caseId: id,
      stage: 'submitted',
      authorId: company.ownerId,
      createdAt,
    });
  }
  return getCaseDetail(client, company.id, id);
}

export function submitCase({ pool, clock }, companyId, input) {
  const formData = requireValidInput(FORM_SCHEMAS[input.type], input.formData);
  return runWithCompanyLock(pool, companyId, (client, company) =>
    openCase(client, company, {
      ...input,
      formData,
      createdAt: clock.getCurrentTime(),
    }),
  );
}

/** Creates a company in formation and its setup case. Both take the request's `id`, which makes a retry safe. */
export function startCompany(
  { pool, clock },
  owner,
  { id = randomUUID(), type, formData: formInput },
) {
  const formData = requireValidInput(FORM_SCHEMAS[type], formInput);
  const createdAt = clock.getCurrentTime();
  return runInTransaction(pool, async client => {
    const company = await createCompany(client, {
      id,
      ownerId: owner.id,
      status: 'in_formation',
      legalName: formData.tradeNames[0],
      jurisdictionType: 'freezone',
      jurisdiction: formData.jurisdiction,
      otherZoneName: formData.otherZoneName,
      otherZoneEmirate: formData.otherZoneEmirate,
      createdAt,
    });
    return openCase(client, company, { id, type, formData, createdAt });
  });
}
