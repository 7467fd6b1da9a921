import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { createSession } from '../../src/auth/sessions.js';
import { enqueueJob } from '../../src/jobs/queue.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { pool } = server.dependencies;

async function runCleanUp() {
  await enqueueJob(pool, 'delete_expired_credentials', {});
  await server.runJobs();
}

test('deletes an expired session and keeps a current one', async () => {
  const { user } = await server.createUser();
  await createSession(pool, user.id, new Date('2027-01-01'));

  await runCleanUp();

  const { rows } = await pool.query(
    'SELECT expires_at FROM sessions WHERE user_id = $1',
    [user.id],
  );
  assert.deepEqual(rows, [{ expires_at: new Date('2099-04-01') }]);
});

test('deletes an expired sign-in code and keeps a current one', async () => {
  await readBody(
    server.agent.post('/auth/code').send({ email: 'expired@example.com' }),
  );
  server.setTime('2027-06-01T06:11:00Z');
  await readBody(
    server.agent.post('/auth/code').send({ email: 'current@example.com' }),
  );

  await runCleanUp();

  const { rows } = await pool.query('SELECT email FROM sign_in_codes');
  assert.deepEqual(rows, [{ email: 'current@example.com' }]);
});
