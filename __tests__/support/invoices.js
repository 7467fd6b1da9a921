import { calculateInvoiceTotals } from '@marsa/domain/invoices';

export const buildLine = description => ({
  description,
  qty: '1',
  unitPrice: '100.00',
  vatRate: '5',
});

/** Stores a draft in the phone's in-memory server. */
export function addDraft(
  { server, companyPath },
  { lines = [buildLine('Brand workshop')], ...fields } = {},
) {
  const totals = calculateInvoiceTotals(lines);
  return server.addRecord(`${companyPath}/invoices`, {
    ...totals,
    customerId: 'customer-1',
    customerName: 'Falcon Events',
    recipient: { name: 'Falcon Events', email: 'accounts@falcon.example' },
    status: 'draft',
    issueDate: '2026-06-01',
    dueDate: '2099-07-01',
    amountPaid: '0.00',
    amountCredited: '0.00',
    amountRefunded: '0.00',
    balance: totals.total,
    ...fields,
  });
}

export const addSentInvoice = (phone, fields) =>
  addDraft(phone, {
    number: 'INV-0001',
    status: 'sent',
    supplier: { name: 'Palm Studio FZCO' },
    payUrl: 'https://marsa.example/pay/token',
    ...fields,
  });
