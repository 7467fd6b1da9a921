import { randomUUID } from 'node:crypto';
import { requireCase, requireOpenCase } from '../cases/detail.js';
import { runWithCompanyLock } from '../companies/lock.js';
import { createRuleError } from '../http/errors.js';
import { enqueueJob } from '../jobs/queue.js';
import { notifyUser } from '../notifications/service.js';
import {
  claimSlot,
  clearBooking,
  findUpcomingAppointment,
  listBookedCases,
} from './queries.js';

function enqueueCalendarEmail(client, appointment, change) {
  const { id: slotId, caseId, bookingId, bookingRevision } = appointment;
  const revision =
    change === 'cancelled' ? bookingRevision + 1 : bookingRevision;
  return enqueueJob(client, 'send_appointment_email', {
    slotId,
    caseId,
    bookingId,
    revision,
    change,
  });
}

function notifyOfChange(
  client,
  { userId, serviceCase, appointment, change, currentTime },
) {
  return notifyUser(client, {
    userId,
    companyId: serviceCase.companyId,
    type: `appointment_${change}`,
    params: { startTime: appointment.startsAt.toISOString() },
    subject: { type: 'case', id: serviceCase.id },
    createdAt: currentTime,
  });
}

async function endBooking(client, appointment, slotStatus) {
  await clearBooking(client, appointment.id, slotStatus);
  await enqueueCalendarEmail(client, appointment, 'cancelled');
}

/** Frees the case's upcoming slot, if any, inside the caller's company lock. */
export async function releaseCaseAppointment(client, caseId, currentTime) {
  const appointment = await findUpcomingAppointment(
    client,
    caseId,
    currentTime,
  );
  if (appointment) {
    await endBooking(client, appointment, 'open');
  }
}

/** Frees all upcoming slots of a company, whose advisor is about to lose access to it. */
export async function releaseCompanyAppointments(
  client,
  companyId,
  currentTime,
) {
  for (const { id } of await listBookedCases(client, companyId, currentTime)) {
    await releaseCaseAppointment(client, id, currentTime);
  }
}

/** Books `slotId`, or moves the case's booking to it. After a refusal the earlier booking stands. */
export function bookAppointment(
  { pool, clock },
  { companyId, caseId },
  slotId,
) {
  return runWithCompanyLock(pool, companyId, async client => {
    const currentTime = clock.getCurrentTime();
    const serviceCase = await requireCase(client, companyId, caseId);
    requireOpenCase(serviceCase);
    const previous = await findUpcomingAppointment(client, caseId, currentTime);
    if (previous?.id === slotId) {
      return previous;
    }
    const appointment = await claimSlot(client, {
      slotId,
      advisorId: serviceCase.assignedAdvisorId,
      caseId,
      bookingId: previous?.bookingId ?? randomUUID(),
      bookingRevision: previous ? previous.bookingRevision + 1 : 0,
      currentTime,
    });
    if (!appointment) {
      throw createRuleError(
        'slot_unavailable',
        `Slot ${slotId} is not an open future slot of the case's advisor`,
      );
    }
    if (previous) {
      await clearBooking(client, previous.id, 'open');
    }
    const change = previous ? 'rescheduled' : 'booked';
    await enqueueCalendarEmail(client, appointment, change);
    await notifyOfChange(client, {
      userId: appointment.advisorId,
      serviceCase,
      appointment,
      change,
      currentTime,
    });
    return appointment;
  });
}

/** The owner's cancellation reopens the slot. The advisor's withdraws it, since the advisor is not available. */
export function cancelAppointment(
  { pool, clock },
  { companyId, caseId },
  user,
) {
  return runWithCompanyLock(pool, companyId, async (client, company) => {
    const currentTime = clock.getCurrentTime();
    const serviceCase = await requireCase(client, companyId, caseId);
    const appointment = await findUpcomingAppointment(
      client,
      caseId,
      currentTime,
    );
    if (!appointment) {
      return;
    }
    const isOwner = user.id === company.ownerId;
    await endBooking(client, appointment, isOwner ? 'open' : 'cancelled');
    await notifyOfChange(client, {
      userId: isOwner ? appointment.advisorId : company.ownerId,
      serviceCase,
      appointment,
      change: 'cancelled',
      currentTime,
    });
  });
}
