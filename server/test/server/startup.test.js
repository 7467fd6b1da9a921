import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

function runEntryPoint(path, env) {
  return spawnSync(
    process.execPath,
    [fileURLToPath(new URL(path, import.meta.url))],
    { env, encoding: 'utf8' },
  );
}

test('names a missing configuration value and exits', () => {
  const { status, stderr } = runEntryPoint('../../src/main.js', {});

  assert.equal(status, 1);
  assert.match(stderr, /AUTH_SECRET/);
});

test('reports an unreachable database in one line', () => {
  const { stderr } = runEntryPoint('../../dev/main.js', {
    DATABASE_URL: 'postgres://127.0.0.1:1/marsa',
  });

  assert.match(
    stderr,
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:1 .*DATABASE_URL\.\n$/,
  );
});
