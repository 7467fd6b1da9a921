import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import QueryView from '../../../components/QueryView';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useCases } from '../../../hooks/useCases';
import CaseCard from '../../common/cases/CaseCard';

const MAX_VISIBLE_CASES = 5;

export default function OpenCasesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cases = useCases({ isOpen: true, limit: MAX_VISIBLE_CASES });
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Services', { tab: 'cases' }),
  };
  const startAction = {
    label: t('cases.start'),
    onPress: () => navigation.navigate('Services', { tab: 'start' }),
  };
  return (
    <Section
      title={t('home.openCases')}
      action={cases.items?.length > 0 && seeAllAction}
    >
      <QueryView isCompact query={cases} skeleton={<Skeleton rowCount={1} />}>
        {items =>
          items.length > 0 ? (
            items.map(serviceCase => (
              <CaseCard key={serviceCase.id} serviceCase={serviceCase} />
            ))
          ) : (
            <Card>
              <EmptyState
                isCompact
                icon="briefcase-outline"
                title={t('cases.emptyTitle')}
                message={t('cases.emptyMessage')}
                action={startAction}
              />
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
