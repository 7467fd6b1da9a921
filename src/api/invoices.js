/** @typedef {import('./schema').components['schemas']['Invoice']} Invoice */
/** @typedef {import('./schema').components['schemas']['InvoiceSummary']} InvoiceSummary */

const LIST_ROUTE = '/companies/{companyId}/invoices';
const ITEM_ROUTE = '/companies/{companyId}/invoices/{invoiceId}';

/** @returns {Promise<{ items: InvoiceSummary[], nextCursor: string | null }>} */
export const listInvoices = (client, companyId, query) =>
  client.get(LIST_ROUTE, { path: { companyId }, query });

export const getUnpaidTotals = (client, companyId) =>
  client.get('/companies/{companyId}/unpaid-totals', { path: { companyId } });

/** @returns {Promise<Invoice>} */
export const getInvoice = (client, companyId, invoiceId) =>
  client.get(ITEM_ROUTE, { path: { companyId, invoiceId } });

/** @returns {Promise<Invoice>} */
export const createInvoice = (client, companyId, body) =>
  client.post(LIST_ROUTE, { path: { companyId }, body });

/** @returns {Promise<Invoice>} */
export const updateInvoice = (client, companyId, body) =>
  client.put(ITEM_ROUTE, { path: { companyId, invoiceId: body.id }, body });

export const deleteInvoice = (client, companyId, { id, version }) =>
  client.delete(ITEM_ROUTE, {
    path: { companyId, invoiceId: id },
    query: { version },
  });

/** @returns {Promise<Invoice>} */
export const sendInvoice = (client, companyId, invoiceId) =>
  client.post(`${ITEM_ROUTE}/send`, { path: { companyId, invoiceId } });
