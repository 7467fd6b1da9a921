import { getEarlierDate, getLaterDate, getMonthEnd } from '@marsa/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/Card';
import Section from '../../../../components/Section';
import ValueRow from '../../../../components/ValueRow';
import { useFormat } from '../../../../hooks/useFormat';

export default function CashFlowMonths({ months, period }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const navigation = useNavigation();

  function openMonth(month) {
    navigation.navigate('CashFlowEntries', {
      rowName: 'net_cash_flow',
      period: {
        startDate: getLaterDate(month, period.startDate),
        endDate: getEarlierDate(getMonthEnd(month), period.endDate),
      },
    });
  }

  return (
    <Section title={t('reports.netByMonth')}>
      <Card isList>
        {months.map(({ month, netCashFlow }) => (
          <ValueRow
            key={month}
            label={formatDate(month, 'MMMM YYYY')}
            value={formatAmount(netCashFlow)}
            onPress={() => openMonth(month)}
          />
        ))}
      </Card>
    </Section>
  );
}
