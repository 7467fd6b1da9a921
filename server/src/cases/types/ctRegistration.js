import { updateCompany } from '../../companies/queries.js';
import { createRuleError } from '../../http/errors.js';
import { requireLicensedCompany } from './preconditions.js';

export const ctRegistrationHandler = {
  prepareCase({ company }) {
    requireLicensedCompany(company);
    if (company.ctRegistered) {
      throw createRuleError(
        'already_registered',
        'ctRegistered is already true',
      );
    }
  },

  async onComplete({ client, company }, { ctTrn }) {
    await updateCompany(client, company.id, { ctTrn, ctRegistered: true });
  },
};
