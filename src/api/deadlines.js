/** @typedef {import('./schema').components['schemas']['Deadline']} Deadline */

/** @returns {Promise<{ items: Deadline[] }>} */
export const listDeadlines = (client, companyId) =>
  client.get('/companies/{companyId}/deadlines', { path: { companyId } });
