import { addDays, addMonths } from '@marsa/domain/dates';
import { negateAmount, subtractAmounts } from '@marsa/domain/money';
import { VAT_RULES } from '@marsa/domain/taxRates';
import { getVatRegistrationRequirement } from '@marsa/domain/vatReturn';
import { sql } from '../database/query.js';
import { ACCOUNTS, TREATMENTS } from '../ledger/accounts.js';
import { listAccountTotals } from '../ledger/balances.js';
import { listEntries } from '../ledger/entries.js';
import { sumMovements } from './corporateTax.js';

/** Sales that are not marked exempt or out of scope count as taxable. */
const TAXABLE_SALE_TREATMENTS = [
  TREATMENTS.standardSale,
  TREATMENTS.zeroRated,
  TREATMENTS.unmarkedSale,
  TREATMENTS.unregisteredSale,
];

const isTaxableSale = ({ account, treatment }) =>
  account !== ACCOUNTS.vat && TAXABLE_SALE_TREATMENTS.includes(treatment);

const isReverseCharge = ({ treatment }) =>
  treatment === TREATMENTS.reverseCharge;

function getThresholdPeriod(clock) {
  const endDate = clock.getCurrentDate();
  return {
    startDate: addDays(addMonths(endDate, -VAT_RULES.thresholdMonths), 1),
    endDate,
  };
}

export async function getVatThresholdProgress({ pool, clock }, companyId) {
  const period = getThresholdPeriod(clock);
  const totals = await listAccountTotals(pool, companyId, period);
  // Sales are credits, so subtracting them adds to the turnover.
  const turnover = subtractAmounts(
    sumMovements(totals, isReverseCharge),
    sumMovements(totals, isTaxableSale),
  );
  return {
    ...period,
    turnover,
    requirement: getVatRegistrationRequirement(turnover),
  };
}

/** Pages through the entries that add up to the turnover. */
export async function listTurnoverEntries(
  { pool, clock },
  companyId,
  { limit, cursor },
) {
  const { startDate, endDate } = getThresholdPeriod(clock);
  const page = await listEntries(pool, companyId, {
    condition: sql`treatment = ANY(${[...TAXABLE_SALE_TREATMENTS, TREATMENTS.reverseCharge]})
      AND account <> ${ACCOUNTS.vat} AND date BETWEEN ${startDate} AND ${endDate}`,
    limit,
    cursor,
  });
  const items = page.items.map(entry =>
    isTaxableSale(entry)
      ? { ...entry, amount: negateAmount(entry.amount) }
      : entry,
  );
  return { ...page, items };
}
