import {
  createInvoice,
  deleteInvoice,
  updateInvoice,
} from '../../api/invoices';

export const invoiceResource = {
  create: createInvoice,
  update: updateInvoice,
  delete: deleteInvoice,
  matchesFilter: (invoice, { status }) => !status || invoice.status === status,
  compare: (left, right) =>
    Date.parse(right.issueDate) - Date.parse(left.issueDate),
};
