import { deliverInvoiceEmail } from './emails/deliver.js';
import {
  enqueueReminderJobs,
  queueCompanyReminders,
} from './emails/reminders.js';

export const invoiceTasks = {
  send_invoice_email: deliverInvoiceEmail,
  queue_overdue_reminders: enqueueReminderJobs,
  queue_company_reminders: queueCompanyReminders,
};

export const invoiceSchedules = [
  { task: 'queue_overdue_reminders', match: '0 5 * * *' },
];
