import {
  createInvoice,
  deleteInvoice,
  updateInvoice,
} from '../../api/invoices';
import { containsText } from '../../utils/text';

export const invoiceResource = {
  create: createInvoice,
  update: updateInvoice,
  delete: deleteInvoice,
  matchesFilter: (invoice, { status, customerId, search }) =>
    (!status || invoice.status === status) &&
    (!customerId || invoice.customerId === customerId) &&
    containsText([invoice.customerName, invoice.number], search),
  compare: (left, right) =>
    Date.parse(right.issueDate) - Date.parse(left.issueDate),
};
