import { negateAmount } from '@marsa/domain/money';
import { getLedgerCategory } from '@marsa/domain/transactions';
import { listInvoices } from '../invoices/queries.js';
import { serializeInvoice } from '../invoices/serialize.js';
import { listTransactions } from '../ledger/queries.js';
import { listUnpaidInvoices } from '../reports/aging.js';
import { iterateItems } from './csv.js';

/** `getRecord(item)` returns the cells by column name. */
async function* generateRows(
  t,
  { columnNames, requestPage, getRecord = item => item },
) {
  yield columnNames.map(name => t(`exports.columns.${name}`));
  for await (const item of iterateItems(requestPage)) {
    const record = getRecord(item);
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
    getRecord(transaction) {
      const { direction, amount, vatAmount, taxTreatment, source, receipt } =
        transaction;
      const applySign = value =>
        direction === 'income' ? value : negateAmount(value);
      return {
        ...transaction,
        category: t(
          `exports.rows.${direction}_${getLedgerCategory(transaction)}`,
        ),
        amount: applySign(amount),
        vatAmount: applySign(vatAmount),
        taxTreatment: taxTreatment && t(`exports.treatments.${taxTreatment}`),
        source: t(`exports.sources.${source}`),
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
    getRecord: invoice => ({
      ...invoice,
      status: t(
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
