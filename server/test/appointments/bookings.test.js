import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from '../../dev/actors.js';
import { changeStage } from '../../dev/caseActions.js';
import {
  bookSlot,
  listAdvisorSlots,
  publishSlots,
} from '../support/appointments.js';
import {
  createParties,
  createRenewalCase,
  createSetupCase,
} from '../support/cases.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Returns a case that holds the first of its advisor's two slots. */
async function createBookedCase() {
  const { owner, advisor } = await createParties(server);
  const slots = await publishSlots(advisor);
  const serviceCase = await createSetupCase(owner);
  await readBody(bookSlot(owner, serviceCase, slots[0]));
  return {
    owner,
    advisor,
    slots,
    serviceCase,
    path: `/cases/${serviceCase.id}/appointment`,
  };
}

/** Returns the owner of another company that has the same advisor. */
async function createOtherClient(advisor) {
  const owner = await server.createOwner();
  await server.dependencies.pool.query(
    'UPDATE companies SET advisor_id = $1 WHERE id = $2',
    [advisor.user.id, owner.company.id],
  );
  return owner;
}

const listStatuses = async advisor =>
  (await listAdvisorSlots(advisor)).map(slot => slot.status);

async function listCalendarFiles(owner) {
  await server.runJobs();
  return server
    .listEmails(owner.user.email)
    .flatMap(email => email.attachments ?? [])
    .map(file => file.content);
}

const readProperty = (calendarFile, name) =>
  calendarFile.match(new RegExp(`^${name}:(.*)$`, 'm'))[1];

test('offers only the slots that are still open', async () => {
  const { owner, serviceCase } = await createBookedCase();

  const { body } = await owner.get(`/cases/${serviceCase.id}/slots`);

  assert.deepEqual(
    body.items.map(slot => slot.startsAt),
    ['2027-06-03T05:30:00.000Z'],
  );
});

test('gives a slot to exactly one of two concurrent clients', async () => {
  const { owner, advisor } = await createParties(server);
  const otherOwner = await createOtherClient(advisor);
  const [slot] = await publishSlots(advisor);
  const cases = [
    await createSetupCase(owner),
    await createSetupCase(otherOwner),
  ];

  const responses = await Promise.all([
    bookSlot(owner, cases[0], slot),
    bookSlot(otherOwner, cases[1], slot),
  ]);

  assert.deepEqual(
    responses.map(response => response.body.code ?? response.status).sort(),
    [200, 'slot_unavailable'],
  );
});

test('frees the earlier slot on a reschedule', async () => {
  const { owner, advisor, slots, serviceCase } = await createBookedCase();

  await bookSlot(owner, serviceCase, slots[1]);

  assert.deepEqual(await listStatuses(advisor), ['open', 'booked']);
});

test('keeps the booking when the new slot is taken', async () => {
  const { owner, slots, serviceCase, path } = await createBookedCase();
  await bookSlot(owner, await createRenewalCase(owner), slots[1]);

  await bookSlot(owner, serviceCase, slots[1]);

  assert.equal(
    (await owner.get(path)).body.appointment.startsAt,
    '2027-06-03T05:00:00.000Z',
  );
});

test("refuses another advisor's slot", async () => {
  const { owner, serviceCase } = await createBookedCase();
  const [otherSlot] = await publishSlots((await createParties(server)).advisor);

  const response = await bookSlot(owner, serviceCase, otherSlot);

  assert.equal(response.body.code, 'slot_unavailable');
});

test('refuses a slot that has started', async () => {
  const { owner, slots, serviceCase } = await createBookedCase();
  server.setTime('2027-06-03T05:31:00Z');

  const response = await bookSlot(owner, serviceCase, slots[1]);

  assert.equal(response.body.code, 'slot_unavailable');
});

test('reopens the slot when the client cancels', async () => {
  const { owner, advisor, path } = await createBookedCase();

  await owner.delete(path);

  assert.deepEqual(await listStatuses(advisor), ['open', 'open']);
});

test('withdraws the slot when the advisor cancels', async () => {
  const { advisor, path } = await createBookedCase();

  await advisor.delete(path);

  assert.deepEqual(await listStatuses(advisor), ['open']);
});

test('frees the slot of a cancelled case', async () => {
  const { owner, advisor, serviceCase } = await createBookedCase();

  await changeStage(owner, serviceCase, 'cancelled');

  assert.deepEqual(await listStatuses(advisor), ['open', 'open']);
});

test('refuses a booking for a closed case', async () => {
  const { owner, slots, serviceCase } = await createBookedCase();
  await changeStage(owner, serviceCase, 'cancelled');

  const response = await bookSlot(owner, serviceCase, slots[1]);

  assert.equal(response.body.code, 'case_closed');
});

test('frees the slots of a company that is handed over', async () => {
  const { advisor } = await createBookedCase();
  const successor = await server.createUser({ role: 'advisor' });

  await readBody(advisor.post('/hand-over', { advisorId: successor.user.id }));

  assert.deepEqual(await listStatuses(advisor), ['open', 'open']);
});

test("e-mails a calendar file with the slot's start and end", async () => {
  const { owner } = await createBookedCase();

  const [file] = await listCalendarFiles(owner);

  assert.deepEqual(
    [readProperty(file, 'DTSTART'), readProperty(file, 'DTEND')],
    ['20270603T050000Z', '20270603T053000Z'],
  );
});

test('sends no second e-mail for a repeated booking', async () => {
  const { owner, slots, serviceCase } = await createBookedCase();

  await readBody(bookSlot(owner, serviceCase, slots[0]));

  assert.equal((await listCalendarFiles(owner)).length, 1);
});

test('revises one calendar event on a reschedule and a cancellation', async () => {
  const { owner, slots, serviceCase, path } = await createBookedCase();
  await bookSlot(owner, serviceCase, slots[1]);
  await owner.delete(path);

  const files = await listCalendarFiles(owner);

  assert.equal(new Set(files.map(file => readProperty(file, 'UID'))).size, 1);
  assert.deepEqual(
    files
      .map(
        file =>
          `${readProperty(file, 'SEQUENCE')} ${readProperty(file, 'STATUS')}`,
      )
      .sort(),
    ['0 CONFIRMED', '1 CONFIRMED', '2 CANCELLED'],
  );
});
