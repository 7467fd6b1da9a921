import * as yup from 'yup';
import {
  createChoiceField,
  createEmailField,
  createIdentifierField,
  createTextField,
} from './fields.js';

export const LANGUAGES = ['en', 'ar'];
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const codeRequestSchema = yup.object({
  email: createEmailField().required('required'),
  language: createChoiceField(LANGUAGES),
});

export const codeVerificationSchema = codeRequestSchema.shape({
  code: createIdentifierField(/^\d{6}$/, 'invalid_code_format').required(
    'required',
  ),
});

export const profileSchema = yup.object({
  name: createTextField(100),
  language: createChoiceField(LANGUAGES),
});

export const nameSchema = yup.object({
  name: profileSchema.fields.name.required('required'),
});

/** The user confirms by typing `accountEmail`, which is passed in the context. */
export const accountClosureSchema = yup.object({
  email: createEmailField()
    .required('required')
    .oneOf([yup.ref('$accountEmail')], 'account_email_mismatch'),
});
