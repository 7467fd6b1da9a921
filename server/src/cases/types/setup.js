import { updateCompany } from '../../companies/queries.js';
import { createCompany } from '../../companies/service.js';

/** Returns the company fields that a setup request determines. */
export function buildFormationFields(type, formData) {
  return {
    legalName: formData.tradeNames[0],
    jurisdictionType: type === 'mainland_setup' ? 'mainland' : 'freezone',
    jurisdiction: formData.jurisdiction,
    otherZoneName: formData.otherZoneName ?? null,
    otherZoneEmirate: formData.otherZoneEmirate ?? null,
  };
}

/** Licenses a company in formation. For a licensed company, it creates a second company. */
export const setupHandler = {
  prepareCase({ company, formData }) {
    return {
      subjectKey:
        company.status === 'in_formation'
          ? 'formation'
          : `setup:${formData.tradeNames[0].toLowerCase()}`,
    };
  },

  async onOpen({ client, company, serviceCase }) {
    // A new request after a rejection may name another trade name or jurisdiction.
    if (company.status === 'in_formation') {
      await updateCompany(
        client,
        company.id,
        buildFormationFields(serviceCase.type, serviceCase.formData),
      );
    }
  },

  async onComplete({ client, company, serviceCase, currentTime }, result) {
    const fields = {
      ...buildFormationFields(serviceCase.type, serviceCase.formData),
      ...result,
      status: 'licensed',
    };
    const licensedCompany =
      company.status === 'in_formation'
        ? await updateCompany(client, company.id, fields)
        : await createCompany(client, {
            ...fields,
            ownerId: company.ownerId,
            createdAt: currentTime,
          });
    return { companyId: licensedCompany.id };
  },
};
