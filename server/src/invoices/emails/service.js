import { listInvoiceActions } from '@marsa/domain/invoiceActions';
import { getInvoiceStatus } from '@marsa/domain/invoices';
import { runWithCompanyLock } from '../../companies/lock.js';
import { createRuleError, requireFound } from '../../http/errors.js';
import { findInvoice } from '../queries.js';
import {
  findInvoiceEmail,
  getCustomerEmail,
  listInvoiceEmails,
} from './queries.js';
import { queueInvoiceEmail } from './queue.js';

async function hasReminderOn(client, invoice, date) {
  const recipientEmail = await getCustomerEmail(client, invoice.customerId);
  return (await listInvoiceEmails(client, invoice.id)).some(
    email =>
      email.kind === 'reminder' &&
      email.date === date &&
      email.recipientEmail === recipientEmail,
  );
}

/** Returns the code of the first rule that blocks an e-mail of `kind`, or null. */
async function getEmailErrorCode(client, invoice, kind, currentDate) {
  const status = getInvoiceStatus(invoice, currentDate);
  const actions = listInvoiceActions({ ...invoice, status });
  const isReminder = kind === 'reminder';
  const rules = {
    email_for_draft: status === 'draft',
    email_for_void_invoice: !actions.includes('resend'),
    reminder_not_overdue: isReminder && !actions.includes('remind'),
    reminder_already_sent:
      isReminder && (await hasReminderOn(client, invoice, currentDate)),
  };
  return Object.keys(rules).find(code => rules[code]) ?? null;
}

/** Queues a resend or a reminder for the owner. A repeated `id` returns the existing e-mail. */
export function requestInvoiceEmail(
  { pool, clock },
  companyId,
  invoiceId,
  { id, kind },
) {
  return runWithCompanyLock(pool, companyId, async client => {
    const invoice = requireFound(
      await findInvoice(client, companyId, invoiceId),
      'invoice',
    );
    const existingEmail = id && (await findInvoiceEmail(client, invoiceId, id));
    if (existingEmail) {
      return existingEmail;
    }
    const errorCode = await getEmailErrorCode(
      client,
      invoice,
      kind,
      clock.getCurrentDate(),
    );
    if (errorCode) {
      throw createRuleError(
        errorCode,
        `Invoice ${invoiceId} allows no e-mail of kind "${kind}": ${errorCode}`,
      );
    }
    return queueInvoiceEmail(client, {
      id,
      invoice,
      kind,
      createdAt: clock.getCurrentTime(),
    });
  });
}
