import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { createSetupCase } from '../support/cases.js';
import {
  ATTACHMENT_BYTES,
  markRead,
  sendAttachment,
  sendMessage,
} from '../support/messages.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const listItems = async (actor, path) =>
  (await readBody(actor.get(path))).items;
const listUnreadCounts = async actor =>
  (await readBody(actor.root.get('/unread-threads'))).threads.map(
    thread => thread.unreadCount,
  );

async function createParties() {
  const owner = await server.createOwner();
  return { owner, advisor: await server.createAdvisor(owner) };
}

test('a thread is named after its first message and shows its last', async () => {
  const { owner, advisor } = await createParties();
  const { threadId } = await sendMessage(owner, { body: ' Is rent exempt? ' });
  await sendMessage(advisor, { threadId, body: 'Only residential rent.' });

  const [{ topic, lastText }] = await listItems(owner, '/threads');

  assert.deepEqual(
    [topic, lastText],
    ['Is rent exempt?', 'Only residential rent.'],
  );
});

test('concurrent repeats of one message id store one message', async () => {
  const { owner } = await createParties();
  const fields = { id: randomUUID(), threadId: randomUUID() };

  await Promise.all([sendMessage(owner, fields), sendMessage(owner, fields)]);

  assert.equal(
    (await listItems(owner, `/threads/${fields.threadId}/messages`)).length,
    1,
  );
});

test('pages messages newest first, also within one instant', async () => {
  const { owner } = await createParties();
  const threadId = randomUUID();
  for (const body of ['1', '2', '3']) {
    await sendMessage(owner, { threadId, body });
  }
  const path = `/threads/${threadId}/messages?limit=2`;

  const firstPage = await readBody(owner.get(path));
  const secondPage = await listItems(
    owner,
    `${path}&cursor=${firstPage.nextCursor}`,
  );

  assert.deepEqual(
    [...firstPage.items, ...secondPage].map(({ body }) => body),
    ['3', '2', '1'],
  );
});

for (const [description, body, expectedFields] of [
  ['accepts 4,000 characters', 'x'.repeat(4000), undefined],
  ['rejects 4,001 characters', 'x'.repeat(4001), { body: 'message_too_long' }],
  ['rejects a blank message', ' \n ', { body: 'required' }],
]) {
  test(description, async () => {
    const owner = await server.createOwner();

    const response = await owner.post(`/threads/${randomUUID()}/messages`, {
      body,
    });

    assert.deepEqual(response.body.fields, expectedFields);
  });
}

test('a message is unread for its recipient only', async () => {
  const { owner, advisor } = await createParties();

  await sendMessage(owner);

  assert.deepEqual(
    [await listUnreadCounts(owner), await listUnreadCounts(advisor)],
    [[], [1]],
  );
});

test('reading a message leaves a later one unread', async () => {
  const { owner, advisor } = await createParties();
  const message = await sendMessage(owner);
  await sendMessage(owner, { threadId: message.threadId });

  await markRead(advisor, message);

  const messages = await listItems(
    owner,
    `/threads/${message.threadId}/messages`,
  );
  assert.deepEqual(
    messages.map(({ readAt }) => readAt),
    [null, '2027-06-01T06:00:00.000Z'],
  );
});

test('a sender cannot mark their own message as read', async () => {
  const { owner, advisor } = await createParties();

  await markRead(owner, await sendMessage(owner));

  assert.deepEqual(await listUnreadCounts(advisor), [1]);
});

test('a case has an empty thread before its first message', async () => {
  const { owner } = await createParties();
  const { id } = await createSetupCase(owner);

  assert.equal(
    (await readBody(owner.get(`/threads/${id}`))).caseType,
    'free_zone_setup',
  );
  assert.deepEqual(await listItems(owner, `/threads/${id}/messages`), []);
});

test("rejects a message to the thread of another company's case", async () => {
  const { id } = await createSetupCase(await server.createOwner());
  const otherOwner = await server.createOwner();

  const response = await otherOwner.post(`/threads/${id}/messages`, {
    body: 'Hello',
  });

  assert.equal(response.status, 404);
});

test("an advisor's inbox lists their own companies only", async () => {
  const { owner, advisor } = await createParties();
  await sendMessage(owner, { body: 'Assigned' });
  await sendMessage((await createParties()).owner, { body: 'Not assigned' });

  const threads = await listItems(advisor.root, '/advisor/threads');

  assert.deepEqual(
    threads.map(({ topic }) => topic),
    ['Assigned'],
  );
});

test('the advisor who is assigned later finds earlier messages unread', async () => {
  const owner = await server.createOwner();
  await server.dependencies.pool.query(
    'UPDATE companies SET advisor_id = NULL WHERE id = $1',
    [owner.company.id],
  );
  await sendMessage(owner);

  assert.deepEqual(
    await listUnreadCounts(await server.createAdvisor(owner)),
    [1],
  );
});

test('the advisor downloads what the owner attached', async () => {
  const { owner, advisor } = await createParties();
  const { id, threadId } = await sendAttachment(owner);

  const bytes = await readBody(
    advisor.get(`/threads/${threadId}/messages/${id}/file`),
  );

  assert.deepEqual(bytes, ATTACHMENT_BYTES);
});

test('a repeated attachment stores no second file', async () => {
  const { owner } = await createParties();
  const fields = { id: randomUUID(), threadId: randomUUID() };
  await sendAttachment(owner, fields);
  const { fileDirectory } = server.dependencies.config;
  const fileNames = await readdir(fileDirectory);

  await sendAttachment(owner, fields);

  assert.deepEqual(await readdir(fileDirectory), fileNames);
});
