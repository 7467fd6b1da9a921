import { createHash } from 'node:crypto';
import { getEmirate } from '@marsa/domain/jurisdictions';
import {
  buildVatBoxes,
  getEmirateBox,
  getNetVat,
  sumVatTotals,
} from '@marsa/domain/vatReturn';
import { listEstimates } from './corporateTax.js';
import { listUnreportedSegments, selectReturnSegments } from './vatSegments.js';

async function calculateVatReturn(scope) {
  const segments = selectReturnSegments(
    await listUnreportedSegments(scope, scope.period.id),
    scope.period,
  );
  const [, ...lateSegments] = segments;
  const emirate = getEmirate(scope.company);
  const boxes = buildVatBoxes(
    sumVatTotals(segments.map(segment => segment.totals)),
    emirate,
  );
  const lateVat =
    lateSegments.length > 0
      ? getNetVat(sumVatTotals(lateSegments.map(segment => segment.totals)))
      : null;
  return {
    segments,
    amounts: {
      amountDue: boxes[14].vat,
      boxes,
      salesBox: getEmirateBox(emirate),
      lateVat,
    },
  };
}

async function calculateCorporateTaxReturn(scope) {
  const corporateTax = (await listEstimates(scope))[
    scope.periods.indexOf(scope.period)
  ];
  return {
    segments: [],
    amounts: { amountDue: corporateTax.tax, corporateTax },
  };
}

/** Returns the figures that confirming the period now would store, and the VAT segments behind them. */
export async function calculateReturn(scope) {
  const { taxType, start, end, dueDate } = scope.period;
  const { segments, amounts } = await (taxType === 'vat'
    ? calculateVatReturn(scope)
    : calculateCorporateTaxReturn(scope));
  const figures = { taxType, start, end, dueDate, ...amounts };
  const checksum = createHash('sha256')
    .update(JSON.stringify(figures))
    .digest('hex');
  return { segments, figures: { ...figures, checksum } };
}
