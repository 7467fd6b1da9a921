import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { startWorker } from '../../src/jobs/worker.js';
import { createSentInvoice } from '../support/invoices.js';
import { startTestServer } from '../support/testServer.js';

const outbox = new EventEmitter();
const server = await startTestServer({
  mailer: { sendMail: async email => outbox.emit('email', email) },
});

test(
  'the worker sends an automatic reminder at 09:00 UAE time',
  { timeout: 120_000 },
  async context => {
    const owner = await server.createOwner({ sendsReminders: true });
    await createSentInvoice(owner, { dueDate: '2027-06-10' });
    await server.runJobs();
    server.setDate('2027-06-11');
    const delivery = once(outbox, 'email');
    // The scheduler reads Date. A date in PostgreSQL's past makes the job due at once.
    const { timers } = context.mock;
    timers.enable({ apis: ['Date'], now: new Date('2026-01-05T04:59:59Z') });
    const worker = await startWorker(server.dependencies);
    context.after(() => worker.stop());

    timers.setTime(Date.parse('2026-01-05T05:00:01Z'));

    const [email] = await delivery;
    assert.equal(
      email.subject,
      'Reminder: invoice INV-0001 from Palm Studio FZCO is overdue',
    );
  },
);
