import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { startSmtpCatcher } from '../../dev/smtpCatcher.js';
import { createSmtpMailer } from '../../src/adapters/smtpMailer.js';
import { listInvoiceEmails } from '../../src/invoices/emails/queries.js';
import { createSentInvoice } from '../support/invoices.js';
import { startTestServer } from '../support/testServer.js';

const replyCodes = new Map();
const smtpServer = await startSmtpCatcher({
  getRefusalCode: address => replyCodes.get(address),
});
const server = await startTestServer({
  mailer: createSmtpMailer({
    smtpUrl: smtpServer.url,
    mailFrom: 'hello@marsa.example',
    publicUrl: 'https://marsa.example',
  }),
});
const { pool } = server.dependencies;

beforeEach(() => replyCodes.clear());
after(() => smtpServer.stop());

const listSubjects = address =>
  smtpServer.emails
    .filter(email => email.to === address)
    .map(email => email.subject);

async function sendRefusedInvoice(owner, replyCode) {
  const invoice = await createSentInvoice(owner);
  replyCodes.set(invoice.recipient.email, replyCode);
  await server.runJobs();
  return invoice;
}

async function retryFailedJobs() {
  await pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now())',
  );
  await server.runJobs();
}

test('delivers an e-mail once after a temporary SMTP failure', async () => {
  const invoice = await sendRefusedInvoice(await server.createOwner(), 451);

  replyCodes.clear();
  await retryFailedJobs();
  await retryFailedJobs();

  assert.deepEqual(listSubjects(invoice.recipient.email), [
    'Invoice INV-0001 from Palm Studio FZCO',
  ]);
});

for (const [replyCode, expectedStatus] of [
  [undefined, 'sent'],
  [451, 'queued'],
  [550, 'undeliverable'],
]) {
  test(`lists an e-mail as ${expectedStatus} after reply ${replyCode ?? 250}`, async () => {
    const invoice = await sendRefusedInvoice(
      await server.createOwner(),
      replyCode,
    );

    const [{ status }] = await listInvoiceEmails(pool, invoice.id);

    assert.equal(status, expectedStatus);
  });
}

test('tells the owner of a permanent refusal', async () => {
  const owner = await server.createOwner();

  await sendRefusedInvoice(owner, 550);

  assert.deepEqual(listSubjects(owner.user.email), [
    "An e-mail about INV-0001 wasn't delivered",
  ]);
});
