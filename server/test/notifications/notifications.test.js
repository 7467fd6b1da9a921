import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { advanceCase } from '../../dev/caseActions.js';
import { createRenewalCase } from '../support/cases.js';
import { markRead, sendMessage } from '../support/messages.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const countUnread = async actor =>
  (await readBody(actor.root.get('/notifications/unread-count'))).count;
const listNotifications = async actor =>
  (await readBody(actor.root.get('/notifications'))).items;

async function createParties() {
  const owner = await server.createOwner();
  return { owner, advisor: await server.createAdvisor(owner) };
}

test('a notification names its subject and company', async () => {
  const { owner, advisor } = await createParties();
  const { threadId } = await sendMessage(advisor);

  const [{ subject, companyName }] = await listNotifications(owner);

  assert.deepEqual(
    [subject, companyName],
    [{ type: 'thread', id: threadId }, 'Palm Studio FZCO'],
  );
});

test('pages notifications newest first, also within one instant', async () => {
  const { owner, advisor } = await createParties();
  const olderMessage = await sendMessage(advisor);
  const newerMessage = await sendMessage(advisor);

  const firstPage = await readBody(owner.root.get('/notifications?limit=1'));
  const secondPage = await readBody(
    owner.root.get(`/notifications?cursor=${firstPage.nextCursor}`),
  );

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ subject }) => subject.id),
    [newerMessage.threadId, olderMessage.threadId],
  );
});

test('several unread messages of a thread notify once', async () => {
  const { owner, advisor } = await createParties();
  const { threadId } = await sendMessage(advisor);
  server.setDate('2027-06-02');

  await sendMessage(advisor, { threadId });

  assert.equal(await countUnread(owner), 1);
});

for (const [replyTime, expectedCount] of [
  ['06:04:59', 0],
  ['06:05:00', 1],
]) {
  test(`a reply at ${replyTime} to a message of 06:00 gives ${expectedCount} notifications`, async () => {
    const { owner, advisor } = await createParties();
    const { threadId } = await sendMessage(owner);
    server.setTime(`2027-06-01T${replyTime}Z`);

    await sendMessage(advisor, { threadId });

    assert.equal(await countUnread(owner), expectedCount);
  });
}

test("the e-mail is in the recipient's language", async () => {
  const { owner, advisor } = await createParties();
  await readBody(owner.root.patch('/me', { language: 'ar' }));
  await sendMessage(advisor);

  await server.runJobs();

  assert.deepEqual(
    server.listEmails(owner.user.email).map(({ subject }) => subject),
    ['رسالة جديدة من مستشارك'],
  );
});

test('reading a thread marks its notification as read', async () => {
  const { owner, advisor } = await createParties();

  await markRead(owner, await sendMessage(advisor));

  assert.equal(await countUnread(owner), 0);
});

test('marks one notification by its id', async () => {
  const { owner, advisor } = await createParties();
  await sendMessage(advisor);
  await sendMessage(advisor);
  const [{ id }] = await listNotifications(owner);

  await owner.root.post('/notifications/read', { id });

  assert.deepEqual(
    (await listNotifications(owner)).map(({ isRead }) => isRead),
    [true, false],
  );
});

test("cannot mark another user's notification", async () => {
  const { owner, advisor } = await createParties();
  await sendMessage(advisor);
  const [{ id }] = await listNotifications(owner);

  await advisor.root.post('/notifications/read', { id });

  assert.equal(await countUnread(owner), 1);
});

test("a previous advisor no longer sees the company's notifications", async () => {
  const { owner, advisor } = await createParties();
  await sendMessage(owner);

  await server.createAdvisor(owner);

  assert.deepEqual(await listNotifications(advisor), []);
});

test("marking a case's notifications leaves the message in its thread unread", async () => {
  const { owner, advisor } = await createParties();
  const serviceCase = await createRenewalCase(owner);
  await advanceCase(advisor, serviceCase, 'with_authority');
  await sendMessage(advisor, { threadId: serviceCase.id });

  await owner.root.post('/notifications/read', { caseId: serviceCase.id });

  assert.equal(await countUnread(owner), 1);
});
