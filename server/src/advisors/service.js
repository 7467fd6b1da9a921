import {
  createEmailField,
  createTextField,
  parseInput,
} from '@marsa/domain/fields';
import * as yup from 'yup';
import { releaseCompanyAppointments } from '../appointments/bookings.js';
import { findUser } from '../auth/queries.js';
import { reassignCases } from '../cases/queries.js';
import { runWithCompanyLock } from '../companies/lock.js';
import { updateCompany } from '../companies/queries.js';
import { createRuleError, requireFound } from '../http/errors.js';
import { notifyUser } from '../notifications/service.js';
import { upsertAdvisor } from './queries.js';

const advisorSchema = yup.object({
  email: createEmailField().required('required'),
  name: createTextField(100).required('required'),
});

async function assignCompany(client, companyId, advisorId) {
  await reassignCases(client, companyId, advisorId);
  return updateCompany(client, companyId, { advisorId });
}

export function claimCompany({ pool }, advisor, companyId) {
  return runWithCompanyLock(pool, companyId, (client, company) => {
    const { advisorId } = requireFound(company, 'company');
    if (advisorId && advisorId !== advisor.id) {
      throw createRuleError(
        'company_already_claimed',
        'The company is assigned to another advisor',
      );
    }
    return assignCompany(client, companyId, advisor.id);
  });
}

export function handOverCompany(
  { pool, clock },
  advisor,
  companyId,
  advisorId,
) {
  return runWithCompanyLock(pool, companyId, async (client, company) => {
    // A concurrent hand-over may have committed since the company guard ran.
    requireFound(company.advisorId === advisor.id, 'company');
    const successor = await findUser(client, advisorId);
    if (successor?.role !== 'advisor' || successor.id === advisor.id) {
      throw createRuleError(
        'invalid',
        `advisorId "${advisorId}" is not another advisor`,
        'advisorId',
      );
    }
    await releaseCompanyAppointments(client, companyId, clock.getCurrentTime());
    await assignCompany(client, companyId, advisorId);
    const notification = {
      companyId,
      params: { advisorName: successor.name },
      subject: { type: 'company', id: companyId },
      createdAt: clock.getCurrentTime(),
    };
    await notifyUser(client, {
      ...notification,
      userId: advisorId,
      type: 'company_assigned',
      shouldEmail: true,
    });
    await notifyUser(client, {
      ...notification,
      userId: company.ownerId,
      type: 'advisor_changed',
    });
  });
}

/** Called by the create-advisor command only; no route changes a role. */
export async function createAdvisor({ pool, clock }, input) {
  const { values, fieldErrors } = parseInput(advisorSchema, input);
  if (fieldErrors) {
    throw new Error(
      `Invalid arguments: ${Object.entries(fieldErrors)
        .map(([name, code]) => `--${name} (${code})`)
        .join(', ')}`,
    );
  }
  const advisor = await upsertAdvisor(pool, {
    ...values,
    createdAt: clock.getCurrentTime(),
  });
  if (!advisor) {
    throw new Error(
      `User ${values.email} owns a company and cannot become an advisor; pass another --email`,
    );
  }
  return advisor;
}
