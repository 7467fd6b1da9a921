import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enqueueJob } from '../../src/jobs/queue.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { pool } = server.dependencies;

test('sends the deadline reminders of the companies after one that fails', async () => {
  const createOwner = id =>
    server.createOwner({ id, licenceExpiry: '2027-07-01' });
  const failingOwner = await createOwner(
    '00000000-0000-4000-8000-000000000001',
  );
  const owner = await createOwner('00000000-0000-4000-8000-000000000002');
  await pool.query(
    `ALTER TABLE notifications ADD CHECK (company_id <> '${failingOwner.company.id}')`,
  );

  await enqueueJob(pool, 'send_deadline_reminders', {});
  await server.runJobs();

  assert.equal(server.listEmails(owner.user.email).length, 1);
});
