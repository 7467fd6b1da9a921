import * as yup from 'yup';
import {
  createAmountField,
  createBooleanField,
  createDateField,
  createTextField,
} from './fields.js';
import { compareAmounts } from './money.js';

/** `checksum` identifies the figures that the owner confirmed. */
export const filingRequestSchema = yup.object({
  taxPeriodId: createTextField().required('required'),
  checksum: createTextField().required('required'),
});

/** Without `lossesBroughtForward`, the losses that the previous period carried forward apply. */
export const corporateTaxInputsSchema = yup.object({
  lossesBroughtForward: createAmountField({ allowZero: true }),
  hasEarlierRevenueAboveLimit: createBooleanField(),
});

const amountField = createAmountField().required('required');

/** A payment to the FTA or a refund from it. Validation context: `{ maxAmount, periodStart, currentDate }`. */
export const taxPaymentSchema = yup.object({
  amount: amountField.test(
    'max',
    'tax_payment_exceeds_balance',
    (amount, { options }) =>
      !amountField.isValidSync(amount) ||
      compareAmounts(amount, options.context.maxAmount) <= 0,
  ),
  date: createDateField()
    .required('required')
    .test(
      'range',
      'tax_payment_date_out_of_range',
      (date, { options }) =>
        !date ||
        (date >= options.context.periodStart &&
          date <= options.context.currentDate),
    ),
});
