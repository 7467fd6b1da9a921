import Decimal from 'decimal.js';

/** Every function here takes and returns decimal strings, never floats or Decimal objects. */
const Money = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

export const ZERO_AMOUNT = '0.00';
export const MAX_AMOUNT = '999999999999.99';

export function roundAmount(value, decimalPlaces = 2) {
  // Rounding before toFixed keeps -0.001 from printing as "-0.00".
  return new Money(value).toDecimalPlaces(decimalPlaces).toFixed(decimalPlaces);
}

export function sumAmounts(amounts) {
  // Most cells of a report or tax return have no amounts, and Decimal is slow even for zero.
  if (amounts.length === 0) {
    return ZERO_AMOUNT;
  }
  return roundAmount(
    amounts.reduce((sum, amount) => sum.plus(amount), new Money(0)),
  );
}

export function subtractAmounts(minuend, subtrahend) {
  return roundAmount(new Money(minuend).minus(subtrahend));
}

export function negateAmount(amount) {
  return subtractAmounts(0, amount);
}

export function multiplyAmount(amount, factor) {
  return roundAmount(new Money(amount).times(factor));
}

/** Returns amount × numerator / denominator, rounded once. */
export function scaleAmount(amount, numerator, denominator) {
  return roundAmount(new Money(amount).times(numerator).dividedBy(denominator));
}

/** Returns -1, 0 or 1. */
export function compareAmounts(left, right) {
  return new Money(left).comparedTo(right);
}

export const isPositiveAmount = amount => compareAmounts(amount, 0) > 0;
export const isNegativeAmount = amount => compareAmounts(amount, 0) < 0;
export const isZeroAmount = amount => compareAmounts(amount, 0) === 0;
export const getMinAmount = (left, right) =>
  roundAmount(Money.min(left, right));
export const getMaxAmount = (left, right) =>
  roundAmount(Money.max(left, right));

/** Formats "-1250.5" as "−1,250.50". Intl.NumberFormat differs between phone platforms. */
export function formatAmount(amount) {
  return roundAmount(amount)
    .replace(/\B(?=(\d{3})+\.)/g, ',')
    .replace('-', '−');
}

/** Drops leading and trailing zeros: "02.500" becomes "2.5". */
export function formatQuantity(quantity) {
  return new Money(quantity).toFixed();
}
