import { updateCompany } from '../../companies/queries.js';
import { createRuleError } from '../../http/errors.js';
import { requireLicensedCompany } from './preconditions.js';

export const vatRegistrationHandler = {
  prepareCase({ company }) {
    requireLicensedCompany(company);
    if (company.vatRegistered) {
      throw createRuleError(
        'already_registered',
        'vatRegistered is already true',
      );
    }
  },

  async onComplete({ client, company }, result) {
    await updateCompany(client, company.id, { ...result, vatRegistered: true });
  },
};
