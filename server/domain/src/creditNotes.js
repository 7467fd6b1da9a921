import * as yup from 'yup';
import { createAmountField, createTextField } from './fields.js';
import { calculateLineVat, sumInvoiceLines } from './invoices.js';
import { compareAmounts, isPositiveAmount, subtractAmounts } from './money.js';
import { createSettlementDateField } from './payments.js';

const creditAmountField = createAmountField({ allowZero: true });

export function getRemainingNet({ lineNet, creditedNet }) {
  return subtractAmounts(lineNet, creditedNet);
}

const findInvoiceLine = (invoice, invoiceLineId) =>
  invoice.lines.find(line => line.id === invoiceLineId);

const isCredited = ({ lineNet }) =>
  Boolean(lineNet) &&
  creditAmountField.isValidSync(lineNet) &&
  isPositiveAmount(lineNet);

function isWithinRemainingNet(_lineNet, { parent, options: { context } }) {
  const invoiceLine = findInvoiceLine(context.invoice, parent.invoiceLineId);
  return (
    !invoiceLine ||
    !isCredited(parent) ||
    compareAmounts(parent.lineNet, getRemainingNet(invoiceLine)) <= 0
  );
}

/** A line with an empty or zero `lineNet` is not credited. Needs `invoice` in the context. */
export const creditLineSchema = yup.object({
  invoiceLineId: createTextField().test(
    'exists',
    'invalid',
    (id, { options: { context } }) =>
      Boolean(findInvoiceLine(context.invoice, id)),
  ),
  lineNet: creditAmountField.test(
    'remaining',
    'credit_exceeds_line',
    isWithinRemainingNet,
  ),
});

/** Needs `invoice` and `currentDate` in the context. */
export const creditNoteSchema = yup.object({
  date: createSettlementDateField(),
  reason: createTextField(500).required('required'),
  lines: yup
    .array(creditLineSchema)
    .default([])
    .test(
      'unique',
      'invalid',
      lines =>
        new Set(lines.map(line => line.invoiceLineId)).size === lines.length,
    )
    .test('amount', 'credit_amount_required', lines => lines.some(isCredited)),
});

export const voidSchema = yup.object({ reason: createTextField(500) });

/** Returns the credit lines that cancel all that remains of `invoice`. */
export function listRemainingCreditLines(invoice) {
  return invoice.lines
    .map(line => ({ invoiceLineId: line.id, lineNet: getRemainingNet(line) }))
    .filter(isCredited);
}

/**
 * A line's credited VAT is its remaining VAT less the VAT on the net left afterwards, so the
 * rounding of several credit notes never adds up to more than the invoice charged.
 */
export function calculateCreditNoteTotals(invoice, creditLines) {
  const lines = creditLines
    .filter(isCredited)
    .map(({ invoiceLineId, lineNet }) => {
      const line = findInvoiceLine(invoice, invoiceLineId);
      const netAfter = subtractAmounts(getRemainingNet(line), lineNet);
      const lineVat = subtractAmounts(
        subtractAmounts(line.lineVat, line.creditedVat),
        calculateLineVat(netAfter, line.vatRate),
      );
      return { invoiceLineId, vatRate: line.vatRate, lineNet, lineVat };
    });
  return { lines, ...sumInvoiceLines(lines) };
}
