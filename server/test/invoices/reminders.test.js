import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@marsa/domain/dates';
import { readBody } from '../../dev/actors.js';
import { listInvoiceEmails } from '../../src/invoices/emails/queries.js';
import { queueCompanyReminders } from '../../src/invoices/emails/reminders.js';
import { enqueueJob } from '../../src/jobs/queue.js';
import {
  createCreditNote,
  createPayment,
  createSentInvoice,
} from '../support/invoices.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { pool } = server.dependencies;

/** Returns an invoice of 1,050.00 that is due on 2027-06-10. */
async function createDueInvoice(companyFields = { sendsReminders: true }) {
  const owner = await server.createOwner(companyFields);
  const invoice = await createSentInvoice(owner, {
    unitPrice: '1000.00',
    dueDate: '2027-06-10',
  });
  return { owner, invoice };
}

async function runDailyTask(date) {
  server.setDate(date);
  await enqueueJob(pool, 'queue_overdue_reminders', {});
  await server.runJobs();
}

const sendReminder = (owner, invoice) =>
  owner.post(`/invoices/${invoice.id}/emails`, { kind: 'reminder' });

async function listReminderDates(invoice) {
  return (await listInvoiceEmails(pool, invoice.id))
    .filter(email => email.kind === 'reminder')
    .map(email => email.date);
}

test('reminds 1, 7, 14 and 30 days after the due date', async () => {
  const { invoice } = await createDueInvoice();

  for (let dayCount = 0; dayCount <= 34; dayCount += 1) {
    await runDailyTask(addDays('2027-06-10', dayCount));
  }

  assert.deepEqual(await listReminderDates(invoice), [
    '2027-06-11',
    '2027-06-17',
    '2027-06-24',
    '2027-07-10',
  ]);
});

test('sends no automatic reminder by default', async () => {
  const { invoice } = await createDueInvoice({});

  await runDailyTask('2027-06-11');

  assert.deepEqual(await listReminderDates(invoice), []);
});

test('catches up on a day without a run', async () => {
  const { invoice } = await createDueInvoice();

  await runDailyTask('2027-06-12');

  assert.deepEqual(await listReminderDates(invoice), ['2027-06-12']);
});

test('reminds once when several instances run concurrently', async () => {
  const { invoice } = await createDueInvoice();
  server.setDate('2027-06-11');

  await Promise.all(
    Array.from({ length: 4 }, () =>
      queueCompanyReminders(server.dependencies, invoice),
    ),
  );

  assert.deepEqual(await listReminderDates(invoice), ['2027-06-11']);
});

test("adds no automatic reminder to the owner's own of that day", async () => {
  const { owner, invoice } = await createDueInvoice();
  server.setDate('2027-06-11');
  await readBody(sendReminder(owner, invoice));

  await runDailyTask('2027-06-11');

  assert.deepEqual(await listReminderDates(invoice), ['2027-06-11']);
});

test('sends no reminder once payment and credit settle the invoice', async () => {
  const { owner, invoice } = await createDueInvoice();
  await createPayment(owner, invoice, { amount: '400.00' });
  await createCreditNote(owner, invoice, { lineNet: '619.05' });

  await runDailyTask('2027-06-11');

  assert.deepEqual(await listReminderDates(invoice), []);
});

test('cancels a queued reminder when the invoice is paid first', async () => {
  const { owner, invoice } = await createDueInvoice();
  server.setDate('2027-06-11');
  await readBody(sendReminder(owner, invoice));

  await createPayment(owner, invoice, { amount: '1050.00' });
  await server.runJobs();

  assert.deepEqual(await listReminderDates(invoice), []);
});

test('states the days overdue and the balance', async () => {
  const { owner, invoice } = await createDueInvoice();
  await createPayment(owner, invoice, { amount: '400.00' });

  await runDailyTask('2027-06-17');

  assert.match(
    server.listEmails(invoice.recipient.email).at(-1).text,
    /was due 7 days ago.*Amount due: AED 650\.00/s,
  );
});

test("rejects the owner's second reminder of a day", async () => {
  const { owner, invoice } = await createDueInvoice();
  server.setDate('2027-06-11');
  await readBody(sendReminder(owner, invoice));

  assert.equal(
    (await sendReminder(owner, invoice)).body.code,
    'reminder_already_sent',
  );
});
