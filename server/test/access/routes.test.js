import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listOperations, sendExample } from '../support/contract.js';
import { recordFactories } from '../support/recordFactories.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const operations = await listOperations();

async function createTenant(operation) {
  const owner = await server.createOwner();
  const advisor = await server.createAdvisor(owner);
  const ids = {};
  for (const name of operation.pathParameters) {
    assert.ok(
      recordFactories[name],
      `recordFactories has no factory for path parameter "${name}"`,
    );
    ids[name] = await recordFactories[name]({ server, owner, advisor, ids });
  }
  return {
    ids,
    companyId: owner.company.id,
    client: owner.root,
    advisor: advisor.root,
  };
}

async function assertStatus(actor, operation, ids, expectedStatus) {
  const response = await sendExample(actor, operation, ids);
  assert.equal(response.status, expectedStatus, response.text);
}

for (const operation of operations.filter(({ isPublic }) => !isPublic)) {
  describe(`${operation.method.toUpperCase()} ${operation.path}`, () => {
    const { pathParameters, roles } = operation;

    test('rejects a request without a session', async () => {
      const { ids } = await createTenant(operation);

      await assertStatus(server.agent, operation, ids, 401);
    });

    for (const role of ['client', 'advisor'].filter(
      name => !roles.includes(name),
    )) {
      test(`rejects the company's ${role} for the wrong role`, async () => {
        const tenant = await createTenant(operation);

        await assertStatus(tenant[role], operation, tenant.ids, 403);
      });
    }

    if (pathParameters.includes('companyId')) {
      test('hides the company from a user without a company', async () => {
        const { ids } = await createTenant(operation);

        await assertStatus(await server.createUser(), operation, ids, 404);
      });
    }

    for (const role of pathParameters.length > 0 ? roles : []) {
      test(`hides the record from another company's ${role}`, async () => {
        const [tenant, otherTenant] = [
          await createTenant(operation),
          await createTenant(operation),
        ];

        await assertStatus(otherTenant[role], operation, tenant.ids, 404);
      });
    }

    for (const name of pathParameters.length > 1
      ? pathParameters.slice(1)
      : []) {
      test(`hides another company's ${name} under the caller's own company`, async () => {
        const [tenant, otherTenant] = [
          await createTenant(operation),
          await createTenant(operation),
        ];

        await assertStatus(
          tenant[roles[0]],
          operation,
          { ...tenant.ids, [name]: otherTenant.ids[name] },
          404,
        );
      });
    }
  });
}

test('only health and sign-in are public', () => {
  const publicPaths = operations
    .filter(({ isPublic }) => isPublic)
    .map(({ path }) => path);

  assert.deepEqual(publicPaths, ['/health', '/auth/code', '/auth/verify']);
});
