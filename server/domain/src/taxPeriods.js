import {
  addDays,
  addMonths,
  getFinancialYear,
  getLaterDate,
  getMonthEnd,
  getUaeDate,
} from './dates.js';
import { CORPORATE_TAX_RULES, VAT_RULES } from './taxRates.js';

const addToMonthEnd = (date, monthCount) =>
  getMonthEnd(addMonths(date, monthCount));

export const getVatDueDate = end =>
  addDays(end, VAT_RULES.dueDaysAfterPeriodEnd);

export const getCorporateTaxDueDate = end =>
  addToMonthEnd(end, CORPORATE_TAX_RULES.dueMonthsAfterPeriodEnd);

export const getCorporateTaxRegistrationDueDate = incorporationDate =>
  addMonths(incorporationDate, CORPORATE_TAX_RULES.registrationMonths);

function getVatPeriodEnd(company, start) {
  const { periodMonths } = VAT_RULES;
  const cycleEnd =
    company.vatPeriodEnd ??
    addToMonthEnd(company.vatRegistrationDate, periodMonths - 1);
  const monthOffset = Number(cycleEnd.slice(5, 7)) - Number(start.slice(5, 7));
  const end = addToMonthEnd(start, (monthOffset + 12) % periodMonths);
  // The FTA may assign a new registrant a first period of four or five months.
  const isExtendedFirstPeriod =
    start === company.vatRegistrationDate &&
    end >= getUaeDate(company.createdAt) &&
    end < addToMonthEnd(start, periodMonths - 1) &&
    cycleEnd === addToMonthEnd(end, periodMonths);
  return isExtendedFirstPeriod ? cycleEnd : end;
}

function getCorporateTaxPeriodEnd({ financialYearEnd }, start) {
  const earliestEnd = addDays(
    addMonths(start, CORPORATE_TAX_RULES.minFirstPeriodMonths),
    -1,
  );
  return getFinancialYear(financialYearEnd, earliestEnd).endDate;
}

/** Without an incorporation date, starts with the oldest year that was not yet due when the company was added. */
function getFirstCorporateTaxDate({
  financialYearEnd,
  licenceIssueDate,
  createdAt,
}) {
  const { effectiveDate, dueMonthsAfterPeriodEnd } = CORPORATE_TAX_RULES;
  const start =
    licenceIssueDate ??
    getFinancialYear(
      financialYearEnd,
      addMonths(getUaeDate(createdAt), -dueMonthsAfterPeriodEnd),
    ).startDate;
  return start >= effectiveDate
    ? start
    : addDays(
        getFinancialYear(financialYearEnd, addDays(effectiveDate, -1)).endDate,
        1,
      );
}

const SCHEDULES = {
  vat: {
    isApplicable: company => company.vatRegistered,
    getFirstDate: company =>
      getLaterDate(company.vatRegistrationDate, VAT_RULES.effectiveDate),
    // A company that registers again has no period for the time in between.
    getNextDate: (company, lastFixedEnd) =>
      getLaterDate(company.vatRegistrationDate, addDays(lastFixedEnd, 1)),
    getEnd: getVatPeriodEnd,
    getDueDate: getVatDueDate,
  },
  ct: {
    isApplicable: company => company.status === 'licensed',
    getFirstDate: getFirstCorporateTaxDate,
    getNextDate: (_company, lastFixedEnd) => addDays(lastFixedEnd, 1),
    getEnd: getCorporateTaxPeriodEnd,
    getDueDate: getCorporateTaxDueDate,
  },
};

export const TAX_TYPES = Object.keys(SCHEDULES);

/**
 * Lists consecutive periods, at least one, up to the one that contains `currentDate`.
 * @param {string} [lastFixedEnd] The end of the last requested or filed period, after which the list starts.
 */
export function generateTaxPeriods(
  company,
  taxType,
  currentDate,
  lastFixedEnd,
) {
  const schedule = SCHEDULES[taxType];
  if (!schedule.isApplicable(company)) {
    return [];
  }
  const periods = [];
  let start = lastFixedEnd
    ? schedule.getNextDate(company, lastFixedEnd)
    : schedule.getFirstDate(company);
  do {
    const end = schedule.getEnd(company, start);
    periods.push({ taxType, start, end, dueDate: schedule.getDueDate(end) });
    start = addDays(end, 1);
  } while (start <= currentDate);
  return periods;
}

/** A period that was due before the company was added has no reminder, overdue warning or filing order. */
export const isHistoricalPeriod = (company, period) =>
  period.dueDate < getUaeDate(company.createdAt);

export const hasPeriodEnded = (period, currentDate) => period.end < currentDate;

/** Returns the oldest period of `taxType` that still needs a filing request. `periods` is oldest first. */
export const findNextOpenPeriod = (periods, taxType) =>
  periods.find(
    period =>
      period.taxType === taxType &&
      period.status === 'open' &&
      !period.isHistorical,
  );

/** Returns the error code that refuses a filing request for `period`, or null. */
export function getFilingErrorCode(period, periods, currentDate) {
  if (period.status !== 'open') {
    return 'tax_period_not_open';
  }
  if (!hasPeriodEnded(period, currentDate)) {
    return 'tax_period_not_ended';
  }
  const isInOrder =
    period.isHistorical ||
    findNextOpenPeriod(periods, period.taxType).end === period.end;
  return isInOrder ? null : 'earlier_tax_period_open';
}
