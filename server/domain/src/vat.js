import { scaleAmount } from './money.js';

/** The standard rate in percent, effective from 2018-01-01. */
export const STANDARD_VAT_RATE = '5';

export function calculateVatOnNet(netAmount) {
  return scaleAmount(netAmount, STANDARD_VAT_RATE, 100);
}

export function calculateVatInGross(grossAmount) {
  return scaleAmount(
    grossAmount,
    STANDARD_VAT_RATE,
    100 + Number(STANDARD_VAT_RATE),
  );
}
