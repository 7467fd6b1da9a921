/** Normalises text as people type or paste it. */

const INVISIBLE_MARKS =
  /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const CURRENCY_LABEL = /^(aed|dhs?|د\.إ)\s*|\s*(aed|dhs?|د\.إ|درهم)$/gi;
const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
// Western (1,250,000) or Indian (12,50,000) grouping, with commas or spaces.
const GROUPED_NUMBER =
  /^[1-9](\d{0,2}([,\s]\d{3})+|\d?(,\d{2})+,\d{3})(\.\d*)?$/;

export function normalizeText(text) {
  return text.replace(INVISIBLE_MARKS, '').trim();
}

export function normalizeDigits(text) {
  // Both Unicode digit blocks start at a multiple of 16.
  return normalizeText(text).replace(EASTERN_DIGITS, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

export function normalizeEmail(text) {
  return normalizeDigits(text).toLowerCase();
}

/** Normalises a TRN, IBAN, passport number or sign-in code. */
export function normalizeIdentifier(text) {
  return normalizeDigits(text)
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .toUpperCase();
}

/**
 * Parses a non-negative number.
 * @returns {{ value: string } | { errorCode: string }} "12,50" is ambiguous and is never guessed.
 */
export function parseDecimal(text) {
  const number = normalizeDigits(text)
    .replace(CURRENCY_LABEL, '')
    .replace(/[٬،]/g, ',')
    .replace(/٫/g, '.');
  if (PLAIN_NUMBER.test(number) || GROUPED_NUMBER.test(number)) {
    return {
      value: number
        .replace(/[,\s]/g, '')
        .replace(/\.$/, '')
        .replace(/^\./, '0.'),
    };
  }
  if (/^[-−]/.test(number)) {
    return { errorCode: 'negative_number' };
  }
  return {
    errorCode:
      /^[\d.,\s]+$/.test(number) && number.includes(',')
        ? 'ambiguous_number'
        : 'invalid_number',
  };
}
