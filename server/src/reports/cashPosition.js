import { getMaxAmount, subtractAmounts, sumAmounts } from '@marsa/domain/money';
import { ACCOUNTS } from '../ledger/accounts.js';
import { listAccountTotals } from '../ledger/balances.js';
import { getUnpaidCorporateTax } from '../tax/corporateTax.js';
import { sumCredits, sumDebits } from './sums.js';

/** Returns the cash on the current date, and what of it is not owed to the FTA or to customers. */
export async function getCashPosition({ pool, clock }, company) {
  const currentDate = clock.getCurrentDate();
  const [totals, unpaidCorporateTax] = await Promise.all([
    listAccountTotals(pool, company.id, { endDate: currentDate }),
    getUnpaidCorporateTax(pool, company, currentDate),
  ]);
  const cash = sumDebits(totals, [ACCOUNTS.cash]);
  const deductions = {
    // A refund that the FTA has yet to pay cannot be spent.
    vatOwed: getMaxAmount(sumCredits(totals, [ACCOUNTS.vat]), 0),
    customerCredit: sumCredits(totals, [ACCOUNTS.customerCredit]),
    unpaidCorporateTax,
  };
  return {
    cash,
    ...deductions,
    availableCash: subtractAmounts(cash, sumAmounts(Object.values(deductions))),
  };
}
