import { isZeroAmount } from '@marsa/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/Card';
import EmptyState from '../../../../components/EmptyState';
import ValueRow from '../../../../components/ValueRow';
import { useFormat } from '../../../../hooks/useFormat';
import { useInvoiceAging } from '../../../../hooks/useReports';
import { colors } from '../../../../styles/colors';
import ReportChartCard from './ReportChartCard';
import ReportView from './ReportView';

export default function InvoiceAgingReport() {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useNavigation();
  const openInvoices = age => navigation.navigate('UnpaidInvoices', { age });

  function renderReport({ groups, total }) {
    if (isZeroAmount(total)) {
      return (
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title={t('reports.nothingUnpaidTitle')}
          message={t('reports.nothingUnpaidMessage')}
        />
      );
    }
    return (
      <>
        <ReportChartCard
          label={t('reports.totalUnpaid')}
          amount={total}
          series={[{ label: t('reports.byDaysLate'), color: colors.primary }]}
          groups={groups.map(({ age, amount }) => ({
            label: t(`reports.shortAges.${age}`),
            amounts: [amount],
          }))}
        />
        <Card isList>
          {groups.map(({ age, amount, invoiceCount }) => (
            <ValueRow
              key={age}
              isIndented
              label={t(`reports.ages.${age}`)}
              value={formatAmount(amount)}
              note={
                invoiceCount > 0
                  ? t('reports.invoiceCount', { count: invoiceCount })
                  : undefined
              }
              onPress={invoiceCount > 0 ? () => openInvoices(age) : undefined}
            />
          ))}
          <ValueRow
            isTotal
            label={t('reports.totalUnpaid')}
            value={formatAmount(total)}
            onPress={() => openInvoices()}
          />
        </Card>
      </>
    );
  }

  return <ReportView query={useInvoiceAging()}>{renderReport}</ReportView>;
}
