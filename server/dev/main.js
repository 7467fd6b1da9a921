import express from 'express';
import { createApp } from '../src/app.js';
import { createDependencies } from '../src/dependencies.js';
import {
  exitOnStartupError,
  startServer,
  stopOnSignal,
} from '../src/server.js';
import { readDevConfig } from './config.js';
import { createDatabaseIfMissing } from './database.js';
import { createFakeGateway } from './fakeGateway.js';
import { createInboxRouter } from './inbox.js';
import { seedDatabaseOnce, TEST_LOGINS } from './seed/index.js';
import { findSignInCode, startSmtpCatcher } from './smtpCatcher.js';

function printSignInCode(email) {
  const code = findSignInCode(email);
  if (code) {
    console.log(`Sign-in code for ${email.to}: ${code}`);
  }
}

const smtpCatcher = await startSmtpCatcher({
  onEmail: printSignInCode,
  getRefusalCode: address => (address.endsWith('.invalid') ? 550 : undefined),
});
const config = readDevConfig({ ...process.env, SMTP_URL: smtpCatcher.url });
const dependencies = createDependencies(config, {
  paymentGateway: createFakeGateway(config.publicUrl),
});

await createDatabaseIfMissing(config.databaseUrl).catch(exitOnStartupError);
await seedDatabaseOnce(dependencies);

const app = express()
  .use('/dev', createInboxRouter(smtpCatcher.emails))
  .use(createApp(dependencies));
const server = await startServer(dependencies, app).catch(exitOnStartupError);
stopOnSignal(server.stop);

console.log(`
Marsa API      ${config.publicUrl}
Inbox          ${config.publicUrl}/dev/inbox
Owner login    ${TEST_LOGINS.owner}
Advisor login  ${TEST_LOGINS.advisor}
Sign-in codes are printed here.
`);
