import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  createCurrentDraft,
  createDeployment,
  getRelativeDate,
} from '../support/deployment.js';
import {
  postExpense,
  startDatabaseOutage,
  suspendRequest,
  terminateConnections,
  writeDuringFault,
} from '../support/faults.js';
import {
  createCustomer,
  getPayPath,
  sendInvoice,
} from '../support/invoices.js';
import { getProfitAndLoss, listTransactions } from '../support/ledger.js';
import { waitUntil } from '../support/waitUntil.js';

const deployment = await createDeployment();
after(deployment.destroy);
const instance = await deployment.startInstance({ JOB_LEASE_SECONDS: '5' });

/** Resolves once no terminated connection is left that a later request could be given. */
async function waitForRecovery() {
  await waitUntil(async () => {
    const responses = await Promise.all(
      Array.from({ length: 16 }, () => instance.agent.get('/health')),
    );
    return responses.every(response => response.ok);
  });
}

describe('after its connections end in a stream of writes', () => {
  let owner;
  let writes;

  before(async () => {
    owner = await deployment.createOwner(instance);
    writes = await writeDuringFault(owner, () =>
      terminateConnections(deployment),
    );
    await waitForRecovery();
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

test('responds 503 to a write whose connection ends before the commit', async t => {
  t.after(waitForRecovery);
  const owner = await deployment.createOwner(instance);
  const request = await suspendRequest(deployment, postExpense(owner));

  await terminateConnections(deployment);
  const { status, body } = await request.response;
  await request.resume();

  assert.deepEqual([status, body.code], [503, 'database_unavailable']);
});

describe('during an outage', () => {
  let owner;
  let invoice;
  let endOutage;

  before(async () => {
    owner = await deployment.createOwner(instance);
    invoice = await readBody(
      sendInvoice(owner, await createCurrentDraft(owner)),
    );
    await deployment.waitForEmptyQueue();
    endOutage = await startDatabaseOutage(deployment);
  });
  after(async () => {
    await endOutage();
    await waitForRecovery();
  });

  const requestsByName = {
    'the health check': () => instance.agent.get('/health'),
    'a signed-in request': () => owner.get('/invoices'),
    'a sign-in': () =>
      instance.agent.post('/auth/code').send({ email: 'layla@example.com' }),
  };
  for (const [name, sendRequest] of Object.entries(requestsByName)) {
    test(`${name} responds 503`, async () => {
      assert.equal((await sendRequest()).status, 503);
    });
  }

  test('the pay page asks the payer to come back', async () => {
    const { status, text } = await instance.agent.get(getPayPath(invoice));

    assert.equal(status, 503);
    assert.match(text, /Open the same link again in a few minutes/);
  });
});

test('finishes a job that could not store its result during an outage', async () => {
  const owner = await deployment.createOwner(instance);
  const customer = await createCustomer(owner);
  const resumeSmtp = deployment.smtp.pause();
  await readBody(
    sendInvoice(
      owner,
      await createCurrentDraft(owner, { customerId: customer.id }),
    ),
  );
  await waitUntil(() => deployment.smtp.pendingCount === 1);

  const endOutage = await startDatabaseOutage(deployment);
  resumeSmtp();
  await instance.waitForOutput('"msg":"Job failed"');
  await endOutage();
  await deployment.waitForEmptyQueue();

  // The job runs again, and the recipient's mail server merges copies that share a Message-ID.
  const messageIds = deployment
    .listEmails(customer.email)
    .map(email => email.messageId);
  assert.equal(new Set(messageIds).size, 1);
});
