import { createValidationError } from './errors.js';

/**
 * Keyset paging. A query selects `limit + 1` rows and a `sort_key` column: a text[] of the values
 * it orders by. The cursor is the last row's sort key.
 */
export function buildPage(rows, limit) {
  const items = rows
    .slice(0, limit)
    .map(({ sortKey: _sortKey, ...item }) => item);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(rows[limit - 1].sortKey)).toString(
          'base64url',
        )
      : null;
  return { items, nextCursor };
}

export const isIntegerKey = value => /^\d{1,18}$/.test(value);
export const isUuidKey = value =>
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(value);
export const isTextKey = value => typeof value === 'string';

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/**
 * Returns the sort key in `cursor`, or undefined for the first page.
 * @param {Array<(value: string) => boolean>} validators One per value of the sort key.
 */
export function parseCursor(cursor, validators) {
  if (cursor === undefined) {
    return undefined;
  }
  const sortKey = decodeCursor(cursor);
  if (
    !Array.isArray(sortKey) ||
    !validators.every(
      (isValid, index) => isTextKey(sortKey[index]) && isValid(sortKey[index]),
    )
  ) {
    throw createValidationError({ cursor: 'invalid' });
  }
  return sortKey;
}
