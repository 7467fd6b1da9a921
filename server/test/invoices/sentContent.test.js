import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  createCustomer,
  createSentInvoice,
  getInvoice,
} from '../support/invoices.js';
import { getProfitAndLoss } from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test("keeps the customer's original address and TRN on a sent invoice", async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner, { trn: '100730112000003' });
  const invoice = await createSentInvoice(owner, { customerId: customer.id });

  await readBody(
    owner.put(`/customers/${customer.id}`, {
      ...customer,
      address: 'Deira, Dubai',
      trn: '100951274000003',
    }),
  );

  const { address, trn } = (await getInvoice(owner, invoice)).recipient;
  assert.deepEqual([address, trn], ['Al Quoz, Dubai', '100730112000003']);
});

test('counts work supplied in March and invoiced in April in March', async () => {
  const owner = await server.createOwner();

  await createSentInvoice(owner, {
    supplyDate: '2027-03-25',
    issueDate: '2027-04-05',
  });

  const march = await getProfitAndLoss(owner, '2027-03-01', '2027-03-31');
  const april = await getProfitAndLoss(owner, '2027-04-01', '2027-04-30');
  assert.deepEqual([march.netProfit, april.netProfit], ['100.00', '0.00']);
});
