import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  createCurrentDraft,
  createDeployment,
  getRelativeDate,
  moveActor,
} from '../support/deployment.js';
import {
  postExpense,
  suspendRequest,
  writeDuringFault,
} from '../support/faults.js';
import {
  createCustomer,
  getInvoice,
  sendInvoice,
} from '../support/invoices.js';
import { getProfitAndLoss, listTransactions } from '../support/ledger.js';
import { waitUntil } from '../support/waitUntil.js';

const deployment = await createDeployment();
after(deployment.destroy);

const startInstance = () =>
  deployment.startInstance({ JOB_LEASE_SECONDS: '2' });
let instance = await startInstance();

describe('after SIGKILL in a stream of writes', () => {
  let owner;
  let writes;

  before(async () => {
    owner = await deployment.createOwner(instance);
    writes = await writeDuringFault(owner, deployment.killInstances);
    instance = await startInstance();
    owner = moveActor(owner, instance);
  });

  test('every acknowledged write is stored', async () => {
    const storedIds = (await listTransactions(owner, { limit: 100 })).map(
      ({ id }) => id,
    );

    assert.deepEqual(
      writes.acknowledgedIds.filter(id => !storedIds.includes(id)),
      [],
    );
  });

  test('repeating every write books each one once', async () => {
    await Promise.all(writes.ids.map(id => readBody(postExpense(owner, id))));

    const report = await getProfitAndLoss(
      owner,
      getRelativeDate(-1),
      getRelativeDate(1),
    );
    assert.equal(report.netProfit, '-400.00');
  });
});

describe('after SIGKILL in the middle of sending an invoice', () => {
  let owner;
  let draft;

  before(async () => {
    owner = await deployment.createOwner(instance);
    draft = await createCurrentDraft(owner);
    const request = await suspendRequest(deployment, sendInvoice(owner, draft));
    await deployment.killInstances();
    await request.resume();
    instance = await startInstance();
    owner = moveActor(owner, instance);
  });

  test('the invoice is still a draft', async () => {
    assert.equal((await getInvoice(owner, draft)).status, 'draft');
  });

  test('the next invoice takes the first number', async () => {
    const invoice = await readBody(
      sendInvoice(owner, await createCurrentDraft(owner)),
    );

    assert.match(invoice.number, /-0001$/);
  });
});

test('delivers the e-mail that a killed process was sending, once', async () => {
  const owner = await deployment.createOwner(instance);
  const customer = await createCustomer(owner);
  await deployment.waitForEmptyQueue();
  const resumeSmtp = deployment.smtp.pause();
  await readBody(
    sendInvoice(
      owner,
      await createCurrentDraft(owner, { customerId: customer.id }),
    ),
  );
  await waitUntil(() => deployment.smtp.pendingCount === 1);

  await deployment.killInstances();
  resumeSmtp();
  instance = await startInstance();
  await deployment.waitForEmptyQueue();

  assert.equal(deployment.listEmails(customer.email).length, 1);
});

test('leaves a job locked while its process renews the lease', async () => {
  const owner = await deployment.createOwner(instance);
  const resumeSmtp = deployment.smtp.pause();
  await readBody(sendInvoice(owner, await createCurrentDraft(owner)));

  const job = await waitUntil(async () => {
    const { rows } = await deployment.pool.query(
      `SELECT attempts FROM graphile_worker.jobs JOIN job_leases ON job_id = id
       WHERE expires_at > locked_at + interval '5 seconds' OR attempts > 1`,
    );
    return rows[0];
  });
  resumeSmtp();

  assert.equal(job.attempts, 1);
});
