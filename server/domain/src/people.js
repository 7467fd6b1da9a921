import * as yup from 'yup';
import {
  createDateField,
  createIdentifierField,
  createTextField,
} from './fields.js';

export const personSchema = yup.object({
  fullName: createTextField().required('required'),
  passportNo: createIdentifierField(
    /^[A-Z0-9]{5,20}$/,
    'invalid_passport_no',
  ).required('required'),
  visaExpiry: createDateField(),
  eidExpiry: createDateField(),
});

/** Returns the stored status of a visa or Emirates ID that has no open case. */
export const getStatusFromExpiry = expiryDate =>
  expiryDate ? 'issued' : 'none';

/** `expired` is never stored. A visa is valid through its expiry date. */
export function getVisaStatus({ visaStatus, visaExpiry }, currentDate) {
  return visaStatus === 'issued' && visaExpiry < currentDate
    ? 'expired'
    : visaStatus;
}

export const hasOpenCase = ({ visaStatus, eidStatus }) =>
  visaStatus === 'in_progress' || eidStatus === 'in_progress';
