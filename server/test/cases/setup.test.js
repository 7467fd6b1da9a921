import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildSetupRequest, createSetupCase } from '../support/cases.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('creates a setup case in stage submitted, with its first event', async () => {
  const { stage, events } = await createSetupCase(await server.createOwner());

  assert.deepEqual(
    [stage, events.map(event => event.stage)],
    ['submitted', ['submitted']],
  );
});

test('rejects shares that total 90', async () => {
  const owner = await server.createOwner();

  const response = await owner.post('/cases', buildSetupRequest(['60', '30']));

  assert.deepEqual(
    [response.status, response.body.fields],
    [422, { shareholders: 'shares_must_total_100' }],
  );
});

test('starts a company in formation under its first trade name', async () => {
  const client = await server.createUser();
  const { body: setupCase } = await client.post(
    '/formations',
    buildSetupRequest(),
  );

  const { body: company } = await client.get(
    `/companies/${setupCase.companyId}`,
  );

  assert.deepEqual(
    [company.status, company.legalName],
    ['in_formation', 'Sandline Labs'],
  );
});

test('creates one company when a formation request is repeated', async () => {
  const client = await server.createUser();
  const request = { id: randomUUID(), ...buildSetupRequest() };

  await client.post('/formations', request);
  await client.post('/formations', request);

  assert.equal((await client.get('/companies')).body.items.length, 1);
});
