import {
  ctRegistrationSchema,
  emiratesIdSchema,
  licenceRenewalSchema,
  vatRegistrationSchema,
  visaSchema,
} from './serviceForms.js';
import { freeZoneSetupSchema, mainlandSetupSchema } from './setupForms.js';
import { filingRequestSchema } from './taxForms.js';

/** The app names each kind in its `documentKinds` strings. */
export const DOCUMENT_KINDS = [
  'passport',
  'photo',
  'proof_of_address',
  'residence_visa',
  'emirates_id',
  'health_insurance',
  'offer_letter',
  'share_certificate',
  'marriage_certificate',
  'birth_certificate',
  'eligibility_evidence',
  'trade_licence',
  'lease',
  'memorandum',
  'bank_letter',
  'turnover_declaration',
  'bank_statements',
  'purchase_invoices',
  'export_evidence',
  'financial_statements',
  'asset_register',
  'other',
];

export const SETUP_TYPES = ['free_zone_setup', 'mainland_setup'];

const VISA_EVIDENCE_KINDS = {
  investor: 'share_certificate',
  employment: 'offer_letter',
  green: 'eligibility_evidence',
  golden: 'eligibility_evidence',
};

const listDocuments = kinds => kinds.map(kind => ({ kind }));

const listHolderDocuments = (holderName, kinds) =>
  kinds.map(kind => ({ kind, holderName }));

function listShareholderDocuments(shareholders, { kinds, residentKinds }) {
  return shareholders.flatMap(({ fullName, isResident }) =>
    listHolderDocuments(
      fullName,
      isResident ? [...kinds, ...residentKinds] : kinds,
    ),
  );
}

function getVisaEvidenceKind({ visaType, relationship }) {
  if (visaType !== 'dependant') {
    return VISA_EVIDENCE_KINDS[visaType];
  }
  return relationship === 'spouse'
    ? 'marriage_certificate'
    : 'birth_certificate';
}

/**
 * The definition of each case type. `listRequiredDocuments(formData)` takes the values that
 * `formSchema` returns and lists the case's initial checklist as `{ kind, holderName? }`.
 */
export const SERVICES = {
  free_zone_setup: {
    formSchema: freeZoneSetupSchema,
    listRequiredDocuments: ({ shareholders }) =>
      listShareholderDocuments(shareholders, {
        kinds: ['passport', 'photo', 'proof_of_address'],
        residentKinds: ['residence_visa', 'emirates_id'],
      }),
  },
  mainland_setup: {
    formSchema: mainlandSetupSchema,
    listRequiredDocuments: ({ shareholders }) => [
      ...listShareholderDocuments(shareholders, {
        kinds: ['passport'],
        residentKinds: ['emirates_id'],
      }),
      ...listDocuments(['lease', 'memorandum']),
    ],
  },
  licence_renewal: {
    formSchema: licenceRenewalSchema,
    listRequiredDocuments: () =>
      listDocuments(['trade_licence', 'lease', 'passport']),
  },
  visa: {
    formSchema: visaSchema,
    listRequiredDocuments: formData =>
      listDocuments([
        'passport',
        'photo',
        'health_insurance',
        getVisaEvidenceKind(formData),
      ]),
  },
  emirates_id: {
    formSchema: emiratesIdSchema,
    listRequiredDocuments: ({ requestType }) =>
      listDocuments([
        'passport',
        'residence_visa',
        'photo',
        ...(requestType === 'renewal' ? ['emirates_id'] : []),
      ]),
  },
  vat_registration: {
    formSchema: vatRegistrationSchema,
    listRequiredDocuments: ({ signatoryName }) => [
      ...listDocuments([
        'trade_licence',
        'memorandum',
        'bank_letter',
        'turnover_declaration',
      ]),
      ...listHolderDocuments(signatoryName, ['passport', 'emirates_id']),
    ],
  },
  ct_registration: {
    formSchema: ctRegistrationSchema,
    listRequiredDocuments: ({ signatoryName, majorOwners }) => [
      ...listDocuments(['trade_licence', 'memorandum']),
      ...[...new Set([signatoryName, ...majorOwners])].flatMap(name =>
        listHolderDocuments(name, ['passport', 'emirates_id']),
      ),
    ],
  },
  vat_return: {
    formSchema: filingRequestSchema,
    listRequiredDocuments: () =>
      listDocuments([
        'bank_statements',
        'purchase_invoices',
        'export_evidence',
      ]),
  },
  ct_return: {
    formSchema: filingRequestSchema,
    listRequiredDocuments: () =>
      listDocuments(['financial_statements', 'asset_register']),
  },
};
