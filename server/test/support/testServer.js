import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach } from 'node:test';
import supertest from 'supertest';
import { createActor, readBody, scopeToCompany } from '../../dev/actors.js';
import { readDevConfig } from '../../dev/config.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.js';
import { createFakeGateway } from '../../dev/fakeGateway.js';
import { createClock } from '../../src/adapters/clock.js';
import { createApp } from '../../src/app.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createDependencies } from '../../src/dependencies.js';
import { runDueJobs } from '../../src/jobs/worker.js';

/** Every test starts at this time, which is 2027-06-01 in Dubai. */
const START_TIME = '2027-06-01T06:00:00Z';

const VAT_REGISTERED_COMPANY = {
  legalName: 'Palm Studio FZCO',
  jurisdictionType: 'freezone',
  jurisdiction: 'ifza',
  licenceNo: 'IFZA-48213',
  licenceExpiry: '2028-02-10',
  vatRegistered: true,
  vatRegistrationDate: '2027-01-01',
  trn: '100482130000003',
  address: 'Dubai Digital Park, Dubai',
};

function createRecordingMailer() {
  const emails = [];
  return { emails, sendMail: async email => emails.push(email) };
}

/** Starts the API on its own database for one test file. Jobs run only through `runJobs`. */
export async function startTestServer(overrides = {}) {
  let currentTime = new Date(START_TIME);
  const config = readDevConfig({
    DATABASE_URL: await createTemporaryDatabase(),
    FILE_DIRECTORY: await mkdtemp(join(tmpdir(), 'marsa-files-')),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  });
  const dependencies = createDependencies(config, {
    clock: createClock(() => currentTime),
    mailer: createRecordingMailer(),
    paymentGateway: createFakeGateway(config.publicUrl),
    ...overrides,
  });
  await migrateDatabase(dependencies);
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const agent = supertest(httpServer);

  const setTime = timestamp => {
    currentTime = new Date(timestamp);
  };
  const createUser = profile =>
    createActor(dependencies, agent, {
      email: `${randomUUID()}@example.com`,
      ...profile,
    });

  beforeEach(() => setTime(START_TIME));
  after(async () => {
    httpServer.close();
    await dependencies.pool.end();
    await dropDatabase(config.databaseUrl);
    await rm(config.fileDirectory, { recursive: true });
  });

  return {
    dependencies,
    httpServer,
    /** Sends requests without a session. */
    agent,
    setTime,
    setDate: date => setTime(`${date}T06:00:00Z`),
    runJobs: () => runDueJobs(dependencies),
    listEmails: address =>
      dependencies.mailer.emails.filter(email => email.to === address),
    createUser,

    /** Returns a new client, scoped to a new VAT-registered Dubai company. */
    async createOwner(companyFields) {
      const client = await createUser({ name: 'Layla Mansour' });
      return scopeToCompany(
        client,
        await readBody(
          client.post('/companies', {
            ...VAT_REGISTERED_COMPANY,
            ...companyFields,
          }),
        ),
      );
    },

    /** Returns a new advisor, assigned and scoped to the company of `owner`. Call it before creating cases. */
    async createAdvisor(owner) {
      const advisor = await createUser({
        name: 'Sara Khalil',
        role: 'advisor',
      });
      await dependencies.pool.query(
        'UPDATE companies SET advisor_id = $1 WHERE id = $2',
        [advisor.user.id, owner.company.id],
      );
      return scopeToCompany(advisor, owner.company);
    },
  };
}
