import { randomUUID } from 'node:crypto';
import { addDays, getUaeDate } from '@marsa/domain/dates';
import { createRateLimitError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/queue.js';
import {
  countInvoiceEmails,
  getCustomerEmail,
  insertInvoiceEmail,
} from './queries.js';

const MAX_EMAILS_PER_DAY = 500;

async function findFirstDateUnderLimit(client, companyId, currentDate) {
  let date = currentDate;
  while (
    (await countInvoiceEmails(client, companyId, date)) >= MAX_EMAILS_PER_DAY
  ) {
    date = addDays(date, 1);
  }
  return date;
}

/**
 * Queues an e-mail to the customer's current address. Call it under the company lock.
 *
 * Past the daily limit, an invoice or reminder that the owner asked for throws a 429. Any other
 * e-mail is deferred to a later day, so the limit never refuses a payment or a credit note.
 *
 * @param {object} email
 * @param {{ id: string, companyId: string, customerId: string }} email.invoice
 * @param {'invoice' | 'reminder' | 'receipt' | 'credit_note'} email.kind
 * @param {Date} email.createdAt The clock's current time.
 * @param {string} [email.paymentId] Required for a receipt.
 * @param {string} [email.creditNoteId] Required for a credit note.
 */
export async function queueInvoiceEmail(
  client,
  {
    id = randomUUID(),
    invoice,
    kind,
    createdAt,
    paymentId = null,
    creditNoteId = null,
    isAutomatic = false,
  },
) {
  const { id: invoiceId, companyId, customerId } = invoice;
  const currentDate = getUaeDate(createdAt);
  const date = await findFirstDateUnderLimit(client, companyId, currentDate);
  const isDeferred = date !== currentDate;
  if (isDeferred && !isAutomatic && ['invoice', 'reminder'].includes(kind)) {
    throw createRateLimitError(
      'invoice_email_limit',
      `A company can send ${MAX_EMAILS_PER_DAY} invoice e-mails per day`,
    );
  }
  const email = await insertInvoiceEmail(client, {
    id,
    companyId,
    invoiceId,
    kind,
    paymentId,
    creditNoteId,
    isAutomatic,
    date,
    createdAt,
    recipientEmail: await getCustomerEmail(client, customerId),
  });
  await enqueueJob(
    client,
    'send_invoice_email',
    { companyId, invoiceId, emailId: id },
    { runAt: isDeferred ? new Date(`${date}T09:00+04:00`) : undefined },
  );
  return email;
}
