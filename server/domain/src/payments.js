import * as yup from 'yup';
import {
  createAmountField,
  createBooleanField,
  createChoiceField,
  createDateField,
  createTextField,
} from './fields.js';
import { getPostingDate } from './invoices.js';

export const MANUAL_PAYMENT_METHODS = ['bank', 'cash'];
export const REFUND_METHODS = [...MANUAL_PAYMENT_METHODS, 'card'];

export const cardPaymentSchema = yup.object({
  linkId: createTextField().required('required'),
  amount: createAmountField().required('required'),
  ref: createTextField().required('required'),
});

/** The date of a payment, credit note or refund. Needs `invoice` and `currentDate` in the context. */
export function createSettlementDateField() {
  return createDateField()
    .required('required')
    .test(
      'minimum',
      'date_before_invoice',
      (date, { options: { context } }) =>
        !date || date >= getPostingDate(context.invoice),
    )
    .test(
      'maximum',
      'date_after_today',
      (date, { options: { context } }) => !date || date <= context.currentDate,
    );
}

export const refundSchema = yup.object({
  amount: createAmountField().required('required'),
  method: createChoiceField(REFUND_METHODS).required('required'),
  date: createSettlementDateField(),
  externalRef: createTextField(100),
});

export const manualPaymentSchema = refundSchema.shape({
  method: createChoiceField(MANUAL_PAYMENT_METHODS).required('required'),
  shouldEmailReceipt: createBooleanField(),
});
