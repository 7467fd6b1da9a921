import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { enqueueJob } from '../../src/jobs/queue.js';
import {
  createCurrentDraft,
  createDeployment,
  getRelativeDate,
  moveActor,
} from '../support/deployment.js';
import {
  createCustomer,
  getInvoice,
  recordPayment,
  sendInvoice,
} from '../support/invoices.js';
import { connectActor } from '../support/live.js';
import { sendMessage } from '../support/messages.js';

const deployment = await createDeployment();
after(deployment.destroy);

// Both start at once on the empty database, so both try to migrate it.
const instances = await Promise.all([
  deployment.startInstance(),
  deployment.startInstance(),
]);

/** Returns one owner twice, with one instance each. */
async function createOwnerPair(companyFields) {
  const owner = await deployment.createOwner(instances[0], companyFields);
  return [owner, moveActor(owner, instances[1])];
}

const createSentInvoice = async (owner, fields) =>
  readBody(sendInvoice(owner, await createCurrentDraft(owner, fields)));

async function runTaskFourTimes(taskName) {
  await Promise.all(
    Array.from({ length: 4 }, () => enqueueJob(deployment.pool, taskName, {})),
  );
  await deployment.waitForEmptyQueue();
}

test('numbers concurrent invoices without a gap or a duplicate', async () => {
  const owners = await createOwnerPair();

  const invoices = await Promise.all(
    [0, 1, 0, 1, 0, 1].map(index => createSentInvoice(owners[index])),
  );

  assert.deepEqual(invoices.map(({ number }) => number.slice(-4)).sort(), [
    '0001',
    '0002',
    '0003',
    '0004',
    '0005',
    '0006',
  ]);
});

test('e-mails an invoice once when both instances send it', async () => {
  const owners = await createOwnerPair();
  const customer = await createCustomer(owners[0]);
  const draft = await createCurrentDraft(owners[0], {
    customerId: customer.id,
  });

  await Promise.all(owners.map(owner => readBody(sendInvoice(owner, draft))));
  await deployment.waitForEmptyQueue();

  assert.equal(deployment.listEmails(customer.email).length, 1);
});

test('accepts one of two payments that together exceed the balance', async () => {
  const owners = await createOwnerPair();
  const invoice = await createSentInvoice(owners[0], { unitPrice: '100.00' });

  const responses = await Promise.all(
    owners.map(owner => recordPayment(owner, invoice, { amount: '60.00' })),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 422]);
});

test('records a payment once when both instances receive it', async () => {
  const owners = await createOwnerPair();
  const invoice = await createSentInvoice(owners[0], { unitPrice: '100.00' });
  const payment = { id: randomUUID(), amount: '40.00' };

  await Promise.all(
    owners.map(owner => readBody(recordPayment(owner, invoice, payment))),
  );

  assert.equal((await getInvoice(owners[0], invoice)).balance, '60.00');
});

test('announces a chat message to a device on the other instance', async t => {
  const owner = await deployment.createOwner(instances[0]);
  const advisor = await deployment.createAdvisor(instances[1], owner);
  const connection = await connectActor(instances[1], advisor);
  t.after(() => connection.socket.terminate());

  await sendMessage(owner);

  const events = [await connection.readEvent(), await connection.readEvent()];
  assert.deepEqual(
    events.find(({ type }) => type === 'company'),
    { type: 'company', companyId: owner.company.id },
  );
});

test('stores a chat message once when both instances receive it', async () => {
  const owners = await createOwnerPair();
  const message = { id: randomUUID(), threadId: randomUUID() };

  await Promise.all(owners.map(owner => sendMessage(owner, message)));

  const { items } = await readBody(
    owners[0].get(`/threads/${message.threadId}/messages`),
  );
  assert.equal(items.length, 1);
});

test('sends one reminder of an overdue invoice', async () => {
  const [owner] = await createOwnerPair({ sendsReminders: true });
  const customer = await createCustomer(owner);
  const invoice = await createSentInvoice(owner, {
    customerId: customer.id,
    issueDate: getRelativeDate(-3),
    dueDate: getRelativeDate(-1),
  });
  // An invoice that was e-mailed after its due date gets no automatic reminder.
  await deployment.pool.query(
    'UPDATE invoice_emails SET date = $1 WHERE invoice_id = $2',
    [getRelativeDate(-3), invoice.id],
  );

  await runTaskFourTimes('queue_overdue_reminders');

  const reminders = deployment
    .listEmails(customer.email)
    .filter(({ subject }) => /reminder/i.test(subject));
  assert.equal(reminders.length, 1);
});

test('sends one reminder of a licence that expires', async () => {
  const [owner] = await createOwnerPair({ licenceExpiry: getRelativeDate(30) });

  await runTaskFourTimes('send_deadline_reminders');

  const reminders = deployment
    .listEmails(owner.user.email)
    .filter(({ subject }) => /licence/i.test(subject));
  assert.equal(reminders.length, 1);
});
