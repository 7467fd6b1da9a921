import { addDays } from '@marsa/domain/dates';
import { readBody } from '../actors.js';

const SEEDED_DAY_COUNT = 21;

const isWeekday = date => ![0, 6].includes(new Date(date).getUTCDay());

export async function seedAppointments({
  owner,
  advisor,
  currentDate,
  setDate,
}) {
  setDate(currentDate);
  const dates = Array.from({ length: SEEDED_DAY_COUNT }, (_date, index) =>
    addDays(currentDate, index + 1),
  ).filter(isWeekday);
  await readBody(
    advisor.root.post('/advisor/slots', {
      dates,
      startTime: '09:30',
      endTime: '12:30',
      durationMin: 30,
      location: 'Marsa office, Business Bay, Dubai',
    }),
  );
  const { items: slots } = await readBody(advisor.root.get('/advisor/slots'));
  const { items: cases } = await readBody(owner.get('/cases?isOpen=true'));
  const serviceCase = cases.find(({ type }) => type === 'visa') ?? cases[0];
  await readBody(
    owner.put(`/cases/${serviceCase.id}/appointment`, { slotId: slots[2].id }),
  );
}
