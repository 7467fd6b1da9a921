import * as yup from 'yup';
import { addDays } from './dates.js';
import {
  createChoiceField,
  createDateField,
  createTextField,
} from './fields.js';

export const SLOT_DURATIONS_MIN = [15, 30, 45, 60];
/** Slots exist only this far ahead, which bounds every list of them. */
export const BOOKING_HORIZON_DAYS = 90;

const UAE_UTC_OFFSET = '+04:00';
const MINUTE_MS = 60_000;

/** Every quarter hour of a day, as "HH:mm". */
export const SLOT_TIMES = Array.from({ length: 96 }, (_time, index) =>
  [Math.floor(index / 4), (index % 4) * 15]
    .map(number => String(number).padStart(2, '0'))
    .join(':'),
);

export const toUaeInstant = (date, time) =>
  new Date(`${date}T${time}:00${UAE_UTC_OFFSET}`);

export const addMinutes = (instant, minuteCount) =>
  new Date(new Date(instant).getTime() + minuteCount * MINUTE_MS);

const toMinuteOfDay = time =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Counts the whole slots that fit between `startTime` and `endTime`. */
export function countSlotsPerDay({ startTime, endTime, durationMin }) {
  return Math.max(
    0,
    Math.floor(
      (toMinuteOfDay(endTime) - toMinuteOfDay(startTime)) / durationMin,
    ),
  );
}

/** Lists the start instants of back-to-back slots on each of `dates`. Times are UAE time. */
export function listSlotStarts(schedule) {
  const { dates, startTime, durationMin } = schedule;
  return [...new Set(dates)].flatMap(date =>
    Array.from({ length: countSlotsPerDay(schedule) }, (_slot, index) =>
      addMinutes(toUaeInstant(date, startTime), index * durationMin),
    ),
  );
}

function areDatesWithinHorizon(dates, { options }) {
  const { currentDate } = options.context;
  return dates.every(
    date =>
      date >= currentDate && date <= addDays(currentDate, BOOKING_HORIZON_DAYS),
  );
}

function hasRoomForSlot(endTime, { parent }) {
  return !endTime || !parent.startTime || countSlotsPerDay(parent) > 0;
}

/** Needs `currentDate` as context. */
export const slotScheduleSchema = yup.object({
  dates: yup
    .array(createDateField().required('required'))
    .typeError('invalid')
    .default([])
    .min(1, 'slot_dates_required')
    .test('horizon', 'slot_date_out_of_range', areDatesWithinHorizon),
  startTime: createChoiceField(SLOT_TIMES).required('required'),
  endTime: createChoiceField(SLOT_TIMES)
    .required('required')
    .test('range', 'slot_range_too_short', hasRoomForSlot),
  durationMin: yup
    .number()
    .typeError('invalid')
    .oneOf(SLOT_DURATIONS_MIN, 'invalid')
    .required('required'),
  location: createTextField(300),
});
