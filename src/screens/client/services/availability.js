import { SETUP_TYPES } from '@marsa/domain/services';

const REGISTRATION_FLAGS = {
  vat_registration: 'vatRegistered',
  ct_registration: 'ctRegistered',
};
const SINGLE_CASE_TYPES = [
  'licence_renewal',
  'vat_registration',
  'ct_registration',
];

export const isRegistrationComplete = (company, type) =>
  type in REGISTRATION_FLAGS && company[REGISTRATION_FLAGS[type]];

/** Returns the open case that a new request of `type` would duplicate. */
export function findDuplicateCase(company, openCases, type) {
  if (company.status === 'in_formation') {
    return openCases.find(serviceCase =>
      SETUP_TYPES.includes(serviceCase.type),
    );
  }
  return SINGLE_CASE_TYPES.includes(type)
    ? openCases.find(serviceCase => serviceCase.type === type)
    : undefined;
}

/** Returns the key in `services.unavailable` of the reason why `type` cannot be requested, or null. */
export function getUnavailableReason(company, openCases, type) {
  if (company.status === 'in_formation' && !SETUP_TYPES.includes(type)) {
    return 'needsLicence';
  }
  if (isRegistrationComplete(company, type)) {
    return 'registered';
  }
  return findDuplicateCase(company, openCases, type) ? 'inProgress' : null;
}
