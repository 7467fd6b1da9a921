import * as yup from 'yup';
import { addMonths, getMonthEnd, isValidDate } from './dates.js';
import {
  createBooleanField,
  createChoiceField,
  createDateField,
  createIbanField,
  createTextField,
  createTrnField,
} from './fields.js';
import {
  EMIRATES,
  listJurisdictionIds,
  OTHER_FREE_ZONE,
} from './jurisdictions.js';

export const DEFAULT_FINANCIAL_YEAR_END = '2000-12-31';

const clearField = field => field.transform(() => null);

function requireForOtherZone(field) {
  return field.when('jurisdiction', ([jurisdiction]) =>
    jurisdiction === OTHER_FREE_ZONE
      ? field.required('required')
      : clearField(field),
  );
}

function createMonthEndField() {
  return createDateField().test(
    'monthEnd',
    'must_be_month_end',
    date => !date || !isValidDate(date) || date === getMonthEnd(date),
  );
}

export function createJurisdictionFields(jurisdictionType) {
  return {
    jurisdiction: createChoiceField(
      listJurisdictionIds(jurisdictionType),
    ).required('required'),
    otherZoneName: requireForOtherZone(createTextField()),
    otherZoneEmirate: requireForOtherZone(createChoiceField(EMIRATES)),
  };
}

export const companySchema = yup.object({
  legalName: createTextField().required('required'),
  jurisdictionType: createChoiceField(['freezone', 'mainland']).required(
    'required',
  ),
  ...createJurisdictionFields('freezone'),
  jurisdiction: yup
    .string()
    .when(
      'jurisdictionType',
      ([type]) => createJurisdictionFields(type).jurisdiction,
    ),
  licenceNo: createTextField(50).required('required'),
  licenceExpiry: createDateField().required('required'),
  licenceIssueDate: createDateField().test(
    'order',
    'after_licence_expiry',
    (date, { parent }) =>
      !date || !parent.licenceExpiry || date <= parent.licenceExpiry,
  ),
  financialYearEnd: createMonthEndField()
    .default(DEFAULT_FINANCIAL_YEAR_END)
    .required('required'),
  vatRegistered: createBooleanField(),
  trn: createTrnField(),
  vatRegistrationDate: createDateField().when(
    'vatRegistered',
    ([isRegistered], field) =>
      isRegistered ? field.required('required') : clearField(field),
  ),
  vatPeriodEnd: createMonthEndField().when(
    ['vatRegistered', 'vatRegistrationDate'],
    ([isRegistered, registrationDate], field) =>
      isRegistered
        ? field.test(
            'order',
            'before_vat_registration',
            date => !date || !(date < registrationDate),
          )
        : clearField(field),
  ),
  ctRegistered: createBooleanField(),
  ctTrn: createTrnField(),
  address: createTextField(500),
  iban: createIbanField(),
  sendsReminders: createBooleanField(),
});

export const taxInvoiceDetailsSchema = yup.object({
  trn: companySchema.fields.trn.required('required'),
  address: companySchema.fields.address.required('required'),
});

/** Returns the end of the quarter containing `currentDate`, when the first quarter ends with the third calendar month. */
export function getDefaultVatPeriodEnd(vatRegistrationDate, currentDate) {
  let periodEnd = getMonthEnd(addMonths(vatRegistrationDate, 2));
  while (periodEnd < currentDate) {
    periodEnd = getMonthEnd(addMonths(periodEnd, 3));
  }
  return periodEnd;
}

export function isVatRegisteredOn(company, date) {
  return company.vatRegistered && date >= company.vatRegistrationDate;
}
