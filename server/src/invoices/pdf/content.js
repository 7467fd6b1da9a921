import { formatDate } from '@marsa/domain/dates';
import {
  formatAmount,
  formatQuantity,
  subtractAmounts,
} from '@marsa/domain/money';
import { getTranslator } from '../../i18n/index.js';
import { formatIban } from '../supplier.js';

const RATE_TEXTS = { 5: '5%', 0: '0%' };

function getLabel(key) {
  const translate = language => getTranslator(language)(`invoicePdf.${key}`);
  return { en: translate('en'), ar: translate('ar') };
}

const formatMoney = amount => `AED ${formatAmount(amount)}`;
const formatDocumentDate = date => formatDate(date, 'en');

function formatRate(vatRate) {
  const { en, ar } = getLabel('exempt');
  return vatRate === 'exempt' ? `${en} ${ar}` : (RATE_TEXTS[vatRate] ?? '–');
}

/** Turns `{ labelKey: value }` into labelled entries, leaving out empty values. */
function listEntries(valuesByKey) {
  return Object.entries(valuesByKey)
    .filter(([, value]) => value)
    .map(([key, value]) => ({
      label: getLabel(key),
      value,
      isLink: key === 'payOnline',
    }));
}

/** A plain invoice shows no TRN, not even the recipient's. */
function buildParties({ supplier, recipient, isTaxInvoice }) {
  const buildParty = (key, { name, address, trn }) => ({
    label: getLabel(key),
    name,
    address,
    trnLabel: getLabel('trn'),
    trn: isTaxInvoice ? trn : null,
  });
  return {
    supplier: buildParty('supplier', supplier),
    recipient: buildParty('recipient', recipient),
  };
}

const CELL_FORMATTERS = {
  description: line => line.description,
  qty: line => formatQuantity(line.qty),
  unitPrice: line => formatAmount(line.unitPrice),
  lineNet: line => formatAmount(line.lineNet),
  vatRate: line => formatRate(line.vatRate),
  lineVat: line => formatAmount(line.lineVat),
};

function buildTable(lines, columnKeys, isTaxInvoice) {
  const keys = [...columnKeys, ...(isTaxInvoice ? ['vatRate', 'lineVat'] : [])];
  return {
    columns: keys.map(key => getLabel(`columns.${key}`)),
    rows: lines.map(line => keys.map(key => CELL_FORMATTERS[key](line))),
  };
}

/** Returns every text of an invoice's PDF, as plain data. A draft has no `number` and no `payUrl`. */
export function buildInvoiceContent(invoice, payUrl) {
  const { isTaxInvoice, supplier, supplyDate, issueDate } = invoice;
  const hasOwnSupplyDate = supplyDate && supplyDate !== issueDate;
  const number = invoice.number ?? getLabel('draft').en;
  return {
    title: getLabel(isTaxInvoice ? 'taxInvoice' : 'invoice'),
    number,
    draftNotice: invoice.number ? null : getLabel('draftNotice'),
    facts: listEntries({
      invoiceNumber: number,
      issueDate: formatDocumentDate(issueDate),
      supplyDate: hasOwnSupplyDate && formatDocumentDate(supplyDate),
      dueDate: formatDocumentDate(invoice.dueDate),
    }),
    ...buildParties(invoice),
    ...buildTable(
      invoice.lines,
      ['description', 'qty', 'unitPrice', 'lineNet'],
      isTaxInvoice,
    ),
    totals: listEntries({
      subtotal: isTaxInvoice && formatMoney(invoice.subtotal),
      vatTotal: isTaxInvoice && formatMoney(invoice.vatTotal),
      total: formatMoney(invoice.total),
    }),
    notes: listEntries({
      reference: invoice.reference,
      note: invoice.note,
      iban: supplier.iban && formatIban(supplier.iban),
      payOnline: payUrl,
    }),
  };
}

export function buildCreditNoteContent(invoice, creditNote) {
  const { isTaxInvoice } = invoice;
  const { subtotalBefore } = creditNote;
  return {
    title: getLabel(isTaxInvoice ? 'taxCreditNote' : 'creditNote'),
    number: creditNote.number,
    facts: listEntries({
      creditNoteNumber: creditNote.number,
      issueDate: formatDocumentDate(creditNote.date),
      correctedInvoice: invoice.number,
      invoiceDate: formatDocumentDate(invoice.issueDate),
    }),
    ...buildParties(invoice),
    ...buildTable(creditNote.lines, ['description', 'lineNet'], isTaxInvoice),
    totals: listEntries({
      invoicedValue: formatMoney(invoice.subtotal),
      earlierCredits:
        subtotalBefore !== invoice.subtotal &&
        formatMoney(subtractAmounts(invoice.subtotal, subtotalBefore)),
      correctValue: formatMoney(
        subtractAmounts(subtotalBefore, creditNote.subtotal),
      ),
      difference: formatMoney(creditNote.subtotal),
      vatOnDifference: isTaxInvoice && formatMoney(creditNote.vatTotal),
      totalCredited: formatMoney(creditNote.total),
    }),
    notes: listEntries({ reason: creditNote.reason }),
  };
}
