/** @typedef {import('./schema').operations} Operations */

/** @returns {Promise<Operations['getProfitAndLoss']['responses'][200]['content']['application/json']>} */
export const getProfitAndLoss = (client, companyId, query) =>
  client.get('/companies/{companyId}/reports/profit-and-loss', {
    path: { companyId },
    query,
  });

/** @returns {Promise<Operations['getBalanceSheet']['responses'][200]['content']['application/json']>} */
export const getBalanceSheet = (client, companyId, query) =>
  client.get('/companies/{companyId}/reports/balance-sheet', {
    path: { companyId },
    query,
  });

/** @returns {Promise<Operations['getCashFlow']['responses'][200]['content']['application/json']>} */
export const getCashFlow = (client, companyId, query) =>
  client.get('/companies/{companyId}/reports/cash-flow', {
    path: { companyId },
    query,
  });

/** @returns {Promise<Operations['getCashPosition']['responses'][200]['content']['application/json']>} */
export const getCashPosition = (client, companyId) =>
  client.get('/companies/{companyId}/reports/cash-position', {
    path: { companyId },
  });

/** @returns {Promise<Operations['listAccountEntries']['responses'][200]['content']['application/json']>} */
export const listAccountEntries = (client, companyId, query) =>
  client.get('/companies/{companyId}/reports/entries', {
    path: { companyId },
    query,
  });

/** @returns {Promise<Operations['getInvoiceAging']['responses'][200]['content']['application/json']>} */
export const getInvoiceAging = (client, companyId) =>
  client.get('/companies/{companyId}/reports/invoice-aging', {
    path: { companyId },
  });

/** @returns {Promise<Operations['listUnpaidInvoices']['responses'][200]['content']['application/json']>} */
export const listUnpaidInvoices = (client, companyId, query) =>
  client.get('/companies/{companyId}/reports/unpaid-invoices', {
    path: { companyId },
    query,
  });
