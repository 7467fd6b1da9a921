import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { fileReturn, listTaxPeriods } from '../../dev/taxActions.js';
import { deadlineTasks } from '../../src/deadlines/tasks.js';
import { createRenewalCase } from '../support/cases.js';
import { PDF_FILE } from '../support/files.js';
import { createPerson } from '../support/people.js';
import {
  createSale,
  createTaxYear,
  markFiledElsewhere,
  postTaxPayment,
} from '../support/tax.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const listDeadlines = async owner =>
  (await readBody(owner.get('/deadlines'))).items;
const sendReminders = () =>
  deadlineTasks.send_deadline_reminders(server.dependencies);

async function listReminderSubjects(owner, dates, pattern) {
  for (const date of dates) {
    server.setDate(date);
    await Promise.all([sendReminders(), sendReminders()]);
  }
  await server.runJobs();
  return server
    .listEmails(owner.user.email)
    .map(email => email.subject)
    .filter(subject => pattern.test(subject));
}

test('lists every kind by date, without historical periods', async () => {
  const owner = await server.createOwner({ licenceIssueDate: '2027-03-16' });
  await createPerson(owner, {
    visaExpiry: '2027-08-01',
    eidExpiry: '2027-08-02',
  });

  assert.deepEqual(
    (await listDeadlines(owner)).map(
      ({ kind, dueDate }) => `${kind} ${dueDate}`,
    ),
    [
      'ct_registration 2027-06-16',
      'e_invoicing_start 2027-07-01',
      'vat_return 2027-07-28',
      'visa 2027-08-01',
      'emirates_id 2027-08-02',
      'licence 2028-02-10',
      'ct_return 2028-09-30',
    ],
  );
});

test('links the licence to its open renewal case', async () => {
  const owner = await server.createOwner();
  const serviceCase = await createRenewalCase(owner);

  assert.equal(
    (await listDeadlines(owner)).find(({ kind }) => kind === 'licence').caseId,
    serviceCase.id,
  );
});

test('sends nothing 15 days before a due date', async () => {
  assert.deepEqual(
    await listReminderSubjects(
      await server.createOwner(),
      ['2027-07-13'],
      /VAT/,
    ),
    [],
  );
});

test('reminds once 14 days before a due date, with two instances running', async () => {
  assert.deepEqual(
    await listReminderSubjects(
      await server.createOwner(),
      ['2027-07-14', '2027-07-15'],
      /VAT/,
    ),
    ['Your VAT return is due on 28 Jul 2027'],
  );
});

test('sends a reminder that was missed during downtime', async () => {
  assert.equal(
    (
      await listReminderSubjects(
        await server.createOwner(),
        ['2027-07-20'],
        /VAT/,
      )
    ).length,
    1,
  );
});

test('sends no reminder for a filed period', async () => {
  const owner = await server.createOwner();
  server.setDate('2027-07-01');
  await markFiledElsewhere(owner, (await listTaxPeriods(owner, 'vat'))[1]);

  assert.deepEqual(
    await listReminderSubjects(owner, ['2027-07-14'], /VAT/),
    [],
  );
});

test('reminds of a licence at 60 days and again at 14 days', async () => {
  const owner = await server.createOwner({ licenceExpiry: '2027-07-31' });

  assert.equal(
    (
      await listReminderSubjects(
        owner,
        ['2027-06-01', '2027-06-02', '2027-07-17'],
        /licence/,
      )
    ).length,
    2,
  );
});

test('names the person in a visa reminder', async () => {
  const owner = await server.createOwner();
  await createPerson(owner, { visaExpiry: '2027-07-31' });

  assert.deepEqual(await listReminderSubjects(owner, ['2027-06-01'], /Visa/), [
    'Visa of Omar Haddad: valid until 31 Jul 2027',
  ]);
});

/** The first quarter is filed on 2027-04-02, with 50.00 to pay by 2027-04-28. */
async function createUnpaidReturn() {
  const { owner, advisor, quarters } = await createTaxYear(server);
  server.setDate('2027-04-02');
  await createSale(owner, '2027-02-01', 1000);
  await fileReturn({ owner, advisor }, quarters[0], PDF_FILE);
  return { owner, period: quarters[0] };
}

test('reminds of the payment of a filed return', async () => {
  const { owner } = await createUnpaidReturn();

  const subjects = await listReminderSubjects(
    owner,
    ['2027-04-14'],
    /^Pay your VAT/,
  );

  assert.equal(subjects.length, 1);
});

test('drops the payment deadline once the return is paid', async () => {
  const { owner, period } = await createUnpaidReturn();

  await readBody(
    postTaxPayment(owner, period, { amount: '50', date: '2027-04-02' }),
  );

  assert.deepEqual(
    (await listDeadlines(owner)).filter(
      ({ dueDate }) => dueDate === '2027-04-28',
    ),
    [],
  );
});
