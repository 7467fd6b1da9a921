import dayjs from 'dayjs';
import arabicLocale from 'dayjs/locale/ar.js';
import utc from 'dayjs/plugin/utc.js';

/** A calendar date is a "YYYY-MM-DD" string and never passes through the host's time zone. */
dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';
const UAE_UTC_OFFSET_HOURS = 4;
const LOCALES = { en: 'en', ar: arabicLocale };

const toUaeTime = instant =>
  dayjs.utc(instant).add(UAE_UTC_OFFSET_HOURS, 'hour');

/** Returns the calendar date in Asia/Dubai at `instant`, a Date or an ISO timestamp. */
export function getUaeDate(instant) {
  return toUaeTime(instant).format(DATE_FORMAT);
}

export function isValidDate(date) {
  return (
    /^(19|20)\d\d-\d\d-\d\d$/.test(date) &&
    dayjs.utc(date).format(DATE_FORMAT) === date
  );
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Clamps to the target month's last day: 31 January plus one month is 28 February. */
export function addMonths(date, monthCount) {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date) {
  return dayjs.utc(date).endOf('month').format(DATE_FORMAT);
}

export function countDaysBetween(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export const getEarlierDate = (left, right) => (left < right ? left : right);
export const getLaterDate = (left, right) => (left > right ? left : right);

/** Lists the first day of every month that the inclusive range touches. */
export function listMonthStarts(startDate, endDate) {
  const monthStarts = [];
  for (
    let month = getMonthStart(startDate);
    month <= endDate;
    month = addMonths(month, 1)
  ) {
    monthStarts.push(month);
  }
  return monthStarts;
}

/** Returns the financial year that contains `date`. Only the month of `financialYearEnd` counts. */
export function getFinancialYear(financialYearEnd, date) {
  const endInSameYear = getMonthEnd(
    `${date.slice(0, 4)}-${financialYearEnd.slice(5, 7)}-01`,
  );
  const endDate =
    endInSameYear >= date
      ? endInSameYear
      : getMonthEnd(addMonths(endInSameYear, 12));
  return { startDate: getMonthStart(addMonths(endDate, -11)), endDate };
}

export function formatDate(date, language, pattern = 'D MMM YYYY') {
  return dayjs.utc(date).locale(LOCALES[language]).format(pattern);
}

export function formatUaeTime(instant, language, pattern = 'HH:mm') {
  return toUaeTime(instant).locale(LOCALES[language]).format(pattern);
}

/** Formats `instant` in the host's time zone, for showing a device's time beside UAE time. */
export function formatLocalTime(instant, language, pattern = 'HH:mm') {
  return dayjs(instant).locale(LOCALES[language]).format(pattern);
}
