import { isVatRegisteredOn } from '@marsa/domain/companies';
import { isPositiveAmount, subtractAmounts } from '@marsa/domain/money';
import { isSale } from '@marsa/domain/transactions';
import { calculateVatOnNet } from '@marsa/domain/vat';
import { ACCOUNTS, TREATMENTS } from './accounts.js';
import { createCreditLine, createDebitLine, reverseLines } from './journal.js';

function getTreatment(transaction, isRegistered) {
  const hasVat = isPositiveAmount(transaction.vatAmount);
  if (transaction.taxTreatment) {
    return transaction.taxTreatment;
  }
  if (isSale(transaction)) {
    const treatmentWithoutVat = isRegistered
      ? TREATMENTS.unmarkedSale
      : TREATMENTS.unregisteredSale;
    return hasVat ? TREATMENTS.standardSale : treatmentWithoutVat;
  }
  if (hasVat) {
    return isRegistered
      ? TREATMENTS.standardPurchase
      : TREATMENTS.unrecoveredVat;
  }
  return TREATMENTS.none;
}

function buildExpenseLines(transaction, isRegistered) {
  const { amount, vatAmount, category } = transaction;
  const treatment = getTreatment(transaction, isRegistered);
  const cashLine = createCreditLine(ACCOUNTS.cash, amount);
  if (
    treatment === TREATMENTS.standardSale ||
    treatment === TREATMENTS.standardPurchase
  ) {
    return [
      cashLine,
      createDebitLine(category, subtractAmounts(amount, vatAmount), treatment),
      createDebitLine(ACCOUNTS.vat, vatAmount, treatment),
    ];
  }
  // VAT that cannot be recovered is part of the cost.
  const lines = [cashLine, createDebitLine(category, amount, treatment)];
  // The pair cancels out. An unregistered company posts it too, because its registration can be backdated.
  if (treatment === TREATMENTS.reverseCharge) {
    const reverseChargeVat = calculateVatOnNet(amount);
    lines.push(
      createCreditLine(
        ACCOUNTS.vat,
        reverseChargeVat,
        TREATMENTS.reverseChargeOutput,
      ),
      createDebitLine(
        ACCOUNTS.vat,
        reverseChargeVat,
        TREATMENTS.reverseChargeInput,
      ),
    );
  }
  return lines;
}

/**
 * Returns the journal lines of a manual transaction. Income is the mirror image of an expense.
 * @param [postedLines] Its current lines on the same date. VAT that they claim stays recoverable after a deregistration.
 */
export function buildTransactionLines(company, transaction, postedLines = []) {
  const lines = buildExpenseLines(
    transaction,
    isVatRegisteredOn(company, transaction.date) ||
      postedLines.some(line => line.treatment === TREATMENTS.standardPurchase),
  );
  return transaction.direction === 'expense' ? lines : reverseLines(lines);
}
