import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { findSignInCode } from '../../dev/smtpCatcher.js';
import { createLogger } from '../../src/adapters/logger.js';
import { createCurrentDraft, createDeployment } from '../support/deployment.js';
import {
  buildLine,
  createCustomer,
  getPayPath,
  sendInvoice,
} from '../support/invoices.js';
import { waitUntil } from '../support/waitUntil.js';

const PASSPORT_NO = 'N4471902X';
const LINE_DESCRIPTION = 'Confidential workshop';
const CUSTOMER_EMAIL = 'accounts@falcon.example';

const deployment = await createDeployment();
after(deployment.destroy);
const instance = await deployment.startInstance({ LOG_LEVEL: 'debug' });
const owner = await deployment.createOwner(instance);

async function signIn(email) {
  await readBody(instance.agent.post('/auth/code').send({ email }));
  const code = findSignInCode(deployment.listEmails(email)[0]);
  const { token } = await readBody(
    instance.agent.post('/auth/verify').send({ email, code }),
  );
  return { code, token };
}

/** PostgreSQL's error quotes the passport number in its message. */
async function failToStorePassport() {
  await deployment.pool.query(`
    CREATE FUNCTION reject_person() RETURNS trigger LANGUAGE plpgsql
    AS $$ BEGIN RAISE 'Rejected %', NEW.passport_no USING DETAIL = NEW::text; END $$;
    CREATE TRIGGER reject_person BEFORE INSERT ON people FOR EACH ROW EXECUTE FUNCTION reject_person()`);
  await owner.post('/people', {
    fullName: 'Omar Haddad',
    passportNo: PASSPORT_NO,
  });
  await owner
    .post('/people')
    .type('json')
    .send(`{ "passportNo": ${PASSPORT_NO} }`);
  await instance.waitForOutput('"msg":"Request failed"');
}

/** The SMTP server's reply quotes the customer's address. */
async function failToEmailInvoice() {
  deployment.smtp.getRefusalCode = () => 451;
  const customer = await createCustomer(owner, { email: CUSTOMER_EMAIL });
  const lines = [buildLine({ description: LINE_DESCRIPTION, vatRate: 'none' })];
  const invoice = await readBody(
    sendInvoice(
      owner,
      await createCurrentDraft(owner, { customerId: customer.id, lines }),
    ),
  );
  await instance.agent.get(getPayPath(invoice));
  await owner.get('/invoices').query({ search: LINE_DESCRIPTION });
  await instance.waitForOutput('"msg":"Job failed"');
  return invoice;
}

const session = await signIn('layla@example.com');
await failToStorePassport();
const invoice = await failToEmailInvoice();
const jobError = await waitUntil(async () => {
  const { rows } = await deployment.pool.query(
    'SELECT last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
  );
  return rows[0]?.last_error;
});
await instance.sendSignal('SIGTERM');

for (const [name, secret] of Object.entries({
  'new session token': session.token,
  'bearer token': owner.token,
  'pay-link token': getPayPath(invoice).split('/').at(-1),
  'passport number': PASSPORT_NO,
  'invoice line or search text': 'Confidential',
  'e-mail address': '@falcon.example',
  AUTH_SECRET: deployment.environment.AUTH_SECRET,
})) {
  test(`the log holds no ${name}`, () => {
    assert.equal(instance.getOutput().includes(secret), false);
  });
}

test('the log holds no sign-in code', () => {
  // A process id, a time or a hex id can hold the same digits.
  const codePattern = new RegExp(`(?<![\\w.]|"pid":)${session.code}(?!\\w)`);

  assert.doesNotMatch(instance.getOutput(), codePattern);
});

test("a failed job stores its error's code, not its message", () => {
  assert.equal(jobError, 'Error with code EENVELOPE');
});

test('a logged error keeps its stack frames and drops a message that looks like one', () => {
  const entries = [];
  const logger = createLogger('error', {
    write: line => entries.push(JSON.parse(line)),
  });

  logger.error({ error: new Error(`Rejected\n    at ${LINE_DESCRIPTION}`) });

  assert.match(entries[0].error.stack[0], /logs\.test\.js:\d+/);
});
