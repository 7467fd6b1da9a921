import { emiratesIdForm } from './emiratesIdForm';
import { licenceRenewalForm } from './licenceRenewalForm';
import { ctRegistrationForm } from './ctRegistrationForm';
import { freeZoneSetupForm, mainlandSetupForm } from './setupForms';
import { vatRegistrationForm } from './vatRegistrationForm';
import { visaForm } from './visaForm';

/** Each form is `{ schema, steps, getInitialValues({ company, user }) }`. */
export const SERVICE_FORMS = {
  free_zone_setup: freeZoneSetupForm,
  mainland_setup: mainlandSetupForm,
  licence_renewal: licenceRenewalForm,
  visa: visaForm,
  emirates_id: emiratesIdForm,
  vat_registration: vatRegistrationForm,
  ct_registration: ctRegistrationForm,
};
