import { getStatusFromExpiry } from '@marsa/domain/people';
import { findPerson, updatePerson } from '../../people/queries.js';
import { preparePersonCase } from './preconditions.js';

export const emiratesIdHandler = {
  prepareCase: preparePersonCase,

  async onOpen({ client, serviceCase }) {
    await updatePerson(client, serviceCase.personId, {
      eidStatus: 'in_progress',
    });
  },

  async onComplete({ client, serviceCase }, { eidExpiry }) {
    await updatePerson(client, serviceCase.personId, {
      eidStatus: 'issued',
      eidExpiry,
    });
  },

  async onAbort({ client, company, serviceCase }) {
    const person = await findPerson(client, company.id, serviceCase.personId);
    await updatePerson(client, person.id, {
      eidStatus: getStatusFromExpiry(person.eidExpiry),
    });
  },
};
