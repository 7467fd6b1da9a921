/** Returns the route of the invoice or tax period that `transaction` comes from, or null for a manual one. */
export function getSourceRoute({ invoiceId, taxPeriodId }) {
  if (invoiceId) {
    return { name: 'InvoiceDetail', params: { invoiceId } };
  }
  return taxPeriodId ? { name: 'TaxPeriod', params: { taxPeriodId } } : null;
}
