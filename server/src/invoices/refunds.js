import { randomUUID } from 'node:crypto';
import { compareAmounts, negateAmount, sumAmounts } from '@marsa/domain/money';
import { refundSchema } from '@marsa/domain/payments';
import { requireValidInput } from '../http/contract.js';
import { createRuleError } from '../http/errors.js';
import { postCashMovement } from './cashMovements.js';
import { findRefund, insertRefund } from './paymentQueries.js';
import {
  requireInvoiceAction,
  runWithInvoice,
  updateSettlement,
} from './settlement.js';

/** Records that customer credit was paid back. It moves no money through the gateway. */
export function recordRefund(
  { pool, clock },
  companyId,
  invoiceId,
  { id = randomUUID(), ...input },
) {
  return runWithInvoice(pool, companyId, invoiceId, async (client, invoice) => {
    const existingRefund = await findRefund(client, invoiceId, id);
    if (existingRefund) {
      return existingRefund;
    }
    const currentDate = clock.getCurrentDate();
    requireInvoiceAction(invoice, 'refund', currentDate);
    const values = requireValidInput(
      refundSchema,
      { date: currentDate, ...input },
      { invoice, currentDate },
    );
    const customerCredit = negateAmount(invoice.balance);
    if (compareAmounts(values.amount, customerCredit) > 0) {
      throw createRuleError(
        'refund_exceeds_credit',
        `amount ${values.amount} exceeds the customer credit ${customerCredit}`,
        'amount',
      );
    }
    const refund = await insertRefund(client, {
      ...values,
      id,
      invoiceId,
      createdAt: clock.getCurrentTime(),
    });
    await updateSettlement(client, invoice, {
      amountRefunded: sumAmounts([invoice.amountRefunded, refund.amount]),
    });
    await postCashMovement(client, invoice, 'refund', refund);
    return refund;
  });
}
