import { scaleAmount } from './money.js';
import { VAT_RULES } from './taxRates.js';

export const STANDARD_VAT_RATE = VAT_RULES.standardRate;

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
