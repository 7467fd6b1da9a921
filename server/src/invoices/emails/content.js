import { countDaysBetween, formatDate } from '@marsa/domain/dates';
import { formatAmount, isPositiveAmount } from '@marsa/domain/money';
import { getTranslator } from '../../i18n/index.js';
import { formatIban } from '../supplier.js';

/**
 * Returns the argument of renderEmail for an e-mail to an invoice's customer. Its heading is also the subject.
 * @param {{ kind: string, invoice: object, payment?: object, creditNote?: object,
 *   bankAccount?: object, payUrl: string, language: string, currentDate: string }} context
 */
export function buildEmailContent(context) {
  const { kind, invoice, payment, creditNote, bankAccount, payUrl, language } =
    context;
  const t = getTranslator(language);
  const formatMoney = amount => t('money', { amount: formatAmount(amount) });
  const hasBalance = isPositiveAmount(invoice.balance);
  const values = {
    number: invoice.number,
    creditNoteNumber: creditNote?.number,
    supplier: invoice.supplier.name,
    customer: invoice.recipient.name,
    dueDate: formatDate(invoice.dueDate, language),
    count: countDaysBetween(invoice.dueDate, context.currentDate),
  };
  const highlightedAmounts = {
    invoice: invoice.total,
    reminder: invoice.balance,
    receipt: payment?.amount,
    credit_note: creditNote?.total,
  };
  const showsBalance =
    kind !== 'reminder' &&
    (kind !== 'invoice' || invoice.balance !== invoice.total);
  const showsIban = hasBalance && bankAccount;
  const details = [
    ['invoiceNumber', invoice.number],
    ['reference', invoice.reference],
    ['paymentDate', payment && formatDate(payment.date, language)],
    ['method', payment && t(`invoiceEmail.methods.${payment.method}`)],
    ['reason', creditNote?.reason],
    ['dueDate', hasBalance && values.dueDate],
    ['balance', showsBalance && formatMoney(hasBalance ? invoice.balance : 0)],
    ['iban', showsIban && formatIban(bankAccount.iban)],
  ];
  return {
    language,
    senderName: invoice.supplier.name,
    heading: t(`invoiceEmail.${kind}.subject`, values),
    paragraphs: [
      t('invoiceEmail.greeting', values),
      t(`invoiceEmail.${kind}.body`, values),
      ...(kind === 'invoice' && invoice.note ? [invoice.note] : []),
    ],
    highlightLabel: t(`invoiceEmail.${kind}.amount`),
    highlight: formatMoney(highlightedAmounts[kind]),
    details: details
      .filter(([, value]) => value)
      .map(([key, value]) => ({
        label: t(`invoiceEmail.details.${key}`),
        value,
      })),
    action: {
      label: t(hasBalance ? 'invoiceEmail.pay' : 'invoiceEmail.view'),
      url: payUrl,
    },
    note: t('invoiceEmail.replyNote', values),
  };
}
