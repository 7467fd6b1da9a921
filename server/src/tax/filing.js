import { corporateTaxInputsSchema } from '@marsa/domain/taxForms';
import { getFilingErrorCode } from '@marsa/domain/taxPeriods';
import { getNetVat } from '@marsa/domain/vatReturn';
import { requireValidInput } from '../http/contract.js';
import { createRuleError } from '../http/errors.js';
import {
  deleteReturnCoverage,
  insertCoverage,
  listDisclosureCoverage,
} from './coverageQueries.js';
import { calculateReturn } from './figures.js';
import { canConfirmFigures } from './periods.js';
import { listPayments, updateLastLineId, updatePeriod } from './queries.js';
import { findLateSegment } from './summary.js';

// Every function here needs the company lock, and `scope` comes from loadWriteScope.

export const createPeriodError = (code, { id, status, start, end }) =>
  createRuleError(
    code,
    `Tax period ${id} (${start} to ${end}, status "${status}") refuses this request: ${code}`,
  );

const isFiledElsewhere = period => period.status === 'filed' && !period.caseId;

async function storeReturn(
  { database, period },
  { figures, segments },
  changes,
) {
  await deleteReturnCoverage(database, period.id);
  for (const segment of segments) {
    await insertCoverage(database, period.id, segment);
  }
  await updatePeriod(database, period.id, { ...changes, snapshot: figures });
  await updateLastLineId(database, period.id);
  return figures;
}

async function calculateConfirmedReturn(scope, checksum) {
  const taxReturn = await calculateReturn(scope);
  if (taxReturn.figures.checksum !== checksum) {
    throw createRuleError(
      'tax_figures_changed',
      `Confirmed checksum ${checksum} differs from the current ${taxReturn.figures.checksum}`,
    );
  }
  return taxReturn;
}

/** Links the period to its new case and returns the filing snapshot. */
export async function requestFiling(scope, { caseId, checksum }) {
  const errorCode = getFilingErrorCode(
    scope.period,
    scope.periods,
    scope.currentDate,
  );
  if (errorCode) {
    throw createPeriodError(errorCode, scope.period);
  }
  return storeReturn(scope, await calculateConfirmedReturn(scope, checksum), {
    status: 'filing_requested',
    caseId,
  });
}

/** Replaces the snapshot of a requested period and returns the new one. */
export async function confirmUpdatedFigures(scope, checksum) {
  if (
    scope.period.status !== 'filing_requested' ||
    !canConfirmFigures(scope.period)
  ) {
    throw createPeriodError('tax_figures_final', scope.period);
  }
  return storeReturn(
    scope,
    await calculateConfirmedReturn(scope, checksum),
    {},
  );
}

export async function completeFiling(client, taxPeriodId, filingReference) {
  await updatePeriod(client, taxPeriodId, { status: 'filed', filingReference });
}

/** Makes the lines of the period's return unreported again. */
export async function reopenPeriod(client, taxPeriodId) {
  await deleteReturnCoverage(client, taxPeriodId);
  await updatePeriod(client, taxPeriodId, {
    status: 'open',
    caseId: null,
    snapshot: null,
    lastLineId: null,
  });
}

export async function markFiledElsewhere(scope) {
  if (isFiledElsewhere(scope.period)) {
    return;
  }
  if (scope.period.status !== 'open') {
    throw createPeriodError('tax_period_not_open', scope.period);
  }
  await storeReturn(scope, await calculateReturn(scope), { status: 'filed' });
}

export async function unmarkFiledElsewhere({ database, period }) {
  if (period.caseId) {
    throw createPeriodError('tax_figures_final', period);
  }
  const dependentRows = [
    ...(await listPayments(database, period.id)),
    ...(await listDisclosureCoverage(database, period.id)),
  ];
  if (dependentRows.length > 0) {
    throw createPeriodError('tax_period_has_payments', period);
  }
  await reopenPeriod(database, period.id);
}

/** Records that the period's late entries, whose net VAT is `amount`, were disclosed to the FTA. */
export async function recordDisclosure(scope, { amount }) {
  const segment = await findLateSegment(scope);
  if (scope.period.status !== 'filed' || !segment?.requiresDisclosure) {
    throw createPeriodError('disclosure_not_required', scope.period);
  }
  if (getNetVat(segment.totals) !== amount) {
    throw createRuleError(
      'tax_figures_changed',
      `Confirmed amount ${amount} differs from the current ${getNetVat(segment.totals)}`,
    );
  }
  await insertCoverage(scope.database, null, segment);
}

export async function setCorporateTaxInputs({ database, period }, input) {
  if (period.taxType !== 'ct' || !canConfirmFigures(period)) {
    throw createPeriodError('tax_figures_final', period);
  }
  await updatePeriod(
    database,
    period.id,
    requireValidInput(corporateTaxInputsSchema, input),
  );
}
