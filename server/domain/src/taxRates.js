/** Every rate, threshold and statutory date. Rates are percentages and amounts are AED. */

export const VAT_RULES = {
  effectiveDate: '2018-01-01',
  standardRate: '5',
  periodMonths: 3,
  dueDaysAfterPeriodEnd: 28,
  /** Both thresholds must be exceeded, not reached, within `thresholdMonths`. */
  mandatoryThreshold: '375000.00',
  voluntaryThreshold: '187500.00',
  thresholdMonths: 12,
  /** A larger underpayment of one period cannot be corrected in the next return. */
  disclosureThreshold: '10000.00',
};

export const CORPORATE_TAX_RULES = {
  /** Applies to financial years that start on or after this date. */
  effectiveDate: '2023-06-01',
  rate: '9',
  zeroRateBand: '375000.00',
  entertainmentAddBackRate: '50',
  maxLossOffsetRate: '75',
  minFirstPeriodMonths: 6,
  dueMonthsAfterPeriodEnd: 9,
  registrationMonths: 3,
};

export const SMALL_BUSINESS_RELIEF = {
  effectiveDate: '2023-06-01',
  lastPeriodEnd: '2029-12-31',
  maxRevenue: '3000000.00',
};

/** The dates for businesses with revenue below AED 50 million. */
export const E_INVOICING = {
  providerDate: '2027-03-31',
  effectiveDate: '2027-07-01',
};
