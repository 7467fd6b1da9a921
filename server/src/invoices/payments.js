import { randomUUID } from 'node:crypto';
import { getUaeDate } from '@marsa/domain/dates';
import { getReversalErrorCode } from '@marsa/domain/invoiceActions';
import {
  compareAmounts,
  subtractAmounts,
  sumAmounts,
} from '@marsa/domain/money';
import { cardPaymentSchema, manualPaymentSchema } from '@marsa/domain/payments';
import { requireValidInput } from '../http/contract.js';
import { createRuleError, requireFound } from '../http/errors.js';
import { reverseTransactionEntry } from '../ledger/journal.js';
import { postCashMovement } from './cashMovements.js';
import { queueInvoiceEmail } from './emails/queue.js';
import { notifyOwnerOfCardPayment } from './notifications.js';
import {
  findCardPayment,
  findPayment,
  insertPayment,
  markPaymentReversed,
} from './paymentQueries.js';
import { findInvoiceByPayLinkId } from './queries.js';
import {
  reclassifyBalances,
  requireInvoiceAction,
  runWithInvoice,
  updateSettlement,
} from './settlement.js';

async function addPayment(client, invoice, values) {
  const payment = await insertPayment(client, {
    ...values,
    invoiceId: invoice.id,
  });
  await updateSettlement(client, invoice, {
    amountPaid: sumAmounts([invoice.amountPaid, payment.amount]),
  });
  await postCashMovement(client, invoice, 'payment', payment);
  return payment;
}

function queueReceipt(client, invoice, payment, createdAt) {
  return queueInvoiceEmail(client, {
    invoice,
    kind: 'receipt',
    paymentId: payment.id,
    createdAt,
  });
}

/** Handles the gateway's `paid` event. Money above the balance, or after a void, becomes customer credit. */
export async function recordCardPayment({ pool, clock }, event) {
  const { linkId, amount, ref } = requireValidInput(cardPaymentSchema, event);
  const { id: invoiceId, companyId } = requireFound(
    await findInvoiceByPayLinkId(pool, linkId),
    'pay link',
  );
  await runWithInvoice(
    pool,
    companyId,
    invoiceId,
    async (client, invoice, company) => {
      if (await findCardPayment(client, invoiceId, ref)) {
        return;
      }
      const payment = await addPayment(client, invoice, {
        id: randomUUID(),
        amount,
        method: 'card',
        externalRef: ref,
        date: clock.getCurrentDate(),
        paidAt: clock.getCurrentTime(),
      });
      await queueReceipt(client, invoice, payment, payment.paidAt);
      await notifyOwnerOfCardPayment(client, company, invoice, payment);
    },
  );
}

/** `date` defaults to the date of `paidAt`, which defaults to the current time. */
export function recordManualPayment(
  { pool, clock },
  companyId,
  invoiceId,
  { id = randomUUID(), paidAt = clock.getCurrentTime(), ...input },
) {
  return runWithInvoice(pool, companyId, invoiceId, async (client, invoice) => {
    const existingPayment = await findPayment(client, invoiceId, id);
    if (existingPayment) {
      return existingPayment;
    }
    const currentDate = clock.getCurrentDate();
    requireInvoiceAction(invoice, 'record_payment', currentDate);
    const { shouldEmailReceipt, ...values } = requireValidInput(
      manualPaymentSchema,
      { date: getUaeDate(paidAt), ...input },
      { invoice, currentDate },
    );
    if (compareAmounts(values.amount, invoice.balance) > 0) {
      throw createRuleError(
        'payment_exceeds_balance',
        `amount ${values.amount} exceeds the balance ${invoice.balance}`,
        'amount',
      );
    }
    const payment = await addPayment(client, invoice, {
      ...values,
      id,
      paidAt,
    });
    if (shouldEmailReceipt) {
      await queueReceipt(client, invoice, payment, clock.getCurrentTime());
    }
    return payment;
  });
}

/** Cancels a mistaken manual payment as of its own date. A repeated call changes nothing. */
export function reversePayment(
  { pool, clock },
  companyId,
  invoiceId,
  paymentId,
) {
  return runWithInvoice(pool, companyId, invoiceId, async (client, invoice) => {
    const payment = requireFound(
      await findPayment(client, invoiceId, paymentId),
      'payment',
    );
    if (payment.reversedAt) {
      return payment;
    }
    const errorCode = getReversalErrorCode(invoice, payment);
    if (errorCode) {
      throw createRuleError(
        errorCode,
        `Payment ${paymentId} cannot be reversed: ${errorCode}`,
      );
    }
    await updateSettlement(client, invoice, {
      amountPaid: subtractAmounts(invoice.amountPaid, payment.amount),
    });
    await reverseTransactionEntry(client, paymentId);
    await reclassifyBalances(client, invoice, 'payment');
    return markPaymentReversed(client, paymentId, clock.getCurrentTime());
  });
}
