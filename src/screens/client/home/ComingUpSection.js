import { selectHomeDeadlines } from '@marsa/domain/deadlines';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import QueryView from '../../../components/QueryView';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useDeadlines } from '../../../hooks/useDeadlines';
import DeadlineCard from '../deadlines/DeadlineCard';

export default function ComingUpSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDeadlines();
  return (
    <Section
      title={t('home.comingUp')}
      action={{
        label: t('deadlines.all'),
        onPress: () => navigation.navigate('Deadlines'),
      }}
    >
      <QueryView isCompact query={query} skeleton={<Skeleton rowCount={3} />}>
        {({ items }) => <DeadlineCard deadlines={selectHomeDeadlines(items)} />}
      </QueryView>
    </Section>
  );
}
