import { getCurrentReminderDays } from '@marsa/domain/deadlines';
import { runInTransaction } from '../database/pool.js';
import { notifyUser } from '../notifications/service.js';
import { insertReminder, listLicensedCompanies } from './queries.js';
import { listDeadlines } from './service.js';

const COMPANY_BATCH_SIZE = 500;

function sendReminderOnce({ pool, clock }, company, deadline, daysBefore) {
  const { id, kind, dueDate, personName, taxPeriod } = deadline;
  return runInTransaction(pool, async client => {
    if (await insertReminder(client, company.id, id, daysBefore)) {
      await notifyUser(client, {
        userId: company.ownerId,
        companyId: company.id,
        type: `deadline_${kind}`,
        params: { dueDate, personName, endDate: taxPeriod?.end },
        subject: taxPeriod
          ? { type: 'taxPeriod', id: taxPeriod.id }
          : { type: 'deadlines' },
        shouldEmail: true,
        createdAt: clock.getCurrentTime(),
      });
    }
  });
}

async function sendCompanyReminders(dependencies, company) {
  for (const deadline of await listDeadlines(dependencies, company)) {
    const daysBefore = getCurrentReminderDays(
      deadline,
      dependencies.clock.getCurrentDate(),
    );
    // A return's date is also its payment date, so it is reminded even while its case is open.
    if (daysBefore !== null && (deadline.taxPeriod || !deadline.caseId)) {
      await sendReminderOnce(dependencies, company, deadline, daysBefore);
    }
  }
}

/** One company's failure fails the job only at the end, so that it holds back no other company. */
async function sendDeadlineReminders(dependencies) {
  let firstError;
  let companies = [];
  do {
    companies = await listLicensedCompanies(dependencies.pool, {
      afterId: companies.at(-1)?.id,
      limit: COMPANY_BATCH_SIZE,
    });
    for (const company of companies) {
      try {
        await sendCompanyReminders(dependencies, company);
      } catch (error) {
        firstError ??= error;
      }
    }
  } while (companies.length === COMPANY_BATCH_SIZE);
  if (firstError) {
    throw firstError;
  }
}

export const deadlineTasks = { send_deadline_reminders: sendDeadlineReminders };

/** 09:00 in the UAE. */
export const deadlineSchedule = {
  task: 'send_deadline_reminders',
  match: '0 5 * * *',
};
