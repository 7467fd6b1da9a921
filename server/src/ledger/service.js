import { randomUUID } from 'node:crypto';
import { transactionSchema } from '@marsa/domain/transactions';
import { runWithCompanyLock } from '../companies/lock.js';
import { requireValidInput } from '../http/contract.js';
import { postJournalEntry } from './journal.js';
import { buildTransactionLines } from './postings.js';
import { findTransaction, insertTransaction } from './queries.js';

/** Stores a cash movement together with its journal entry. Needs the company lock. */
export async function recordTransaction(client, values, lines) {
  const transaction = await insertTransaction(client, values);
  const { id, companyId, date, source, invoiceId } = transaction;
  await postJournalEntry(client, {
    companyId,
    date,
    source,
    invoiceId,
    transactionId: id,
    lines,
  });
  return transaction;
}

export function createTransaction(
  { pool },
  companyId,
  { id = randomUUID(), ...input },
) {
  return runWithCompanyLock(pool, companyId, async (client, company) => {
    const existingTransaction = await findTransaction(client, companyId, id, {
      includeDeleted: true,
    });
    if (existingTransaction) {
      return existingTransaction;
    }
    const values = requireValidInput(transactionSchema, input, { company });
    return recordTransaction(
      client,
      { id, companyId, ...values },
      buildTransactionLines(company, values),
    );
  });
}
