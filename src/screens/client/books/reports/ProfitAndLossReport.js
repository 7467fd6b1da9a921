import { getPreviousPeriod } from '@marsa/domain/periods';
import { buildProfitAndLossTable } from '@marsa/domain/reportTables';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfitAndLoss } from '../../../../hooks/useReports';
import { colors } from '../../../../styles/colors';
import { getCurrentDate } from '../../../../utils/currentDate';
import { usePeriodText } from '../periods/usePeriodText';
import ReportChartCard from './ReportChartCard';
import ReportTable from './ReportTable';
import ReportView from './ReportView';
import { useMonthGroups } from './useMonthGroups';

export default function ProfitAndLossReport({ period, periodButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPeriodText = usePeriodText();
  const listMonthGroups = useMonthGroups();
  const query = useProfitAndLoss(period);
  const previousPeriod = getPreviousPeriod(period);
  const previousReport = useProfitAndLoss(previousPeriod).data;
  return (
    <ReportView query={query} periodButton={periodButton}>
      {report => (
        <>
          <ReportChartCard
            label={t('reports.rows.net_profit')}
            amount={report.netProfit}
            previousAmount={previousReport?.netProfit}
            isInProgress={period.endDate >= getCurrentDate()}
            periodButton={periodButton}
            series={[
              { label: t('reports.rows.revenue'), color: colors.primary },
              { label: t('reports.costs'), color: colors.text },
            ]}
            groups={listMonthGroups(report.months, ['revenue', 'totalCosts'])}
          />
          <ReportTable
            table={buildProfitAndLossTable(report)}
            previousTable={
              previousReport && buildProfitAndLossTable(previousReport)
            }
            previousText={getPeriodText(previousPeriod)}
            onOpenRow={row =>
              navigation.navigate('AccountEntries', {
                ...row.entries,
                ...period,
              })
            }
          />
        </>
      )}
    </ReportView>
  );
}
