import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bookSlot,
  buildSchedule,
  listAdvisorSlots,
  publishSlots,
} from '../support/appointments.js';
import { createParties, createSetupCase } from '../support/cases.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const listStarts = slots => slots.map(slot => slot.startsAt);
const postSchedule = (advisor, fields) =>
  advisor.root.post('/advisor/slots', buildSchedule(fields));

test('publishes slots in UAE time on several days', async () => {
  const { advisor } = await createParties(server);

  const slots = await publishSlots(advisor, {
    dates: ['2027-06-03', '2027-06-04'],
    durationMin: 45,
  });

  assert.deepEqual(listStarts(slots), [
    '2027-06-03T05:00:00.000Z',
    '2027-06-04T05:00:00.000Z',
  ]);
});

test('skips slots that overlap published ones', async () => {
  const { advisor } = await createParties(server);
  await publishSlots(advisor);

  const response = await postSchedule(advisor, {
    startTime: '09:45',
    endTime: '10:45',
  });

  assert.deepEqual(response.body, { publishedCount: 1, skippedCount: 1 });
});

test('skips slots that have started', async () => {
  const { advisor } = await createParties(server);

  const slots = await publishSlots(advisor, {
    dates: ['2027-06-01'],
    endTime: '11:00',
  });

  assert.deepEqual(listStarts(slots), ['2027-06-01T06:30:00.000Z']);
});

test('publishes each slot once for concurrent requests', async () => {
  const { advisor } = await createParties(server);

  await Promise.all([publishSlots(advisor), publishSlots(advisor)]);

  assert.equal((await listAdvisorSlots(advisor)).length, 2);
});

test('rejects a date more than 90 days ahead', async () => {
  const { advisor } = await createParties(server);

  const response = await postSchedule(advisor, { dates: ['2027-08-31'] });

  assert.deepEqual(response.body.fields, { dates: 'slot_date_out_of_range' });
});

test('rejects hours that fit no slot', async () => {
  const { advisor } = await createParties(server);

  const response = await postSchedule(advisor, { endTime: '09:15' });

  assert.deepEqual(response.body.fields, { endTime: 'slot_range_too_short' });
});

test('withdraws an open slot', async () => {
  const { advisor } = await createParties(server);
  const [slot] = await publishSlots(advisor);

  await advisor.root.delete(`/advisor/slots/${slot.id}`);

  assert.deepEqual(listStarts(await listAdvisorSlots(advisor)), [
    '2027-06-03T05:30:00.000Z',
  ]);
});

test('refuses to withdraw a booked slot', async () => {
  const { owner, advisor } = await createParties(server);
  const [slot] = await publishSlots(advisor);
  await bookSlot(owner, await createSetupCase(owner), slot);

  const response = await advisor.root.delete(`/advisor/slots/${slot.id}`);

  assert.equal(response.body.code, 'slot_booked');
});

test('keeps bookings and other days when a day is withdrawn', async () => {
  const { owner, advisor } = await createParties(server);
  const [slot] = await publishSlots(advisor, {
    dates: ['2027-06-03', '2027-06-04'],
  });
  await bookSlot(owner, await createSetupCase(owner), slot);

  await advisor.root.delete('/advisor/slots?date=2027-06-03');

  assert.deepEqual(listStarts(await listAdvisorSlots(advisor)), [
    '2027-06-03T05:00:00.000Z',
    '2027-06-04T05:00:00.000Z',
    '2027-06-04T05:30:00.000Z',
  ]);
});
