import { renderEmail } from '../../email/render.js';
import { findInvoice } from '../queries.js';
import { getPayUrl } from '../serialize.js';
import { buildEmailContent } from './content.js';
import {
  findCompanyOwner,
  findInvoiceEmail,
  updateInvoiceEmail,
} from './queries.js';

export async function deliverInvoiceEmail(
  { pool, clock, mailer, config },
  { companyId, invoiceId, emailId },
) {
  const email = await findInvoiceEmail(pool, invoiceId, emailId);
  if (email.status !== 'queued') {
    return;
  }
  const invoice = await findInvoice(pool, companyId, invoiceId);
  const owner = await findCompanyOwner(pool, companyId);
  const content = buildEmailContent({
    kind: email.kind,
    invoice,
    payUrl: getPayUrl(config, invoice.payToken),
    language: owner.language,
    currentDate: clock.getCurrentDate(),
  });
  await mailer.sendMail({
    id: `invoice-email-${emailId}`,
    senderName: invoice.supplier.name,
    to: email.recipientEmail,
    replyTo: owner.email,
    subject: content.heading,
    ...renderEmail(content),
  });
  await updateInvoiceEmail(pool, emailId, {
    status: 'sent',
    sentAt: clock.getCurrentTime(),
  });
}
