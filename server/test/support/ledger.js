import { readBody } from '../../dev/actors.js';

export function postTransaction(owner, fields) {
  return owner.post('/transactions', {
    date: '2027-05-15',
    direction: 'expense',
    category: 'rent',
    amount: '400.00',
    ...fields,
  });
}

export const createTransaction = (owner, fields) =>
  readBody(postTransaction(owner, fields));

export async function listTransactions(owner, query = {}) {
  return (await readBody(owner.get('/transactions').query(query))).items;
}

export function getProfitAndLoss(owner, startDate, endDate) {
  return readBody(
    owner.get('/reports/profit-and-loss').query({ startDate, endDate }),
  );
}

export const getBalanceSheet = (owner, asOfDate) =>
  readBody(owner.get('/reports/balance-sheet').query({ asOfDate }));

/** Returns the balance sheet's non-zero rows by account. */
export async function getAccountBalances(owner, asOfDate) {
  const { assets, liabilities, equity } = await getBalanceSheet(
    owner,
    asOfDate,
  );
  const rows = [...assets, ...liabilities, ...equity].filter(
    row => row.amount !== '0.00',
  );
  return Object.fromEntries(rows.map(row => [row.account, row.amount]));
}

export const putTransaction = (owner, transaction, changes) =>
  owner.put(`/transactions/${transaction.id}`, { ...transaction, ...changes });

export const deleteTransaction = (owner, transaction) =>
  owner.delete(`/transactions/${transaction.id}`);

export const getCashFlow = (owner, startDate, endDate) =>
  readBody(owner.get('/reports/cash-flow').query({ startDate, endDate }));

export const listEntries = (owner, query) =>
  readBody(owner.get('/reports/entries').query(query));
