import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import { getStatusBadge } from './periodStatus';
import { usePeriodText } from './usePeriodText';

export default function PeriodRow({ period }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatTitle } = usePeriodText();
  const navigation = useNavigation();
  const { tone, label } = getStatusBadge(t, period);
  const filedText = t(
    period.caseId ? 'tax.receiptAttached' : 'tax.filedElsewhere',
  );
  return (
    <ListRow
      title={formatTitle(period)}
      subtitle={
        period.status === 'filed'
          ? filedText
          : t('tax.due', { date: formatDate(period.dueDate) })
      }
      trailing={<Badge tone={tone} label={label} />}
      onPress={() =>
        navigation.navigate('TaxPeriod', { taxPeriodId: period.id })
      }
    />
  );
}
