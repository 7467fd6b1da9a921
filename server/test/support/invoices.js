import { randomUUID } from 'node:crypto';
import { readBody } from '../../dev/actors.js';

export function createCustomer(owner, fields) {
  return readBody(
    owner.post('/customers', {
      name: 'Falcon Events',
      email: `${randomUUID()}@example.com`,
      address: 'Al Quoz, Dubai',
      ...fields,
    }),
  );
}

export const buildLine = fields => ({
  description: 'Brand workshop',
  qty: '1',
  unitPrice: '100.00',
  vatRate: '5',
  ...fields,
});

/** `unitPrice` and `vatRate` are shorthand for a single line. */
export async function createDraft(
  owner,
  { unitPrice = '100.00', vatRate = '5', ...fields } = {},
) {
  const customerId = fields.customerId ?? (await createCustomer(owner)).id;
  return readBody(
    owner.post('/invoices', {
      customerId,
      issueDate: '2027-06-01',
      dueDate: '2027-07-01',
      lines: [buildLine({ unitPrice, vatRate })],
      ...fields,
    }),
  );
}

export const sendInvoice = (owner, invoice) =>
  owner.post(`/invoices/${invoice.id}/send`);

export async function createSentInvoice(owner, fields) {
  return readBody(sendInvoice(owner, await createDraft(owner, fields)));
}

export const getInvoice = (owner, invoice) =>
  readBody(owner.get(`/invoices/${invoice.id}`));

export function postPaidEvent(server, invoice, amount, ref = randomUUID()) {
  return server.agent
    .post('/gateway/paid')
    .send({ linkId: invoice.payLinkId, amount, ref });
}

export const getPayPath = invoice => new URL(invoice.payUrl).pathname;

export const recordPayment = (owner, invoice, fields) =>
  owner.post(`/invoices/${invoice.id}/payments`, {
    amount: '40.00',
    method: 'bank',
    ...fields,
  });

export const createPayment = (owner, invoice, fields) =>
  readBody(recordPayment(owner, invoice, fields));

export const reversePayment = (owner, payment) =>
  owner.post(`/invoices/${payment.invoiceId}/payments/${payment.id}/reverse`);

/** `lineNet` is shorthand for a credit on the first line. */
export const issueCreditNote = (
  owner,
  invoice,
  { lineNet = '20.00', ...fields } = {},
) =>
  owner.post(`/invoices/${invoice.id}/credit-notes`, {
    reason: 'Agreed discount',
    lines: [{ invoiceLineId: invoice.lines[0].id, lineNet }],
    ...fields,
  });

export const createCreditNote = (owner, invoice, fields) =>
  readBody(issueCreditNote(owner, invoice, fields));

export const recordRefund = (owner, invoice, fields) =>
  owner.post(`/invoices/${invoice.id}/refunds`, {
    amount: '40.00',
    method: 'bank',
    ...fields,
  });

export const voidInvoice = (owner, invoice, fields) =>
  owner.post(`/invoices/${invoice.id}/void`, fields);

export async function listInvoiceHistory(owner, invoice) {
  return (await readBody(owner.get(`/invoices/${invoice.id}/history`))).items;
}

/** Sends the draft `invoiceId` if it is still a draft, and returns the sent invoice. */
export const ensureInvoiceSent = (owner, invoiceId) =>
  readBody(sendInvoice(owner, { id: invoiceId }));
