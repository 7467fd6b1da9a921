import { ctRegistrationHandler } from './ctRegistration.js';
import { emiratesIdHandler } from './emiratesId.js';
import { licenceRenewalHandler } from './licenceRenewal.js';
import { setupHandler } from './setup.js';
import { taxReturnHandler } from './taxReturn.js';
import { vatRegistrationHandler } from './vatRegistration.js';
import { visaHandler } from './visa.js';

/**
 * What each case type adds to the common workflow. Every hook runs in the case's SQL transaction,
 * under the company's lock, and receives `{ client, company, currentTime, currentDate }` plus:
 *
 * - `prepareCase({ caseId, type, formData })` checks preconditions before the insert, and may return the
 *   columns `{ subjectKey, personId, dueDate, formData }`. A company has at most one open case per
 *   `subjectKey`, which defaults to the type.
 * - `onOpen({ serviceCase })`, optional, runs after the insert.
 * - `onComplete({ serviceCase }, result)` applies the validated result of CASE_RESULTS. Values that
 *   it returns are stored with the result.
 * - `onAbort({ serviceCase })`, optional, undoes `onOpen` on a rejection or cancellation.
 */
export const CASE_HANDLERS = {
  free_zone_setup: setupHandler,
  mainland_setup: setupHandler,
  licence_renewal: licenceRenewalHandler,
  visa: visaHandler,
  emirates_id: emiratesIdHandler,
  vat_registration: vatRegistrationHandler,
  ct_registration: ctRegistrationHandler,
  vat_return: taxReturnHandler,
  ct_return: taxReturnHandler,
};
