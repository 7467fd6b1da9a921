import assert from 'node:assert/strict';
import { rename, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { drawLogo } from '../../dev/seed/logo.js';
import { PDF_FILE, PNG_FILE } from '../support/files.js';
import { createCustomer, createSentInvoice } from '../support/invoices.js';
import { createTransaction } from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { config, pool } = server.dependencies;

/** Runs `callback` while a regular file stands where the file directory was, so every store call fails. */
async function runWithFailingStore(callback) {
  const { fileDirectory } = config;
  await rename(fileDirectory, `${fileDirectory}.saved`);
  await writeFile(fileDirectory, '');
  try {
    return await callback();
  } finally {
    await rm(fileDirectory);
    await rename(`${fileDirectory}.saved`, fileDirectory);
  }
}

const getRefusal = ({ status, body }) => [status, body.code];
const STORE_REFUSAL = [503, 'file_store_unavailable'];

test('keeps the previous receipt when its replacement cannot be stored', async () => {
  const owner = await server.createOwner();
  const path = `/transactions/${(await createTransaction(owner)).id}/receipt`;
  await readBody(owner.post(path).attach('file', PDF_FILE, 'receipt.pdf'));

  const response = await runWithFailingStore(() =>
    owner.post(path).attach('file', PNG_FILE, 'receipt.png'),
  );

  assert.deepEqual(getRefusal(response), STORE_REFUSAL);
  assert.deepEqual(
    await readBody(owner.get(path).responseType('blob')),
    PDF_FILE,
  );
});

test('adds no message when its attachment cannot be stored', async () => {
  const owner = await server.createOwner();

  await runWithFailingStore(() =>
    owner
      .post(`/threads/${owner.company.id}/attachments`)
      .attach('file', PDF_FILE, 'receipt.pdf'),
  );

  assert.deepEqual((await readBody(owner.get('/threads'))).items, []);
});

test("responds 503 for an invoice's PDF", async () => {
  const owner = await server.createOwner();
  const invoice = await createSentInvoice(owner);

  const response = await runWithFailingStore(() =>
    owner.get(`/invoices/${invoice.id}/pdf`),
  );

  assert.deepEqual(getRefusal(response), STORE_REFUSAL);
});

test('responds 503 for a logo', async () => {
  const owner = await server.createOwner();
  const { logoId } = await readBody(
    owner.post('/logo').attach('file', drawLogo(), 'logo.png'),
  );

  const response = await runWithFailingStore(() =>
    server.agent.get(`/logos/${logoId}`),
  );

  assert.deepEqual(getRefusal(response), STORE_REFUSAL);
});

test("delivers an invoice's e-mail once the store works again", async () => {
  const owner = await server.createOwner();
  const customer = await createCustomer(owner);
  await runWithFailingStore(async () => {
    await createSentInvoice(owner, { customerId: customer.id });
    await server.runJobs();
  });

  await pool.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now()) FROM graphile_worker.jobs',
  );
  await server.runJobs();

  const attachmentCounts = server
    .listEmails(customer.email)
    .map(email => email.attachments.length);
  assert.deepEqual(attachmentCounts, [1]);
});
