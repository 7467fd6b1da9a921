import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { startLiveServer } from '../../src/live/server.js';
import { publishLiveEvent } from '../../src/live/events.js';
import { bookSlot, publishSlots } from '../support/appointments.js';
import { createSetupCase } from '../support/cases.js';
import { connectActor } from '../support/live.js';
import { sendMessage } from '../support/messages.js';
import { createTenant } from '../support/tenant.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function handOverActiveCompany() {
  const { owner, advisor } = await createTenant(server);
  const serviceCase = await createSetupCase(owner);
  await readBody(
    bookSlot(owner, serviceCase, (await publishSlots(advisor))[0]),
  );
  await sendMessage(owner);
  const successor = await server.createUser({ role: 'advisor' });
  await readBody(advisor.post('/hand-over', { advisorId: successor.user.id }));
  return { owner, formerAdvisor: advisor.root };
}

const { owner, formerAdvisor } = await handOverActiveCompany();

for (const path of [
  '/companies',
  '/advisor/cases',
  '/advisor/slots',
  '/advisor/threads',
  '/advisor/unassigned-companies',
  '/notifications',
  '/unread-threads',
]) {
  test(`${path} shows the former advisor nothing of the company`, async () => {
    const body = JSON.stringify(await readBody(formerAdvisor.get(path)));

    assert.doesNotMatch(body, new RegExp(`${owner.company.id}|Palm Studio`));
  });
}

test('the former advisor cannot claim the company back', async () => {
  const { body } = await formerAdvisor.post('/advisor/claims', {
    companyId: owner.company.id,
  });

  assert.equal(body.code, 'company_already_claimed');
});

test("the former advisor's WebSocket receives nothing of a later message", async t => {
  const liveServer = await startLiveServer(
    server.dependencies,
    server.httpServer,
  );
  t.after(liveServer.stop);
  const connection = await connectActor(server.httpServer, formerAdvisor);

  await sendMessage(owner);
  // Events arrive in commit order, so this one is first unless the message caused another.
  await publishLiveEvent(server.dependencies.pool, [formerAdvisor.user.id], {
    type: 'marker',
  });

  assert.deepEqual(await connection.readEvent(), { type: 'marker' });
});
