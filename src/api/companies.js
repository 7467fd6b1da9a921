/** @typedef {import('./schema').components['schemas']['Company']} Company */

/** @returns {Promise<{ items: Company[], nextCursor: string | null }>} */
export const listCompanies = (client, query) =>
  client.get('/companies', { query });

/** @returns {Promise<Company>} */
export const getCompany = (client, companyId) =>
  client.get('/companies/{companyId}', { path: { companyId } });

/** @returns {Promise<Company>} */
export const createCompany = (client, body) =>
  client.post('/companies', { body });

/** @returns {Promise<Company>} */
export const updateCompany = (client, companyId, body) =>
  client.patch('/companies/{companyId}', { path: { companyId }, body });
