import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import supertest from 'supertest';
import { createLogger } from '../../src/adapters/logger.js';
import { createDiskFileStore } from '../../src/files/diskFileStore.js';
import { sendStoredFile, storeUpload } from '../../src/files/uploads.js';
import { UPLOAD_OPTIONS } from '../../src/http/contract.js';
import { handleError } from '../../src/http/errorHandler.js';
import { createRequestLogger } from '../../src/http/requestLogger.js';
import {
  createPdfFile,
  HEIC_FILE,
  JPEG_FILE,
  PDF_FILE,
  PNG_FILE,
} from '../support/files.js';

const UPLOAD_OPERATION = {
  requestBody: {
    content: {
      'multipart/form-data': {
        schema: {
          type: 'object',
          properties: { file: { type: 'string', format: 'binary' } },
        },
      },
    },
  },
  responses: { 200: { description: 'The stored file' } },
};

const directory = await mkdtemp(join(tmpdir(), 'marsa-files-'));
const diskFileStore = createDiskFileStore(directory);
after(() => rm(directory, { recursive: true }));

/** Returns a client of a server that only uploads and downloads. */
function createAgent({ fileStore = diskFileStore, imagesOnly } = {}) {
  const app = express();
  app.use(createRequestLogger(createLogger('silent')));
  app.get('/download', (request, response) =>
    sendStoredFile({ fileStore }, response, request.query),
  );
  app.use(
    OpenApiValidator.middleware({
      apiSpec: {
        openapi: '3.0.3',
        info: { title: 'Uploads', version: '1' },
        paths: { '/upload': { post: UPLOAD_OPERATION } },
      },
      fileUploader: UPLOAD_OPTIONS,
    }),
  );
  app.post('/upload', async (request, response) => {
    response.json(await storeUpload({ fileStore }, request, { imagesOnly }));
  });
  return supertest(app.use(handleError));
}

const upload = (buffer, fileName, options) =>
  createAgent(options).post('/upload').attach('file', buffer, fileName);
const download = file => createAgent().get('/download').query(file);
const getRefusal = response => [response.status, response.body.code];

for (const [buffer, mime, fileName] of [
  [PDF_FILE, 'application/pdf', 'scan.html.pdf'],
  [PNG_FILE, 'image/png', 'scan.html.png'],
  [JPEG_FILE, 'image/jpeg', 'scan.html.jpg'],
]) {
  test(`detects ${mime} by content and corrects the extension`, async () => {
    const { body } = await upload(buffer, 'scan.html');

    assert.deepEqual([body.mime, body.fileName], [mime, fileName]);
  });
}

for (const fileName of [
  'رخصة تجارية (2).PDF',
  'lease, final #2 100%.pdf',
  'the "final" lease.pdf',
]) {
  test(`keeps the name ${fileName}`, async () => {
    const { body } = await upload(PDF_FILE, fileName);

    assert.equal(body.fileName, fileName);
  });
}

test('stores the same file twice under two keys', async () => {
  const first = await upload(PDF_FILE, 'lease.pdf');
  const second = await upload(PDF_FILE, 'lease.pdf');

  assert.notEqual(first.body.fileKey, second.body.fileKey);
});

test('downloads the uploaded bytes', async () => {
  const { body: file } = await upload(PNG_FILE, 'إيصال.png');

  const response = await download(file);

  assert.deepEqual([response.type, response.body], ['image/png', PNG_FILE]);
});

test('accepts a file of exactly 10 MB', async () => {
  const { body } = await upload(createPdfFile(10485760), 'scan.pdf');

  assert.equal(body.sizeBytes, 10485760);
});

test('refuses a file one byte over 10 MB', async () => {
  const response = await upload(createPdfFile(10485761), 'scan.pdf');

  assert.deepEqual(getRefusal(response), [413, 'file_too_large']);
});

test('refuses HEIC bytes named as a JPG', async () => {
  const response = await upload(HEIC_FILE, 'receipt.jpg');

  assert.deepEqual(getRefusal(response), [422, 'file_type_not_allowed']);
});

test('refuses a PDF where only images are allowed', async () => {
  const response = await upload(PDF_FILE, 'logo.pdf', { imagesOnly: true });

  assert.deepEqual(getRefusal(response), [422, 'file_type_not_allowed']);
});

test('refuses an empty file', async () => {
  const response = await upload(Buffer.alloc(0), 'scan.pdf');

  assert.deepEqual(getRefusal(response), [422, 'file_empty']);
});

test('refuses a text field in place of the file', async () => {
  const response = await createAgent().post('/upload').field('file', 'text');

  assert.deepEqual(response.body.fields, { file: 'required' });
});

test('refuses a truncated multipart body', async () => {
  const response = await createAgent()
    .post('/upload')
    .type('multipart/form-data; boundary=part')
    .send('--part\r\nContent-Disposition: form-data; name="file"\r\n\r\nab');

  assert.deepEqual(getRefusal(response), [422, 'malformed_request']);
});

test('responds 503 when the store cannot write', async () => {
  const fileStore = { save: () => Promise.reject(new Error('ENOSPC')) };

  const response = await upload(PDF_FILE, 'scan.pdf', { fileStore });

  assert.deepEqual(getRefusal(response), [503, 'file_store_unavailable']);
});

test('responds 503 when the store cannot read', async () => {
  const response = await download({ fileKey: 'missing' });

  assert.deepEqual(getRefusal(response), [503, 'file_store_unavailable']);
});
