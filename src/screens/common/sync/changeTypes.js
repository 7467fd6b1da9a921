import { getCustomer } from '../../../api/customers';
import { getInvoice } from '../../../api/invoices';
import { getTransaction } from '../../../api/transactions';

/** How each synced resource is shown, fetched and corrected. A customer is corrected in a sheet. */
export const CHANGE_TYPES = {
  customers: {
    icon: 'account-outline',
    getRecord: getCustomer,
    getTitle: (_t, { name }) => name,
    listDetails: ({ email, address, trn }) => [email, address, trn],
  },
  invoices: {
    icon: 'receipt-text-outline',
    getRecord: getInvoice,
    getTitle: (_t, { customerName }) => customerName,
    listDetails: (
      { total, issueDate, lines = [] },
      { formatMoney, formatShortDate },
    ) => [
      formatMoney(total),
      formatShortDate(issueDate),
      lines.map(line => line.description).join(', '),
    ],
    getEditorRoute: ({ id }) => ({
      name: 'InvoiceEditor',
      params: { invoiceId: id },
    }),
  },
  transactions: {
    icon: 'swap-vertical',
    getRecord: getTransaction,
    getTitle: (t, { direction, category }) =>
      t(`books.categories.${direction}.${category}.title`),
    listDetails: (
      { amount, date, description, counterparty },
      { formatMoney, formatShortDate },
    ) => [
      formatMoney(amount),
      formatShortDate(date),
      description,
      counterparty,
    ],
    getEditorRoute: ({ id }) => ({
      name: 'TransactionEditor',
      params: { transactionId: id },
    }),
  },
};
