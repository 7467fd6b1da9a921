/** @typedef {import('./schema').components['schemas']['Case']} Case */
/** @typedef {import('./schema').components['schemas']['CaseSummary']} CaseSummary */

const LIST_ROUTE = '/companies/{companyId}/cases';
const ITEM_ROUTE = '/companies/{companyId}/cases/{caseId}';

/** @returns {Promise<{ items: CaseSummary[], nextCursor: string | null }>} */
export const listCases = (client, companyId, query) =>
  client.get(LIST_ROUTE, { path: { companyId }, query });

/** @returns {Promise<Case>} */
export const getCase = (client, companyId, caseId) =>
  client.get(ITEM_ROUTE, { path: { companyId, caseId } });

/** @returns {Promise<Case>} */
export const createCase = (client, companyId, body) =>
  client.post(LIST_ROUTE, { path: { companyId }, body });

/** @returns {Promise<Case>} */
export const startCompany = (client, body) =>
  client.post('/formations', { body });

/** @returns {Promise<Case>} */
export const changeCaseStage = (client, companyId, { caseId, ...body }) =>
  client.post(`${ITEM_ROUTE}/stage`, { path: { companyId, caseId }, body });

/** @returns {Promise<Case>} */
export const setVisaStep = (client, companyId, { caseId, ...body }) =>
  client.post(`${ITEM_ROUTE}/steps`, { path: { companyId, caseId }, body });
