import { negateAmount } from '@marsa/domain/money';
import { getLedgerCategory } from '@marsa/domain/transactions';
import { listInvoices } from '../invoices/queries.js';
import { serializeInvoice } from '../invoices/serialize.js';
import { listTransactions } from '../ledger/queries.js';
import { listUnpaidInvoices } from '../reports/aging.js';
import { iterateItems } from './csv.js';

/** A translation costs more than the rest of a row, and a large export repeats the same few keys. */
function memoizeTranslator(t) {
  const textsByKey = new Map();
  return key => {
    if (!textsByKey.has(key)) {
      textsByKey.set(key, t(key));
    }
    return textsByKey.get(key);
  };
}

/** `getRecord(item, translate)` returns the cells by column name. */
async function* generateRows(
  t,
  { columnNames, requestPage, getRecord = item => item },
) {
  const translate = memoizeTranslator(t);
  yield columnNames.map(name => t(`exports.columns.${name}`));
  for await (const item of iterateItems(requestPage)) {
    const record = getRecord(item, translate);
    yield columnNames.map(name => record[name]);
  }
}

/** Expenses are negative, so the amounts add up to the change in cash. */
export function generateTransactionRows({ pool }, { t, companyId, query }) {
  return generateRows(t, {
    columnNames: [
      'date',
      'category',
      'description',
      'counterparty',
      'amount',
      'vatAmount',
      'taxTreatment',
      'source',
      'receiptName',
    ],
    requestPage: paging =>
      listTransactions(pool, companyId, { ...query, ...paging }),
    getRecord(transaction, translate) {
      const { direction, amount, vatAmount, taxTreatment, source, receipt } =
        transaction;
      const applySign = value =>
        direction === 'income' ? value : negateAmount(value);
      return {
        ...transaction,
        category: translate(
          `exports.rows.${direction}_${getLedgerCategory(transaction)}`,
        ),
        amount: applySign(amount),
        vatAmount: applySign(vatAmount),
        taxTreatment:
          taxTreatment && translate(`exports.treatments.${taxTreatment}`),
        source: translate(`exports.sources.${source}`),
        receiptName: receipt?.fileName,
      };
    },
  });
}

export function generateInvoiceRows(dependencies, { t, companyId, query }) {
  const { pool, clock } = dependencies;
  return generateRows(t, {
    columnNames: [
      'number',
      'customerName',
      'issueDate',
      'dueDate',
      'status',
      'subtotal',
      'vatTotal',
      'total',
      'amountPaid',
      'amountCredited',
      'amountRefunded',
      'balance',
    ],
    requestPage: paging =>
      listInvoices(
        pool,
        companyId,
        { ...query, ...paging },
        clock.getCurrentDate(),
      ),
    getRecord: (invoice, translate) => ({
      ...invoice,
      status: translate(
        `exports.statuses.${serializeInvoice(dependencies, invoice).status}`,
      ),
    }),
  });
}

export function generateUnpaidInvoiceRows(dependencies, { t, companyId }) {
  return generateRows(t, {
    columnNames: [
      'number',
      'customerName',
      'issueDate',
      'dueDate',
      'daysOverdue',
      'total',
      'balance',
    ],
    requestPage: paging => listUnpaidInvoices(dependencies, companyId, paging),
  });
}
