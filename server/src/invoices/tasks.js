import { deliverInvoiceEmail } from './emails/deliver.js';

export const invoiceTasks = { send_invoice_email: deliverInvoiceEmail };
