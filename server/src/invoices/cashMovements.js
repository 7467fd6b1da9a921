import { negateAmount } from '@marsa/domain/money';
import { ACCOUNTS } from '../ledger/accounts.js';
import { createDebitLine } from '../ledger/journal.js';
import { recordTransaction } from '../ledger/service.js';
import { buildBalanceChangeLines, reclassifyBalances } from './settlement.js';

/**
 * Records the transaction and journal entry of a payment or refund, under that record's id.
 * @param {'payment' | 'refund'} source
 */
export async function postCashMovement(
  client,
  invoice,
  source,
  { id, amount, date },
) {
  const isIncome = source === 'payment';
  const cashChange = isIncome ? amount : negateAmount(amount);
  const transaction = {
    id,
    amount,
    date,
    source,
    companyId: invoice.companyId,
    invoiceId: invoice.id,
    direction: isIncome ? 'income' : 'expense',
    category: 'revenue',
    description: invoice.number,
    counterparty: invoice.customerName,
  };
  await recordTransaction(client, transaction, [
    createDebitLine(ACCOUNTS.cash, cashChange),
    ...(await buildBalanceChangeLines(
      client,
      invoice,
      date,
      negateAmount(cashChange),
    )),
  ]);
  await reclassifyBalances(client, invoice, source);
}
