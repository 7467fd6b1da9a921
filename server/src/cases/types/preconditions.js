import { createRuleError } from '../../http/errors.js';
import { findPerson } from '../../people/queries.js';

export function requireLicensedCompany(company) {
  if (company.status !== 'licensed') {
    throw createRuleError(
      'company_not_licensed',
      `Company status is "${company.status}"; this case type requires "licensed"`,
    );
  }
}

/** The `prepareCase` hook of a type whose subject is a person. */
export async function preparePersonCase({ client, company, type, formData }) {
  requireLicensedCompany(company);
  const { personId } = formData;
  const person = await findPerson(client, company.id, personId);
  if (!person || person.isRemoved) {
    throw createRuleError(
      'person_not_found',
      `The company has no person with id "${personId}"`,
      'personId',
    );
  }
  return { personId, subjectKey: `${type}:${personId}` };
}
