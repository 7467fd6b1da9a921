/** @typedef {import('./schema').components['schemas']['Entry']} Entry */
/** @typedef {import('./schema').components['schemas']['TaxPeriod']} TaxPeriod */
/** @typedef {import('./schema').components['schemas']['TaxSummary']} TaxSummary */
/** @typedef {import('./schema').components['schemas']['VatThreshold']} VatThreshold */

const LIST_ROUTE = '/companies/{companyId}/tax-periods';
const ITEM_ROUTE = `${LIST_ROUTE}/{taxPeriodId}`;

/** @returns {Promise<{ items: TaxPeriod[] }>} */
export const listTaxPeriods = (client, companyId) =>
  client.get(LIST_ROUTE, { path: { companyId } });

/** @returns {Promise<TaxSummary>} */
export const getTaxSummary = (client, companyId, taxPeriodId) =>
  client.get(`${ITEM_ROUTE}/summary`, { path: { companyId, taxPeriodId } });

/** @returns {Promise<{ items: Entry[], nextCursor: string | null }>} */
export const listTaxEntries = (client, companyId, { taxPeriodId, ...query }) =>
  client.get(`${ITEM_ROUTE}/entries`, {
    path: { companyId, taxPeriodId },
    query,
  });

/** @returns {Promise<{ items: Entry[], nextCursor: string | null }>} */
export const listTurnoverEntries = (client, companyId, query) =>
  client.get('/companies/{companyId}/vat-threshold/entries', {
    path: { companyId },
    query,
  });

/** @returns {Promise<VatThreshold>} */
export const getVatThreshold = (client, companyId) =>
  client.get('/companies/{companyId}/vat-threshold', { path: { companyId } });

/** @returns {Promise<TaxSummary>} */
export const setCorporateTaxInputs = (
  client,
  companyId,
  { taxPeriodId, ...body },
) =>
  client.put(`${ITEM_ROUTE}/inputs`, {
    path: { companyId, taxPeriodId },
    body,
  });

/** @returns {Promise<TaxSummary>} */
export const markFiledElsewhere = (client, companyId, taxPeriodId) =>
  client.put(`${ITEM_ROUTE}/filed-elsewhere`, {
    path: { companyId, taxPeriodId },
  });

/** @returns {Promise<TaxSummary>} */
export const unmarkFiledElsewhere = (client, companyId, taxPeriodId) =>
  client.delete(`${ITEM_ROUTE}/filed-elsewhere`, {
    path: { companyId, taxPeriodId },
  });

/** @returns {Promise<TaxSummary>} */
export const recordDisclosure = (client, companyId, { taxPeriodId, ...body }) =>
  client.post(`${ITEM_ROUTE}/disclosures`, {
    path: { companyId, taxPeriodId },
    body,
  });

/** @returns {Promise<TaxSummary>} */
export const recordTaxPayment = (client, companyId, { taxPeriodId, ...body }) =>
  client.post(`${ITEM_ROUTE}/payments`, {
    path: { companyId, taxPeriodId },
    body,
  });

/** @returns {Promise<TaxSummary>} */
export const deleteTaxPayment = (
  client,
  companyId,
  { taxPeriodId, taxPaymentId },
) =>
  client.delete(`${ITEM_ROUTE}/payments/{taxPaymentId}`, {
    path: { companyId, taxPeriodId, taxPaymentId },
  });

/** @returns {Promise<import('./cases').Case>} */
export const updateFilingSnapshot = (client, companyId, { caseId, ...body }) =>
  client.put('/companies/{companyId}/cases/{caseId}/snapshot', {
    path: { companyId, caseId },
    body,
  });
