import * as yup from 'yup';
import { createEmailField, createTextField, createTrnField } from './fields.js';

export const customerSchema = yup.object({
  name: createTextField().required('required'),
  email: createEmailField().required('required'),
  trn: createTrnField(),
  address: createTextField(500).required('required'),
});
