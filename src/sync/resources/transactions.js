import { parseDecimal } from '@marsa/domain/input';
import { compareAmounts } from '@marsa/domain/money';
import { getLedgerCategory } from '@marsa/domain/transactions';
import { isTransientError } from '../../api/client';
import {
  attachReceipt,
  createTransaction,
  deleteTransaction,
  removeReceipt,
  updateTransaction,
} from '../../api/transactions';
import { containsText } from '../../utils/text';

/** A refusal names the field `receiptFile` and carries the `savedRecord`, which the server keeps. */
async function uploadReceipt(client, companyId, transaction, file) {
  try {
    return await attachReceipt(client, companyId, transaction.id, file);
  } catch (error) {
    throw isTransientError(error)
      ? error
      : Object.assign(error, {
          fields: { receiptFile: error.code },
          savedRecord: transaction,
        });
  }
}

/** Returns a request that saves a transaction with `sendTransaction` and then its receipt. Both steps can be repeated. */
function withReceipt(sendTransaction) {
  return async (client, companyId, record) => {
    const {
      receiptFile,
      isReceiptRemoved,
      receipt: _receipt,
      ...fields
    } = record;
    const transaction = await sendTransaction(client, companyId, fields);
    if (receiptFile) {
      return transaction.receipt?.id === receiptFile.id
        ? transaction
        : uploadReceipt(client, companyId, transaction, receiptFile);
    }
    return isReceiptRemoved && transaction.receipt
      ? removeReceipt(client, companyId, transaction.id)
      : transaction;
  };
}

function matchesSearch({ description, counterparty, amount }, search = '') {
  const searchedAmount = parseDecimal(search).value;
  return (
    containsText([description, counterparty], search) ||
    (Boolean(searchedAmount) && compareAmounts(amount, searchedAmount) === 0)
  );
}

function matchesFilter(transaction, filter) {
  const { date } = transaction;
  const { startDate = date, endDate = date, direction, category } = filter;
  return (
    startDate <= date &&
    date <= endDate &&
    (!direction || direction === transaction.direction) &&
    (!category || category === getLedgerCategory(transaction)) &&
    matchesSearch(transaction, filter.search)
  );
}

export const transactionResource = {
  create: withReceipt(createTransaction),
  update: withReceipt(updateTransaction),
  delete: deleteTransaction,
  matchesFilter,
  compare: (left, right) => Date.parse(right.date) - Date.parse(left.date),
};
