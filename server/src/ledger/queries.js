import { isValidDate } from '@marsa/domain/dates';
import { parseDecimal } from '@marsa/domain/input';
import {
  buildAssignments,
  buildSearchPattern,
  buildValues,
  empty,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import { buildPage, isIntegerKey, parseCursor } from '../http/pagination.js';

const TRANSACTION_COLUMNS = sql`
  id, company_id, source, date, direction, category, amount, vat_amount, tax_treatment,
  description, counterparty, attachment_key, receipt, invoice_id, tax_period_id, version`;

export function findTransaction(
  database,
  companyId,
  transactionId,
  { includeDeleted = false } = {},
) {
  return queryRow(
    database,
    sql`
    SELECT ${TRANSACTION_COLUMNS} FROM transactions
    WHERE company_id = ${companyId} AND id = ${transactionId} AND (${includeDeleted} OR NOT is_deleted)`,
  );
}

const hasTrigram = text => text.length >= 3 && /[\p{L}\p{N}]/u.test(text);

/** Matches the description and the counterparty, and the exact amount when `search` is a number. */
function buildSearchCondition(search) {
  const { value: amount } = parseDecimal(search);
  // For text without a trigram, LIKE would read the whole trigram index, which holds every company.
  const textCondition = hasTrigram(search)
    ? sql`search_text LIKE lower(${buildSearchPattern(search)})`
    : sql`strpos(search_text, lower(${search})) > 0`;
  return sql`(${textCondition} ${amount ? sql`OR amount = ${amount}` : empty})`;
}

export async function listTransactions(
  database,
  companyId,
  { startDate, endDate, direction, category, search, limit, cursor },
) {
  const sortKey = parseCursor(cursor, [isValidDate, isIntegerKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT ${TRANSACTION_COLUMNS}, ARRAY[date::text, position::text] AS sort_key
    FROM transactions
    WHERE company_id = ${companyId} AND NOT is_deleted
      ${startDate ? sql`AND date >= ${startDate}` : empty}
      ${endDate ? sql`AND date <= ${endDate}` : empty}
      ${direction ? sql`AND direction = ${direction}` : empty}
      ${category ? sql`AND ledger_category = ${category}` : empty}
      ${search ? sql`AND ${buildSearchCondition(search)}` : empty}
      ${sortKey ? sql`AND (date, position) < (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY date DESC, position DESC
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export function insertTransaction(client, transaction) {
  return queryRow(
    client,
    sql`INSERT INTO transactions ${buildValues(transaction)} RETURNING ${TRANSACTION_COLUMNS}`,
  );
}

export function updateTransaction(client, transactionId, changes) {
  return queryRow(
    client,
    sql`
    UPDATE transactions SET ${buildAssignments(changes)}, version = version + 1
    WHERE id = ${transactionId}
    RETURNING ${TRANSACTION_COLUMNS}`,
  );
}

/** Leaves `version` unchanged: a phone's queued edits expect one increment per edit. */
export function updateReceipt(client, transactionId, changes) {
  return queryRow(
    client,
    sql`UPDATE transactions SET ${buildAssignments(changes)} WHERE id = ${transactionId} RETURNING ${TRANSACTION_COLUMNS}`,
  );
}
