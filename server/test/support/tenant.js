import assert from 'node:assert/strict';
import { recordFactories } from './recordFactories.js';

/** Creates a company with its advisor, and the id of one record for each name in `pathParameters`. */
export async function createTenant(server, pathParameters = []) {
  const owner = await server.createOwner();
  const advisor = await server.createAdvisor(owner);
  const ids = {};
  for (const name of pathParameters) {
    assert.ok(
      recordFactories[name],
      `recordFactories has no factory for path parameter "${name}"`,
    );
    ids[name] = await recordFactories[name]({ server, owner, advisor, ids });
  }
  return {
    ids,
    owner,
    advisor,
    actorsByRole: { client: owner.root, advisor: advisor.root },
  };
}
