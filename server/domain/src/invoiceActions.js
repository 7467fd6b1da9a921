import { compareAmounts, isNegativeAmount, subtractAmounts } from './money.js';

const isDraft = ({ status }) => status === 'draft';
const isUnpaid = ({ status }) =>
  ['sent', 'partially_paid', 'overdue'].includes(status);
const isInForce = invoice => isUnpaid(invoice) || invoice.status === 'paid';

const ACTION_CONDITIONS = {
  edit: isDraft,
  send: isDraft,
  delete: isDraft,
  record_payment: isUnpaid,
  remind: ({ status }) => status === 'overdue',
  resend: isInForce,
  share_link: isUnpaid,
  credit: invoice =>
    isInForce(invoice) &&
    compareAmounts(invoice.amountCredited, invoice.total) < 0,
  refund: ({ balance }) => isNegativeAmount(balance),
  void: invoice => isUnpaid(invoice) && !invoice.hasPayments,
  duplicate: () => true,
};

/**
 * Lists what the owner may do with an invoice. The app offers these and the server enforces them.
 * @param invoice An invoice with its `status`. `hasPayments` counts reversed payments too.
 */
export function listInvoiceActions(invoice) {
  return Object.keys(ACTION_CONDITIONS).filter(action =>
    ACTION_CONDITIONS[action](invoice),
  );
}

/** Returns the code of the rule that blocks the reversal of `payment`, or null. */
export function getReversalErrorCode(invoice, payment) {
  if (payment.method === 'card') {
    return 'card_payment_not_reversible';
  }
  const amountPaidAfter = subtractAmounts(invoice.amountPaid, payment.amount);
  return compareAmounts(amountPaidAfter, invoice.amountRefunded) < 0
    ? 'payment_already_refunded'
    : null;
}
