import { randomUUID } from 'node:crypto';
import { transactionSchema } from '@marsa/domain/transactions';
import { runWithCompanyLock } from '../companies/lock.js';
import { requireValidInput } from '../http/contract.js';
import { createRuleError, requireFound } from '../http/errors.js';
import { requireCurrentVersion, shouldApplyEdit } from '../http/versioning.js';
import {
  areLinesEqual,
  getCurrentEntry,
  postJournalEntry,
  reverseTransactionEntry,
} from './journal.js';
import { buildTransactionLines } from './postings.js';
import {
  findTransaction,
  insertTransaction,
  updateTransaction,
} from './queries.js';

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

/** A transaction that comes from an invoice or a tax period changes only through it. */
export function requireManualTransaction(transaction) {
  const { id, source } = requireFound(transaction, 'transaction');
  if (source !== 'manual') {
    throw createRuleError(
      'transaction_not_manual',
      `Transaction ${id} has source "${source}"; only source "manual" can be changed`,
    );
  }
  return transaction;
}

export function editTransaction({ pool }, companyId, transactionId, input) {
  return runWithCompanyLock(pool, companyId, async (client, company) => {
    const transaction = requireManualTransaction(
      await findTransaction(client, companyId, transactionId),
    );
    const values = requireValidInput(transactionSchema, input, {
      company,
      savedTransaction: transaction,
    });
    if (!shouldApplyEdit(transaction, input.version, values)) {
      return transaction;
    }
    const entry = await getCurrentEntry(client, transactionId);
    const postedLines = values.date === entry.date ? entry.lines : [];
    const lines = buildTransactionLines(company, values, postedLines);
    // Reposting an unchanged entry would put a pair of late entries into the next VAT return.
    if (!areLinesEqual(lines, postedLines)) {
      await reverseTransactionEntry(client, transactionId);
      await postJournalEntry(client, {
        companyId,
        transactionId,
        source: 'manual',
        date: values.date,
        lines,
      });
    }
    return updateTransaction(client, transactionId, values);
  });
}

export function deleteTransaction({ pool }, companyId, transactionId, version) {
  return runWithCompanyLock(pool, companyId, async client => {
    const transaction = await findTransaction(client, companyId, transactionId);
    if (!transaction) {
      requireManualTransaction(
        await findTransaction(client, companyId, transactionId, {
          includeDeleted: true,
        }),
      );
      return;
    }
    requireManualTransaction(transaction);
    requireCurrentVersion(transaction, version);
    await reverseTransactionEntry(client, transactionId);
    await updateTransaction(client, transactionId, { isDeleted: true });
  });
}
