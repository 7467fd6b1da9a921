import { randomUUID } from 'node:crypto';
import {
  calculateInvoiceBalance,
  getSettlementStatus,
} from '@marsa/domain/invoices';
import { sumAmounts } from '@marsa/domain/money';
import { cardPaymentSchema } from '@marsa/domain/payments';
import { runWithCompanyLock } from '../companies/lock.js';
import { requireValidInput } from '../http/contract.js';
import { requireFound } from '../http/errors.js';
import { ACCOUNTS } from '../ledger/accounts.js';
import { createDebitLine } from '../ledger/journal.js';
import { recordTransaction } from '../ledger/service.js';
import { findCardPayment, insertPayment } from './paymentQueries.js';
import { buildBalanceLines } from './postings.js';
import {
  findInvoice,
  findInvoiceByPayLinkId,
  updateInvoice,
} from './queries.js';

/** Stores changed amounts with the balance and status that follow, and returns the balance's journal lines. */
async function updateSettlement(client, invoice, changes) {
  const changedInvoice = { ...invoice, ...changes };
  const balance = calculateInvoiceBalance(changedInvoice);
  await updateInvoice(client, invoice.id, {
    ...changes,
    balance,
    settlementStatus: getSettlementStatus(changedInvoice),
  });
  return buildBalanceLines(invoice.balance, balance);
}

/** A payment and its income transaction share one id. */
async function addPayment(client, invoice, payment) {
  const { id, amount, date } = payment;
  await insertPayment(client, { ...payment, invoiceId: invoice.id });
  const balanceLines = await updateSettlement(client, invoice, {
    amountPaid: sumAmounts([invoice.amountPaid, amount]),
  });
  const transaction = {
    id,
    amount,
    date,
    companyId: invoice.companyId,
    invoiceId: invoice.id,
    source: 'payment',
    direction: 'income',
    category: 'revenue',
    description: invoice.number,
    counterparty: invoice.customerName,
  };
  await recordTransaction(client, transaction, [
    createDebitLine(ACCOUNTS.cash, amount),
    ...balanceLines,
  ]);
}

/** Handles the gateway's `paid` event. Money above the balance, or after a void, becomes customer credit. */
export async function recordCardPayment({ pool, clock }, event) {
  const { linkId, amount, ref } = requireValidInput(cardPaymentSchema, event);
  const { id: invoiceId, companyId } = requireFound(
    await findInvoiceByPayLinkId(pool, linkId),
    'pay link',
  );
  await runWithCompanyLock(pool, companyId, async client => {
    if (await findCardPayment(client, invoiceId, ref)) {
      return;
    }
    const payment = {
      id: randomUUID(),
      amount,
      method: 'card',
      externalRef: ref,
      date: clock.getCurrentDate(),
      paidAt: clock.getCurrentTime(),
    };
    await addPayment(
      client,
      await findInvoice(client, companyId, invoiceId),
      payment,
    );
  });
}
