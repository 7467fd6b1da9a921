import { negateAmount } from '@marsa/domain/money';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/Card';
import QueryView from '../../../../components/QueryView';
import Skeleton from '../../../../components/Skeleton';
import ValueRow from '../../../../components/ValueRow';
import { useFormat } from '../../../../hooks/useFormat';
import { useProfitAndLoss } from '../../../../hooks/useReports';
import { colors } from '../../../../styles/colors';
import ReportChartCard from './ReportChartCard';

export default function ProfitAndLossReport({ period, periodButton }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const series = [
    { label: t('reports.accounts.revenue'), color: colors.primary },
    { label: t('reports.costs'), color: colors.text },
  ];
  return (
    <QueryView
      query={useProfitAndLoss(period)}
      skeleton={<Skeleton blockHeight={270} rowCount={3} />}
    >
      {report => (
        <>
          <ReportChartCard
            label={t('reports.netProfit')}
            amount={report.netProfit}
            periodButton={periodButton}
            series={series}
            groups={report.months.map(({ month, revenue, totalCosts }) => ({
              label: formatDate(month, 'MMM'),
              amounts: [revenue, totalCosts],
            }))}
          />
          <Card isList>
            <ValueRow
              label={t('reports.accounts.revenue')}
              value={formatAmount(report.revenue)}
            />
            {report.costs.map(({ account, amount }) => (
              <ValueRow
                key={account}
                label={t(`reports.accounts.${account}`)}
                value={formatAmount(negateAmount(amount))}
              />
            ))}
            <ValueRow
              isTotal
              label={t('reports.netProfit')}
              value={formatAmount(report.netProfit)}
            />
          </Card>
        </>
      )}
    </QueryView>
  );
}
