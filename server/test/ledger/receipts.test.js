import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { HEIC_FILE, PDF_FILE, PNG_FILE } from '../support/files.js';
import { createTransaction, listTransactions } from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const getReceiptPath = transaction => `/transactions/${transaction.id}/receipt`;
const uploadReceipt = (owner, transaction, file, fileName) =>
  owner.post(getReceiptPath(transaction)).attach('file', file, fileName);

test("returns a receipt's bytes to the advisor", async () => {
  const owner = await server.createOwner();
  const advisor = await server.createAdvisor(owner);
  const transaction = await createTransaction(owner);
  await uploadReceipt(owner, transaction, PNG_FILE, 'إيصال.png');

  const response = await advisor.get(getReceiptPath(transaction));

  assert.deepEqual(response.body, PNG_FILE);
});

test("keeps the transaction's version when a receipt is attached", async () => {
  const owner = await server.createOwner();

  const response = await uploadReceipt(
    owner,
    await createTransaction(owner),
    PDF_FILE,
    'rent.pdf',
  );

  assert.equal(response.body.version, 1);
});

test('rejects HEIC bytes named receipt.jpg and keeps the transaction', async () => {
  const owner = await server.createOwner();
  const transaction = await createTransaction(owner);

  const response = await uploadReceipt(
    owner,
    transaction,
    HEIC_FILE,
    'receipt.jpg',
  );

  assert.equal(response.status, 422);
  assert.deepEqual(await listTransactions(owner), [transaction]);
});

test('deletes the file of a replaced receipt', async () => {
  const owner = await server.createOwner();
  const transaction = await readBody(
    uploadReceipt(owner, await createTransaction(owner), PDF_FILE, 'rent.pdf'),
  );

  await uploadReceipt(owner, transaction, PNG_FILE, 'rent.png');

  await assert.rejects(
    server.dependencies.fileStore.read(transaction.attachmentKey),
    error => error.cause.code === 'ENOENT',
  );
});

test('returns 404 for a removed receipt', async () => {
  const owner = await server.createOwner();
  const transaction = await readBody(
    uploadReceipt(owner, await createTransaction(owner), PDF_FILE, 'rent.pdf'),
  );

  await owner.delete(getReceiptPath(transaction));

  assert.equal((await owner.get(getReceiptPath(transaction))).status, 404);
});
