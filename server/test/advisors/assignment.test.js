import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { readBody } from '../../dev/actors.js';
import { createParties, createRenewalCase } from '../support/cases.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const COMMAND_PATH = fileURLToPath(
  new URL('../../src/advisors/createAdvisorCommand.js', import.meta.url),
);

const createAdvisor = () => server.createUser({ role: 'advisor' });

const runCreateAdvisor = email =>
  promisify(execFile)(
    process.execPath,
    [COMMAND_PATH, '--email', email, '--name', 'Noor Saleh'],
    {
      env: {
        ...process.env,
        DATABASE_URL: server.dependencies.config.databaseUrl,
      },
    },
  );

async function createUnassignedOwner() {
  const owner = await server.createOwner();
  await server.dependencies.pool.query(
    'UPDATE companies SET advisor_id = NULL WHERE id = $1',
    [owner.company.id],
  );
  await createRenewalCase(owner);
  return owner;
}

async function listQueueCompanyIds(advisor) {
  return (await readBody(advisor.get('/advisor/cases'))).items.map(
    ({ companyId }) => companyId,
  );
}

test('shows any advisor the open case types of an unassigned company', async () => {
  const { company } = await createUnassignedOwner();

  const { items } = await readBody(
    (await createAdvisor()).get('/advisor/unassigned-companies'),
  );

  assert.deepEqual(items.find(({ id }) => id === company.id).openCaseTypes, [
    'licence_renewal',
  ]);
});

test("puts a claimed company's cases in the advisor's queue", async () => {
  const { company } = await createUnassignedOwner();
  const advisor = await createAdvisor();

  await readBody(advisor.post('/advisor/claims', { companyId: company.id }));

  assert.deepEqual(await listQueueCompanyIds(advisor), [company.id]);
});

test('grants one of two concurrent claims', async () => {
  const { company } = await createUnassignedOwner();
  const advisors = [await createAdvisor(), await createAdvisor()];

  const responses = await Promise.all(
    advisors.map(advisor =>
      advisor.post('/advisor/claims', { companyId: company.id }),
    ),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 422]);
});

test('moves the cases to the successor on a hand-over', async () => {
  const { owner, advisor } = await createParties(server);
  await createRenewalCase(owner);
  const successor = await createAdvisor();

  await readBody(advisor.post('/hand-over', { advisorId: successor.user.id }));

  assert.deepEqual(await listQueueCompanyIds(successor), [owner.company.id]);
});

test("ends the previous advisor's access on a hand-over", async () => {
  const { advisor } = await createParties(server);

  await readBody(
    advisor.post('/hand-over', { advisorId: (await createAdvisor()).user.id }),
  );

  assert.equal((await advisor.get('/documents')).status, 404);
});

test('refuses a hand-over to a client', async () => {
  const { advisor } = await createParties(server);

  const { body } = await advisor.post('/hand-over', {
    advisorId: (await server.createUser()).user.id,
  });

  assert.deepEqual(body.fields, { advisorId: 'invalid' });
});

test('create-advisor creates an advisor under the normalised address', async () => {
  await runCreateAdvisor('Noor@Example.com');

  const { user } = await server.createUser({ email: 'noor@example.com' });
  assert.deepEqual([user.role, user.name], ['advisor', 'Noor Saleh']);
});

test('create-advisor refuses a user who owns a company', async () => {
  const owner = await server.createOwner();

  await assert.rejects(runCreateAdvisor(owner.user.email), /owns a company/);
});
