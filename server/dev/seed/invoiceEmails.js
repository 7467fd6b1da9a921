import { addDays } from '@marsa/domain/dates';

/** Marks all but the last week's e-mails as sent on their own day, so that start-up does not render a year of PDFs. */
export function markPastEmailsSent({ dependencies, currentDate }) {
  return dependencies.pool.query(
    "UPDATE invoice_emails SET status = 'sent', sent_at = created_at WHERE date < $1",
    [addDays(currentDate, -7)],
  );
}
