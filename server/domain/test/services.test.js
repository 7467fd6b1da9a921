import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInput } from '../src/fields.js';
import { SERVICES } from '../src/services.js';

const PERSON_ID = '6f1c2d0e-8b5a-4c3e-9a7d-2e4f6a8b0c1d';
const MAINLAND_SETUP = {
  jurisdiction: 'sharjah',
  legalForm: 'llc',
  tradeNames: ['Dune Coffee', 'Dune Roasters', 'Dune Cafe'],
  activities: ['cafe'],
  shareholders: [
    { fullName: 'Layla', nationality: 'JO', share: '60', isResident: true },
    { fullName: 'Arjun', nationality: 'IN', share: '40' },
  ],
};

const parseForm = (type, input) => parseInput(SERVICES[type].formSchema, input);

const listChecklist = (type, input) =>
  SERVICES[type]
    .listRequiredDocuments(parseForm(type, input).values)
    .map(({ kind, holderName }) =>
      holderName ? `${kind}:${holderName}` : kind,
    );

test('asks only a resident shareholder for an Emirates ID', () => {
  assert.deepEqual(listChecklist('mainland_setup', MAINLAND_SETUP), [
    'passport:Layla',
    'emirates_id:Layla',
    'passport:Arjun',
    'lease',
    'memorandum',
  ]);
});

test('rejects a free zone as a mainland jurisdiction', () => {
  assert.deepEqual(
    parseForm('mainland_setup', { ...MAINLAND_SETUP, jurisdiction: 'dmcc' })
      .fieldErrors,
    { jurisdiction: 'invalid' },
  );
});

test('rejects a sole establishment with two owners', () => {
  assert.deepEqual(
    parseForm('mainland_setup', {
      ...MAINLAND_SETUP,
      legalForm: 'sole_establishment',
    }).fieldErrors,
    { shareholders: 'single_owner_required' },
  );
});

test('requires a job title for an employment visa', () => {
  assert.deepEqual(
    parseForm('visa', { personId: PERSON_ID, visaType: 'employment' })
      .fieldErrors,
    { jobTitle: 'required' },
  );
});

test('clears the job title of an investor visa', () => {
  assert.equal(
    parseForm('visa', {
      personId: PERSON_ID,
      visaType: 'investor',
      jobTitle: 'Designer',
    }).values.jobTitle,
    null,
  );
});

test('asks a spouse for a marriage certificate', () => {
  assert.deepEqual(
    listChecklist('visa', {
      personId: PERSON_ID,
      visaType: 'dependant',
      relationship: 'spouse',
    }),
    ['passport', 'photo', 'health_insurance', 'marriage_certificate'],
  );
});

test('asks once for the documents of a signatory who is also an owner', () => {
  const input = {
    incorporationDate: '2027-01-05',
    businessDescription: 'Design studio',
    signatoryName: 'Layla',
    majorOwners: ['Layla'],
  };

  assert.deepEqual(listChecklist('ct_registration', input), [
    'trade_licence',
    'memorandum',
    'passport:Layla',
    'emirates_id:Layla',
  ]);
});
