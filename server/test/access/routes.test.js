import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { listOperations, sendExample } from '../support/contract.js';
import { createTenant } from '../support/tenant.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const operations = await listOperations();
const userWithoutCompany = await server.createUser();

async function createFixture(pathParameters) {
  const tenant = await createTenant(server, pathParameters);
  const otherTenant = await createTenant(server, pathParameters);
  const formerTenant = await createTenant(server, pathParameters);
  await readBody(
    formerTenant.advisor.post('/hand-over', {
      advisorId: otherTenant.advisor.user.id,
    }),
  );
  return { tenant, otherTenant, formerTenant };
}

// A refused request changes nothing, so operations with the same path parameters share their records.
const fixturesByParameters = {};
const getFixture = ({ pathParameters }) =>
  (fixturesByParameters[pathParameters] ??= createFixture(pathParameters));

for (const operation of operations.filter(({ isPublic }) => !isPublic)) {
  describe(operation.name, () => {
    const { pathParameters, roles } = operation;

    /** `selectRequest(fixture)` returns the actor and the path ids. */
    function testStatus(name, expectedStatus, selectRequest) {
      test(name, async () => {
        const [actor, ids] = selectRequest(await getFixture(operation));

        const response = await sendExample(actor, operation, ids);

        assert.equal(response.status, expectedStatus, response.text);
      });
    }

    testStatus('rejects a request without a session', 401, ({ tenant }) => [
      server.agent,
      tenant.ids,
    ]);

    for (const role of ['client', 'advisor']) {
      if (!roles.includes(role)) {
        testStatus(
          `rejects the company's ${role} for the wrong role`,
          403,
          ({ tenant }) => [tenant.actorsByRole[role], tenant.ids],
        );
      } else if (pathParameters.length > 0) {
        testStatus(
          `hides the record from another company's ${role}`,
          404,
          ({ tenant, otherTenant }) => [
            otherTenant.actorsByRole[role],
            tenant.ids,
          ],
        );
      }
    }

    if (pathParameters.includes('companyId')) {
      testStatus(
        'hides the company from a user without a company',
        404,
        ({ tenant }) => [userWithoutCompany, tenant.ids],
      );
      testStatus(
        'hides the company from its advisor after a hand-over',
        404,
        ({ formerTenant }) => [
          formerTenant.actorsByRole.advisor,
          formerTenant.ids,
        ],
      );
    }

    for (const name of pathParameters.slice(1)) {
      testStatus(
        `hides another company's ${name} under the caller's own company`,
        404,
        ({ tenant, otherTenant }) => [
          tenant.actorsByRole[roles[0]],
          { ...tenant.ids, [name]: otherTenant.ids[name] },
        ],
      );
    }
  });
}

test('only health and sign-in are public', () => {
  const publicPaths = operations
    .filter(({ isPublic }) => isPublic)
    .map(({ path }) => path);

  assert.deepEqual(publicPaths, ['/health', '/auth/code', '/auth/verify']);
});
