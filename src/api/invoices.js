/** @typedef {import('./schema').components['schemas']['Invoice']} Invoice */
/** @typedef {import('./schema').components['schemas']['InvoiceSummary']} InvoiceSummary */
/** @typedef {import('./schema').components['schemas']['InvoiceEvent']} InvoiceEvent */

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
export const sendInvoice = (client, companyId, { id, version }) =>
  client.post(`${ITEM_ROUTE}/send`, {
    path: { companyId, invoiceId: id },
    query: { version },
  });

export const listLineSuggestions = (client, companyId) =>
  client.get('/companies/{companyId}/line-suggestions', {
    path: { companyId },
  });

/** @returns {Promise<{ items: InvoiceEvent[] }>} */
export const getInvoiceHistory = (client, companyId, invoiceId) =>
  client.get(`${ITEM_ROUTE}/history`, { path: { companyId, invoiceId } });

const createInvoiceRequest =
  subpath =>
  (client, companyId, { invoiceId, ...body }) =>
    client.post(`${ITEM_ROUTE}/${subpath}`, {
      path: { companyId, invoiceId },
      body,
    });

export const recordPayment = createInvoiceRequest('payments');
export const recordRefund = createInvoiceRequest('refunds');
export const issueCreditNote = createInvoiceRequest('credit-notes');
export const voidInvoice = createInvoiceRequest('void');
export const emailInvoice = createInvoiceRequest('emails');

export const reversePayment = (client, companyId, { invoiceId, paymentId }) =>
  client.post(`${ITEM_ROUTE}/payments/{paymentId}/reverse`, {
    path: { companyId, invoiceId, paymentId },
  });

/** The next two describe a file for the FilePreview screen and for useShareFile. */
export const getInvoiceFile = (companyId, invoiceId, name) => ({
  path: `/companies/${companyId}/invoices/${invoiceId}/pdf`,
  fileName: `${name}.pdf`,
  mime: 'application/pdf',
});

export const getCreditNoteFile = (
  companyId,
  invoiceId,
  creditNoteId,
  name,
) => ({
  path: `/companies/${companyId}/invoices/${invoiceId}/credit-notes/${creditNoteId}/pdf`,
  fileName: `${name}.pdf`,
  mime: 'application/pdf',
});
