import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { reviewDocument, uploadDocument } from '../../dev/caseActions.js';
import {
  createParties,
  createRenewalCase,
  createSetupCase,
  createUploadedDocument,
} from '../support/cases.js';
import { PDF_FILE, PNG_FILE } from '../support/files.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const reuseDocument = (owner, document, source) =>
  owner.post(`/documents/${document.id}/reuse`, {
    sourceDocumentId: source.id,
  });

async function createAcceptedDocument({ owner, advisor }) {
  const document = await createUploadedDocument(owner);
  await readBody(reviewDocument(advisor, document, 'accepted'));
  return document;
}

test("starts a case with its type's checklist", async () => {
  const { documents } = await createRenewalCase(await server.createOwner());

  assert.deepEqual(
    documents.map(({ kind, status }) => `${kind}:${status}`),
    ['trade_licence:requested', 'lease:requested', 'passport:requested'],
  );
});

test('requires a name for a requested document of kind other', async () => {
  const { owner, advisor } = await createParties(server);
  const { id } = await createRenewalCase(owner);

  const { body } = await advisor.post(`/cases/${id}/documents`, {
    kind: 'other',
  });

  assert.deepEqual(body.fields, { label: 'required' });
});

test('withdraws a checklist item', async () => {
  const { owner, advisor } = await createParties(server);
  const { documents } = await createRenewalCase(owner);

  const { body } = await advisor.delete(`/documents/${documents[1].id}`);

  assert.deepEqual(
    body.documents.map(({ kind }) => kind),
    ['trade_licence', 'passport'],
  );
});

test('requires a reason to reject a document', async () => {
  const { owner, advisor } = await createParties(server);

  const { body } = await reviewDocument(
    advisor,
    await createUploadedDocument(owner),
    'rejected',
  );

  assert.deepEqual(body.fields, { note: 'reason_required' });
});

test('clears the rejection when the client uploads again', async () => {
  const { owner, advisor } = await createParties(server);
  const document = await createUploadedDocument(owner);
  await readBody(reviewDocument(advisor, document, 'rejected', 'Blurred'));

  const {
    documents: [{ status, note }],
  } = await readBody(uploadDocument(owner, document, PNG_FILE));

  assert.deepEqual([status, note], ['uploaded', null]);
});

test('refuses to accept a file that was replaced after the advisor saw it', async () => {
  const { owner, advisor } = await createParties(server);
  const document = await createUploadedDocument(owner);
  server.setDate('2027-06-02');
  await readBody(uploadDocument(owner, document, PNG_FILE));

  const { body } = await advisor.post(`/documents/${document.id}/review`, {
    status: 'accepted',
    uploadedAt: document.uploadedAt,
  });

  assert.equal(body.code, 'document_replaced');
});

test('refuses to replace an accepted document', async () => {
  const parties = await createParties(server);

  const { body } = await uploadDocument(
    parties.owner,
    await createAcceptedDocument(parties),
    PNG_FILE,
  );

  assert.equal(body.code, 'document_locked');
});

test('takes a new file for an accepted document that is requested again', async () => {
  const parties = await createParties(server);
  const document = await createAcceptedDocument(parties);

  await readBody(reviewDocument(parties.advisor, document, 'requested'));

  assert.equal(
    (await uploadDocument(parties.owner, document, PNG_FILE)).status,
    200,
  );
});

test('keeps a reused file after its source is withdrawn', async () => {
  const { owner, advisor } = await createParties(server);
  const source = await createAcceptedDocument({ owner, advisor });
  const {
    documents: [document],
  } = await createSetupCase(owner);
  await readBody(reuseDocument(owner, document, source));

  await readBody(advisor.delete(`/documents/${source.id}`));

  assert.deepEqual(
    await readBody(
      owner.get(`/documents/${document.id}/file`).responseType('blob'),
    ),
    PDF_FILE,
  );
});

test("refuses to reuse another company's document", async () => {
  const source = await createAcceptedDocument(await createParties(server));
  const owner = await server.createOwner();
  const { documents } = await createSetupCase(owner);

  const { body } = await reuseDocument(owner, documents[0], source);

  assert.equal(body.code, 'document_not_reusable');
});

test("lists a company's files without the items that have none", async () => {
  const owner = await server.createOwner();
  await createUploadedDocument(owner);

  const { items } = await readBody(owner.get('/documents'));

  assert.deepEqual(
    items.map(({ kind, caseType }) => [kind, caseType]),
    [['trade_licence', 'licence_renewal']],
  );
});
