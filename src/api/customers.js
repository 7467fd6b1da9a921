/** @typedef {import('./schema').components['schemas']['Customer']} Customer */

const LIST_ROUTE = '/companies/{companyId}/customers';
const ITEM_ROUTE = '/companies/{companyId}/customers/{customerId}';

/** @returns {Promise<{ items: Customer[], nextCursor: string | null }>} */
export const listCustomers = (client, companyId, query) =>
  client.get(LIST_ROUTE, { path: { companyId }, query });

/** @returns {Promise<Customer>} */
export const getCustomer = (client, companyId, customerId) =>
  client.get(ITEM_ROUTE, { path: { companyId, customerId } });

/** @returns {Promise<Customer>} */
export const createCustomer = (client, companyId, body) =>
  client.post(LIST_ROUTE, { path: { companyId }, body });

/** @returns {Promise<Customer>} */
export const updateCustomer = (client, companyId, body) =>
  client.put(ITEM_ROUTE, { path: { companyId, customerId: body.id }, body });

export const deleteCustomer = (client, companyId, { id, version }) =>
  client.delete(ITEM_ROUTE, {
    path: { companyId, customerId: id },
    query: { version },
  });

export const getCustomerBalance = (client, companyId, customerId) =>
  client.get(`${ITEM_ROUTE}/balance`, { path: { companyId, customerId } });
