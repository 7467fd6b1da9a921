import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import {
  createActor,
  readBody,
  scopeToCompany,
} from '../../server/dev/actors.js';
import { TEST_LOGINS } from '../../server/dev/seed/index.js';
import { createClock } from '../../server/src/adapters/clock.js';
import { findUser } from '../../server/src/auth/queries.js';
import { createPool } from '../../server/src/database/pool.js';

const supertest = createRequire(new URL('../../server/', import.meta.url))(
  'supertest',
);

export { readBody };

/** Prepares data through the running API. Its actors are the ones that the server's tests use. */
export function createBackend() {
  const dependencies = {
    pool: createPool(process.env.E2E_DATABASE_URL, console),
    clock: createClock(),
  };
  const agent = supertest(process.env.API_URL);
  const createUser = profile =>
    createActor(dependencies, agent, {
      email: `${randomUUID()}@example.com`,
      ...profile,
    });
  const listEmails = async to =>
    (await readBody(agent.get('/dev/emails').query({ to }))).items;

  return {
    agent,
    currentDate: dependencies.clock.getCurrentDate(),
    createUser,
    close: () => dependencies.pool.end(),

    /** Returns a new client, scoped to a new VAT-registered company whose advisor is the seeded one. */
    async createOwner(companyFields) {
      const client = await createUser({ name: 'Omar Haddad' });
      const company = await readBody(
        client.post('/companies', {
          legalName: 'Sandline Labs FZCO',
          jurisdictionType: 'freezone',
          jurisdiction: 'dmcc',
          licenceNo: 'DMCC-77120',
          licenceExpiry: '2099-01-01',
          vatRegistered: true,
          vatRegistrationDate: `${dependencies.clock.getCurrentDate().slice(0, 7)}-01`,
          trn: '100771200000003',
          address: 'Cluster F, Jumeirah Lakes Towers, Dubai',
          ...companyFields,
        }),
      );
      return scopeToCompany(client, company);
    },

    /** Returns the seeded owner, scoped to the company with a year of activity. */
    async getSeededOwner() {
      const client = await createUser({ email: TEST_LOGINS.owner });
      const { items } = await readBody(client.get('/companies'));
      return scopeToCompany(
        client,
        items.find(company => company.legalName === 'Palm Studio FZCO'),
      );
    },

    getSeededAdvisor: () => createUser({ email: TEST_LOGINS.advisor }),

    /** Returns an existing user with a new session. */
    async getUser(userId) {
      const { email } = await findUser(dependencies.pool, userId);
      return createUser({ email });
    },

    /** Waits for an e-mail to `address` whose text matches `pattern`, and returns the match. */
    async waitForEmailText(address, pattern) {
      const findMatch = async () =>
        (await listEmails(address))
          .map(email => email.text.match(pattern)?.[0])
          .find(Boolean);
      await expect.poll(findMatch).toBeTruthy();
      return findMatch();
    },
  };
}
