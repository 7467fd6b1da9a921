import { addMinutes } from '@marsa/domain/appointments';
import { formatUaeTime } from '@marsa/domain/dates';
import createCalendar from 'ical-generator';
import { renderEmail } from '../email/render.js';
import { getTranslator } from '../i18n/index.js';
import { findCaseOwner, findSlot } from './queries.js';

/** @param {'booked' | 'rescheduled' | 'cancelled'} payload.change */
async function sendAppointmentEmail({ pool, mailer, clock, config }, payload) {
  const { slotId, caseId, bookingId, revision, change } = payload;
  const slot = await findSlot(pool, slotId);
  const { email, language, caseNumber, companyName } = await findCaseOwner(
    pool,
    caseId,
  );
  // A closed account has no address.
  if (!email) {
    return;
  }
  const t = getTranslator(language);
  const isCancelled = change === 'cancelled';
  const values = { advisorName: slot.advisorName, caseNumber, companyName };
  const timeText = t('appointmentEmail.time', {
    time: formatUaeTime(slot.startsAt, language, 'dddd D MMMM YYYY, HH:mm'),
  });
  const heading = t(`appointmentEmail.${change}.heading`);

  const method = isCancelled ? 'CANCEL' : 'PUBLISH';
  const calendar = createCalendar({
    method,
    prodId: { company: 'Marsa', product: 'Appointments' },
  });
  calendar.createEvent({
    id: bookingId,
    sequence: revision,
    stamp: clock.getCurrentTime(),
    start: slot.startsAt,
    end: addMinutes(slot.startsAt, slot.durationMin),
    summary: t('appointmentEmail.eventTitle', values),
    location: slot.location,
    organizer: { name: 'Marsa', email: config.mailFrom },
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
  });

  await mailer.sendMail({
    id: `appointment-${bookingId}-${revision}`,
    to: email,
    subject: `${heading}: ${timeText}`,
    attachments: [
      {
        filename: 'appointment.ics',
        contentType: `text/calendar; charset=utf-8; method=${method}`,
        content: calendar.toString(),
      },
    ],
    ...renderEmail({
      language,
      heading,
      paragraphs: [
        t(`appointmentEmail.${change}.body`, values),
        timeText,
        ...(slot.location && !isCancelled
          ? [t('appointmentEmail.location', { location: slot.location })]
          : []),
      ],
      note: t(`appointmentEmail.${change}.note`),
    }),
  });
}

export const appointmentTasks = {
  send_appointment_email: sendAppointmentEmail,
};
