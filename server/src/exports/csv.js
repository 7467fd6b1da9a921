import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

const PAGE_SIZE = 1000;
const AMOUNT_PATTERN = /^-?\d+\.\d{2}$/;

const CSV_OPTIONS = {
  // Excel reads a file as UTF-8 only when it starts with a byte order mark.
  bom: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n;]/,
  // A negative amount must stay a number; any other text that looks like a formula is escaped.
  cast: {
    string: value => ({ value, escape_formulas: !AMOUNT_PATTERN.test(value) }),
  },
};

/** Yields the items of `requestPage({ limit, cursor })`. No connection is held while a slow client reads. */
export async function* iterateItems(requestPage) {
  let cursor;
  do {
    const page = await requestPage({ limit: PAGE_SIZE, cursor });
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

/** Streams `rows`, an iterable or async iterable of cell arrays, as a download. */
export async function sendCsv(response, fileName, rows) {
  response.attachment(fileName).type('text/csv; charset=utf-8');
  await pipeline(rows, stringify(CSV_OPTIONS), response).catch(error => {
    const isClientDisconnect = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnect) {
      throw error;
    }
  });
}
