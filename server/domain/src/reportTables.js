import { addDays } from './dates.js';
import { isZeroAmount, negateAmount, ZERO_AMOUNT } from './money.js';

/**
 * The table of each report, shared by the app and the CSV exports. A table is a list of sections
 * `{ name?, rows }`. A row is `{ name, amount, isTotal?, isOptional?, entries?, transactions? }`, where
 * `entries` or `transactions` is the query that lists what adds up to `amount`.
 */

const createAccountRow = (account, amount, side) => ({
  name: account,
  amount,
  entries: { account, side },
});
const createTotalRow = (name, amount) => ({ name, amount, isTotal: true });

export function buildProfitAndLossTable(report) {
  const rows = [
    createAccountRow('revenue', report.revenue, 'credit'),
    ...report.costs.map(({ account, amount }) =>
      createAccountRow(account, negateAmount(amount), 'credit'),
    ),
    {
      ...createAccountRow('net_profit', report.netProfit, 'credit'),
      isTotal: true,
    },
    {
      ...createAccountRow(
        'corporate_tax',
        negateAmount(report.corporateTaxPaid),
        'credit',
      ),
      isOptional: true,
    },
  ];
  return [{ rows }];
}

export function buildBalanceSheetTable(report) {
  const buildSection = (name, side, total) => ({
    name,
    rows: [
      ...report[name].map(({ account, amount }) => ({
        ...createAccountRow(account, amount, side),
        // VAT is listed on one side only; the zero on the other side has no entries.
        ...(account === 'vat' &&
          isZeroAmount(amount) && { entries: undefined }),
        isOptional: account !== 'cash',
      })),
      createTotalRow(`total_${name}`, total),
    ],
  });
  return [
    buildSection('assets', 'debit', report.totalAssets),
    buildSection('liabilities', 'credit', report.totalLiabilities),
    buildSection('equity', 'credit', report.totalEquity),
  ];
}

export function buildCashFlowTable(report) {
  const getCashEntries = endDate => ({
    account: 'cash',
    side: 'debit',
    endDate,
  });
  const buildSection = (direction, total) => ({
    name: direction,
    rows: [
      ...report[direction].map(({ category, amount }) => ({
        name: `${direction}_${category}`,
        amount,
        isOptional: true,
        transactions: { direction, category },
      })),
      {
        ...createTotalRow(`total_${direction}`, total),
        transactions: { direction },
      },
    ],
  });
  return [
    buildSection('income', report.totalIncome),
    buildSection('expense', report.totalExpense),
    {
      name: 'cash',
      rows: [
        {
          name: 'opening_cash',
          amount: report.openingCash,
          entries: getCashEntries(addDays(report.startDate, -1)),
        },
        { name: 'net_cash_flow', amount: report.netCashFlow, transactions: {} },
        {
          ...createTotalRow('closing_cash', report.closingCash),
          entries: getCashEntries(report.endDate),
        },
      ],
    },
  ];
}

/** Adds each row's `previousAmount` when there is a `previousTable`, and drops optional rows that are zero in both. */
export function compareTables(table, previousTable) {
  const isListed = ({ isOptional, amount, previousAmount = ZERO_AMOUNT }) =>
    !isOptional || !isZeroAmount(amount) || !isZeroAmount(previousAmount);
  return table.map((section, sectionIndex) => ({
    ...section,
    rows: section.rows
      .map((row, rowIndex) => ({
        ...row,
        previousAmount: previousTable?.[sectionIndex].rows[rowIndex].amount,
      }))
      .filter(isListed),
  }));
}
