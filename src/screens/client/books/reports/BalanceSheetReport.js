import { buildBalanceSheetTable } from '@marsa/domain/reportTables';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { useBalanceSheet } from '../../../../hooks/useReports';
import { colors } from '../../../../styles/colors';
import ReportChartCard from './ReportChartCard';
import ReportTable from './ReportTable';
import ReportView from './ReportView';
import { getBalanceSheetDates } from './useReportSelection';

const TOTAL_FIELDS = {
  assets: 'totalAssets',
  liabilities: 'totalLiabilities',
  equity: 'totalEquity',
};

export default function BalanceSheetReport({ period, periodButton }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { asOfDate, previousDate } = getBalanceSheetDates(period);
  const query = useBalanceSheet(asOfDate);
  const previousReport = useBalanceSheet(previousDate).data;

  function renderReport(report) {
    const series = [
      { report, date: asOfDate, color: colors.primary },
      { report: previousReport, date: previousDate, color: colors.text },
    ].filter(item => item.report);
    return (
      <>
        <ReportChartCard
          label={t('reports.rows.total_equity')}
          amount={report.totalEquity}
          previousAmount={previousReport?.totalEquity}
          periodButton={periodButton}
          series={series.map(({ date, color }) => ({
            label: t('reports.asOf', { date: formatDate(date) }),
            color,
          }))}
          groups={Object.entries(TOTAL_FIELDS).map(([name, field]) => ({
            label: t(`reports.sections.${name}`),
            amounts: series.map(item => item.report[field]),
          }))}
        />
        <ReportTable
          table={buildBalanceSheetTable(report)}
          previousTable={
            previousReport && buildBalanceSheetTable(previousReport)
          }
          previousText={formatDate(previousDate)}
          onOpenRow={row =>
            navigation.navigate('AccountEntries', {
              ...row.entries,
              endDate: asOfDate,
            })
          }
        />
      </>
    );
  }

  return (
    <ReportView query={query} periodButton={periodButton}>
      {renderReport}
    </ReportView>
  );
}
