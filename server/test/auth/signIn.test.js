import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { findSignInCode } from '../../dev/smtpCatcher.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { pool, config, mailer } = server.dependencies;

const createEmail = () => `${randomUUID()}@example.com`;
const postCodeRequest = email =>
  server.agent.post('/auth/code').send({ email });
const verifyCode = (email, code) =>
  server.agent.post('/auth/verify').send({ email, code });
const getProfile = token =>
  server.agent.get('/me').auth(token, { type: 'bearer' });

async function requestCode(email) {
  await readBody(postCodeRequest(email));
  return findSignInCode(server.listEmails(email).at(-1));
}

async function signIn(email = createEmail()) {
  return readBody(verifyCode(email, await requestCode(email)));
}

async function exhaustAttempts(email, code) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await verifyCode(email, wrongCode);
  }
}

test('creates a client account on first sign-in', async () => {
  const email = createEmail();
  const { token } = await signIn(email);

  const { body } = await getProfile(token);

  assert.deepEqual([body.email, body.role], [email, 'client']);
});

test('accepts the code 004271 typed as "004 271"', async () => {
  const email = createEmail();
  await requestCode(email);
  const codeHash = createHmac('sha256', config.authSecret)
    .update(`${email}:004271`)
    .digest();
  await pool.query('UPDATE sign_in_codes SET code_hash = $1 WHERE email = $2', [
    codeHash,
    email,
  ]);

  assert.equal((await verifyCode(email, '004 271')).status, 200);
});

test('ignores letter case and spaces in the e-mail address', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  assert.equal(
    (await verifyCode(` ${email.toUpperCase()} `, code)).status,
    200,
  );
});

test('rejects the right code after five wrong ones', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await exhaustAttempts(email, code);

  assert.equal(
    (await verifyCode(email, code)).body.code,
    'code_attempts_exceeded',
  );
});

test('accepts a new code after five wrong ones', async () => {
  const email = createEmail();
  await exhaustAttempts(email, await requestCode(email));

  assert.equal((await verifyCode(email, await requestCode(email))).status, 200);
});

test('rejects a code that has been used', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await verifyCode(email, code);

  assert.equal((await verifyCode(email, code)).body.code, 'code_expired');
});

test('rejects a code after 10 minutes', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  server.setTime('2027-06-01T06:10:00Z');

  assert.equal((await verifyCode(email, code)).body.code, 'code_expired');
});

test('rejects the sixth code request for one address', async () => {
  const email = createEmail();
  const statuses = [];
  for (let requestIndex = 0; requestIndex < 6; requestIndex += 1) {
    statuses.push((await postCodeRequest(email)).status);
  }

  assert.deepEqual(statuses, [204, 204, 204, 204, 204, 429]);
});

test('responds 503 when the code cannot be e-mailed', async context => {
  context.mock.method(mailer, 'sendMail', () =>
    Promise.reject(new Error('ECONNREFUSED')),
  );

  assert.equal((await postCodeRequest(createEmail())).status, 503);
});

test('revokes the session on sign-out', async () => {
  const { token } = await signIn();

  await server.agent.post('/auth/sign-out').auth(token, { type: 'bearer' });

  assert.equal((await getProfile(token)).status, 401);
});

test('expires a session after 90 days', async () => {
  const { token } = await signIn();
  server.setDate('2027-08-31');

  assert.equal((await getProfile(token)).status, 401);
});

test('ignores a role in a profile update', async () => {
  const client = await server.createUser();

  const { body } = await client.patch('/me', { name: 'Omar', role: 'advisor' });

  assert.deepEqual([body.name, body.role], ['Omar', 'client']);
});
