import assert from 'node:assert/strict';
import { Agent } from 'node:http';
import { after, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { createCurrentDraft, createDeployment } from '../support/deployment.js';
import { postExpense, suspendRequest } from '../support/faults.js';
import { sendInvoice } from '../support/invoices.js';
import { waitUntil } from '../support/waitUntil.js';

const deployment = await createDeployment();
after(deployment.destroy);

test('SIGTERM lets a running request finish, then closes its keep-alive connection', async () => {
  const instance = await deployment.startInstance();
  const owner = await deployment.createOwner(instance);
  const agent = new Agent({ keepAlive: true });
  const request = await suspendRequest(
    deployment,
    postExpense(owner).agent(agent),
  );

  instance.sendSignal('SIGTERM');
  await instance.waitForOutput('Server is stopping');
  await request.resume();

  const { status, headers } = await request.response;
  assert.deepEqual([status, headers.connection], [201, 'close']);
  assert.equal(await instance.exitCode, 0);
});

test('SIGTERM lets a running job finish', async () => {
  const instance = await deployment.startInstance();
  const owner = await deployment.createOwner(instance);
  const resumeSmtp = deployment.smtp.pause();
  await readBody(sendInvoice(owner, await createCurrentDraft(owner)));
  await waitUntil(() => deployment.smtp.pendingCount === 1);

  instance.sendSignal('SIGTERM');
  await instance.waitForOutput('Server is stopping');
  resumeSmtp();

  assert.equal(await instance.exitCode, 0);
  const { rows } = await deployment.pool.query(
    "SELECT 1 FROM graphile_worker.jobs WHERE task_identifier = 'send_invoice_email'",
  );
  assert.deepEqual([deployment.smtp.emails.length, rows.length], [1, 0]);
});
