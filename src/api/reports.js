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
