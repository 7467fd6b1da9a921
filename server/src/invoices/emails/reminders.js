import { addDays } from '@marsa/domain/dates';
import { runWithCompanyLock } from '../../companies/lock.js';
import { enqueueJob } from '../../jobs/queue.js';
import { runInTransaction } from '../../database/pool.js';
import { listInvoicesToRemind, listRemindingCompanyIds } from './queries.js';
import { queueInvoiceEmail } from './queue.js';

/** An automatic reminder goes this many days after the due date. */
const REMINDER_DAYS_OVERDUE = [1, 7, 14, 30];

/** A reminder that was missed, because no instance ran that day, goes up to this many days late. */
const MAX_DAYS_LATE = 2;

/** The daily run. One job per company keeps a company's failure from holding back the others. */
export function enqueueReminderJobs({ pool }) {
  return runInTransaction(pool, async client => {
    for (const companyId of await listRemindingCompanyIds(client)) {
      await enqueueJob(client, 'queue_company_reminders', { companyId });
    }
  });
}

/** Safe to repeat, on any number of instances: the company lock orders the check and the insert. */
export function queueCompanyReminders({ pool, clock }, { companyId }) {
  return runWithCompanyLock(pool, companyId, async (client, company) => {
    if (!company.sendsReminders) {
      return;
    }
    for (const daysOverdue of REMINDER_DAYS_OVERDUE) {
      const lastDueDate = addDays(clock.getCurrentDate(), -daysOverdue);
      const invoices = await listInvoicesToRemind(client, companyId, {
        firstDueDate: addDays(lastDueDate, -MAX_DAYS_LATE),
        lastDueDate,
        daysOverdue,
      });
      for (const invoice of invoices) {
        await queueInvoiceEmail(client, {
          invoice,
          kind: 'reminder',
          isAutomatic: true,
          createdAt: clock.getCurrentTime(),
        });
      }
    }
  });
}
