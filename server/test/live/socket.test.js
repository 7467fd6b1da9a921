import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { runWithCompanyLock } from '../../src/companies/lock.js';
import { startLiveServer } from '../../src/live/server.js';
import { createCustomer } from '../support/invoices.js';
import { connectActor, openSocket } from '../support/live.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { pool } = server.dependencies;

/** Starts sockets on an instance of their own: only PostgreSQL connects it to the API under test. */
async function startInstance(testContext, options) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const liveServer = await startLiveServer(
    server.dependencies,
    httpServer,
    options,
  );
  testContext.after(async () => {
    await liveServer.stop();
    httpServer.close();
  });
  return Object.assign(httpServer, { stopSockets: liveServer.stop });
}

const buildCompanyEvent = ({ company }) => ({
  type: 'company',
  companyId: company.id,
});

test('a write reaches the owner and the advisor on another instance, as ids only', async t => {
  const instance = await startInstance(t);
  const owner = await server.createOwner();
  const ownerDevice = await connectActor(instance, owner);
  const advisorDevice = await connectActor(
    instance,
    await server.createAdvisor(owner),
  );

  await createCustomer(owner);

  assert.deepEqual(await ownerDevice.readEvent(), buildCompanyEvent(owner));
  assert.deepEqual(await advisorDevice.readEvent(), buildCompanyEvent(owner));
});

test("another company's owner and advisor receive nothing of a write", async t => {
  const instance = await startInstance(t);
  const [owner, otherOwner] = [
    await server.createOwner(),
    await server.createOwner(),
  ];
  const devices = [
    await connectActor(instance, otherOwner),
    await connectActor(instance, await server.createAdvisor(otherOwner)),
  ];

  await createCustomer(owner);
  await createCustomer(otherOwner);

  for (const device of devices) {
    assert.deepEqual(await device.readEvent(), buildCompanyEvent(otherOwner));
  }
});

test('a handover reaches the previous and the next advisor', async t => {
  const instance = await startInstance(t);
  const owner = await server.createOwner();
  const nextAdvisor = await server.createUser({ role: 'advisor' });
  const devices = [
    await connectActor(instance, await server.createAdvisor(owner)),
    await connectActor(instance, nextAdvisor),
  ];

  await runWithCompanyLock(pool, owner.company.id, client =>
    client.query('UPDATE companies SET advisor_id = $1 WHERE id = $2', [
      nextAdvisor.user.id,
      owner.company.id,
    ]),
  );

  for (const device of devices) {
    assert.deepEqual(await device.readEvent(), buildCompanyEvent(owner));
  }
});

for (const firstMessage of [
  '{"token":"unknown"}',
  '{"token":7}',
  'null',
  'hello',
]) {
  test(`closes a socket whose first message is ${firstMessage}`, async t => {
    const { socket, closeCode } = await openSocket(await startInstance(t));

    socket.send(firstMessage);

    assert.equal(await closeCode, 4401);
  });
}

test('closes a socket that sends no token in time', async t => {
  const { closeCode } = await openSocket(
    await startInstance(t, { authenticationTimeoutMs: 10 }),
  );

  assert.equal(await closeCode, 4401);
});

test('closes a socket that sends more than 1 KB', async t => {
  const { socket, closeCode } = await openSocket(await startInstance(t));

  socket.send('x'.repeat(1025));

  assert.equal(await closeCode, 1009);
});

test("signing out closes that session's socket and no other", async t => {
  const instance = await startInstance(t);
  const owner = await server.createOwner();
  const otherSession = await server.createUser({ email: owner.user.email });
  const ownerDevice = await connectActor(instance, owner);
  const otherDevice = await connectActor(instance, otherSession);

  await otherSession.post('/auth/sign-out');

  assert.equal(await otherDevice.closeCode, 4401);
  await createCustomer(owner);
  assert.deepEqual(await ownerDevice.readEvent(), buildCompanyEvent(owner));
});

test('closes a socket when its session expires', async t => {
  const instance = await startInstance(t, { heartbeatIntervalMs: 300 });
  const { closeCode } = await connectActor(instance, await server.createUser());

  server.setDate('2100-01-01');

  assert.equal(await closeCode, 4401);
});

test('drops a device that stops answering pings', async t => {
  const instance = await startInstance(t, { heartbeatIntervalMs: 20 });

  const { closeCode } = await connectActor(
    instance,
    await server.createUser(),
    { autoPong: false },
  );

  assert.equal(await closeCode, 1006);
});

test('after losing its PostgreSQL connection, tells devices to refetch and delivers again', async t => {
  const instance = await startInstance(t);
  const owner = await server.createOwner();
  const device = await connectActor(instance, owner);

  await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'marsa-live'`,
  );

  assert.deepEqual(await device.readEvent(), { type: 'ready' });
  await createCustomer(owner);
  assert.deepEqual(await device.readEvent(), buildCompanyEvent(owner));
});

test('stopping closes every socket as going away', async t => {
  const instance = await startInstance(t);
  const { closeCode } = await connectActor(instance, await server.createUser());

  await instance.stopSockets();

  assert.equal(await closeCode, 1001);
});
