import {
  listSlotStarts,
  slotScheduleSchema,
  toUaeInstant,
} from '@marsa/domain/appointments';
import { addDays } from '@marsa/domain/dates';
import { runInTransaction } from '../database/pool.js';
import { requireValidInput } from '../http/contract.js';
import { createRuleError, requireFound } from '../http/errors.js';
import {
  cancelOpenSlotsBetween,
  cancelUnbookedSlot,
  findSlot,
  insertSlots,
  listAdvisorSlots,
  lockAdvisorCalendar,
} from './queries.js';

const getDayStart = date => toUaeInstant(date, '00:00');

export function listCalendarSlots({ pool, clock }, advisorId) {
  return listAdvisorSlots(pool, advisorId, {
    dayStart: getDayStart(clock.getCurrentDate()),
    currentTime: clock.getCurrentTime(),
  });
}

/** Skips slots that have started or overlap an existing one, which also makes a retry safe. */
export function publishSlots({ pool, clock }, advisorId, input) {
  const schedule = requireValidInput(slotScheduleSchema, input, {
    currentDate: clock.getCurrentDate(),
  });
  const starts = listSlotStarts(schedule);
  return runInTransaction(pool, async client => {
    await lockAdvisorCalendar(client, advisorId);
    const slots = await insertSlots(client, {
      advisorId,
      starts: starts.filter(start => start > clock.getCurrentTime()),
      durationMin: schedule.durationMin,
      location: schedule.location,
    });
    return {
      publishedCount: slots.length,
      skippedCount: starts.length - slots.length,
    };
  });
}

export async function withdrawSlot({ pool }, advisorId, slotId) {
  const slot = await findSlot(pool, slotId);
  requireFound(slot?.advisorId === advisorId, 'slot');
  if (!(await cancelUnbookedSlot(pool, slotId))) {
    throw createRuleError(
      'slot_booked',
      `Slot ${slotId} is booked; cancel its appointment instead`,
    );
  }
}

/** Withdraws the open slots of the UAE day `date`. Bookings stay. */
export function withdrawDaySlots({ pool }, advisorId, date) {
  return cancelOpenSlotsBetween(
    pool,
    advisorId,
    getDayStart(date),
    getDayStart(addDays(date, 1)),
  );
}
