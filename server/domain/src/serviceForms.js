import * as yup from 'yup';
import {
  createAmountField,
  createBooleanField,
  createChoiceField,
  createDateField,
  createTextField,
} from './fields.js';
import { createListField } from './setupForms.js';

export const VISA_TYPES = [
  'investor',
  'employment',
  'dependant',
  'green',
  'golden',
];
export const APPLICANT_LOCATIONS = ['inside_uae', 'outside_uae'];
export const RELATIONSHIPS = ['spouse', 'child', 'parent'];
export const EMIRATES_ID_REQUEST_TYPES = ['new', 'renewal', 'replacement'];
export const RENEWAL_TERMS = ['1', '2', '3'];
/** No more than three owners can each hold over 25%. */
export const MAX_MAJOR_OWNERS = 3;

const MAX_NOTE_LENGTH = 1000;

const createPersonIdField = () =>
  createTextField()
    .required('person_required')
    .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, 'invalid');

/** Requires `field` while the sibling `siblingName` equals `expectedValue`, and clears it otherwise. */
function requireWhen(siblingName, expectedValue, field) {
  return field.when(siblingName, ([value]) =>
    value === expectedValue
      ? field.required('required')
      : field.transform(() => null),
  );
}

export const licenceRenewalSchema = yup.object({
  licenceNo: createTextField(50).required('required'),
  licenceExpiry: createDateField().required('required'),
  termYears: createChoiceField(RENEWAL_TERMS).default('1').required('required'),
  hasChanges: createBooleanField(),
  changes: requireWhen('hasChanges', true, createTextField(MAX_NOTE_LENGTH)),
});

export const visaSchema = yup.object({
  personId: createPersonIdField(),
  visaType: createChoiceField(VISA_TYPES).required('required'),
  jobTitle: requireWhen('visaType', 'employment', createTextField()),
  relationship: requireWhen(
    'visaType',
    'dependant',
    createChoiceField(RELATIONSHIPS),
  ),
  applicantLocation: createChoiceField(APPLICANT_LOCATIONS)
    .default('outside_uae')
    .required('required'),
  notes: createTextField(MAX_NOTE_LENGTH),
});

export const emiratesIdSchema = yup.object({
  personId: createPersonIdField(),
  requestType: createChoiceField(EMIRATES_ID_REQUEST_TYPES)
    .default('new')
    .required('required'),
  notes: createTextField(MAX_NOTE_LENGTH),
});

export const vatRegistrationSchema = yup.object({
  pastTurnover: createAmountField({ allowZero: true }).required('required'),
  expectedTurnover: createAmountField({ allowZero: true }).required('required'),
  businessDescription: createTextField(MAX_NOTE_LENGTH).required('required'),
  hasImports: createBooleanField(),
  hasExports: createBooleanField(),
  signatoryName: createTextField().required('required'),
});

export const ctRegistrationSchema = yup.object({
  incorporationDate: createDateField().required('required'),
  businessDescription: createTextField(MAX_NOTE_LENGTH).required('required'),
  signatoryName: createTextField().required('required'),
  majorOwners: createListField(createTextField().required('required')).max(
    MAX_MAJOR_OWNERS,
    'too_many_items',
  ),
});
