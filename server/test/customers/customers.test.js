import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createCustomer, createDraft } from '../support/invoices.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const listNames = page => page.items.map(customer => customer.name);

test('returns the existing customer when a create request is repeated', async () => {
  const owner = await server.createOwner();
  const id = randomUUID();
  const customer = await createCustomer(owner, { id });

  assert.deepEqual(await createCustomer(owner, { id }), customer);
});

test('rejects a stale edit with 409', async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner);
  await owner.put(`/customers/${customer.id}`, {
    ...customer,
    name: 'First edit',
  });

  const response = await owner.put(`/customers/${customer.id}`, {
    ...customer,
    name: 'Second edit',
  });

  assert.equal(response.status, 409);
});

test('accepts a repeated edit without a second version', async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner);
  const edit = { ...customer, name: 'Falcon Events LLC' };
  await owner.put(`/customers/${customer.id}`, edit);

  const response = await owner.put(`/customers/${customer.id}`, edit);

  assert.deepEqual([response.status, response.body.version], [200, 2]);
});

test('accepts a repeated deletion', async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner);
  await owner.delete(`/customers/${customer.id}`);

  assert.equal((await owner.delete(`/customers/${customer.id}`)).status, 204);
});

test('rejects deleting a customer that has an invoice', async () => {
  const owner = await server.createOwner();
  const { customerId } = await createDraft(owner);

  assert.equal(
    (await owner.delete(`/customers/${customerId}`)).body.code,
    'customer_has_invoices',
  );
});

test('continues the list by name after the cursor', async () => {
  const owner = await server.createOwner();
  await Promise.all(
    ['Creek', 'al Noor', 'Bay'].map(name => createCustomer(owner, { name })),
  );

  const { body: firstPage } = await owner.get('/customers?limit=2');
  const { body: secondPage } = await owner
    .get('/customers')
    .query({ cursor: firstPage.nextCursor });

  assert.deepEqual(
    [listNames(firstPage), listNames(secondPage)],
    [['al Noor', 'Bay'], ['Creek']],
  );
});

test('matches a percent sign in search text literally', async () => {
  const owner = await server.createOwner();
  await Promise.all(
    ['100% Coffee', 'Dune Coffee'].map(name => createCustomer(owner, { name })),
  );

  const { body } = await owner.get('/customers').query({ search: '%' });

  assert.deepEqual(listNames(body), ['100% Coffee']);
});
