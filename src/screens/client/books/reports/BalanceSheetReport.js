import { useTranslation } from 'react-i18next';
import Card from '../../../../components/Card';
import QueryView from '../../../../components/QueryView';
import Section from '../../../../components/Section';
import Skeleton from '../../../../components/Skeleton';
import ValueRow from '../../../../components/ValueRow';
import { useFormat } from '../../../../hooks/useFormat';
import { useBalanceSheet } from '../../../../hooks/useReports';
import { colors } from '../../../../styles/colors';
import ReportChartCard from './ReportChartCard';

const SECTIONS = [
  { rowsKey: 'assets', totalKey: 'totalAssets' },
  { rowsKey: 'liabilities', totalKey: 'totalLiabilities' },
  { rowsKey: 'equity', totalKey: 'totalEquity' },
];

export default function BalanceSheetReport({ period, periodButton }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  return (
    <QueryView
      query={useBalanceSheet(period.endDate)}
      skeleton={<Skeleton blockHeight={270} rowCount={3} />}
    >
      {report => (
        <>
          <ReportChartCard
            label={t('reports.totalEquity')}
            amount={report.totalEquity}
            periodButton={periodButton}
            series={[
              {
                label: t('reports.asOf', { date: formatDate(period.endDate) }),
                color: colors.primary,
              },
            ]}
            groups={SECTIONS.map(({ rowsKey, totalKey }) => ({
              label: t(`reports.${rowsKey}`),
              amounts: [report[totalKey]],
            }))}
          />
          {SECTIONS.map(({ rowsKey, totalKey }) => (
            <Section key={rowsKey} title={t(`reports.${rowsKey}`)}>
              <Card isList>
                {report[rowsKey].map(({ account, amount }) => (
                  <ValueRow
                    key={account}
                    label={t(`reports.accounts.${account}`)}
                    value={formatAmount(amount)}
                  />
                ))}
                <ValueRow
                  isTotal
                  label={t(`reports.${totalKey}`)}
                  value={formatAmount(report[totalKey])}
                />
              </Card>
            </Section>
          ))}
        </>
      )}
    </QueryView>
  );
}
