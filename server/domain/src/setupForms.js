import * as yup from 'yup';
import { createJurisdictionFields } from './companies.js';
import {
  createBooleanField,
  createChoiceField,
  createDecimalField,
  createIdentifierField,
  createTextField,
} from './fields.js';
import { parseDecimal } from './input.js';
import { compareAmounts, formatQuantity, sumAmounts } from './money.js';

export const TRADE_NAME_COUNT = 3;
export const MAX_ACTIVITIES = 10;
export const MAX_SHAREHOLDERS = 50;
export const FREE_ZONE_LEGAL_FORMS = ['fze', 'fzco', 'fz_llc', 'branch'];
export const MAINLAND_LEGAL_FORMS = [
  'llc',
  'sole_establishment',
  'civil_company',
  'branch',
];

const RESTRICTED_WORDS =
  /\b(allah|god|uae|emirates|dubai|abu dhabi|sharjah|ajman|fujairah|ras al khaimah|umm al quwain|international|global|government|ministry)\b|الله|الإمارات|دبي|أبوظبي|الشارقة|العالمية|الدولية/i;

/** Returns a word that authorities often refuse in a trade name. Only the authority decides, so this is a warning. */
export function findRestrictedWord(tradeName) {
  return tradeName.match(RESTRICTED_WORDS)?.[0] ?? null;
}

/** Unparseable shares count as zero. */
export function sumShares(shareholders) {
  return formatQuantity(
    sumAmounts(
      shareholders.map(
        shareholder => parseDecimal(String(shareholder?.share)).value ?? 0,
      ),
    ),
  );
}

const shareholderSchema = yup.object({
  fullName: createTextField().required('required'),
  nationality: createIdentifierField(/^[A-Z]{2}$/, 'invalid').required(
    'required',
  ),
  share: createDecimalField({ decimalPlaces: 2, max: '100' }).required(
    'required',
  ),
  isResident: createBooleanField(),
});

function hasDistinctNames(tradeNames) {
  const names = tradeNames
    .filter(name => typeof name === 'string')
    .map(name => name.toLowerCase());
  return new Set(names).size === names.length;
}

function hasAllowedOwnerCount(shareholders, { parent }) {
  return parent.legalForm !== 'sole_establishment' || shareholders.length <= 1;
}

export const createListField = itemSchema =>
  yup.array(itemSchema).typeError('invalid').default([]);

function createSetupSchema(jurisdictionType, legalForms) {
  return yup.object({
    ...createJurisdictionFields(jurisdictionType),
    legalForm: createChoiceField(legalForms).required('required'),
    tradeNames: createListField(createTextField().required('required'))
      .length(TRADE_NAME_COUNT, 'trade_names_required')
      .test('distinct', 'trade_names_not_distinct', hasDistinctNames),
    activities: createListField(createTextField().required('required'))
      .min(1, 'activities_required')
      .max(MAX_ACTIVITIES, 'too_many_activities'),
    shareholders: createListField(shareholderSchema)
      .max(MAX_SHAREHOLDERS, 'too_many_shareholders')
      .test('ownerCount', 'single_owner_required', hasAllowedOwnerCount)
      .test(
        'total',
        'shares_must_total_100',
        shareholders => compareAmounts(sumShares(shareholders), 100) === 0,
      ),
  });
}

export const freeZoneSetupSchema = createSetupSchema(
  'freezone',
  FREE_ZONE_LEGAL_FORMS,
);
export const mainlandSetupSchema = createSetupSchema(
  'mainland',
  MAINLAND_LEGAL_FORMS,
);
