import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  addCaseFile,
  changeStage,
  uploadDocument,
} from '../../dev/caseActions.js';
import {
  createParties,
  createRenewalCase,
  createSetupCase,
  createUploadedDocument,
} from '../support/cases.js';
import {
  createPdfFile,
  HEIC_FILE,
  PDF_FILE,
  PNG_FILE,
} from '../support/files.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const countStoredFiles = async () =>
  (await readdir(server.dependencies.config.fileDirectory)).length;

async function createCaseWithFiles(owner, fileCount) {
  const serviceCase = await createRenewalCase(owner);
  await readBody(uploadDocument(owner, serviceCase.documents[0], PDF_FILE));
  for (let index = 1; index < fileCount; index += 1) {
    await readBody(addCaseFile(owner, serviceCase, PDF_FILE));
  }
  return serviceCase;
}

test('refuses HEIC bytes named receipt.jpg', async () => {
  const owner = await server.createOwner();
  const { documents } = await createRenewalCase(owner);

  const { status, body } = await uploadDocument(
    owner,
    documents[0],
    HEIC_FILE,
    'receipt.jpg',
  );

  assert.deepEqual([status, body.code], [422, 'file_type_not_allowed']);
});

test('refuses a 12 MB file', async () => {
  const owner = await server.createOwner();
  const { documents } = await createRenewalCase(owner);

  const { body } = await uploadDocument(
    owner,
    documents[0],
    createPdfFile(12 * 1024 * 1024),
  );

  assert.equal(body.code, 'file_too_large');
});

test('preserves the names and bytes of files with equal, unusual names', async () => {
  const owner = await server.createOwner();
  const { id, documents } = await createSetupCase(owner);
  const fileNames = [
    'رخصة تجارية (2).PDF',
    'رخصة تجارية (2).PDF',
    'lease, final #2 100%.pdf',
    'lease, final #2 100%.pdf',
  ];
  const buffers = fileNames.map((_name, index) => createPdfFile(1000 + index));

  for (const [index, fileName] of fileNames.entries()) {
    await readBody(
      uploadDocument(owner, documents[index], buffers[index], fileName),
    );
  }

  const uploaded = (await readBody(owner.get(`/cases/${id}`))).documents.slice(
    0,
    4,
  );
  const downloads = uploaded.map(document =>
    readBody(owner.get(`/documents/${document.id}/file`).responseType('blob')),
  );
  assert.deepEqual(
    uploaded.map(({ fileName }) => fileName),
    fileNames,
  );
  assert.deepEqual(await Promise.all(downloads), buffers);
});

test('accepts one of two concurrent uploads to a case with 29 files', async () => {
  const owner = await server.createOwner();
  const { documents } = await createCaseWithFiles(owner, 29);
  const storedCount = await countStoredFiles();

  const responses = await Promise.all(
    documents
      .slice(1)
      .map(document => uploadDocument(owner, document, PDF_FILE)),
  );

  assert.deepEqual(responses.map(({ body }) => body.code).sort(), [
    'too_many_files',
    undefined,
  ]);
  assert.equal(await countStoredFiles(), storedCount + 1);
});

test('allows a replacement in a case with 30 files', async () => {
  const owner = await server.createOwner();
  const { documents } = await createCaseWithFiles(owner, 30);

  assert.equal(
    (await uploadDocument(owner, documents[0], PNG_FILE)).status,
    200,
  );
});

test("allows the advisor's output in a case with 30 files", async () => {
  const { owner, advisor } = await createParties(server);
  const serviceCase = await createCaseWithFiles(owner, 30);

  assert.equal((await addCaseFile(advisor, serviceCase, PDF_FILE)).status, 201);
});

test('deletes a replaced file from the store', async () => {
  const owner = await server.createOwner();
  const document = await createUploadedDocument(owner);
  const storedCount = await countStoredFiles();

  await readBody(uploadDocument(owner, document, PNG_FILE));

  assert.equal(await countStoredFiles(), storedCount);
});

test('adds one file when an upload is repeated with the same id', async () => {
  const owner = await server.createOwner();
  const serviceCase = await createRenewalCase(owner);
  const id = randomUUID();
  const sendFile = () =>
    readBody(
      owner
        .post(`/cases/${serviceCase.id}/files`)
        .field({ id })
        .attach('file', PDF_FILE, 'extra.pdf'),
    );

  await sendFile();
  const { documents } = await sendFile();

  assert.equal(documents.filter(({ fileName }) => fileName).length, 1);
});

test('refuses an upload to a cancelled case', async () => {
  const owner = await server.createOwner();
  const serviceCase = await createRenewalCase(owner);
  await readBody(changeStage(owner, serviceCase, 'cancelled'));

  const { body } = await uploadDocument(
    owner,
    serviceCase.documents[0],
    PDF_FILE,
  );

  assert.equal(body.code, 'case_closed');
});
