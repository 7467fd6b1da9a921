import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { readConfig } from '../../src/config.js';
import { createDeployment } from '../support/deployment.js';
import { occupyPort } from '../support/faults.js';

const deployment = await createDeployment();
after(deployment.destroy);

async function readStartupError(overrides) {
  const instance = deployment.spawnInstance(overrides);
  assert.equal(await instance.exitCode, 1);
  return instance.getOutput();
}

for (const [name, value, expectation] of [
  [
    'DATABASE_URL',
    'localhost:5432',
    'a URL that starts with postgres:// or postgresql://',
  ],
  [
    'SMTP_URL',
    'user:password@mail',
    'a URL that starts with smtp:// or smtps://',
  ],
  ['MAIL_FROM', 'Marsa', 'an e-mail address without a name'],
  ['PUBLIC_URL', 'marsa.example', 'a URL that starts with http:// or https://'],
  ['FILE_DIRECTORY', '', 'a directory path'],
  ['TRUSTED_PROXY_COUNT', '-1', 'an integer from 0 to 10'],
]) {
  test(`refuses ${name}="${value}"`, () => {
    assert.throws(
      () => readConfig({ ...deployment.environment, [name]: value }),
      {
        message: `Invalid configuration: ${name} must be ${expectation}.`,
      },
    );
  });
}

test('reports every invalid variable in one line, without its value', async () => {
  assert.equal(
    await readStartupError({ AUTH_SECRET: 'hunter2', PORT: 'eighty' }),
    'Invalid configuration: AUTH_SECRET must be at least 32 characters; PORT must be an integer from 0 to 65535.\n',
  );
});

test('reports an unreachable database in one line, without its password', async t => {
  const { listener, port } = await occupyPort();
  t.after(() => listener.close());

  assert.match(
    await readStartupError({
      DATABASE_URL: `postgres://marsa:hunter2@127.0.0.1:${port}/marsa`,
    }),
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ \([\w ]+\); check DATABASE_URL\.\n$/,
  );
});

test('reports an unusable file directory in one line', async () => {
  assert.match(
    await readStartupError({ FILE_DIRECTORY: fileURLToPath(import.meta.url) }),
    /^Cannot write to .+ \(EEXIST\); check FILE_DIRECTORY\.\n$/,
  );
});

test('reports a port in use in one line', async t => {
  const { listener, port } = await occupyPort();
  t.after(() => listener.close());

  assert.equal(
    await readStartupError({ PORT: String(port) }),
    `Cannot listen on port ${port} (EADDRINUSE); check PORT.\n`,
  );
});
