import { getUaeDate } from '@marsa/domain/dates';
import { listCreditNotes } from './creditNoteQueries.js';
import { listInvoiceEmails } from './emails/queries.js';
import { listPayments, listRefunds } from './paymentQueries.js';

const describeCashMovement = (type, movement, recordedAt) => ({
  id: movement.id,
  type,
  date: movement.date,
  amount: movement.amount,
  method: movement.method,
  reference: movement.externalRef,
  isReversed: Boolean(movement.reversedAt),
  recordedAt,
});

const describeCreditNote = creditNote => ({
  id: creditNote.id,
  type: 'credit_note',
  date: creditNote.date,
  amount: creditNote.total,
  reference: creditNote.number,
  reason: creditNote.reason,
  recordedAt: creditNote.createdAt,
});

/** A delivered receipt or credit note is part of its payment's or credit note's event. */
function getEmailEventType({ kind, status }, index) {
  if (status === 'undeliverable') {
    return 'undeliverable';
  }
  const isResend = kind === 'invoice' && index > 0;
  return isResend ? 'resent' : kind === 'reminder' && 'reminder';
}

const describeEmail = (email, index) => ({
  id: email.id,
  type: getEmailEventType(email, index),
  date: email.date,
  email: email.recipientEmail,
  recordedAt: email.createdAt,
});

const describeVoid = ({ voidDate, voidedAt }) => ({
  id: 'void',
  type: 'void',
  date: voidDate,
  recordedAt: voidedAt,
});

const compareEvents = (left, right) =>
  left.date.localeCompare(right.date) || left.recordedAt - right.recordedAt;

/** Lists what has happened to an invoice: its Send, then every later event by date. */
export async function listInvoiceHistory(database, invoice) {
  if (!invoice.sentAt) {
    return [];
  }
  const [payments, creditNotes, refunds, emails] = await Promise.all([
    listPayments(database, invoice.id),
    listCreditNotes(database, invoice.id),
    listRefunds(database, invoice.id),
    listInvoiceEmails(database, invoice.id),
  ]);
  const events = [
    ...payments.map(payment =>
      describeCashMovement('payment', payment, payment.paidAt),
    ),
    ...creditNotes.map(describeCreditNote),
    ...refunds.map(refund =>
      describeCashMovement('refund', refund, refund.createdAt),
    ),
    ...emails.map(describeEmail).filter(event => event.type),
    ...(invoice.voidDate ? [describeVoid(invoice)] : []),
  ].sort(compareEvents);
  return [
    {
      id: 'sent',
      type: 'sent',
      date: getUaeDate(invoice.sentAt),
      amount: invoice.total,
      email: invoice.recipient.email,
    },
    ...events,
  ];
}
