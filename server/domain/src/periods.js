import * as yup from 'yup';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getFinancialYear,
  getMonthEnd,
  getMonthStart,
  isValidDate,
  listMonthStarts,
} from './dates.js';
import { createDateField } from './fields.js';

/** A period is `{ startDate, endDate }`, both inclusive. */

export const MAX_PERIOD_YEARS = 5;

export const periodSchema = yup.object({
  startDate: createDateField().required('required'),
  endDate: createDateField()
    .required('required')
    .test('range', (endDate, { parent: { startDate }, createError }) => {
      if (!isValidDate(startDate) || !isValidDate(endDate)) {
        return true;
      }
      if (endDate < startDate) {
        return createError({ message: 'end_before_start' });
      }
      return (
        endDate < addMonths(startDate, MAX_PERIOD_YEARS * 12) ||
        createError({ message: 'period_too_long' })
      );
    }),
});

function createMonthsPeriod(startDate, monthCount) {
  return {
    startDate,
    endDate: getMonthEnd(addMonths(startDate, monthCount - 1)),
  };
}

export function isWholeMonths({ startDate, endDate }) {
  return (
    startDate === getMonthStart(startDate) && endDate === getMonthEnd(endDate)
  );
}

/** Returns the period just before `period`: as many months when it is whole months, otherwise as many days. */
export function getPreviousPeriod(period) {
  const { startDate, endDate } = period;
  if (isWholeMonths(period)) {
    const monthCount = listMonthStarts(startDate, endDate).length;
    return createMonthsPeriod(addMonths(startDate, -monthCount), monthCount);
  }
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return {
    startDate: addDays(startDate, -dayCount),
    endDate: addDays(startDate, -1),
  };
}

/** Returns the preset periods by name. Quarters are those of the financial year. */
export function getPresetPeriods(financialYearEnd, currentDate) {
  const monthStart = getMonthStart(currentDate);
  const thisYear = getFinancialYear(financialYearEnd, currentDate);
  const monthIndex =
    listMonthStarts(thisYear.startDate, currentDate).length - 1;
  const thisMonth = createMonthsPeriod(monthStart, 1);
  const thisQuarter = createMonthsPeriod(
    addMonths(monthStart, -(monthIndex % 3)),
    3,
  );
  return {
    thisMonth,
    lastMonth: getPreviousPeriod(thisMonth),
    thisQuarter,
    lastQuarter: getPreviousPeriod(thisQuarter),
    lastSixMonths: createMonthsPeriod(addMonths(monthStart, -5), 6),
    thisYear,
    lastYear: getPreviousPeriod(thisYear),
  };
}
