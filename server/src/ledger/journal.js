import { getMonthStart } from '@marsa/domain/dates';
import { isZeroAmount, negateAmount, sumAmounts } from '@marsa/domain/money';
import { preparedSql, queryRow, queryRows, sql } from '../database/query.js';
import { TREATMENTS } from './accounts.js';

export function createDebitLine(account, amount, treatment = TREATMENTS.none) {
  return { account, treatment, amount };
}

export function createCreditLine(account, amount, treatment) {
  return createDebitLine(account, negateAmount(amount), treatment);
}

export function reverseLines(lines) {
  return lines.map(line => ({ ...line, amount: negateAmount(line.amount) }));
}

/** The journal's only writer: appends one balanced entry and updates the daily and monthly balances. Needs the company lock. */
export async function postJournalEntry(
  client,
  { companyId, date, source, transactionId, invoiceId, reversedEntryId, lines },
) {
  const imbalance = sumAmounts(lines.map(line => line.amount));
  if (!isZeroAmount(imbalance)) {
    throw new Error(
      `Journal entry with source "${source}" is unbalanced by ${imbalance}`,
    );
  }
  const nonZeroLines = lines.filter(line => !isZeroAmount(line.amount));
  await queryRow(
    client,
    preparedSql`
    WITH entry AS (
      INSERT INTO journal_entries (company_id, date, source, transaction_id, invoice_id, reversed_entry_id)
      VALUES (${companyId}, ${date}, ${source}, ${transactionId}, ${invoiceId}, ${reversedEntryId})
      RETURNING id, company_id, date
    ), inserted_lines AS (
      INSERT INTO journal_lines (entry_id, company_id, date, account, treatment, amount)
      SELECT entry.id, entry.company_id, entry.date, account, treatment, sum(amount)
      FROM entry, json_to_recordset(${JSON.stringify(nonZeroLines)}) AS line (account text, treatment text, amount numeric)
      GROUP BY entry.id, entry.company_id, entry.date, account, treatment
      RETURNING company_id, date, account, treatment, amount
    ), daily_balances AS (
      INSERT INTO journal_daily_balances (company_id, date, account, treatment, amount)
      SELECT company_id, date, account, treatment, amount FROM inserted_lines
      ON CONFLICT (company_id, date, account, treatment)
      DO UPDATE SET amount = journal_daily_balances.amount + excluded.amount
    )
    INSERT INTO journal_balances (company_id, month, account, treatment, amount)
    SELECT company_id, ${getMonthStart(date)}, account, treatment, amount FROM inserted_lines
    ON CONFLICT (company_id, month, account, treatment)
    DO UPDATE SET amount = journal_balances.amount + excluded.amount`,
  );
}

export async function getCurrentEntry(client, transactionId) {
  const entry = await queryRow(
    client,
    sql`
    SELECT id, company_id, date, source, transaction_id, invoice_id
    FROM journal_entries WHERE transaction_id = ${transactionId}
    ORDER BY id DESC LIMIT 1`,
  );
  const lines = await queryRows(
    client,
    sql`SELECT account, treatment, amount FROM journal_lines WHERE entry_id = ${entry.id}`,
  );
  return { ...entry, lines };
}

function serializeLines(lines) {
  return lines
    .filter(line => !isZeroAmount(line.amount))
    .map(
      ({ account, treatment, amount }) => `${account}:${treatment}:${amount}`,
    )
    .sort()
    .join();
}

export function areLinesEqual(leftLines, rightLines) {
  return serializeLines(leftLines) === serializeLines(rightLines);
}

/** Reverses a transaction's current journal entry, with that entry's date. */
export async function reverseTransactionEntry(client, transactionId) {
  const { id, lines, ...entry } = await getCurrentEntry(client, transactionId);
  await postJournalEntry(client, {
    ...entry,
    reversedEntryId: id,
    lines: reverseLines(lines),
  });
}
