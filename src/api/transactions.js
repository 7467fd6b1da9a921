/** @typedef {import('./schema').components['schemas']['Transaction']} Transaction */

const LIST_ROUTE = '/companies/{companyId}/transactions';

/** @returns {Promise<{ items: Transaction[], nextCursor: string | null }>} */
export const listTransactions = (client, companyId, query) =>
  client.get(LIST_ROUTE, { path: { companyId }, query });

/** @returns {Promise<Transaction>} */
export const createTransaction = (client, companyId, body) =>
  client.post(LIST_ROUTE, { path: { companyId }, body });
