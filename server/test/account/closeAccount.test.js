import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { createActor, readBody } from '../../dev/actors.js';
import { enqueueJob } from '../../src/jobs/queue.js';
import {
  bookSlot,
  listAdvisorSlots,
  publishSlots,
} from '../support/appointments.js';
import {
  createParties,
  createRenewalCase,
  createSetupCase,
  createUploadedDocument,
  createVisaCase,
} from '../support/cases.js';
import {
  buildLine,
  createCustomer,
  createDraft,
  createSentInvoice,
  getPayPath,
} from '../support/invoices.js';
import { sendAttachment, sendMessage } from '../support/messages.js';
import { createPerson } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { pool, config } = server.dependencies;

const closeAccount = (owner, email = owner.user.email) =>
  owner.root.post('/me/close', { email });

/** Searches every table, so that a new table with personal data fails the erasure test. */
async function listTablesContaining(text) {
  const { rows } = await pool.query(
    `SELECT table_name FROM information_schema.tables
     WHERE table_schema = 'public'
       AND strpos(query_to_xml(format('SELECT * FROM %I.%I', table_schema, table_name), false, false, '')::text, $1) > 0
     ORDER BY table_name`,
    [text],
  );
  return rows.map(row => row.table_name);
}

async function createBookedCase() {
  const { owner, advisor } = await createParties(server);
  const serviceCase = await createVisaCase(owner, await createPerson(owner));
  await readBody(
    bookSlot(owner, serviceCase, (await publishSlots(advisor))[0]),
  );
  return { owner, advisor };
}

test('ends the sessions of all devices', async () => {
  const owner = await server.createOwner();
  const otherDevice = await createActor(server.dependencies, server.agent, {
    email: owner.user.email,
  });

  await readBody(closeAccount(owner));

  assert.equal((await otherDevice.get('/me')).status, 401);
});

test("refuses an e-mail address that is not the account's", async () => {
  const response = await closeAccount(
    await server.createOwner(),
    'other@example.com',
  );

  assert.deepEqual(response.body.fields, { email: 'account_email_mismatch' });
});

test('accepts the address in capitals and with spaces', async () => {
  const owner = await server.createOwner();

  const response = await closeAccount(
    owner,
    ` ${owner.user.email.toUpperCase()} `,
  );

  assert.equal(response.status, 204);
});

test('erases names, passports, forms, messages, drafts and customers', async () => {
  const { owner } = await createParties(server);
  await readBody(owner.root.patch('/me', { name: 'PRIVATE Owner' }));
  await createVisaCase(
    owner,
    await createPerson(owner, {
      fullName: 'PRIVATE Person',
      passportNo: 'PRIVATE1',
    }),
  );
  await createSetupCase(owner).then(({ id }) =>
    pool.query(
      `UPDATE cases SET form_data = '{"name": "PRIVATE"}' WHERE id = $1`,
      [id],
    ),
  );
  await sendMessage(owner, { body: 'PRIVATE message' });
  await createCustomer(owner, { name: 'PRIVATE Customer' });
  await createDraft(owner, {
    lines: [buildLine({ description: 'PRIVATE line' })],
  });

  await readBody(closeAccount(owner));

  assert.deepEqual(await listTablesContaining('PRIVATE'), []);
  assert.deepEqual(await listTablesContaining(owner.user.email), []);
});

test('deletes uploaded documents and attachments from the file store', async () => {
  const { owner } = await createParties(server);
  await server.runJobs();
  const earlierFiles = await readdir(config.fileDirectory);
  await createUploadedDocument(owner);
  await sendAttachment(owner);

  await readBody(closeAccount(owner));
  await server.runJobs();

  assert.deepEqual(await readdir(config.fileDirectory), earlierFiles);
});

test('keeps a sent invoice with its recipient', async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner, { name: 'Retained Trading' });
  await createSentInvoice(owner, { customerId: customer.id });

  await readBody(closeAccount(owner));

  assert.deepEqual(await listTablesContaining('Retained Trading'), [
    'invoices',
  ]);
});

test('stops pay links', async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);

  await readBody(closeAccount(owner));

  assert.equal((await server.agent.get(getPayPath(invoice))).status, 404);
});

test("ends the advisor's access", async () => {
  const { owner, advisor } = await createParties(server);

  await readBody(closeAccount(owner));

  assert.equal((await advisor.get('')).status, 404);
});

test('frees a booked slot', async () => {
  const { owner, advisor } = await createBookedCase();

  await readBody(closeAccount(owner));

  assert.equal((await listAdvisorSlots(advisor))[0].status, 'open');
});

test('drops e-mails that were still queued for the owner', async () => {
  await server.runJobs();
  const { owner } = await createBookedCase();
  const { emails } = server.dependencies.mailer;
  const earlierCount = emails.length;

  await readBody(closeAccount(owner));
  await server.runJobs();

  const { rows: failedJobs } = await pool.query(
    'SELECT last_error FROM graphile_worker.jobs',
  );
  assert.deepEqual([emails.slice(earlierCount), failedJobs], [[], []]);
});

test('stops deadline reminders', async () => {
  const owner = await server.createOwner({ licenceExpiry: '2027-06-08' });
  await readBody(closeAccount(owner));

  await enqueueJob(pool, 'send_deadline_reminders', {});
  await server.runJobs();

  const { rowCount } = await pool.query(
    'SELECT FROM notifications WHERE user_id = $1',
    [owner.user.id],
  );
  assert.equal(rowCount, 0);
});

test('refuses while a case is with the authority', async () => {
  const { owner } = await createParties(server);
  const { id } = await createRenewalCase(owner);
  await pool.query("UPDATE cases SET stage = 'with_authority' WHERE id = $1", [
    id,
  ]);

  const response = await closeAccount(owner);

  assert.deepEqual(
    [response.status, response.body.code],
    [422, 'case_with_authority'],
  );
});

test('gives the same address a new, empty account', async () => {
  const owner = await server.createOwner();
  await readBody(closeAccount(owner));

  const newUser = await server.createUser({ email: owner.user.email });

  assert.deepEqual((await readBody(newUser.get('/companies'))).items, []);
});
