import { listInvoiceActions } from '@marsa/domain/invoiceActions';
import {
  calculateInvoiceBalance,
  getInvoiceStatus,
  getSettlementStatus,
} from '@marsa/domain/invoices';
import {
  getMinAmount,
  isZeroAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from '@marsa/domain/money';
import { runWithCompanyLock } from '../companies/lock.js';
import { queryRows, sql } from '../database/query.js';
import { createRuleError, requireFound } from '../http/errors.js';
import { ACCOUNTS } from '../ledger/accounts.js';
import {
  createCreditLine,
  createDebitLine,
  postJournalEntry,
} from '../ledger/journal.js';
import { buildBalanceLines } from './postings.js';
import { findInvoice, updateInvoice } from './queries.js';

const ERROR_CODES_BY_ACTION = {
  record_payment: 'payment_exceeds_balance',
  credit: 'invoice_fully_credited',
  refund: 'refund_exceeds_credit',
  void: 'invoice_not_voidable',
};

/** Runs `callback(client, invoice, company)` under the company lock, or throws a 404. */
export function runWithInvoice(pool, companyId, invoiceId, callback) {
  return runWithCompanyLock(pool, companyId, async (client, company) => {
    const invoice = await findInvoice(client, companyId, invoiceId);
    return callback(client, requireFound(invoice, 'invoice'), company);
  });
}

export function requireInvoiceAction(invoice, action, currentDate) {
  const status = getInvoiceStatus(invoice, currentDate);
  if (!listInvoiceActions({ ...invoice, status }).includes(action)) {
    throw createRuleError(
      status === 'draft' ? 'invoice_not_sent' : ERROR_CODES_BY_ACTION[action],
      `Action "${action}" is not allowed for invoice ${invoice.id} with status "${status}"`,
    );
  }
}

/** Stores changed amounts together with the balance and status that follow from them. */
export function updateSettlement(client, invoice, changes) {
  const changedInvoice = { ...invoice, ...changes };
  return updateInvoice(client, invoice.id, {
    ...changes,
    balance: calculateInvoiceBalance(changedInvoice),
    settlementStatus: getSettlementStatus(changedInvoice),
  });
}

/** Lists the invoice's posted balance, and its customer credit part, at the end of each date with an entry. */
function listDailyBalances(client, invoiceId) {
  return queryRows(
    client,
    sql`
    SELECT journal_entries.date,
      sum(sum(amount)) OVER by_date AS balance,
      coalesce(sum(sum(amount) FILTER (WHERE account = ${ACCOUNTS.customerCredit})) OVER by_date, 0) AS customer_credit
    FROM journal_entries JOIN journal_lines ON entry_id = journal_entries.id
    WHERE invoice_id = ${invoiceId} AND account IN (${ACCOUNTS.receivables}, ${ACCOUNTS.customerCredit})
    GROUP BY journal_entries.date
    WINDOW by_date AS (ORDER BY journal_entries.date)
    ORDER BY journal_entries.date`,
  );
}

/** Returns the journal lines that add `balanceChange` to the balance that the invoice had on `date`. */
export async function buildBalanceChangeLines(
  client,
  invoice,
  date,
  balanceChange,
) {
  const days = await listDailyBalances(client, invoice.id);
  const balance =
    days.findLast(day => day.date <= date)?.balance ?? ZERO_AMOUNT;
  return buildBalanceLines(balance, sumAmounts([balance, balanceChange]));
}

/**
 * A back-dated entry or a reversal changes the balance of every later date, and with it the split
 * between receivables and customer credit. Posts a transfer on each date whose split is stale.
 */
export async function reclassifyBalances(client, invoice, source) {
  let transferredAmount = ZERO_AMOUNT;
  for (const day of await listDailyBalances(client, invoice.id)) {
    const difference = subtractAmounts(
      getMinAmount(day.balance, 0),
      sumAmounts([day.customerCredit, transferredAmount]),
    );
    if (!isZeroAmount(difference)) {
      await postJournalEntry(client, {
        companyId: invoice.companyId,
        invoiceId: invoice.id,
        date: day.date,
        source,
        lines: [
          createDebitLine(ACCOUNTS.customerCredit, difference),
          createCreditLine(ACCOUNTS.receivables, difference),
        ],
      });
      transferredAmount = sumAmounts([transferredAmount, difference]);
    }
  }
}
