import {
  compareAmounts,
  getMaxAmount,
  getMinAmount,
  negateAmount,
  roundAmount,
  scaleAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from './money.js';
import { CORPORATE_TAX_RULES, SMALL_BUSINESS_RELIEF } from './taxRates.js';

const roundToDirhams = amount => roundAmount(roundAmount(amount, 0));
const applyRate = (amount, rate) =>
  roundToDirhams(scaleAmount(amount, rate, 100));

export const exceedsReliefLimit = revenue =>
  compareAmounts(revenue, SMALL_BUSINESS_RELIEF.maxRevenue) > 0;

function getReliefStatus({ periodEnd, revenue, hasEarlierRevenueAboveLimit }) {
  if (periodEnd > SMALL_BUSINESS_RELIEF.lastPeriodEnd) {
    return 'ended';
  }
  if (exceedsReliefLimit(revenue)) {
    return 'revenue_above_limit';
  }
  return hasEarlierRevenueAboveLimit
    ? 'earlier_revenue_above_limit'
    : 'available';
}

/** Relief makes taxable income nil, leaves earlier losses unused and forfeits a loss of the period. */
function applyRelief(income, lossesBroughtForward) {
  return {
    reliefAmount: getMaxAmount(income, 0),
    lossOffset: ZERO_AMOUNT,
    lossesCarriedForward: lossesBroughtForward,
  };
}

function applyLosses(income, lossesBroughtForward) {
  const maxOffset = applyRate(
    getMaxAmount(income, 0),
    CORPORATE_TAX_RULES.maxLossOffsetRate,
  );
  const lossOffset = getMinAmount(lossesBroughtForward, maxOffset);
  const periodLoss = getMaxAmount(negateAmount(income), 0);
  return {
    reliefAmount: ZERO_AMOUNT,
    lossOffset,
    lossesCarriedForward: sumAmounts([
      lossesBroughtForward,
      negateAmount(lossOffset),
      periodLoss,
    ]),
  };
}

/** Returns each step of the corporate tax estimate under the standard regime, in whole dirhams. `costs` includes `entertainment` and `finesAndDonations`. */
export function estimateCorporateTax({
  periodEnd,
  revenue,
  costs = ZERO_AMOUNT,
  entertainment = ZERO_AMOUNT,
  finesAndDonations = ZERO_AMOUNT,
  lossesBroughtForward = ZERO_AMOUNT,
  hasEarlierRevenueAboveLimit = false,
}) {
  const { entertainmentAddBackRate, zeroRateBand, rate } = CORPORATE_TAX_RULES;
  const [roundedRevenue, roundedCosts, losses] = [
    revenue,
    costs,
    lossesBroughtForward,
  ].map(roundToDirhams);
  const profit = subtractAmounts(roundedRevenue, roundedCosts);
  const entertainmentAddBack = applyRate(
    entertainment,
    entertainmentAddBackRate,
  );
  const finesAddBack = roundToDirhams(finesAndDonations);
  const adjustedProfit = sumAmounts([
    profit,
    entertainmentAddBack,
    finesAddBack,
  ]);

  const reliefStatus = getReliefStatus({
    periodEnd,
    revenue,
    hasEarlierRevenueAboveLimit,
  });
  const deductions =
    reliefStatus === 'available'
      ? applyRelief(adjustedProfit, losses)
      : applyLosses(adjustedProfit, losses);
  const totalDeduction = sumAmounts([
    deductions.reliefAmount,
    deductions.lossOffset,
  ]);
  const taxableIncome = getMaxAmount(
    subtractAmounts(adjustedProfit, totalDeduction),
    0,
  );
  const incomeAboveBand = getMaxAmount(
    subtractAmounts(taxableIncome, zeroRateBand),
    0,
  );
  return {
    revenue: roundedRevenue,
    costs: roundedCosts,
    profit,
    entertainmentAddBack,
    finesAddBack,
    adjustedProfit,
    reliefStatus,
    lossesBroughtForward: losses,
    ...deductions,
    taxableIncome,
    incomeAboveBand,
    tax: applyRate(incomeAboveBand, rate),
  };
}
