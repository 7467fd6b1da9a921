import { getPreviousPeriod } from '@marsa/domain/periods';
import { buildCashFlowTable } from '@marsa/domain/reportTables';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCashFlow } from '../../../../hooks/useReports';
import { colors } from '../../../../styles/colors';
import { getCurrentDate } from '../../../../utils/currentDate';
import { usePeriodText } from '../periods/usePeriodText';
import CashFlowMonths from './CashFlowMonths';
import ReportChartCard from './ReportChartCard';
import ReportTable from './ReportTable';
import ReportView from './ReportView';
import { useMonthGroups } from './useMonthGroups';

export default function CashFlowReport({ period, periodButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPeriodText = usePeriodText();
  const listMonthGroups = useMonthGroups();
  const query = useCashFlow(period);
  const previousPeriod = getPreviousPeriod(period);
  const previousReport = useCashFlow(previousPeriod).data;

  function openRow({ name, entries, transactions }) {
    if (entries) {
      navigation.navigate('AccountEntries', entries);
    } else {
      navigation.navigate('CashFlowEntries', {
        rowName: name,
        period,
        filter: transactions,
      });
    }
  }

  return (
    <ReportView query={query} periodButton={periodButton}>
      {report => (
        <>
          <ReportChartCard
            label={t('reports.rows.net_cash_flow')}
            amount={report.netCashFlow}
            previousAmount={previousReport?.netCashFlow}
            isInProgress={period.endDate >= getCurrentDate()}
            periodButton={periodButton}
            series={[
              { label: t('reports.sections.income'), color: colors.primary },
              { label: t('reports.sections.expense'), color: colors.text },
            ]}
            groups={listMonthGroups(report.months, [
              'totalIncome',
              'totalExpense',
            ])}
          />
          <ReportTable
            table={buildCashFlowTable(report)}
            previousTable={previousReport && buildCashFlowTable(previousReport)}
            previousText={getPeriodText(previousPeriod)}
            onOpenRow={openRow}
          />
          {report.months.length > 1 && (
            <CashFlowMonths months={report.months} period={period} />
          )}
        </>
      )}
    </ReportView>
  );
}
