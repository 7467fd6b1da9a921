import {
  getMaxAmount,
  isPositiveAmount,
  subtractAmounts,
} from '@marsa/domain/money';
import { notifyUser } from '../notifications/service.js';

function getNotificationType(invoice, excessAmount) {
  if (invoice.settlementStatus === 'void') {
    return 'void_invoice_paid';
  }
  return isPositiveAmount(excessAmount)
    ? 'invoice_overpaid'
    : 'invoice_payment_received';
}

/** `invoice` is the invoice as it was before `payment`. */
export function notifyOwnerOfCardPayment(client, company, invoice, payment) {
  const excessAmount = subtractAmounts(
    payment.amount,
    getMaxAmount(invoice.balance, 0),
  );
  return notifyUser(client, {
    userId: company.ownerId,
    companyId: company.id,
    type: getNotificationType(invoice, excessAmount),
    params: {
      number: invoice.number,
      customerName: invoice.customerName,
      paidAmount: payment.amount,
      excessAmount: getMaxAmount(excessAmount, 0),
    },
    subject: { type: 'invoice', id: invoice.id },
    shouldEmail: true,
    createdAt: payment.paidAt,
  });
}
