import * as yup from 'yup';
import { isVatRegisteredOn } from './companies.js';
import {
  createAmountField,
  createChoiceField,
  createDateField,
  createTextField,
  parseInput,
} from './fields.js';
import { compareAmounts, isPositiveAmount, ZERO_AMOUNT } from './money.js';

export const COST_CATEGORIES = [
  'cost_of_sales',
  'salaries',
  'rent',
  'other_expense',
];
export const TRANSACTION_CATEGORIES = [
  'revenue',
  ...COST_CATEGORIES,
  'asset',
  'liability',
  'equity',
];

const CATEGORIES_OUTSIDE_VAT = ['salaries', 'liability', 'equity'];
const SALE_TREATMENTS = ['zero_rated', 'exempt', 'out_of_scope'];
const PURCHASE_TREATMENTS = [
  'entertainment',
  'fine_or_donation',
  'reverse_charge',
];

/** Revenue, its refund, and the sale of an asset carry output VAT; everything else carries input VAT. */
export function isSale({ direction, category }) {
  return (
    category === 'revenue' || (category === 'asset' && direction === 'income')
  );
}

export function canCarryVat({ category, taxTreatment }) {
  return (
    !CATEGORIES_OUTSIDE_VAT.includes(category) &&
    (!taxTreatment || taxTreatment === 'entertainment')
  );
}

export function listTaxTreatments({ direction, category }) {
  if (CATEGORIES_OUTSIDE_VAT.includes(category)) {
    return [];
  }
  if (isSale({ direction, category })) {
    return SALE_TREATMENTS;
  }
  return category === 'asset' ? ['reverse_charge'] : PURCHASE_TREATMENTS;
}

/** A saved sale keeps its VAT after a deregistration, for as long as it keeps its date. */
function canChargeVat(date, { company, savedTransaction }) {
  return (
    isVatRegisteredOn(company, date) ||
    (savedTransaction?.date === date &&
      isSale(savedTransaction) &&
      isPositiveAmount(savedTransaction.vatAmount ?? ZERO_AMOUNT))
  );
}

function getVatErrorCode(transaction, context) {
  const { values } = parseInput(amountsSchema, transaction);
  if (!values || !isPositiveAmount(values.vatAmount)) {
    return null;
  }
  if (!canCarryVat(transaction)) {
    return 'vat_not_allowed';
  }
  if (isSale(transaction) && !canChargeVat(transaction.date, context)) {
    return 'vat_charged_unregistered';
  }
  return compareAmounts(values.vatAmount, values.amount) >= 0
    ? 'vat_exceeds_amount'
    : null;
}

const amountsSchema = yup.object({
  amount: createAmountField().required('required'),
  vatAmount: createAmountField({ allowZero: true })
    .transform(value => value ?? ZERO_AMOUNT)
    .default(ZERO_AMOUNT),
});

/** `amount` includes `vatAmount`. Validation context: `{ company, savedTransaction? }`. */
export const transactionSchema = amountsSchema.shape({
  date: createDateField().required('required'),
  direction: createChoiceField(['income', 'expense']).required('required'),
  category: createChoiceField(TRANSACTION_CATEGORIES).required('required'),
  vatAmount: amountsSchema.fields.vatAmount.test(
    'vat',
    (_vatAmount, context) => {
      const errorCode = getVatErrorCode(
        context.parent,
        context.options.context,
      );
      return errorCode ? context.createError({ message: errorCode }) : true;
    },
  ),
  taxTreatment: createTextField().test(
    'category',
    'treatment_not_allowed',
    (treatment, { parent }) =>
      !treatment || listTaxTreatments(parent).includes(treatment),
  ),
  description: createTextField(),
  counterparty: createTextField(),
});

/** The ledger and the cash flow report list tax payments and refunds under a category of their own. */
export const LEDGER_CATEGORIES = [...TRANSACTION_CATEGORIES, 'tax'];

export function getLedgerCategory({ source, category }) {
  return source === 'tax_payment' ? 'tax' : category;
}
