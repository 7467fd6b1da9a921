import { isValidDate } from '@marsa/domain/dates';
import { normalizeDigits, normalizeText } from '@marsa/domain/input';
import {
  buildAssignments,
  buildSearchPattern,
  buildValues,
  empty,
  preparedSql,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import { buildPage, isIntegerKey, parseCursor } from '../http/pagination.js';

const SUMMARY_COLUMNS = sql`
  invoices.id, invoices.company_id, customer_id, coalesce(recipient->>'name', customers.name) AS customer_name,
  number, settlement_status, issue_date, due_date, subtotal, vat_total, total,
  amount_paid, amount_credited, amount_refunded, balance, invoices.version,
  (SELECT max(date) FROM payments WHERE invoice_id = invoices.id AND reversed_at IS NULL) AS last_payment_date`;

const SUGGESTION_LIMIT = 100;
const TRIGRAM_LENGTH = 3;

const IS_UNPAID = sql`settlement_status IN ('sent', 'partially_paid')`;

function findInvoiceWhere(database, condition) {
  return queryRow(
    database,
    preparedSql`
    SELECT ${SUMMARY_COLUMNS}, supply_date, reference, note, void_date, voided_at, is_tax_invoice, supplier,
      coalesce(recipient, jsonb_build_object('name', name, 'email', email, 'trn', trn, 'address', address)) AS recipient,
      pay_token, pay_link_id, sent_at,
      EXISTS (SELECT FROM payments WHERE invoice_id = invoices.id) AS has_payments,
      (SELECT coalesce(json_agg(json_build_object(
          'id', id, 'description', description, 'qty', qty::text, 'unitPrice', unit_price::text,
          'vatRate', vat_rate, 'lineNet', line_net::text, 'lineVat', line_vat::text,
          'creditedNet', credited_net::text, 'creditedVat', credited_vat::text
        ) ORDER BY line_index), '[]')
        FROM invoice_lines, LATERAL (
          SELECT coalesce(sum(line_net), 0.00) AS credited_net, coalesce(sum(line_vat), 0.00) AS credited_vat
          FROM credit_note_lines WHERE invoice_line_id = invoice_lines.id
        ) AS credited
        WHERE invoice_id = invoices.id) AS lines
    FROM invoices JOIN customers ON customers.id = customer_id
    WHERE ${condition}`,
  );
}

export function findInvoice(
  database,
  companyId,
  invoiceId,
  { includeDeleted = false } = {},
) {
  return findInvoiceWhere(
    database,
    sql`invoices.company_id = ${companyId} AND invoices.id = ${invoiceId} AND (${includeDeleted} OR NOT invoices.is_deleted)`,
  );
}

export function findInvoiceByPayToken(database, payToken) {
  return findInvoiceWhere(database, sql`pay_token = ${payToken}`);
}

export function findInvoiceByPayLinkId(database, payLinkId) {
  return findInvoiceWhere(database, sql`pay_link_id = ${payLinkId}`);
}

function buildStatusCondition(status, currentDate) {
  if (status === 'overdue') {
    return sql`${IS_UNPAID} AND due_date < ${currentDate}`;
  }
  return sql`settlement_status = ${status} AND NOT (${IS_UNPAID} AND due_date < ${currentDate})`;
}

/** Matches the number, the name printed on the invoice and the customer's current name. */
async function buildSearchCondition(database, companyId, search) {
  const namePattern = buildSearchPattern(normalizeText(search));
  const numberPattern = buildSearchPattern(
    normalizeDigits(search).replace(/^(?:inv[\s-]*|#)(?=\d)/i, ''),
  );
  // With the ids as a parameter, unlike a subquery, the planner can combine the three indexes.
  const customers = await queryRows(
    database,
    sql`SELECT id FROM customers WHERE company_id = ${companyId} AND NOT is_deleted AND name ILIKE ${namePattern}`,
  );
  // The trigram index cannot serve shorter text, which would scan every invoice when nothing matches.
  const isIndexed = search.length >= TRIGRAM_LENGTH;
  return sql`(customer_id = ANY(${customers.map(({ id }) => id)})
    ${isIndexed || /^(#?\d+|in?)$/i.test(normalizeDigits(search)) ? sql`OR number ILIKE ${numberPattern}` : empty}
    ${isIndexed ? sql`OR recipient->>'name' ILIKE ${namePattern}` : empty})`;
}

export async function listInvoices(
  database,
  companyId,
  { status, customerId, search, limit, cursor },
  currentDate,
) {
  const sortKey = parseCursor(cursor, [isValidDate, isIntegerKey]);
  const rows = await queryRows(
    database,
    sql`
    SELECT ${SUMMARY_COLUMNS}, ARRAY[issue_date::text, position::text] AS sort_key
    FROM invoices JOIN customers ON customers.id = customer_id
    WHERE invoices.company_id = ${companyId} AND NOT invoices.is_deleted
      ${status ? sql`AND ${buildStatusCondition(status, currentDate)}` : empty}
      ${customerId ? sql`AND customer_id = ${customerId}` : empty}
      ${search ? sql`AND ${await buildSearchCondition(database, companyId, search)}` : empty}
      ${sortKey ? sql`AND (issue_date, position) < (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY issue_date DESC, position DESC
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export function getUnpaidTotals(database, companyId, currentDate) {
  return queryRow(
    database,
    sql`
    SELECT
      coalesce(sum(balance), 0.00) AS unpaid_total,
      coalesce(sum(balance) FILTER (WHERE due_date < ${currentDate}), 0.00) AS overdue_total,
      coalesce(sum(balance) FILTER (WHERE due_date >= ${currentDate}), 0.00) AS not_due_total
    FROM invoices WHERE company_id = ${companyId} AND ${IS_UNPAID}`,
  );
}

/** Lists the distinct lines of the company's latest invoices, latest first, each with its latest price. */
export function listLineSuggestions(database, companyId) {
  return queryRows(
    database,
    sql`
    SELECT description, unit_price, vat_rate FROM (
      SELECT DISTINCT ON (lower(description)) description, unit_price, vat_rate, issue_date, position, line_index
      FROM (
        SELECT id, issue_date, position FROM invoices WHERE company_id = ${companyId} AND NOT is_deleted
        ORDER BY issue_date DESC, position DESC LIMIT ${SUGGESTION_LIMIT}
      ) AS latest_invoices JOIN invoice_lines ON invoice_id = latest_invoices.id
      ORDER BY lower(description), issue_date DESC, position DESC
    ) AS distinct_lines
    ORDER BY issue_date DESC, position DESC, line_index LIMIT ${SUGGESTION_LIMIT}`,
  );
}

export async function insertInvoice(client, invoice) {
  await queryRow(client, sql`INSERT INTO invoices ${buildValues(invoice)}`);
}

export async function updateInvoice(client, invoiceId, changes) {
  await queryRow(
    client,
    sql`UPDATE invoices SET ${buildAssignments(changes)}, version = version + 1 WHERE id = ${invoiceId}`,
  );
}

export async function insertInvoiceLines(client, invoiceId, lines) {
  const indexedLines = lines.map((line, lineIndex) => ({ ...line, lineIndex }));
  await queryRow(
    client,
    sql`
    INSERT INTO invoice_lines (invoice_id, line_index, description, qty, unit_price, vat_rate, line_net, line_vat)
    SELECT ${invoiceId}, line.* FROM json_to_recordset(${JSON.stringify(indexedLines)}) AS line (
      "lineIndex" integer, description text, qty numeric, "unitPrice" numeric, "vatRate" text, "lineNet" numeric, "lineVat" numeric
    )`,
  );
}

export async function deleteInvoiceLines(client, invoiceId) {
  await queryRow(
    client,
    sql`DELETE FROM invoice_lines WHERE invoice_id = ${invoiceId}`,
  );
}
