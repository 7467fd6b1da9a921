import sql, { empty, join, raw } from 'sql-template-tag';

/** `sql` turns every interpolated value into a bound parameter. `database` is a pool or a client. */
export { empty, sql };

const toCamelCase = name =>
  name.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase());
const toSnakeCase = name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

const statementNamesByText = new Map();

/**
 * Like `sql`, but each connection keeps the statement and may reuse one plan for all values. Use it
 * only where that plan suits a company of any size, such as a lookup by key, and never with
 * `SELECT *`, which fails once a migration adds a column.
 */
export function preparedSql(strings, ...parameters) {
  const { text, values } = sql(strings, ...parameters);
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  }
  return { name: statementNamesByText.get(text), text, values };
}

/** Returns the rows as objects with camelCase keys. */
export async function queryRows(database, { name, text, values }) {
  const { fields, rows } = await database.query({
    name,
    text,
    values,
    rowMode: 'array',
  });
  const keys = fields.map(field => toCamelCase(field.name));
  return rows.map(row => {
    const record = {};
    keys.forEach((key, index) => {
      record[key] = row[index];
    });
    return record;
  });
}

/** Returns the first row, or undefined. */
export async function queryRow(database, statement) {
  const [row] = await queryRows(database, statement);
  return row;
}

const listColumns = record =>
  join(Object.keys(record).map(key => raw(`"${toSnakeCase(key)}"`)));

/** Builds `(column, …) VALUES (…)`. The keys of `record` come from code or a schema, never from a request. */
export function buildValues(record) {
  return sql`(${listColumns(record)}) VALUES (${join(Object.values(record))})`;
}

/** Builds the assignments of an UPDATE, with the same restriction on keys as buildValues. */
export function buildAssignments(record) {
  return sql`(${listColumns(record)}) = ROW(${join(Object.values(record))})`;
}

/** Builds an ILIKE pattern in which `%` and `_` of `searchText` match literally. */
export function buildSearchPattern(searchText) {
  return `%${searchText.replace(/[\\%_]/g, '\\$&')}%`;
}
