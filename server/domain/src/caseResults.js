import * as yup from 'yup';
import { getMonthEnd, isValidDate } from './dates.js';
import { createDateField, createTextField, createTrnField } from './fields.js';

/** The kinds of file that an advisor can attach to a case. */
export const OUTPUT_KINDS = [
  'trade_licence',
  'memorandum',
  'share_certificate',
  'establishment_card',
  'entry_permit',
  'residence_visa',
  'emirates_id',
  'vat_certificate',
  'ct_certificate',
  'filing_receipt',
  'other',
];

const createRequiredDateField = () => createDateField().required('required');

function createExpiryField() {
  return createRequiredDateField().test(
    'future',
    'expiry_in_past',
    (date, { options }) => !date || date > options.context.currentDate,
  );
}

const setupResult = {
  fileKind: 'trade_licence',
  schema: yup.object({
    legalName: createTextField().required('required'),
    licenceNo: createTextField(50).required('required'),
    licenceIssueDate: createRequiredDateField().test(
      'past',
      'issue_date_after_today',
      (date, { options }) => !date || date <= options.context.currentDate,
    ),
    licenceExpiry: createExpiryField(),
  }),
};

const filingResult = {
  fileKind: 'filing_receipt',
  schema: yup.object({
    filingReference: createTextField(100).required('required'),
  }),
};

/**
 * What completing a case requires, by case type: the values of `schema`, validated with the context
 * `{ currentDate }`, and an output file of `fileKind`.
 */
export const CASE_RESULTS = {
  free_zone_setup: setupResult,
  mainland_setup: setupResult,
  licence_renewal: {
    fileKind: 'trade_licence',
    schema: yup.object({ licenceExpiry: createExpiryField() }),
  },
  visa: {
    fileKind: 'residence_visa',
    schema: yup.object({ visaExpiry: createExpiryField() }),
  },
  emirates_id: {
    fileKind: null,
    schema: yup.object({ eidExpiry: createExpiryField() }),
  },
  vat_registration: {
    fileKind: 'vat_certificate',
    schema: yup.object({
      trn: createTrnField().required('required'),
      vatRegistrationDate: createRequiredDateField(),
      vatPeriodEnd: createRequiredDateField()
        .test(
          'monthEnd',
          'must_be_month_end',
          date => !date || !isValidDate(date) || date === getMonthEnd(date),
        )
        .test(
          'order',
          'before_vat_registration',
          (date, { parent }) => !date || !(date < parent.vatRegistrationDate),
        ),
    }),
  },
  ct_registration: {
    fileKind: 'ct_certificate',
    schema: yup.object({ ctTrn: createTrnField().required('required') }),
  },
  vat_return: filingResult,
  ct_return: filingResult,
};
