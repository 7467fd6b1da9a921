import { addDays, getEarlierDate } from '@marsa/domain/dates';
import { useState } from 'react';
import { getCurrentDate } from '../../../../utils/currentDate';
import { usePeriodSelection } from '../periods/usePeriodSelection';

/** The balance sheet of a period in progress is that of the current date. It is compared with the day before the period. */
export function getBalanceSheetDates({ startDate, endDate }) {
  const currentDate = getCurrentDate();
  return {
    asOfDate:
      startDate <= currentDate ? getEarlierDate(endDate, currentDate) : endDate,
    previousDate: addDays(startDate, -1),
  };
}

function getCsvExport(reportName, period) {
  return {
    profitAndLoss: { name: 'profit-and-loss', query: period },
    balanceSheet: {
      name: 'balance-sheet',
      query: getBalanceSheetDates(period),
    },
    cashFlow: { name: 'cash-flow', query: period },
    unpaidInvoices: { name: 'unpaid-invoices' },
  }[reportName];
}

export function useReportSelection() {
  const [reportName, setReportName] = useState('profitAndLoss');
  // A month, quarter or year would be nearly empty on its first days.
  const periodSelection = usePeriodSelection('lastSixMonths');
  return {
    reportName,
    setReportName,
    periodSelection,
    csvExport: getCsvExport(reportName, periodSelection.period),
  };
}
