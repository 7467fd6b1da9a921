import { subtractAmounts, sumAmounts, ZERO_AMOUNT } from '@marsa/domain/money';
import { getFilingErrorCode } from '@marsa/domain/taxPeriods';
import { getNetVat, isNilVatTotals } from '@marsa/domain/vatReturn';
import { calculateReturn } from './figures.js';
import { canConfirmFigures, listCurrentPeriods } from './periods.js';
import { listPayments } from './queries.js';
import { listUnreportedSegments } from './vatSegments.js';
import { listWarnings } from './warnings.js';

const PERIOD_FIELDS = [
  'id',
  'companyId',
  'taxType',
  'start',
  'end',
  'dueDate',
  'status',
  'caseId',
  'filingReference',
  'isHistorical',
];

/** @param [segment] The period's unreported segment; a corporate tax period and an open one need none. */
function serializePeriod(period, segment) {
  const { snapshot } = period;
  const disclosedVat = segment
    ? getNetVat(segment.disclosedTotals)
    : ZERO_AMOUNT;
  return {
    ...Object.fromEntries(PERIOD_FIELDS.map(name => [name, period[name]])),
    disclosedVat,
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

/** Returns the corporate tax that the books give now, when it differs from a snapshot that is final. */
async function findRevisedTax(scope) {
  const { period } = scope;
  if (period.taxType !== 'ct' || canConfirmFigures(period)) {
    return null;
  }
  const { amountDue } = (await calculateReturn(scope)).figures;
  return amountDue === period.snapshot.amountDue ? null : amountDue;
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
    revisedTax: await findRevisedTax(scope),
    inputs: {
      lossesBroughtForward: period.lossesBroughtForward,
      hasEarlierRevenueAboveLimit: period.hasEarlierRevenueAboveLimit,
    },
    payments:
      period.status === 'filed' ? await listPayments(database, period.id) : [],
  };
}
