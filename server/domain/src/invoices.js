import * as yup from 'yup';
import { isVatRegisteredOn } from './companies.js';
import { getEarlierDate } from './dates.js';
import {
  createAmountField,
  createChoiceField,
  createDateField,
  createDecimalField,
  createTextField,
} from './fields.js';
import {
  compareAmounts,
  isPositiveAmount,
  MAX_AMOUNT,
  multiplyAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from './money.js';
import { calculateVatOnNet, STANDARD_VAT_RATE } from './vat.js';

export const MAX_INVOICE_LINES = 200;
export const VAT_RATES = [STANDARD_VAT_RATE, '0', 'exempt', 'none'];
export const INVOICE_STATUSES = [
  'draft',
  'sent',
  'partially_paid',
  'paid',
  'overdue',
  'void',
];

export const invoiceLineSchema = yup.object({
  description: createTextField(500).required('required'),
  qty: createDecimalField({ decimalPlaces: 4, max: '999999999' }).required(
    'required',
  ),
  unitPrice: createAmountField({ allowZero: true }).required('required'),
  vatRate: createChoiceField(VAT_RATES).required('required'),
});

function hasTotalWithinLimit(lines) {
  const validLines = lines.filter(line => invoiceLineSchema.isValidSync(line));
  return (
    compareAmounts(calculateInvoiceTotals(validLines).total, MAX_AMOUNT) <= 0
  );
}

export const invoiceSchema = yup.object({
  customerId: createTextField().required('required'),
  issueDate: createDateField().required('required'),
  dueDate: createDateField().required('required'),
  supplyDate: createDateField(),
  reference: createTextField(100),
  note: createTextField(1000),
  lines: yup
    .array(invoiceLineSchema)
    .default([])
    .max(MAX_INVOICE_LINES, 'too_many_lines')
    .test('total', 'number_too_large', hasTotalWithinLimit),
});

export function calculateLineVat(lineNet, vatRate) {
  return vatRate === STANDARD_VAT_RATE
    ? calculateVatOnNet(lineNet)
    : ZERO_AMOUNT;
}

export function sumInvoiceLines(lines) {
  const subtotal = sumAmounts(lines.map(line => line.lineNet));
  const vatTotal = sumAmounts(lines.map(line => line.lineVat));
  return { subtotal, vatTotal, total: sumAmounts([subtotal, vatTotal]) };
}

/** The net is rounded before its VAT is computed, and VAT is rounded per line. */
export function calculateLineAmounts({ qty, unitPrice, vatRate }) {
  const lineNet = multiplyAmount(unitPrice, qty);
  return { lineNet, lineVat: calculateLineVat(lineNet, vatRate) };
}

export function calculateInvoiceTotals(inputLines) {
  const lines = inputLines.map(line => ({
    ...line,
    ...calculateLineAmounts(line),
  }));
  return { lines, ...sumInvoiceLines(lines) };
}

/** A positive balance is a receivable; a negative balance is customer credit. */
export function calculateInvoiceBalance({
  total,
  amountCredited,
  amountPaid,
  amountRefunded,
}) {
  return subtractAmounts(
    sumAmounts([total, amountRefunded]),
    sumAmounts([amountCredited, amountPaid]),
  );
}

/** Returns the date-independent status of a sent invoice, which the server stores. */
export function getSettlementStatus(invoice) {
  const hasPayment = isPositiveAmount(invoice.amountPaid);
  const isFullyCredited =
    isPositiveAmount(invoice.amountCredited) &&
    compareAmounts(invoice.amountCredited, invoice.total) === 0;
  if (invoice.voidDate || (isFullyCredited && !hasPayment)) {
    return 'void';
  }
  if (!isPositiveAmount(calculateInvoiceBalance(invoice))) {
    return 'paid';
  }
  return hasPayment ? 'partially_paid' : 'sent';
}

export function getInvoiceStatus({ settlementStatus, dueDate }, currentDate) {
  const isUnpaid =
    settlementStatus === 'sent' || settlementStatus === 'partially_paid';
  return isUnpaid && dueDate < currentDate ? 'overdue' : settlementStatus;
}

export function getPostingDate({ issueDate, supplyDate }) {
  return getEarlierDate(issueDate, supplyDate ?? issueDate);
}

export function isTaxInvoice(company, invoice) {
  return isVatRegisteredOn(company, getPostingDate(invoice));
}

/** Returns the code of the first rule that blocks Send, or null. */
export function getSendErrorCode(company, invoice, currentDate) {
  const isTaxDocument = isTaxInvoice(company, invoice);
  const hasRate = vatRate =>
    invoice.lines.some(line => line.vatRate === vatRate);
  const rules = {
    company_not_licensed: company.status !== 'licensed',
    trn_required: company.vatRegistered && !company.trn,
    company_address_required: isTaxDocument && !company.address,
    lines_required: invoice.lines.length === 0,
    issue_date_in_future: invoice.issueDate > currentDate,
    vat_not_registered: !company.vatRegistered && hasRate(STANDARD_VAT_RATE),
    vat_before_registration: !isTaxDocument && hasRate(STANDARD_VAT_RATE),
    vat_rate_required: isTaxDocument && hasRate('none'),
  };
  return Object.keys(rules).find(code => rules[code]) ?? null;
}
