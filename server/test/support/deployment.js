import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays } from '@marsa/domain/dates';
import {
  bindActor,
  createActor,
  readBody,
  scopeToCompany,
} from '../../dev/actors.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.js';
import { startSmtpCatcher } from '../../dev/smtpCatcher.js';
import { createClock } from '../../src/adapters/clock.js';
import { createLogger } from '../../src/adapters/logger.js';
import { createPool } from '../../src/database/pool.js';
import { createDraft } from './invoices.js';
import { spawnServer } from './serverProcess.js';
import { waitUntil } from './waitUntil.js';

export const TEST_APPLICATION_NAME = 'marsa-test';

// A server process runs on the real time, so these tests use dates relative to it.
const clock = createClock();
export const getRelativeDate = dayCount =>
  addDays(clock.getCurrentDate(), dayCount);

export const createCurrentDraft = (owner, fields) =>
  createDraft(owner, {
    issueDate: getRelativeDate(0),
    dueDate: getRelativeDate(30),
    vatRate: 'none',
    ...fields,
  });

/** Returns the company-scoped `actor`, with its requests sent to `instance`. */
export const moveActor = (actor, instance) =>
  scopeToCompany(bindActor(instance.agent, actor), actor.company);

/** An SMTP catcher that keeps its port and its e-mails over a restart, and can withhold its replies. */
async function startSmtpServer() {
  let acceptance;
  let catcher;
  const smtp = {
    emails: [],
    pendingCount: 0,
    getRefusalCode: () => undefined,
    async start() {
      catcher = await startSmtpCatcher({
        port: smtp.url && Number(new URL(smtp.url).port),
        getRefusalCode: address => smtp.getRefusalCode(address),
        onEmail: email => smtp.emails.push(email),
        async waitForAcceptance() {
          smtp.pendingCount += 1;
          await acceptance;
          smtp.pendingCount -= 1;
        },
      });
      smtp.url = catcher.url;
    },
    stop: () => catcher.stop(),
    /** Leaves each sender waiting before its recipient is accepted. Returns the function that resumes. */
    pause() {
      let resume;
      acceptance = new Promise(resolve => {
        resume = resolve;
      });
      return resume;
    },
  };
  await smtp.start();
  return smtp;
}

/** Creates an empty database, a file directory and an SMTP server for real server processes. */
export async function createDeployment() {
  const smtp = await startSmtpServer();
  const environment = {
    DATABASE_URL: await createTemporaryDatabase(),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'hello@marsa.example',
    PUBLIC_URL: 'https://marsa.example',
    AUTH_SECRET: randomUUID(),
    FILE_DIRECTORY: await mkdtemp(join(tmpdir(), 'marsa-files-')),
    PORT: '0',
  };
  const poolUrl = new URL(environment.DATABASE_URL);
  poolUrl.searchParams.set('application_name', TEST_APPLICATION_NAME);
  const pool = createPool(poolUrl.href, createLogger('silent'));
  const instances = [];

  function spawnInstance(overrides, directory) {
    const instance = spawnServer({ ...environment, ...overrides }, directory);
    instances.push(instance);
    return instance;
  }
  const createUser = (instance, role) =>
    createActor({ pool, clock }, instance.agent, {
      email: `${randomUUID()}@example.com`,
      role,
    });
  const killInstances = () =>
    Promise.all(instances.map(instance => instance.sendSignal('SIGKILL')));

  return {
    environment,
    pool,
    smtp,
    spawnInstance,
    killInstances,
    startInstance: (overrides, directory) =>
      spawnInstance(overrides, directory).waitUntilListening(),
    listEmails: address => smtp.emails.filter(email => email.to === address),
    waitForEmptyQueue: () =>
      waitUntil(
        async () =>
          (await pool.query('SELECT 1 FROM graphile_worker.jobs')).rowCount ===
          0,
      ),

    /** Returns a new client, scoped to a new company that is not VAT-registered. */
    async createOwner(instance, companyFields) {
      const client = await createUser(instance, 'client');
      const company = await readBody(
        client.post('/companies', {
          legalName: 'Palm Studio FZCO',
          jurisdictionType: 'freezone',
          jurisdiction: 'ifza',
          licenceNo: 'IFZA-48213',
          licenceExpiry: getRelativeDate(300),
          address: 'Dubai Digital Park, Dubai',
          ...companyFields,
        }),
      );
      return scopeToCompany(client, company);
    },

    async createAdvisor(instance, { company }) {
      const advisor = await createUser(instance, 'advisor');
      await readBody(
        advisor.post('/advisor/claims', { companyId: company.id }),
      );
      return scopeToCompany(advisor, company);
    },

    async destroy() {
      await killInstances();
      await smtp.stop();
      await pool.end();
      await dropDatabase(environment.DATABASE_URL);
      await rm(environment.FILE_DIRECTORY, { recursive: true });
    },
  };
}
