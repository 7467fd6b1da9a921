import { getInvoiceStatus } from '@marsa/domain/invoices';
import { isPermanentRefusal } from '../../adapters/smtpMailer.js';
import { runWithCompanyLock } from '../../companies/lock.js';
import { findBankAccount } from '../../companies/queries.js';
import { renderEmail } from '../../email/render.js';
import { notifyUser } from '../../notifications/service.js';
import { findCreditNote } from '../creditNoteQueries.js';
import { findPayment } from '../paymentQueries.js';
import { getCreditNotePdf, getInvoicePdf } from '../pdf/service.js';
import { findInvoice } from '../queries.js';
import { getPayUrl } from '../serialize.js';
import { buildEmailContent } from './content.js';
import {
  findCompanyOwner,
  findInvoiceEmail,
  updateInvoiceEmail,
} from './queries.js';

async function loadContext({ pool, clock, config }, companyId, email) {
  const { kind, invoiceId, paymentId, creditNoteId } = email;
  const invoice = await findInvoice(pool, companyId, invoiceId);
  const owner = await findCompanyOwner(pool, companyId);
  return {
    kind,
    invoice,
    payment: paymentId && (await findPayment(pool, invoiceId, paymentId)),
    creditNote:
      creditNoteId && (await findCreditNote(pool, companyId, creditNoteId)),
    bankAccount: await findBankAccount(pool, companyId),
    payUrl: getPayUrl(config, invoice.payToken),
    language: owner.language,
    ownerEmail: owner.email,
    currentDate: clock.getCurrentDate(),
  };
}

/** An e-mail can wait out an SMTP outage, during which the invoice is paid or voided, or the payment reversed. */
function isObsolete({ kind, invoice, payment, currentDate }) {
  switch (kind) {
    case 'invoice':
      // A voided tax invoice is still delivered, because its credit note refers to it.
      return Boolean(invoice.voidDate) && !invoice.isTaxInvoice;
    case 'reminder':
      return getInvoiceStatus(invoice, currentDate) !== 'overdue';
    case 'receipt':
      return Boolean(payment.reversedAt);
    default:
      return false;
  }
}

async function listAttachments(dependencies, { kind, invoice, creditNote }) {
  if (kind === 'receipt') {
    return [];
  }
  const { fileName, bytes } = creditNote
    ? await getCreditNotePdf(dependencies, invoice, creditNote.id)
    : await getInvoicePdf(dependencies, invoice);
  return [{ filename: fileName, content: bytes }];
}

async function buildMessage(dependencies, email, context) {
  const content = buildEmailContent(context);
  return {
    id: `invoice-email-${email.id}`,
    senderName: content.senderName,
    to: email.recipientEmail,
    replyTo: context.ownerEmail,
    subject: content.heading,
    attachments: await listAttachments(dependencies, context),
    ...renderEmail(content),
  };
}

function recordRefusal({ pool, clock }, invoice, email) {
  return runWithCompanyLock(
    pool,
    invoice.companyId,
    async (client, company) => {
      await updateInvoiceEmail(client, email.id, { status: 'undeliverable' });
      await notifyUser(client, {
        userId: company.ownerId,
        companyId: company.id,
        type: 'invoice_email_undeliverable',
        params: { number: invoice.number, email: email.recipientEmail },
        subject: { type: 'invoice', id: invoice.id },
        shouldEmail: true,
        createdAt: clock.getCurrentTime(),
      });
    },
  );
}

/** Any failure but a permanent refusal rejects, so that the job queue retries it. */
export async function deliverInvoiceEmail(
  dependencies,
  { companyId, invoiceId, emailId },
) {
  const { pool, clock, mailer } = dependencies;
  const email = await findInvoiceEmail(pool, invoiceId, emailId);
  if (email.status !== 'queued') {
    return;
  }
  const context = await loadContext(dependencies, companyId, email);
  if (isObsolete(context)) {
    await updateInvoiceEmail(pool, emailId, { status: 'cancelled' });
    return;
  }
  try {
    await mailer.sendMail(await buildMessage(dependencies, email, context));
  } catch (error) {
    if (!isPermanentRefusal(error)) {
      throw error;
    }
    await recordRefusal(dependencies, context.invoice, email);
    return;
  }
  await updateInvoiceEmail(pool, emailId, {
    status: 'sent',
    sentAt: clock.getCurrentTime(),
  });
}
