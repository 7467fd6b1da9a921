import { randomUUID } from 'node:crypto';
import {
  getStatusFromExpiry,
  hasOpenCase,
  personSchema,
} from '@marsa/domain/people';
import { runWithCompanyLock } from '../companies/lock.js';
import { requireValidInput } from '../http/contract.js';
import { createRuleError, requireFound } from '../http/errors.js';
import {
  findPerson,
  findPersonByPassport,
  insertPerson,
  updatePerson,
} from './queries.js';

async function requireUnusedPassport(client, companyId, personId, passportNo) {
  const holder = await findPersonByPassport(client, companyId, passportNo);
  if (holder && holder.id !== personId) {
    throw createRuleError(
      'passport_in_use',
      `Person ${holder.id} has the same passportNo`,
      'passportNo',
    );
  }
}

/** Only a case ends the status "in_progress". */
const getEditedStatus = (status, expiryDate) =>
  status === 'in_progress' ? status : getStatusFromExpiry(expiryDate);

export function createPerson(
  { pool },
  companyId,
  { id = randomUUID(), ...input },
) {
  const values = requireValidInput(personSchema, input);
  return runWithCompanyLock(pool, companyId, async client => {
    const existingPerson = await findPerson(client, companyId, id);
    if (existingPerson) {
      return existingPerson;
    }
    await requireUnusedPassport(client, companyId, id, values.passportNo);
    return insertPerson(client, {
      id,
      companyId,
      ...values,
      visaStatus: getStatusFromExpiry(values.visaExpiry),
      eidStatus: getStatusFromExpiry(values.eidExpiry),
    });
  });
}

export function editPerson({ pool }, companyId, personId, input) {
  return runWithCompanyLock(pool, companyId, async client => {
    const person = requireFound(
      await findPerson(client, companyId, personId),
      'person',
    );
    requireFound(!person.isRemoved, 'person');
    const values = requireValidInput(personSchema, input);
    await requireUnusedPassport(
      client,
      companyId,
      person.id,
      values.passportNo,
    );
    return updatePerson(client, personId, {
      ...values,
      visaStatus: getEditedStatus(person.visaStatus, values.visaExpiry),
      eidStatus: getEditedStatus(person.eidStatus, values.eidExpiry),
    });
  });
}

/** Erases everything but the name, which the person's closed cases still show. */
export function removePerson({ pool }, companyId, personId) {
  return runWithCompanyLock(pool, companyId, async client => {
    const person = requireFound(
      await findPerson(client, companyId, personId),
      'person',
    );
    if (hasOpenCase(person)) {
      throw createRuleError(
        'person_has_open_case',
        `Person ${personId} has the open case ${person.caseId}`,
      );
    }
    await updatePerson(client, personId, {
      isRemoved: true,
      passportNo: null,
      visaStatus: 'none',
      visaExpiry: null,
      eidStatus: 'none',
      eidExpiry: null,
    });
  });
}
