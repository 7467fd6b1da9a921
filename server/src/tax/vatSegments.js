import { addDays } from '@marsa/domain/dates';
import { negateAmount } from '@marsa/domain/money';
import {
  isNilVatTotals,
  requiresDisclosure,
  subtractVatTotals,
  sumVatTotals,
} from '@marsa/domain/vatReturn';
import { ACCOUNTS, TREATMENTS } from '../ledger/accounts.js';
import {
  EARLIEST_DATE,
  listAccountTotals,
  listTotalsByPeriod,
} from '../ledger/balances.js';
import { listCoverageBySource } from './coverageQueries.js';
import { canConfirmFigures } from './periods.js';

/**
 * A segment is `{ sourcePeriodId, lineIds, totals }`: the journal lines dated in one period whose
 * ids are in a multirange. A return is its own period's segment plus the late segments of earlier ones.
 */
const ALL_LINE_IDS = '{(,)}';

/** VAT that was charged or claimed before a registration date still has to be reported, so the first return after that date takes it. */
export const PRE_REGISTRATION_TREATMENTS = [
  TREATMENTS.standardSale,
  TREATMENTS.standardPurchase,
];

function toVatTotals({ account, treatment, amount }) {
  const isVatLine = account === ACCOUNTS.vat;
  switch (treatment) {
    case TREATMENTS.standardSale:
      return isVatLine
        ? { standardSalesVat: negateAmount(amount) }
        : { standardSalesNet: negateAmount(amount) };
    case TREATMENTS.zeroRated:
      return { zeroRatedNet: negateAmount(amount) };
    case TREATMENTS.exempt:
      return { exemptNet: negateAmount(amount) };
    case TREATMENTS.reverseCharge:
      return { reverseChargeNet: amount };
    case TREATMENTS.reverseChargeOutput:
      return { reverseChargeVat: negateAmount(amount) };
    case TREATMENTS.standardPurchase:
      return isVatLine ? { purchasesVat: amount } : { purchasesNet: amount };
    default:
      return null;
  }
}

/** Returns the day after the previous period. It is before `period.start` only for the first period of a registration. */
export function getCoverageStart(periods, period) {
  const previousPeriod = periods[periods.indexOf(period) - 1];
  return previousPeriod ? addDays(previousPeriod.end, 1) : EARLIEST_DATE;
}

/** Returns the date ranges of consecutive periods: one for each time that the company registered. */
export function listRegistrations(periods) {
  const registrations = [];
  for (const period of periods) {
    const coverageStart = getCoverageStart(periods, period);
    if (coverageStart < period.start) {
      registrations.push({ coverageStart, start: period.start });
    }
    registrations.at(-1).end = period.end;
  }
  return registrations;
}

/** Returns one array of account totals per period. */
async function listVatMovements(database, companyId, periods) {
  const movementsByPeriod = [];
  for (const { coverageStart, start, end } of listRegistrations(periods)) {
    const earlierTotals = await listAccountTotals(database, companyId, {
      startDate: coverageStart,
      endDate: addDays(start, -1),
    });
    const preRegistrationTotals = earlierTotals.filter(({ treatment }) =>
      PRE_REGISTRATION_TREATMENTS.includes(treatment),
    );
    const [firstTotals, ...laterTotals] = await listTotalsByPeriod(
      database,
      companyId,
      periods.filter(period => period.start >= start && period.end <= end),
    );
    movementsByPeriod.push(
      [...firstTotals, ...preRegistrationTotals],
      ...laterTotals,
    );
  }
  return movementsByPeriod;
}

/** After a deregistration no later return may be left, and then any late entry needs a disclosure. */
function isDisclosureRequired(periods, period, lateTotals) {
  const hasLaterReturn = periods.some(
    laterPeriod =>
      laterPeriod.end > period.end && canConfirmFigures(laterPeriod),
  );
  return hasLaterReturn
    ? requiresDisclosure(lateTotals)
    : !isNilVatTotals(lateTotals);
}

/**
 * Returns each VAT period's unreported segment: the period's balances less what returns and disclosures hold.
 * @param {string} [ignoredReturnId] A period whose stored return counts as unreported.
 */
export async function listUnreportedSegments(
  { database, company, periods },
  ignoredReturnId,
) {
  const movementsByPeriod = await listVatMovements(
    database,
    company.id,
    periods,
  );
  const coverageRows = await listCoverageBySource(
    database,
    company.id,
    ignoredReturnId,
  );
  return periods.map((period, index) => {
    const coverage = coverageRows.find(row => row.sourcePeriodId === period.id);
    const periodMovements = movementsByPeriod[index];
    const totals = subtractVatTotals(
      sumVatTotals(periodMovements.map(toVatTotals).filter(Boolean)),
      sumVatTotals(coverage?.reportedTotals ?? []),
    );
    return {
      sourcePeriodId: period.id,
      lineIds: coverage?.unreportedLineIds ?? ALL_LINE_IDS,
      totals,
      period,
      movements: periodMovements,
      disclosedTotals: sumVatTotals(coverage?.disclosedTotals ?? []),
      requiresDisclosure:
        period.status !== 'open' &&
        isDisclosureRequired(periods, period, totals),
    };
  });
}

/** Selects what a return of `period` would report now: its own segment first, then the late ones for which it is the next return. */
export function selectReturnSegments(unreportedSegments, period) {
  const index = unreportedSegments.findIndex(
    segment => segment.sourcePeriodId === period.id,
  );
  const earlierSegments = period.isHistorical
    ? []
    : unreportedSegments.slice(0, index);
  const previousOpenIndex = earlierSegments.findLastIndex(
    segment => segment.period.status === 'open' && !segment.period.isHistorical,
  );
  const lateSegments = earlierSegments
    .slice(previousOpenIndex + 1)
    .filter(
      segment =>
        segment.period.status !== 'open' &&
        !segment.requiresDisclosure &&
        !isNilVatTotals(segment.totals),
    );
  return [unreportedSegments[index], ...lateSegments];
}
