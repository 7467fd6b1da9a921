import { updateCompany } from '../../companies/queries.js';
import { createRuleError } from '../../http/errors.js';
import { requireLicensedCompany } from './preconditions.js';

export const licenceRenewalHandler = {
  prepareCase({ company }) {
    requireLicensedCompany(company);
    return { dueDate: company.licenceExpiry };
  },

  async onComplete({ client, company, serviceCase }, { licenceExpiry }) {
    if (licenceExpiry <= serviceCase.dueDate) {
      throw createRuleError(
        'expiry_not_extended',
        `licenceExpiry ${licenceExpiry} must be after the previous expiry, ${serviceCase.dueDate}`,
        'licenceExpiry',
      );
    }
    await updateCompany(client, company.id, { licenceExpiry });
  },
};
