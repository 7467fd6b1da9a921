import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { TEST_LOGINS } from '../../dev/seed/index.js';
import { createCurrentDraft, createDeployment } from '../support/deployment.js';
import { createCustomer, sendInvoice } from '../support/invoices.js';
import { SERVER_DIRECTORY } from '../support/serverProcess.js';

const RELEASE_PATHS = [
  'package.json',
  'openapi.yaml',
  'openapi',
  'assets',
  'migrations',
  'src',
];

/** Copies the server without dev/ and test/. Its code can import `dependencies` and no other package. */
async function createRelease() {
  const directory = await mkdtemp(join(tmpdir(), 'marsa-release-'));
  for (const path of RELEASE_PATHS) {
    await cp(join(SERVER_DIRECTORY, path), join(directory, path), {
      recursive: true,
    });
  }
  const { dependencies } = JSON.parse(
    await readFile(join(directory, 'package.json')),
  );
  for (const name of Object.keys(dependencies)) {
    const linkPath = join(directory, 'node_modules', name);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(join(SERVER_DIRECTORY, 'node_modules', name), linkPath);
  }
  return directory;
}

const releaseDirectory = await createRelease();
const deployment = await createDeployment();
after(async () => {
  await deployment.destroy();
  await rm(releaseDirectory, { recursive: true });
});
const instance = await deployment.startInstance({}, releaseDirectory);
const owner = await deployment.createOwner(instance);

test('e-mails an invoice with its PDF, without dev/ and the devDependencies', async () => {
  const customer = await createCustomer(owner);

  await readBody(
    sendInvoice(
      owner,
      await createCurrentDraft(owner, { customerId: customer.id }),
    ),
  );
  await deployment.waitForEmptyQueue();

  const [{ attachments }] = deployment.listEmails(customer.email);
  assert.equal(attachments[0].contentType, 'application/pdf');
});

for (const [method, path] of [
  ['get', '/dev/emails'],
  ['get', '/dev/inbox'],
  ['get', '/gateway/checkout'],
  ['post', '/gateway/paid'],
  ['put', '/gateway/failures'],
]) {
  test(`has no route ${method.toUpperCase()} ${path}`, async () => {
    assert.equal((await owner.root[method](path)).status, 404);
  });
}

test('creates no test login', async () => {
  const { rows } = await deployment.pool.query(
    'SELECT email FROM users WHERE email = ANY($1)',
    [Object.values(TEST_LOGINS)],
  );

  assert.deepEqual(rows, []);
});
