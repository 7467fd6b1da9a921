import { getPreviousPeriod } from '@marsa/domain/periods';
import {
  buildBalanceSheetTable,
  buildCashFlowTable,
  buildProfitAndLossTable,
  compareTables,
} from '@marsa/domain/reportTables';
import { getCashFlow } from '../reports/cashFlow.js';
import { getBalanceSheet, getProfitAndLoss } from '../reports/service.js';

const formatPeriod = (t, period) => t('exports.period', period);

function listTableRows(t, { columnTitles, table, previousTable }) {
  const listCells = ({ name, amount, previousAmount }) => [
    t(`exports.rows.${name}`),
    amount,
    ...(previousTable ? [previousAmount] : []),
  ];
  return [
    [t('exports.currency'), ...columnTitles],
    ...compareTables(table, previousTable).flatMap(({ name, rows }) => [
      ...(name ? [[t(`exports.sections.${name}`)]] : []),
      ...rows.map(listCells),
    ]),
  ];
}

/** Lists a report beside its previous period, then its months with the figures in `monthFields`. */
async function listPeriodRows(
  dependencies,
  { t, companyId, query },
  { getReport, buildTable, monthFields },
) {
  const report = await getReport(dependencies, companyId, query);
  const previousReport = await getReport(
    dependencies,
    companyId,
    getPreviousPeriod(report),
  );
  return [
    ...listTableRows(t, {
      columnTitles: [report, previousReport].map(({ startDate, endDate }) =>
        formatPeriod(t, { startDate, endDate }),
      ),
      table: buildTable(report),
      previousTable: buildTable(previousReport),
    }),
    [''],
    ['month', ...monthFields].map(name => t(`exports.columns.${name}`)),
    ...report.months.map(row => [
      row.month.slice(0, 7),
      ...monthFields.map(name => row[name]),
    ]),
  ];
}

export const listProfitAndLossRows = (dependencies, request) =>
  listPeriodRows(dependencies, request, {
    getReport: getProfitAndLoss,
    buildTable: buildProfitAndLossTable,
    monthFields: ['revenue', 'totalCosts', 'netProfit'],
  });

export const listCashFlowRows = (dependencies, request) =>
  listPeriodRows(dependencies, request, {
    getReport: getCashFlow,
    buildTable: buildCashFlowTable,
    monthFields: ['totalIncome', 'totalExpense', 'netCashFlow'],
  });

export async function listBalanceSheetRows(
  dependencies,
  { t, companyId, query },
) {
  const dates = [query.asOfDate, query.previousDate].filter(Boolean);
  const [table, previousTable] = await Promise.all(
    dates.map(async date =>
      buildBalanceSheetTable(
        await getBalanceSheet(dependencies, companyId, date),
      ),
    ),
  );
  return listTableRows(t, { columnTitles: dates, table, previousTable });
}
