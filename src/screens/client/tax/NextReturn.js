import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import { useTaxSummary } from '../../../hooks/useTax';
import ReturnCard from './ReturnCard';

export default function NextReturn({ taxPeriodId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTaxSummary(taxPeriodId);
  const openPeriod = () => navigation.navigate('TaxPeriod', { taxPeriodId });
  return (
    <QueryView
      isCompact
      query={query}
      skeleton={<Skeleton blockHeight={200} rowCount={2} />}
    >
      {summary => (
        <>
          <ReturnCard summary={summary} />
          <Card isList>
            {summary.warnings.length > 0 && (
              <ListRow
                icon="clipboard-alert-outline"
                title={t('tax.checkFirst', { count: summary.warnings.length })}
                subtitle={t(`tax.groups.${summary.warnings[0].code}.title`)}
                onPress={openPeriod}
              />
            )}
            <ListRow
              icon="format-list-numbered"
              tone="neutral"
              title={t(`tax.seeReturn.${summary.taxType}`)}
              subtitle={t('tax.everyFigureOpens')}
              onPress={openPeriod}
            />
          </Card>
        </>
      )}
    </QueryView>
  );
}
