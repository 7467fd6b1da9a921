/** @typedef {import('./schema').components['schemas']['FirstStep']} FirstStep */

const ROUTE = '/companies/{companyId}/first-steps';

/** @returns {Promise<{ items: FirstStep[] }>} */
export const listFirstSteps = (client, companyId) =>
  client.get(ROUTE, { path: { companyId } });

export const dismissFirstSteps = (client, companyId) =>
  client.delete(ROUTE, { path: { companyId } });
