import { getUaeDate } from '@marsa/domain/dates';

/** @param {() => Date} getCurrentTime Tests pass their own time source. */
export function createClock(getCurrentTime = () => new Date()) {
  return { getCurrentTime, getCurrentDate: () => getUaeDate(getCurrentTime()) };
}
