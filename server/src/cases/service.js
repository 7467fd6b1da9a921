import { randomUUID } from 'node:crypto';
import { getUaeDate } from '@marsa/domain/dates';
import { SERVICES, SETUP_TYPES } from '@marsa/domain/services';
import { runWithCompanyLock } from '../companies/lock.js';
import { lockCompany } from '../companies/queries.js';
import { createCompany } from '../companies/service.js';
import { runInTransaction } from '../database/pool.js';
import { insertDocument } from '../documents/queries.js';
import { requireValidInput } from '../http/contract.js';
import { createRuleError, createValidationError } from '../http/errors.js';
import { publishCompanyChange } from '../live/events.js';
import { getCaseDetail } from './detail.js';
import { notifyOtherParty } from './notifications.js';
import {
  findCase,
  findOpenCaseBySubject,
  insertCase,
  insertCaseEvent,
} from './queries.js';
import { CASE_HANDLERS } from './types/index.js';
import { buildFormationFields } from './types/setup.js';

async function requireNoOpenCase(client, companyId, subjectKey) {
  const existingCase = await findOpenCaseBySubject(
    client,
    companyId,
    subjectKey,
  );
  if (existingCase) {
    throw createRuleError(
      'case_already_open',
      `Case ${existingCase.number} is open for subject "${subjectKey}"`,
    );
  }
}

/**
 * Creates a case with its checklist and returns its detail. A repeated `id` returns the existing case.
 * `client` must hold the lock of `company`, and `formData` must already be validated.
 */
export async function openCase(
  client,
  company,
  { id = randomUUID(), type, formData, createdAt },
) {
  if (await findCase(client, company.id, id)) {
    return getCaseDetail(client, company.id, id);
  }
  const handler = CASE_HANDLERS[type];
  const context = {
    client,
    company,
    currentTime: createdAt,
    currentDate: getUaeDate(createdAt),
  };
  const columns = {
    subjectKey: type,
    formData,
    ...(await handler.prepareCase({ ...context, caseId: id, type, formData })),
  };
  await requireNoOpenCase(client, company.id, columns.subjectKey);
  const serviceCase = await insertCase(client, {
    ...columns,
    id,
    companyId: company.id,
    type,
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
  for (const { kind, holderName = null } of SERVICES[
    type
  ].listRequiredDocuments(serviceCase.formData)) {
    await insertDocument(client, {
      companyId: company.id,
      caseId: id,
      kind,
      label: holderName,
    });
  }
  await handler.onOpen?.({ ...context, serviceCase });
  await notifyOtherParty(
    { ...context, serviceCase, user: { id: company.ownerId } },
    'case_submitted',
    { shouldEmail: true },
  );
  return getCaseDetail(client, company.id, id);
}

const parseFormData = ({ type, formData }) =>
  requireValidInput(SERVICES[type].formSchema, formData);

export function submitCase({ pool, clock }, companyId, input) {
  const formData = parseFormData(input);
  return runWithCompanyLock(pool, companyId, (client, company) =>
    openCase(client, company, {
      ...input,
      formData,
      createdAt: clock.getCurrentTime(),
    }),
  );
}

/** Creates a company in formation and its setup case. Both take the request's `id`, which makes a retry safe. */
export function startCompany({ pool, clock }, owner, input) {
  const { id = randomUUID(), type } = input;
  if (!SETUP_TYPES.includes(type)) {
    throw createValidationError({ type: 'invalid' });
  }
  const formData = parseFormData(input);
  const createdAt = clock.getCurrentTime();
  return runInTransaction(pool, async client => {
    await createCompany(client, {
      id,
      ownerId: owner.id,
      status: 'in_formation',
      ...buildFormationFields(type, formData),
      createdAt,
    });
    await publishCompanyChange(client, id, null);
    return openCase(client, await lockCompany(client, id), {
      id,
      type,
      formData,
      createdAt,
    });
  });
}
