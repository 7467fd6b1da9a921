import {
  getMaxAmount,
  getMinAmount,
  subtractAmounts,
} from '@marsa/domain/money';
import { ACCOUNTS, TREATMENTS } from '../ledger/accounts.js';
import { createCreditLine, createDebitLine } from '../ledger/journal.js';

const TREATMENTS_BY_VAT_RATE = {
  5: TREATMENTS.standardSale,
  0: TREATMENTS.zeroRated,
  exempt: TREATMENTS.exempt,
  none: TREATMENTS.unregisteredSale,
};

/** Credits revenue and VAT for each invoice line. */
export function buildSaleLines(invoiceLines) {
  return invoiceLines.flatMap(({ vatRate, lineNet, lineVat }) => [
    createCreditLine(
      ACCOUNTS.revenue,
      lineNet,
      TREATMENTS_BY_VAT_RATE[vatRate],
    ),
    createCreditLine(ACCOUNTS.vat, lineVat, TREATMENTS_BY_VAT_RATE[vatRate]),
  ]);
}

/** Posts a change of an invoice's balance: the part above zero to receivables, the part below to customer credit. */
export function buildBalanceLines(balanceBefore, balanceAfter) {
  return [
    createDebitLine(
      ACCOUNTS.receivables,
      subtractAmounts(
        getMaxAmount(balanceAfter, 0),
        getMaxAmount(balanceBefore, 0),
      ),
    ),
    createDebitLine(
      ACCOUNTS.customerCredit,
      subtractAmounts(
        getMinAmount(balanceAfter, 0),
        getMinAmount(balanceBefore, 0),
      ),
    ),
  ];
}
