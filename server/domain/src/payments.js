import * as yup from 'yup';
import { createAmountField, createTextField } from './fields.js';

export const cardPaymentSchema = yup.object({
  linkId: createTextField().required('required'),
  amount: createAmountField().required('required'),
  ref: createTextField().required('required'),
});
