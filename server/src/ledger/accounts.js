/** The accounts are the transaction categories plus the ones below. */
export const ACCOUNTS = {
  cash: 'cash',
  receivables: 'receivables',
  customerCredit: 'customer_credit',
  vat: 'vat',
  corporateTax: 'corporate_tax',
  revenue: 'revenue',
};

/** A journal line's tax treatment decides its VAT box and its corporate tax add-back. */
export const TREATMENTS = {
  /** In no VAT box: cash, receivables, salaries, loans, capital, costs without VAT. */
  none: 'none',
  standardSale: 'standard_sale',
  zeroRated: 'zero_rated',
  exempt: 'exempt',
  outOfScope: 'out_of_scope',
  /** A sale without VAT that a registered company has not marked. */
  unmarkedSale: 'unmarked_sale',
  /** A sale posted while the company was not VAT-registered. */
  unregisteredSale: 'unregistered_sale',
  standardPurchase: 'standard_purchase',
  /** A cost that includes VAT because the company was not VAT-registered. */
  unrecoveredVat: 'unrecovered_vat',
  entertainment: 'entertainment',
  fineOrDonation: 'fine_or_donation',
  /** The net cost of a purchase from abroad. Its VAT lines take the next two treatments. */
  reverseCharge: 'reverse_charge',
  reverseChargeOutput: 'reverse_charge_output',
  reverseChargeInput: 'reverse_charge_input',
};
