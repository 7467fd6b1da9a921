import {
  addDays,
  getFinancialYear,
  getMonthEnd,
  getMonthStart,
} from '@marsa/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import Chips from '../../../../components/Chips';
import ScrollContent from '../../../../components/ScrollContent';
import SelectSheet from '../../../../components/sheets/SelectSheet';
import { useCompany } from '../../../../hooks/useCompanies';
import { useFormat } from '../../../../hooks/useFormat';
import { useSheet } from '../../../../hooks/useSheet';
import { getCurrentDate } from '../../../../utils/currentDate';
import BalanceSheetReport from './BalanceSheetReport';
import ProfitAndLossReport from './ProfitAndLossReport';

const REPORT_COMPONENTS = {
  profitAndLoss: ProfitAndLossReport,
  balanceSheet: BalanceSheetReport,
};

function listPeriods(financialYearEnd, currentDate) {
  const thisYear = getFinancialYear(financialYearEnd, currentDate);
  return {
    thisMonth: {
      startDate: getMonthStart(currentDate),
      endDate: getMonthEnd(currentDate),
    },
    thisYear,
    lastYear: getFinancialYear(
      financialYearEnd,
      addDays(thisYear.startDate, -1),
    ),
  };
}

export default function ReportsTab() {
  const { t } = useTranslation();
  const { formatMonthRange } = useFormat();
  const [reportName, setReportName] = useState('profitAndLoss');
  const [periodName, setPeriodName] = useState('thisYear');
  const periodSheet = useSheet();
  const periods = listPeriods(useCompany().financialYearEnd, getCurrentDate());
  const getPeriodText = name =>
    formatMonthRange(periods[name].startDate, periods[name].endDate);
  const Report = REPORT_COMPONENTS[reportName];

  function selectPeriod(name) {
    setPeriodName(name);
    periodSheet.close();
  }

  return (
    <ScrollContent>
      <Chips
        label={t('books.tabs.reports')}
        options={Object.keys(REPORT_COMPONENTS).map(value => ({
          value,
          label: t(`reports.${value}`),
        }))}
        value={reportName}
        onChange={setReportName}
      />
      <Report
        period={periods[periodName]}
        periodButton={
          <Button
            variant="link"
            icon="calendar-blank-outline"
            label={getPeriodText(periodName)}
            onPress={periodSheet.open}
          />
        }
      />
      <SelectSheet
        isOpen={periodSheet.isOpen}
        title={t('reports.period')}
        options={Object.keys(periods).map(value => ({
          value,
          label: t(`reports.periods.${value}`),
          description: getPeriodText(value),
        }))}
        selectedValues={[periodName]}
        onSelect={selectPeriod}
        onClose={periodSheet.close}
      />
    </ScrollContent>
  );
}
