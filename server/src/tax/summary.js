import { addDays, addMonths } from '@marsa/domain/dates';
import {
  negateAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from '@marsa/domain/money';
import { getFilingErrorCode } from '@marsa/domain/taxPeriods';
import { VAT_RULES } from '@marsa/domain/taxRates';
import {
  getNetVat,
  getVatRegistrationRequirement,
  isNilVatTotals,
} from '@marsa/domain/vatReturn';
import { ACCOUNTS, TREATMENTS } from '../ledger/accounts.js';
import { listAccountTotals } from '../ledger/balances.js';
import { sumMovements } from './corporateTax.js';
import { calculateReturn } from './figures.js';
import { listCurrentPeriods } from './periods.js';
import { listPayments } from './queries.js';
import { listUnreportedSegments } from './vatSegments.js';
import { listWarnings } from './warnings.js';

const STAGES_BEFORE_AUTHORITY = [
  'submitted',
  'in_review',
  'awaiting_documents',
];
const TAXABLE_SALE_TREATMENTS = [
  TREATMENTS.standardSale,
  TREATMENTS.zeroRated,
  TREATMENTS.unmarkedSale,
  TREATMENTS.unregisteredSale,
];

/** True until the period's case is with the authority. */
export const canConfirmFigures = period =>
  period.status === 'open' ||
  STAGES_BEFORE_AUTHORITY.includes(period.caseStage);

/** @param [segment] The period's unreported segment; a corporate tax period and an open one need none. */
function serializePeriod(period, segment) {
  const {
    id,
    companyId,
    taxType,
    start,
    end,
    dueDate,
    status,
    caseId,
    filingReference,
    isHistorical,
    snapshot,
  } = period;
  const disclosedVat = segment
    ? getNetVat(segment.disclosedTotals)
    : ZERO_AMOUNT;
  return {
    ...{
      id,
      companyId,
      taxType,
      start,
      end,
      dueDate,
      status,
      caseId,
      filingReference,
      isHistorical,
    },
    outstandingAmount:
      snapshot &&
      subtractAmounts(
        sumAmounts([snapshot.amountDue, disclosedVat]),
        period.paidAmount,
      ),
    requiresDisclosure:
      Boolean(segment?.requiresDisclosure) && !canConfirmFigures(period),
  };
}

export async function listPeriods({ pool, clock }, company) {
  const periods = await listCurrentPeriods(
    pool,
    company,
    clock.getCurrentDate(),
  );
  const vatPeriods = periods.filter(({ taxType }) => taxType === 'vat');
  const segments =
    vatPeriods.length > 0
      ? await listUnreportedSegments({
          database: pool,
          company,
          periods: vatPeriods,
        })
      : [];
  const items = periods.map(period =>
    serializePeriod(
      period,
      segments.find(segment => segment.period === period),
    ),
  );
  return { items, nextCursor: null };
}

/** Returns the unreported segment of a requested or filed VAT period, whose lines are its late entries. */
export async function findLateSegment(scope) {
  const { period } = scope;
  return period.taxType === 'vat' && period.status !== 'open'
    ? (await listUnreportedSegments(scope)).find(
        segment => segment.period === period,
      )
    : undefined;
}

/** The figures are the snapshot of a requested or filed period, and the current ones of an open period. */
export async function getSummary(scope) {
  const { database, period, periods, currentDate } = scope;
  const taxReturn = canConfirmFigures(period)
    ? await calculateReturn(scope)
    : null;
  const figures = period.snapshot ?? taxReturn.figures;
  const lateSegment = await findLateSegment(scope);
  return {
    ...serializePeriod(period, lateSegment),
    ...figures,
    updatedFigures:
      taxReturn && taxReturn.figures.checksum !== figures.checksum
        ? taxReturn.figures
        : null,
    canConfirmFigures: canConfirmFigures(period),
    filingErrorCode: getFilingErrorCode(period, periods, currentDate),
    warnings: taxReturn ? await listWarnings(scope, taxReturn) : [],
    unreportedVat:
      lateSegment && !isNilVatTotals(lateSegment.totals)
        ? getNetVat(lateSegment.totals)
        : null,
    disclosedVat: lateSegment
      ? getNetVat(lateSegment.disclosedTotals)
      : ZERO_AMOUNT,
    inputs: {
      lossesBroughtForward: period.lossesBroughtForward,
      hasEarlierRevenueAboveLimit: period.hasEarlierRevenueAboveLimit,
    },
    payments:
      period.status === 'filed' ? await listPayments(database, period.id) : [],
  };
}

/** Sales that are not marked exempt or out of scope count as taxable. */
export async function getVatThresholdProgress({ pool, clock }, companyId) {
  const endDate = clock.getCurrentDate();
  const startDate = addDays(addMonths(endDate, -VAT_RULES.thresholdMonths), 1);
  const totals = await listAccountTotals(pool, companyId, {
    startDate,
    endDate,
  });
  const turnover = sumAmounts([
    negateAmount(
      sumMovements(
        totals,
        row =>
          row.account !== ACCOUNTS.vat &&
          TAXABLE_SALE_TREATMENTS.includes(row.treatment),
      ),
    ),
    sumMovements(totals, row => row.treatment === TREATMENTS.reverseCharge),
  ]);
  return {
    startDate,
    endDate,
    turnover,
    requirement: getVatRegistrationRequirement(turnover),
  };
}
