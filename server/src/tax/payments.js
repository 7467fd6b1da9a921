import { randomUUID } from 'node:crypto';
import { isNegativeAmount, negateAmount } from '@marsa/domain/money';
import { taxPaymentSchema } from '@marsa/domain/taxForms';
import { requireValidInput } from '../http/contract.js';
import { requireFound } from '../http/errors.js';
import { ACCOUNTS } from '../ledger/accounts.js';
import {
  createCreditLine,
  createDebitLine,
  reverseLines,
  reverseTransactionEntry,
} from '../ledger/journal.js';
import { updateTransaction } from '../ledger/queries.js';
import { recordTransaction } from '../ledger/service.js';
import { createPeriodError } from './filing.js';
import { listPayments } from './queries.js';
import { getSummary } from './summary.js';

const ACCOUNTS_BY_TAX_TYPE = { vat: ACCOUNTS.vat, ct: ACCOUNTS.corporateTax };

async function findPayment({ database, period }, paymentId) {
  const payments = await listPayments(database, period.id, {
    includeDeleted: true,
  });
  return payments.find(({ id }) => id === paymentId.toLowerCase());
}

/** Records a payment to the FTA, or a refund from it when the period's outstanding amount is negative. Needs the company lock. */
export async function recordPayment(scope, { id = randomUUID(), ...input }) {
  const { database, company, period, currentDate } = scope;
  if (await findPayment(scope, id)) {
    return;
  }
  if (period.status !== 'filed') {
    throw createPeriodError('tax_period_not_filed', period);
  }
  const { outstandingAmount } = await getSummary(scope);
  const isRefund = isNegativeAmount(outstandingAmount);
  const { amount, date } = requireValidInput(taxPaymentSchema, input, {
    maxAmount: isRefund ? negateAmount(outstandingAmount) : outstandingAmount,
    periodStart: period.start,
    currentDate,
  });
  const lines = [
    createDebitLine(ACCOUNTS_BY_TAX_TYPE[period.taxType], amount),
    createCreditLine(ACCOUNTS.cash, amount),
  ];
  await recordTransaction(
    database,
    {
      id,
      companyId: company.id,
      source: 'tax_payment',
      taxPeriodId: period.id,
      date,
      amount,
      direction: isRefund ? 'income' : 'expense',
      category: 'liability',
    },
    isRefund ? reverseLines(lines) : lines,
  );
}

/** Needs the company lock. */
export async function deletePayment(scope, paymentId) {
  const { id, isDeleted } = requireFound(
    await findPayment(scope, paymentId),
    'tax payment',
  );
  if (!isDeleted) {
    await reverseTransactionEntry(scope.database, id);
    await updateTransaction(scope.database, id, { isDeleted: true });
  }
}
