/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{ items: Schemas['Advisor'][], nextCursor: string | null }>} */
export const listAdvisors = (client, query) =>
  client.get('/advisors', { query });

/** @returns {Promise<{ items: Schemas['QueueCase'][], nextCursor: string | null }>} */
export const listQueueCases = (client, query) =>
  client.get('/advisor/cases', { query });

/** @returns {Promise<Schemas['QueueCounts']>} */
export const getQueueCounts = client => client.get('/advisor/queue-counts');

/** @returns {Promise<{ items: Schemas['UnassignedCompany'][], nextCursor: string | null }>} */
export const listUnassignedCompanies = (client, query) =>
  client.get('/advisor/unassigned-companies', { query });

/** @returns {Promise<Schemas['Company']>} */
export const claimCompany = (client, companyId) =>
  client.post('/advisor/claims', { body: { companyId } });

export const handOverCompany = (client, { companyId, advisorId }) =>
  client.post('/companies/{companyId}/hand-over', {
    path: { companyId },
    body: { advisorId },
  });
