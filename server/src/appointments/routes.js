import { Router } from 'express';
import { requireAdvisor, requireClient } from '../auth/guards.js';
import { requireCase } from '../cases/detail.js';
import { bookAppointment, cancelAppointment } from './bookings.js';
import { findUnfinishedAppointment, listOpenSlots } from './queries.js';
import {
  listCalendarSlots,
  publishSlots,
  withdrawDaySlots,
  withdrawSlot,
} from './slots.js';

const CASE_PATH = '/companies/:companyId/cases/:caseId';
const APPOINTMENT_PATH = `${CASE_PATH}/appointment`;
const SLOTS_PATH = '/advisor/slots';

const serializeAppointment = ({
  bookingId: _bookingId,
  bookingRevision: _bookingRevision,
  ...appointment
}) => appointment;

export function createAppointmentsRouter(dependencies) {
  const { pool, clock } = dependencies;
  const router = Router();

  router.get(SLOTS_PATH, requireAdvisor, async ({ user }, response) => {
    response.json({
      items: await listCalendarSlots(dependencies, user.id),
      nextCursor: null,
    });
  });

  router.post(SLOTS_PATH, requireAdvisor, async ({ user, body }, response) => {
    response.status(201).json(await publishSlots(dependencies, user.id, body));
  });

  router.delete(
    SLOTS_PATH,
    requireAdvisor,
    async ({ user, query }, response) => {
      await withdrawDaySlots(dependencies, user.id, query.date);
      response.status(204).end();
    },
  );

  router.delete(
    `${SLOTS_PATH}/:slotId`,
    requireAdvisor,
    async ({ user, params }, response) => {
      await withdrawSlot(dependencies, user.id, params.slotId);
      response.status(204).end();
    },
  );

  router.get(`${CASE_PATH}/slots`, async ({ params }, response) => {
    const { assignedAdvisorId } = await requireCase(
      pool,
      params.companyId,
      params.caseId,
    );
    response.json({
      items: await listOpenSlots(
        pool,
        assignedAdvisorId,
        clock.getCurrentTime(),
      ),
      nextCursor: null,
    });
  });

  router.get(APPOINTMENT_PATH, async ({ params }, response) => {
    const { id } = await requireCase(pool, params.companyId, params.caseId);
    const appointment = await findUnfinishedAppointment(
      pool,
      id,
      clock.getCurrentTime(),
    );
    response.json({
      appointment: appointment ? serializeAppointment(appointment) : null,
    });
  });

  router.put(
    APPOINTMENT_PATH,
    requireClient,
    async ({ params, body }, response) => {
      response.json({
        appointment: serializeAppointment(
          await bookAppointment(dependencies, params, body.slotId),
        ),
      });
    },
  );

  router.delete(APPOINTMENT_PATH, async ({ params, user }, response) => {
    await cancelAppointment(dependencies, params, user);
    response.status(204).end();
  });

  return router;
}
