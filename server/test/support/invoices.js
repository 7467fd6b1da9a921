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
