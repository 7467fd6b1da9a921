import { getTaxSummary, listTaxPeriods } from '../../dev/taxActions.js';
import { buildSetupRequest } from './cases.js';
import { createPerson } from './people.js';

async function buildFilingForm(owner) {
  const [period] = await listTaxPeriods(owner, 'vat');
  const { checksum } = await getTaxSummary(owner, period);
  return { taxPeriodId: period.id, checksum };
}

const signatory = {
  businessDescription: 'Brand design',
  signatoryName: 'Layla Mansour',
};

/**
 * By case type: `buildForm(owner)` returns a valid `formData` for a company with `companyFields`,
 * and `result` completes the case.
 */
export const CASE_FORMS = {
  free_zone_setup: {
    buildForm: () => buildSetupRequest().formData,
    result: {
      legalName: 'Sandline Labs FZCO',
      licenceNo: 'DMCC-1',
      licenceIssueDate: '2027-06-01',
      licenceExpiry: '2028-05-31',
    },
  },
  licence_renewal: {
    buildForm: ({ company }) => ({
      licenceNo: company.licenceNo,
      licenceExpiry: company.licenceExpiry,
      termYears: '1',
      hasChanges: true,
      changes: 'New address',
    }),
    result: { licenceExpiry: '2029-02-10' },
  },
  visa: {
    buildForm: async owner => ({
      personId: (await createPerson(owner)).id,
      visaType: 'employment',
      jobTitle: 'Designer',
      notes: 'Urgent',
    }),
    result: { visaExpiry: '2029-06-01' },
  },
  emirates_id: {
    buildForm: async owner => ({
      personId: (await createPerson(owner, { visaExpiry: '2029-06-01' })).id,
      requestType: 'new',
    }),
    result: { eidExpiry: '2029-06-01' },
  },
  vat_registration: {
    companyFields: {
      vatRegistered: false,
      vatRegistrationDate: undefined,
      trn: undefined,
    },
    buildForm: () => ({
      ...signatory,
      pastTurnover: '400000',
      expectedTurnover: '50000',
      hasImports: true,
    }),
    result: {
      trn: '100482130000003',
      vatRegistrationDate: '2027-06-01',
      vatPeriodEnd: '2027-08-31',
    },
  },
  ct_registration: {
    buildForm: () => ({
      ...signatory,
      incorporationDate: '2026-02-11',
      majorOwners: ['Layla Mansour'],
    }),
    result: { ctTrn: '100482130000001' },
  },
  vat_return: {
    buildForm: buildFilingForm,
    result: { filingReference: '230001' },
  },
};
