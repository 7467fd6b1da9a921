import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDF_FILE } from '../support/files.js';
import { createTransaction } from '../support/ledger.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const owner = await server.createOwner();
const receiptPath = `/transactions/${(await createTransaction(owner)).id}/receipt`;

const postCustomer = headers =>
  owner.post('/customers').type('json').set(headers);

function postPart(
  disposition,
  contentType = 'multipart/form-data; boundary=part',
) {
  return owner
    .post(receiptPath)
    .set('Content-Type', contentType)
    .send(
      `--part\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${PDF_FILE}\r\n--part--\r\n`,
    );
}

const requestsByName = {
  'a missing JSON body': () => owner.post('/customers'),
  'an empty JSON body': () => postCustomer({}).send(''),
  'truncated JSON': () => postCustomer({}).send('{ "name": '),
  'an unknown charset': () =>
    postCustomer({ 'Content-Type': 'application/json; charset=x' }).send('{}'),
  'an unparseable content type': () =>
    postCustomer({ 'Content-Type': ';;' }).send('{}'),
  'a false content encoding': () =>
    postCustomer({ 'Content-Encoding': 'gzip' }).send('{}'),
  'an upload in place of JSON': () =>
    owner.post('/customers').attach('file', PDF_FILE, 'a.pdf'),
  'JSON in place of an upload': () =>
    owner.post(receiptPath, { file: 'a.pdf' }),
  'a missing upload': () => owner.post(receiptPath),
  'two files': () =>
    owner
      .post(receiptPath)
      .attach('file', PDF_FILE, 'a.pdf')
      .attach('file', PDF_FILE, 'b.pdf'),
  'a file under another field name': () =>
    postPart('name="constructor"; filename="a.pdf"'),
  'a part without a name': () => postPart('filename="a.pdf"'),
  'a field name with a huge index': () => postPart('name="id[4294967294]"'),
  'a multipart type without a boundary': () =>
    postPart('name="file"', 'multipart/form-data'),
  'an undecodable company id': () => owner.root.get('/companies/%E0%A4%A'),
  'an unknown query parameter': () => owner.get('/customers?constructor[a]=1'),
  'an unknown method': () => owner.patch('/customers', {}),
};

for (const [name, sendRequest] of Object.entries(requestsByName)) {
  test(`refuses ${name}`, async () => {
    const { clientError, text } = await sendRequest();

    assert.ok(clientError, text);
  });
}

for (const [name, encodedFileName] of [
  ['U+0000', 'a%00b.pdf'],
  ['a line break', 'a%0D%0Ab.pdf'],
  ['a lone surrogate', 'a%ED%A0%80b.pdf'],
  ['500 emoji', `a${'%F0%9F%98%80'.repeat(500)}.pdf`],
]) {
  test(`stores and serves a file whose name has ${name}`, async () => {
    const upload = await postPart(
      `name="file"; filename*=utf-8''${encodedFileName}`,
    );
    const download = await owner.get(receiptPath);

    assert.deepEqual([upload.status, download.status], [200, 200]);
  });
}
