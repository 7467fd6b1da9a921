import { addDays, countDaysBetween } from '@marsa/domain/dates';
import { listInvoicesByDueDate, sumUnpaidInvoices } from './queries.js';
import { sumRows } from './sums.js';

/** Returns the inclusive range of due dates of each age group. */
function getDueDatesByAge(currentDate) {
  const getPastDate = dayCount => addDays(currentDate, -dayCount);
  return {
    not_due: { startDate: currentDate },
    up_to_30: { startDate: getPastDate(30), endDate: getPastDate(1) },
    up_to_60: { startDate: getPastDate(60), endDate: getPastDate(31) },
    up_to_90: { startDate: getPastDate(90), endDate: getPastDate(61) },
    over_90: { endDate: getPastDate(91) },
  };
}

export async function getInvoiceAging({ pool, clock }, companyId) {
  const groups = await Promise.all(
    Object.entries(getDueDatesByAge(clock.getCurrentDate())).map(
      async ([age, dueDates]) => ({
        age,
        ...(await sumUnpaidInvoices(pool, companyId, dueDates)),
      }),
    ),
  );
  return { groups, total: sumRows(groups) };
}

/** Pages through the unpaid invoices of one `age` group, or of all, longest overdue first. */
export async function listUnpaidInvoices(
  { pool, clock },
  companyId,
  { age, limit, cursor },
) {
  const currentDate = clock.getCurrentDate();
  const dueDates = getDueDatesByAge(currentDate)[age] ?? {};
  const page = await listInvoicesByDueDate(pool, companyId, {
    dueDates,
    limit,
    cursor,
  });
  const items = page.items.map(invoice => ({
    ...invoice,
    daysOverdue: Math.max(0, countDaysBetween(invoice.dueDate, currentDate)),
  }));
  return { ...page, items };
}
