import {
  getMaxAmount,
  negateAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from '@marsa/domain/money';
import {
  estimateCorporateTax,
  exceedsReliefLimit,
} from '@marsa/domain/taxEstimate';
import { COST_CATEGORIES } from '@marsa/domain/transactions';
import { ACCOUNTS, TREATMENTS } from '../ledger/accounts.js';
import { listTotalsByPeriod } from '../ledger/balances.js';
import { planPeriods } from './periods.js';

export const sumMovements = (movements, isIncluded) =>
  sumAmounts(movements.filter(isIncluded).map(row => row.amount));

function summarizeMovements(movements) {
  return {
    revenue: negateAmount(
      sumMovements(movements, row => row.account === ACCOUNTS.revenue),
    ),
    costs: sumMovements(movements, row =>
      COST_CATEGORIES.includes(row.account),
    ),
    entertainment: sumMovements(
      movements,
      row => row.treatment === TREATMENTS.entertainment,
    ),
    finesAndDonations: sumMovements(
      movements,
      row => row.treatment === TREATMENTS.fineOrDonation,
    ),
  };
}

/** Returns the current estimate of each corporate tax period. Losses and the relief limit carry over from one period to the next. */
export async function listEstimates({ database, company, periods }) {
  const movementsByPeriod = await listTotalsByPeriod(
    database,
    company.id,
    periods,
  );
  const estimates = [];
  let carriedLosses = ZERO_AMOUNT;
  let hasEarlierRevenueAboveLimit = false;
  for (const [index, period] of periods.entries()) {
    const books = summarizeMovements(movementsByPeriod[index]);
    hasEarlierRevenueAboveLimit ||= period.hasEarlierRevenueAboveLimit;
    const estimate = estimateCorporateTax({
      ...books,
      periodEnd: period.end,
      lossesBroughtForward: period.lossesBroughtForward ?? carriedLosses,
      hasEarlierRevenueAboveLimit,
    });
    estimates.push(estimate);
    carriedLosses = (period.snapshot?.corporateTax ?? estimate)
      .lossesCarriedForward;
    hasEarlierRevenueAboveLimit ||= exceedsReliefLimit(books.revenue);
  }
  return estimates;
}

/** Returns the estimated or filed corporate tax that has no recorded payment yet. Historical periods count as settled. */
export async function getUnpaidCorporateTax(database, company, currentDate) {
  const plan = await planPeriods(database, company, currentDate);
  const periods = plan.periods.filter(({ taxType }) => taxType === 'ct');
  if (periods.length === 0) {
    return ZERO_AMOUNT;
  }
  const estimates = await listEstimates({ database, company, periods });
  return sumAmounts(
    periods.map((period, index) =>
      period.isHistorical
        ? ZERO_AMOUNT
        : getMaxAmount(
            subtractAmounts(
              period.snapshot?.amountDue ?? estimates[index].tax,
              period.paidAmount,
            ),
            0,
          ),
    ),
  );
}
