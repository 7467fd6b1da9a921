import { formatDate } from '@marsa/domain/dates';
import { formatAmount } from '@marsa/domain/money';
import { findUser } from '../auth/queries.js';
import { renderEmail } from '../email/render.js';
import { getTranslator } from '../i18n/index.js';
import { findInvoice } from './queries.js';
import { getPayUrl } from './serialize.js';

async function sendInvoiceEmail(
  { pool, mailer, config },
  { companyId, invoiceId, ownerId },
) {
  const invoice = await findInvoice(pool, companyId, invoiceId);
  const { email: ownerEmail, language } = await findUser(pool, ownerId);
  const t = getTranslator(language);
  const values = {
    number: invoice.number,
    supplier: invoice.supplier.name,
    dueDate: formatDate(invoice.dueDate, language),
  };
  const subject = t('invoiceEmail.subject', values);
  await mailer.sendMail({
    id: `invoice-${invoiceId}`,
    senderName: invoice.supplier.name,
    to: invoice.recipient.email,
    replyTo: ownerEmail,
    subject,
    ...renderEmail({
      language,
      heading: subject,
      paragraphs: [t('invoiceEmail.body', values)],
      highlight: t('money', { amount: formatAmount(invoice.total) }),
      action: {
        label: t('invoiceEmail.action'),
        url: getPayUrl(config, invoice.payToken),
      },
    }),
  });
}

export const invoiceTasks = { send_invoice_email: sendInvoiceEmail };
