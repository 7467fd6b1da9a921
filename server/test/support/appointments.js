import { readBody } from '../../dev/actors.js';

/** By default two slots, at 09:00 and 09:30 UAE time on 2027-06-03. */
export const buildSchedule = fields => ({
  dates: ['2027-06-03'],
  startTime: '09:00',
  endTime: '10:00',
  durationMin: 30,
  ...fields,
});

export const listAdvisorSlots = async advisor =>
  (await readBody(advisor.root.get('/advisor/slots'))).items;

/** Publishes a schedule and returns all of the advisor's slots. */
export async function publishSlots(advisor, fields) {
  await readBody(advisor.root.post('/advisor/slots', buildSchedule(fields)));
  return listAdvisorSlots(advisor);
}

export const bookSlot = (owner, serviceCase, slot) =>
  owner.put(`/cases/${serviceCase.id}/appointment`, { slotId: slot.id });
