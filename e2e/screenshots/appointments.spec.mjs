import { formatUaeTime } from '../../server/domain/src/dates.js';
import { createRenewalCase } from '../../server/test/support/cases.js';
import { readBody } from '../support/backend.mjs';
import { test } from '../support/screenshotFixtures.mjs';

test('booking', async ({ phone, backend, t, capture }) => {
  const owner = await backend.createOwner();
  await createRenewalCase(owner);
  await phone.open(owner);
  await phone.pressText(t('services.types.licence_renewal.title'));
  await phone.pressText(t('appointments.book'));
  await phone.press(/^\d\d:\d\d/, 'radio');
  await capture('appointment-booking');
  await phone.press(t('appointments.confirm'));
  await phone.getControl(t('appointments.cancel')).scrollIntoViewIfNeeded();
  await capture('appointment-booked');
  await phone.press(t('appointments.cancel'));
  await capture('appointment-cancel');
  await phone.press(t('appointments.confirmCancel'));
});

test('advisor calendar', async ({ phone, backend, t, capture, locale }) => {
  const advisor = await backend.getSeededAdvisor();
  const [slot] = (await readBody(advisor.get('/advisor/slots'))).items;
  const language = locale.slice(0, 2);
  await phone.open(advisor);
  await phone.openTab(t('slots.calendar'));
  await capture('calendar-empty-day');
  if (
    formatUaeTime(slot.startsAt, 'en', 'MM') !== backend.currentDate.slice(5, 7)
  ) {
    await phone.press(t('calendar.nextMonth'));
  }
  const dayLabel = new RegExp(
    `^${formatUaeTime(slot.startsAt, language, 'dddd D MMMM')}`,
  );
  await phone.press(dayLabel, 'checkbox');
  await capture('calendar');
  await phone.press(t('slots.add'));
  await capture('calendar-publish');
  await phone.press(dayLabel, 'checkbox');
  await phone.press(t('slots.publish'));
  await capture('calendar-publish-invalid');
});
