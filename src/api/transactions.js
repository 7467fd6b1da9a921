/** @typedef {import('./schema').components['schemas']['Transaction']} Transaction */

const LIST_ROUTE = '/companies/{companyId}/transactions';
const ITEM_ROUTE = `${LIST_ROUTE}/{transactionId}`;
const RECEIPT_ROUTE = `${ITEM_ROUTE}/receipt`;

/** @returns {Promise<{ items: Transaction[], nextCursor: string | null }>} */
export const listTransactions = (client, companyId, query) =>
  client.get(LIST_ROUTE, { path: { companyId }, query });

/** @returns {Promise<Transaction>} */
export const getTransaction = (client, companyId, transactionId) =>
  client.get(ITEM_ROUTE, { path: { companyId, transactionId } });

/** @returns {Promise<Transaction>} */
export const createTransaction = (client, companyId, body) =>
  client.post(LIST_ROUTE, { path: { companyId }, body });

/** @returns {Promise<Transaction>} */
export const updateTransaction = (client, companyId, body) =>
  client.put(ITEM_ROUTE, { path: { companyId, transactionId: body.id }, body });

export const deleteTransaction = (client, companyId, { id, version }) =>
  client.delete(ITEM_ROUTE, {
    path: { companyId, transactionId: id },
    query: { version },
  });

/** @returns {Promise<Transaction>} */
export const attachReceipt = (client, companyId, transactionId, file) =>
  client.upload(RECEIPT_ROUTE, {
    path: { companyId, transactionId },
    fields: { id: file.id },
    file,
  });

/** @returns {Promise<Transaction>} */
export const removeReceipt = (client, companyId, transactionId) =>
  client.delete(RECEIPT_ROUTE, { path: { companyId, transactionId } });

export const getReceiptPath = (companyId, transactionId) =>
  `/companies/${companyId}/transactions/${transactionId}/receipt`;
