import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSetupCase } from '../support/cases.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test("lists only the caller's companies", async () => {
  const owner = await server.createOwner();
  await server.createOwner();

  const { body } = await owner.root.get('/companies');

  assert.deepEqual(
    body.items.map(company => company.id),
    [owner.company.id],
  );
});

test('keeps the fields that an update omits', async () => {
  const owner = await server.createOwner();

  const { body } = await owner.patch('', {
    iban: 'ae07 0331 2345 6789 0123 456',
  });

  assert.deepEqual(
    [body.iban, body.trn],
    ['AE070331234567890123456', '100482130000003'],
  );
});

test('rejects a TRN that is not 15 digits', async () => {
  const owner = await server.createOwner();

  const response = await owner.patch('', { trn: '1234' });

  assert.deepEqual(
    [response.status, response.body.fields],
    [422, { trn: 'invalid_trn' }],
  );
});

test('rejects an incorporation date after the licence expiry', async () => {
  const owner = await server.createOwner();

  const response = await owner.patch('', { licenceIssueDate: '2028-02-11' });

  assert.deepEqual(response.body.fields, {
    licenceIssueDate: 'after_licence_expiry',
  });
});

test('rejects a free zone as a mainland jurisdiction', async () => {
  const owner = await server.createOwner();

  const response = await owner.patch('', {
    jurisdictionType: 'mainland',
    jurisdiction: 'dmcc',
  });

  assert.deepEqual(response.body.fields, { jurisdiction: 'invalid' });
});

test("rejects another owner's company id in a create request", async () => {
  const [owner, otherClient] = [
    await server.createOwner(),
    await server.createUser(),
  ];

  const response = await otherClient.post('/companies', owner.company);

  assert.deepEqual(response.body.fields, { id: 'id_in_use' });
});

test('assigns a new company to the advisor with the fewest open cases', async () => {
  const busyOwner = await server.createOwner();
  await server.createAdvisor(busyOwner);
  await createSetupCase(busyOwner);
  const idleAdvisor = await server.createUser({ role: 'advisor' });

  const { company } = await server.createOwner();

  assert.equal(company.advisorId, idleAdvisor.user.id);
});
