import { addDays, countDaysBetween } from '@marsa/domain/dates';
import { v4 as createUuid } from 'uuid';
import { getCurrentDate } from '../../../../utils/currentDate';

const DEFAULT_TERM_DAYS = 30;

function createDatedDraft(termDays) {
  const issueDate = getCurrentDate();
  return { id: createUuid(), issueDate, dueDate: addDays(issueDate, termDays) };
}

export function createEmptyDraft(customer) {
  return {
    ...createDatedDraft(DEFAULT_TERM_DAYS),
    customerId: customer?.id,
    recipient: customer,
    lines: [],
  };
}

/** Keeps the payment term. Drops the date of supply and the reference, which belong to one order. */
export function createDuplicateDraft(invoice) {
  const { customerId, recipient, note, issueDate, dueDate } = invoice;
  return {
    ...createDatedDraft(Math.max(0, countDaysBetween(issueDate, dueDate))),
    customerId,
    recipient,
    note,
    lines: invoice.lines.map(({ description, qty, unitPrice, vatRate }) => ({
      description,
      qty,
      unitPrice,
      vatRate,
    })),
  };
}
