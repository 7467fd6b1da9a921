import { getLedgerCategory } from '@marsa/domain/transactions';

export const CATEGORY_ICONS = {
  revenue: 'cash-plus',
  cost_of_sales: 'package-variant-closed',
  salaries: 'account-cash-outline',
  rent: 'office-building-outline',
  other_expense: 'credit-card-outline',
  asset: 'laptop',
  liability: 'bank-outline',
  equity: 'hand-coin-outline',
  tax: 'percent-outline',
};

/** The categories of each direction, the usual ones first. */
export const CATEGORIES_BY_DIRECTION = {
  expense: [
    'other_expense',
    'cost_of_sales',
    'rent',
    'salaries',
    'asset',
    'liability',
    'equity',
    'revenue',
  ],
  income: [
    'revenue',
    'equity',
    'liability',
    'asset',
    'other_expense',
    'cost_of_sales',
    'rent',
    'salaries',
  ],
};

export function getCategoryIcon(transaction) {
  return CATEGORY_ICONS[getLedgerCategory(transaction)];
}

export function getCategoryTitle(t, transaction) {
  if (transaction.source === 'payment') {
    return t('books.invoicePayment');
  }
  const category = getLedgerCategory(transaction);
  return t(`books.categories.${transaction.direction}.${category}.title`);
}
