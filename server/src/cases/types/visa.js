import { VISA_STEPS } from '@marsa/domain/cases';
import { getStatusFromExpiry } from '@marsa/domain/people';
import { findPerson, updatePerson } from '../../people/queries.js';
import { updateCase } from '../queries.js';
import { preparePersonCase } from './preconditions.js';

export const visaHandler = {
  prepareCase: preparePersonCase,

  async onOpen({ client, serviceCase }) {
    await updatePerson(client, serviceCase.personId, {
      visaStatus: 'in_progress',
    });
  },

  async onComplete({ client, serviceCase }, { visaExpiry }) {
    await updatePerson(client, serviceCase.personId, {
      visaStatus: 'issued',
      visaExpiry,
    });
    await updateCase(client, serviceCase.id, { completedSteps: VISA_STEPS });
  },

  async onAbort({ client, company, serviceCase }) {
    const person = await findPerson(client, company.id, serviceCase.personId);
    await updatePerson(client, person.id, {
      visaStatus: getStatusFromExpiry(person.visaExpiry),
    });
  },
};
