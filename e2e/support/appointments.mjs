import { addDays, formatDate } from '../../server/domain/src/dates.js';
import { readBody } from './backend.mjs';

export async function selectDate(phone, date) {
  const heading = phone.getControl(/^[A-Z][a-z]+ \d{4}$/, 'heading');
  while (
    (await heading.textContent()) !== formatDate(date, 'en', 'MMMM YYYY')
  ) {
    await phone.press('Next month');
  }
  await phone.press(
    new RegExp(`^${formatDate(date, 'en', 'dddd D MMMM')}`),
    'checkbox',
  );
}

/** Publishes 15:00 and 15:30. All tests share one advisor, so each passes its own `dayOffset`. */
export async function publishDay(backend, dayOffset, fields) {
  const date = addDays(backend.currentDate, dayOffset);
  const advisor = await backend.getSeededAdvisor();
  await readBody(
    advisor.post('/advisor/slots', {
      dates: [date],
      startTime: '15:00',
      endTime: '16:00',
      durationMin: 30,
      ...fields,
    }),
  );
  return date;
}
