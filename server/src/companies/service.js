import { randomUUID } from 'node:crypto';
import { companySchema } from '@marsa/domain/companies';
import { runInTransaction } from '../database/pool.js';
import { requireValidInput } from '../http/contract.js';
import { createRuleError, createValidationError } from '../http/errors.js';
import { prepareVatSettingsChange } from '../tax/vatSettings.js';
import { runWithCompanyLock } from './lock.js';
import {
  findAccessibleCompany,
  findLeastLoadedAdvisorId,
  insertCompany,
  updateCompany,
} from './queries.js';

/** Creates a company with its advisor. A repeated `id` returns the owner's existing company. */
export async function createCompany(client, { id = randomUUID(), ...values }) {
  const advisorId = await findLeastLoadedAdvisorId(client);
  const company =
    (await insertCompany(client, { id, advisorId, ...values })) ??
    (await findAccessibleCompany(client, values.ownerId, id));
  if (!company) {
    throw createValidationError({ id: 'id_in_use' });
  }
  return company;
}

export function addExistingCompany({ pool, clock }, owner, input) {
  const values = requireValidInput(companySchema, input);
  return runInTransaction(pool, client =>
    createCompany(client, {
      ...values,
      id: input.id,
      ownerId: owner.id,
      status: 'licensed',
      createdAt: clock.getCurrentTime(),
    }),
  );
}

/** Fields that `changes` omits keep their value. */
export function editCompany({ pool, clock }, companyId, changes) {
  return runWithCompanyLock(pool, companyId, async (client, company) => {
    if (company.status !== 'licensed') {
      throw createRuleError(
        'company_not_licensed',
        `Company status is "${company.status}"; settings require "licensed"`,
      );
    }
    const values = requireValidInput(companySchema, { ...company, ...changes });
    await prepareVatSettingsChange(client, {
      company,
      values,
      currentDate: clock.getCurrentDate(),
    });
    return updateCompany(client, companyId, values);
  });
}
