import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { buildLine, createCustomer } from '../support/invoices.js';
import { postTransaction } from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

// The limits on uploads, messages, codes per address and invoice e-mails are tested with their features.
const server = await startTestServer();
const owner = await server.createOwner();

async function postInvoice(lineCount) {
  return owner.post('/invoices', {
    customerId: (await createCustomer(owner)).id,
    issueDate: '2027-06-01',
    dueDate: '2027-07-01',
    lines: Array.from({ length: lineCount }, () => buildLine()),
  });
}

const getRefusal = ({ status, body }) => [status, body.fields];

test('refuses a JSON body over 1 MB', async () => {
  const { status, body } = await owner.post('/customers', {
    name: 'x'.repeat(1024 * 1024),
  });

  assert.deepEqual(
    [status, body.message],
    [413, 'The JSON body exceeds 1048576 bytes'],
  );
});

test('accepts 200 invoice lines', async () => {
  assert.equal((await postInvoice(200)).body.total, '21000.00');
});

test('refuses 201 invoice lines', async () => {
  assert.deepEqual(getRefusal(await postInvoice(201)), [
    422,
    { lines: 'too_many_items' },
  ]);
});

test('accepts an amount of 999,999,999,999.99', async () => {
  const { body } = await postTransaction(owner, { amount: '999999999999.99' });

  assert.equal(body.amount, '999999999999.99');
});

test('refuses an amount of 1,000,000,000,000', async () => {
  const response = await postTransaction(owner, { amount: '1000000000000' });

  assert.deepEqual(getRefusal(response), [422, { amount: 'number_too_large' }]);
});

test('accepts a page size of 100', async () => {
  assert.equal((await owner.get('/customers?limit=100')).status, 200);
});

test('refuses a page size of 101', async () => {
  const { status, body } = await owner.get('/customers?limit=101');

  assert.deepEqual(
    [status, body.message],
    [422, 'request/query/limit must be <= 100'],
  );
});

test('refuses the 1,001st sign-in request of one IP address', async () => {
  const requestCode = email => server.agent.post('/auth/code').send({ email });
  await readBody(requestCode('first@example.com'));
  await server.dependencies.pool.query(
    "UPDATE rate_limits SET points = 999 WHERE key LIKE 'sign_ins_per_ip:%'",
  );

  const responses = [
    await requestCode('second@example.com'),
    await requestCode('third@example.com'),
  ];

  assert.deepEqual(
    responses.map(({ status }) => status),
    [204, 429],
  );
});

for (const [name, json] of [
  ['300,000 values', JSON.stringify(Array(300_000).fill({}))],
  ['4,000 levels', '['.repeat(4000) + ']'.repeat(4000)],
]) {
  test(`refuses a JSON body of ${name} before validating it`, async () => {
    const { status, body } = await owner
      .post('/invoices')
      .type('json')
      .send(`{ "lines": ${json} }`);

    assert.deepEqual(
      [status, body.message],
      [413, 'The JSON body exceeds 5000 values or 10 levels'],
    );
  });
}
