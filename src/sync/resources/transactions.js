import { createTransaction } from '../../api/transactions';

export const transactionResource = {
  create: createTransaction,
  matchesFilter: ({ date }, { startDate = date, endDate = date }) =>
    startDate <= date && date <= endDate,
  compare: (left, right) => Date.parse(right.date) - Date.parse(left.date),
};
