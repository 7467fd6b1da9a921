import { findOpenCaseBySubject } from '../cases/queries.js';
import { runWithCompanyLock } from '../companies/lock.js';
import { updateCompany } from '../companies/queries.js';
import { findCompanyActivity } from './queries.js';

/** Each step's state is derived from the company's records, whichever screen created them. */
export async function listFirstSteps({ pool }, company) {
  const activity = await findCompanyActivity(pool, company.id);
  const openRegistrationCase = await findOpenCaseBySubject(
    pool,
    company.id,
    'ct_registration',
  );
  return [
    {
      name: 'invoice_details',
      isDone: Boolean(company.address && company.iban),
    },
    { name: 'opening_balance', isDone: activity.hasCapital },
    { name: 'first_invoice', isDone: activity.hasSentInvoice },
    {
      name: 'ct_registration',
      isDone: company.ctRegistered || Boolean(openRegistrationCase),
    },
    { name: 'people', isDone: activity.hasPeople },
  ];
}

export function dismissFirstSteps({ pool }, companyId) {
  return runWithCompanyLock(pool, companyId, client =>
    updateCompany(client, companyId, { hasDismissedFirstSteps: true }),
  );
}
