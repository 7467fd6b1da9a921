import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import {
  advanceCase,
  changeStage,
  uploadDocument,
} from '../../dev/caseActions.js';
import {
  createParties,
  createRenewalCase,
  createSetupCase,
  createVisaCase,
} from '../support/cases.js';
import { PDF_FILE } from '../support/files.js';
import { createPerson } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listCaseTypes(advisor, query) {
  const { items } = await readBody(
    advisor.root.get('/advisor/cases').query(query),
  );
  return items.map(({ type }) => type);
}

test('lists the oldest case first', async () => {
  const { owner, advisor } = await createParties(server);
  await createRenewalCase(owner);
  await createSetupCase(owner);

  assert.deepEqual(await listCaseTypes(advisor, { queue: 'my_turn' }), [
    'licence_renewal',
    'free_zone_setup',
  ]);
});

test('counts each open case in one queue', async () => {
  const { owner, advisor } = await createParties(server);
  await advanceCase(
    advisor,
    await createRenewalCase(owner),
    'awaiting_documents',
  );
  await advanceCase(advisor, await createSetupCase(owner), 'with_authority');
  await createVisaCase(owner, await createPerson(owner));

  const { myTurn, withClient, withAuthority } = await readBody(
    advisor.root.get('/advisor/queue-counts'),
  );

  assert.deepEqual([myTurn, withClient, withAuthority], [1, 1, 1]);
});

test("returns a case to the advisor's turn once every document is uploaded", async () => {
  const { owner, advisor } = await createParties(server);
  const serviceCase = await createRenewalCase(owner);
  await advanceCase(advisor, serviceCase, 'awaiting_documents');

  await Promise.all(
    serviceCase.documents.map(document =>
      uploadDocument(owner, document, PDF_FILE),
    ),
  );

  assert.deepEqual(await listCaseTypes(advisor, { queue: 'my_turn' }), [
    'licence_renewal',
  ]);
});

test('lists a cancelled case as closed', async () => {
  const { owner, advisor } = await createParties(server);

  await changeStage(owner, await createRenewalCase(owner), 'cancelled');

  assert.deepEqual(await listCaseTypes(advisor, { queue: 'closed' }), [
    'licence_renewal',
  ]);
});

test("finds a case by its person's name", async () => {
  const { owner, advisor } = await createParties(server);
  await createRenewalCase(owner);
  await createVisaCase(
    owner,
    await createPerson(owner, { fullName: 'Omar Haddad' }),
  );

  assert.deepEqual(await listCaseTypes(advisor, { search: 'haddad' }), [
    'visa',
  ]);
});

test('finds a case by a number typed in Arabic digits', async () => {
  const { owner, advisor } = await createParties(server);
  const { number } = await createRenewalCase(owner);
  const search = number.toLocaleString('ar-u-nu-arab', { useGrouping: false });

  assert.deepEqual(await listCaseTypes(advisor, { search }), [
    'licence_renewal',
  ]);
});

test("counts the client's unread messages of a case", async () => {
  const { owner, advisor } = await createParties(server);
  const { id } = await createRenewalCase(owner);
  await readBody(
    owner.post(`/threads/${id}/messages`, {
      id: randomUUID(),
      body: 'Any news?',
    }),
  );

  const { items } = await readBody(advisor.root.get('/advisor/cases'));

  assert.equal(items[0].unreadMessageCount, 1);
});
