import * as yup from 'yup';
import { isValidDate } from './dates.js';
import {
  normalizeEmail,
  normalizeIdentifier,
  normalizeText,
  parseDecimal,
} from './input.js';
import {
  compareAmounts,
  formatQuantity,
  isPositiveAmount,
  MAX_AMOUNT,
  roundAmount,
} from './money.js';

/**
 * Builders for the yup schemas that forms and the server share. Each field normalises its input,
 * is optional until `.required('required')` is added, and reports an error code as its message.
 */

function createStringField(normalize) {
  return yup
    .string()
    .typeError('invalid')
    .transform(value =>
      typeof value === 'string' ? normalize(value) || null : value,
    )
    .nullable()
    .default(null);
}

export function createTextField(maxLength = 200) {
  return createStringField(normalizeText).max(maxLength, 'too_long');
}

export function createEmailField() {
  return createStringField(normalizeEmail)
    .max(254, 'too_long')
    .email('invalid_email')
    .matches(/@.+\.[a-z0-9-]{2,}$/, 'invalid_email');
}

export function createIdentifierField(pattern, errorCode) {
  return createStringField(normalizeIdentifier).matches(pattern, errorCode);
}

export function createTrnField() {
  return createIdentifierField(/^\d{15}$/, 'invalid_trn');
}

function hasValidIbanChecksum(iban) {
  const digits = [...iban.slice(4), ...iban.slice(0, 4)]
    .map(character => parseInt(character, 36))
    .join('');
  return (
    [...digits].reduce(
      (remainder, digit) => (remainder * 10 + Number(digit)) % 97,
      0,
    ) === 1
  );
}

export function createIbanField() {
  return createIdentifierField(/^AE\d{21}$/, 'invalid_iban').test(
    'checksum',
    'invalid_iban',
    iban => !iban || hasValidIbanChecksum(iban),
  );
}

export function createDateField() {
  return createStringField(normalizeText).test(
    'date',
    'invalid_date',
    date => !date || isValidDate(date),
  );
}

export function createChoiceField(choices) {
  return createStringField(normalizeText).oneOf([...choices, null], 'invalid');
}

export function createBooleanField() {
  return yup.boolean().typeError('invalid').default(false);
}

function getDecimalErrorCode(text, { decimalPlaces, max, allowZero }) {
  const { value, errorCode } = parseDecimal(text);
  if (errorCode) {
    return errorCode;
  }
  if (compareAmounts(value, max) > 0) {
    return 'number_too_large';
  }
  if (compareAmounts(value, roundAmount(value, decimalPlaces)) !== 0) {
    return 'too_many_decimals';
  }
  return allowZero || isPositiveAmount(value) ? null : 'must_be_positive';
}

/** Valid input is rewritten by `format`; invalid input stays as typed so that its error names the cause. */
export function createDecimalField({ format = formatQuantity, ...limits }) {
  return createStringField(text =>
    getDecimalErrorCode(text, limits)
      ? normalizeText(text)
      : format(parseDecimal(text).value),
  ).test('decimal', (text, context) => {
    const errorCode = text && getDecimalErrorCode(text, limits);
    return errorCode ? context.createError({ message: errorCode }) : true;
  });
}

export function createAmountField({ allowZero = false } = {}) {
  return createDecimalField({
    decimalPlaces: 2,
    max: MAX_AMOUNT,
    allowZero,
    format: roundAmount,
  });
}

/**
 * Normalises and validates `input`. Fields outside `schema` are dropped.
 * @returns {{ values: object } | { fieldErrors: Record<string, string> }} Error codes by field path.
 */
export function parseInput(schema, input, context) {
  try {
    return {
      values: schema.validateSync(input, {
        abortEarly: false,
        stripUnknown: true,
        context,
      }),
    };
  } catch (error) {
    if (!yup.ValidationError.isError(error)) {
      throw error;
    }
    return {
      fieldErrors: Object.fromEntries(
        error.inner.map(({ path, message }) => [path, message]),
      ),
    };
  }
}
