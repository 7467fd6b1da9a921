import { negateAmount, ZERO_AMOUNT } from '@marsa/domain/money';
import { COST_CATEGORIES } from '@marsa/domain/transactions';
import { join } from 'sql-template-tag';
import { empty, sql } from '../database/query.js';
import { createValidationError } from '../http/errors.js';
import { ACCOUNTS, TREATMENTS } from '../ledger/accounts.js';
import { listEntries } from '../ledger/entries.js';
import {
  listDisclosureCoverage,
  listReturnCoverage,
} from './coverageQueries.js';
import { calculateReturn } from './figures.js';
import { findLateSegment } from './summary.js';
import {
  getCoverageStart,
  PRE_REGISTRATION_TREATMENTS,
} from './vatSegments.js';

const createNetGroup = (treatment, isCredit) => ({
  condition: sql`treatment = ${treatment} AND account <> ${ACCOUNTS.vat}`,
  isCredit,
});
const createVatGroup = (treatment, isCredit) => ({
  condition: sql`treatment = ${treatment} AND account = ${ACCOUNTS.vat}`,
  isCredit,
});

/** The lines behind each amount of a VAT return. */
const BOX_GROUPS = {
  sales_net: createNetGroup(TREATMENTS.standardSale, true),
  sales_vat: createVatGroup(TREATMENTS.standardSale, true),
  reverse_charge_net: createNetGroup(TREATMENTS.reverseCharge, false),
  reverse_charge_vat: createVatGroup(TREATMENTS.reverseChargeOutput, true),
  zero_rated_net: createNetGroup(TREATMENTS.zeroRated, true),
  exempt_net: createNetGroup(TREATMENTS.exempt, true),
  purchases_net: createNetGroup(TREATMENTS.standardPurchase, false),
  purchases_vat: createVatGroup(TREATMENTS.standardPurchase, false),
};

/** The VAT lines that change box 14, and the net lines of the supplies that don't. */
const CORRECTION_GROUP = {
  condition: sql`(
    treatment = ANY(${PRE_REGISTRATION_TREATMENTS}) AND account = ${ACCOUNTS.vat}
    OR treatment = ANY(${[TREATMENTS.zeroRated, TREATMENTS.exempt, TREATMENTS.reverseCharge]})
  )`,
  isCredit: true,
};

/** The lines behind a warning or a corporate tax step, which are selected by date alone. */
const DATED_GROUPS = {
  unmarked_sales: createNetGroup(TREATMENTS.unmarkedSale, true),
  unregistered_sales: createNetGroup(TREATMENTS.unregisteredSale, true),
  unrecovered_vat: createNetGroup(TREATMENTS.unrecoveredVat, false),
  missing_receipts: {
    condition: sql`${BOX_GROUPS.purchases_vat.condition} AND EXISTS (
      SELECT 1 FROM journal_entries JOIN transactions AS claim ON claim.id = transaction_id
      WHERE journal_entries.id = journal_lines.entry_id AND claim.company_id = journal_lines.company_id
        AND vat_amount > 0 AND direction = 'expense' AND attachment_key IS NULL AND NOT is_deleted
    )`,
  },
  revenue: { condition: sql`account = ${ACCOUNTS.revenue}`, isCredit: true },
  costs: { condition: sql`account = ANY(${COST_CATEGORIES})` },
  entertainment: createNetGroup(TREATMENTS.entertainment, false),
  fines_and_donations: createNetGroup(TREATMENTS.fineOrDonation, false),
};

async function listReturnSegments(scope) {
  return scope.period.snapshot
    ? listReturnCoverage(scope.database, scope.period.id)
    : (await calculateReturn(scope)).segments;
}

const CORRECTION_SEGMENT_LOADERS = {
  late_entries: async scope =>
    (await listReturnSegments(scope)).filter(
      segment => segment.sourcePeriodId !== scope.period.id,
    ),
  unreported: async scope => [await findLateSegment(scope)].filter(Boolean),
  disclosed: ({ database, period }) =>
    listDisclosureCoverage(database, period.id),
};

/** The planner assumes that `<@` matches few rows and would sort the whole quarter, so the condition negates the complement. */
function buildSegmentCondition(periods, { sourcePeriodId, lineIds }) {
  const period = periods.find(({ id }) => id === sourcePeriodId);
  const { start, end } = period;
  return sql`(
    date BETWEEN ${getCoverageStart(periods, period)} AND ${end}
    AND (date >= ${start} OR treatment = ANY(${PRE_REGISTRATION_TREATMENTS}))
    AND id >= coalesce(lower(${lineIds}::int8multirange), 0)
    AND NOT id <@ ('{(,)}'::int8multirange - ${lineIds}::int8multirange)
  )`;
}

function restrictToSegments(
  { condition, isCredit },
  { period, periods },
  segments,
) {
  const segmentConditions = [
    sql`false`,
    ...segments.map(segment => buildSegmentCondition(periods, segment)),
  ];
  return {
    condition: sql`${condition} AND date <= ${period.end} AND (${join(segmentConditions, ' OR ')})`,
    isCredit,
  };
}

async function buildGroup(scope, groupName) {
  const { period } = scope;
  if (DATED_GROUPS[groupName]) {
    const { condition, isCredit } = DATED_GROUPS[groupName];
    // A corporate tax step shows the snapshot's figure, while a VAT warning follows the books.
    const isSnapshot = period.taxType === 'ct' && period.snapshot;
    return {
      condition: sql`${condition} AND date BETWEEN ${period.start} AND ${period.end}
        ${isSnapshot ? sql`AND id <= ${period.lastLineId}` : empty}`,
      isCredit,
    };
  }
  if (period.taxType !== 'vat') {
    throw createValidationError({ group: 'invalid' });
  }
  return BOX_GROUPS[groupName]
    ? restrictToSegments(
        BOX_GROUPS[groupName],
        scope,
        await listReturnSegments(scope),
      )
    : restrictToSegments(
        CORRECTION_GROUP,
        scope,
        await CORRECTION_SEGMENT_LOADERS[groupName](scope),
      );
}

/** A correction's amounts add up to its change of box 14, so a net line counts as zero. */
function toCorrectionEntry(entry) {
  const { account, treatment, amount } = entry;
  if (account === ACCOUNTS.vat) {
    return entry;
  }
  const netAmount =
    treatment === TREATMENTS.reverseCharge ? negateAmount(amount) : amount;
  return { ...entry, amount: ZERO_AMOUNT, netAmount };
}

export async function listPeriodEntries(scope, { group, limit, cursor }) {
  const page = await listEntries(scope.database, scope.company.id, {
    ...(await buildGroup(scope, group)),
    limit,
    cursor,
  });
  return CORRECTION_SEGMENT_LOADERS[group]
    ? { ...page, items: page.items.map(toCorrectionEntry) }
    : page;
}
