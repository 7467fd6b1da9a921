/** @typedef {import('./schema').components['schemas']['Person']} Person */

const LIST_ROUTE = '/companies/{companyId}/people';
const ITEM_ROUTE = '/companies/{companyId}/people/{personId}';

/** @returns {Promise<{ items: Person[], nextCursor: string | null }>} */
export const listPeople = (client, companyId, query) =>
  client.get(LIST_ROUTE, { path: { companyId }, query });

/** @returns {Promise<Person>} */
export const getPerson = (client, companyId, personId) =>
  client.get(ITEM_ROUTE, { path: { companyId, personId } });

/** @returns {Promise<Person>} */
export const createPerson = (client, companyId, body) =>
  client.post(LIST_ROUTE, { path: { companyId }, body });

/** @returns {Promise<Person>} */
export const updatePerson = (client, companyId, body) =>
  client.put(ITEM_ROUTE, { path: { companyId, personId: body.id }, body });

export const removePerson = (client, companyId, personId) =>
  client.delete(ITEM_ROUTE, { path: { companyId, personId } });
