import { countDaysBetween } from './dates.js';

export const RENEWAL_WINDOW_DAYS = 60;
export const REMINDER_DAYS = 14;

const RENEWAL_KINDS = ['licence', 'visa'];
const TAX_KINDS = ['vat_return', 'ct_return', 'vat_payment', 'ct_payment'];
const HOME_ITEM_COUNT = 3;

/**
 * Returns the reminder that is current on `currentDate`, as its number of days before the due date,
 * or null. A reminder stays current until the next one, so one that was missed is still sent.
 */
export function getCurrentReminderDays({ kind, dueDate }, currentDate) {
  const daysLeft = countDaysBetween(currentDate, dueDate);
  if (daysLeft <= REMINDER_DAYS) {
    return REMINDER_DAYS;
  }
  return RENEWAL_KINDS.includes(kind) && daysLeft <= RENEWAL_WINDOW_DAYS
    ? RENEWAL_WINDOW_DAYS
    : null;
}

/** True from 60 days before the expiry onwards, until a case is open for it. */
export function isRenewalDue({ dueDate, caseId }, currentDate) {
  return (
    !caseId && countDaysBetween(currentDate, dueDate) <= RENEWAL_WINDOW_DAYS
  );
}

/**
 * Returns the nearest of `deadlines`, which is sorted by date, always with the next tax date and the
 * licence. A pending corporate tax registration is added, because a late one is fined.
 */
export function selectHomeDeadlines(deadlines) {
  const pinned = [
    deadlines.find(({ kind }) => TAX_KINDS.includes(kind)),
    deadlines.find(({ kind }) => kind === 'licence'),
  ].filter(Boolean);
  const nearest = deadlines
    .filter(deadline => !pinned.includes(deadline))
    .slice(0, HOME_ITEM_COUNT - pinned.length);
  return deadlines.filter(
    deadline =>
      pinned.includes(deadline) ||
      nearest.includes(deadline) ||
      deadline.kind === 'ct_registration',
  );
}
