import {
  buildAssignments,
  buildSearchPattern,
  buildValues,
  empty,
  queryRow,
  queryRows,
  sql,
} from '../database/query.js';
import {
  buildPage,
  isTextKey,
  isUuidKey,
  parseCursor,
} from '../http/pagination.js';

const CUSTOMER_COLUMNS = sql`id, company_id, name, email, trn, address, version`;

export function findCustomer(
  database,
  companyId,
  customerId,
  { includeDeleted = false } = {},
) {
  return queryRow(
    database,
    sql`
    SELECT ${CUSTOMER_COLUMNS} FROM customers
    WHERE company_id = ${companyId} AND id = ${customerId} AND (${includeDeleted} OR NOT is_deleted)`,
  );
}

export async function listCustomers(
  database,
  companyId,
  { search, limit, cursor },
) {
  const sortKey = parseCursor(cursor, [isTextKey, isUuidKey]);
  const pattern = search && buildSearchPattern(search);
  const rows = await queryRows(
    database,
    sql`
    SELECT ${CUSTOMER_COLUMNS}, ARRAY[lower(name), id::text] AS sort_key
    FROM customers
    WHERE company_id = ${companyId} AND NOT is_deleted
      ${pattern ? sql`AND (name ILIKE ${pattern} OR email ILIKE ${pattern})` : empty}
      ${sortKey ? sql`AND (lower(name), id) > (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY lower(name), id
    LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit);
}

export function insertCustomer(client, customer) {
  return queryRow(
    client,
    sql`INSERT INTO customers ${buildValues(customer)} RETURNING ${CUSTOMER_COLUMNS}`,
  );
}

export function updateCustomer(client, customerId, changes) {
  return queryRow(
    client,
    sql`
    UPDATE customers SET ${buildAssignments(changes)}, version = version + 1
    WHERE id = ${customerId}
    RETURNING ${CUSTOMER_COLUMNS}`,
  );
}

/** Sums the customer's sent invoices. Credit on one invoice is not offset against another's balance. */
export function getCustomerBalance(database, customerId, currentDate) {
  return queryRow(
    database,
    sql`
    SELECT
      coalesce(sum(balance) FILTER (WHERE balance > 0), 0.00) AS unpaid_total,
      coalesce(sum(balance) FILTER (WHERE balance > 0 AND due_date < ${currentDate}), 0.00) AS overdue_total,
      coalesce(sum(-balance) FILTER (WHERE balance < 0), 0.00) AS credit_total,
      coalesce(sum(total - amount_credited), 0.00) AS invoiced_total
    FROM invoices WHERE customer_id = ${customerId} AND NOT is_deleted AND settlement_status <> 'draft'`,
  );
}

export async function hasInvoices(database, customerId) {
  return Boolean(
    await queryRow(
      database,
      sql`SELECT 1 FROM invoices WHERE customer_id = ${customerId} AND NOT is_deleted LIMIT 1`,
    ),
  );
}
