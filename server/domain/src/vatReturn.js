import { EMIRATES } from './jurisdictions.js';
import {
  compareAmounts,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from './money.js';
import { VAT_RULES } from './taxRates.js';

/** VAT totals are an object of these amounts, each positive for an ordinary sale or purchase. */
const TOTAL_NAMES = [
  'standardSalesNet',
  'standardSalesVat',
  'zeroRatedNet',
  'exemptNet',
  'reverseChargeNet',
  'reverseChargeVat',
  'purchasesNet',
  'purchasesVat',
];

const EMIRATE_BOXES = ['1a', '1b', '1c', '1d', '1e', '1f', '1g'];

export const getEmirateBox = emirate =>
  EMIRATE_BOXES[EMIRATES.indexOf(emirate)];

const buildTotals = getAmount =>
  Object.fromEntries(TOTAL_NAMES.map(name => [name, getAmount(name)]));

/** A missing amount counts as zero. */
export const sumVatTotals = totalsList =>
  buildTotals(name =>
    sumAmounts(totalsList.map(totals => totals[name]).filter(Boolean)),
  );

export const subtractVatTotals = (minuend, subtrahend) =>
  buildTotals(name => subtractAmounts(minuend[name], subtrahend[name]));

export const isNilVatTotals = totals =>
  TOTAL_NAMES.every(name => totals[name] === ZERO_AMOUNT);

/** Reverse charge VAT is both due and recoverable, so it cancels out. */
export const getNetVat = totals =>
  subtractAmounts(totals.standardSalesVat, totals.purchasesVat);

export const requiresDisclosure = lateTotals =>
  compareAmounts(getNetVat(lateTotals), VAT_RULES.disclosureThreshold) > 0;

const createBox = (net = ZERO_AMOUNT, vat = ZERO_AMOUNT) => ({ net, vat });

const sumBoxes = boxes =>
  createBox(
    sumAmounts(boxes.map(box => box.net)),
    sumAmounts(boxes.map(box => box.vat)),
  );

/** Returns the VAT 201 return, keyed by box number. The FTA fills in boxes 2, 6 and 7. */
export function buildVatBoxes(totals, supplierEmirate) {
  const reverseChargeBox = createBox(
    totals.reverseChargeNet,
    totals.reverseChargeVat,
  );
  const outputBoxes = {
    ...Object.fromEntries(EMIRATE_BOXES.map(number => [number, createBox()])),
    [getEmirateBox(supplierEmirate)]: createBox(
      totals.standardSalesNet,
      totals.standardSalesVat,
    ),
    2: createBox(),
    3: reverseChargeBox,
    4: createBox(totals.zeroRatedNet),
    5: createBox(totals.exemptNet),
    6: createBox(),
    7: createBox(),
  };
  const inputBoxes = {
    9: createBox(totals.purchasesNet, totals.purchasesVat),
    10: reverseChargeBox,
  };
  const outputTotal = sumBoxes(Object.values(outputBoxes));
  const inputTotal = sumBoxes(Object.values(inputBoxes));
  return {
    ...outputBoxes,
    8: outputTotal,
    ...inputBoxes,
    11: inputTotal,
    12: createBox(ZERO_AMOUNT, outputTotal.vat),
    13: createBox(ZERO_AMOUNT, inputTotal.vat),
    14: createBox(
      ZERO_AMOUNT,
      subtractAmounts(outputTotal.vat, inputTotal.vat),
    ),
  };
}

/** @param turnover Standard-rated sales, zero-rated sales and reverse-charge purchases of 12 months. */
export function getVatRegistrationRequirement(turnover) {
  if (compareAmounts(turnover, VAT_RULES.mandatoryThreshold) > 0) {
    return 'mandatory';
  }
  return compareAmounts(turnover, VAT_RULES.voluntaryThreshold) > 0
    ? 'voluntary'
    : 'none';
}
