import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import Tabs from '../../../components/Tabs';
import { useCases } from '../../../hooks/useCases';
import CaseCard from '../../common/cases/CaseCard';

export default function ServicesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const cases = useCases();
  const activeTab = route.params?.tab ?? 'start';
  const selectTab = tab => navigation.setParams({ tab });
  const tabOptions = ['start', 'cases'].map(value => ({
    value,
    label: t(`services.tabs.${value}`),
  }));
  return (
    <Screen
      title={t('services.title')}
      subheader={
        <Tabs options={tabOptions} value={activeTab} onChange={selectTab} />
      }
    >
      {activeTab === 'start' ? (
        <ScrollContent>
          <Section title={t('services.groups.company')}>
            <Card isList>
              <ListRow
                icon="domain"
                title={t('services.types.free_zone_setup.title')}
                subtitle={t('services.types.free_zone_setup.summary')}
                onPress={() =>
                  navigation.navigate('ServiceRequest', {
                    type: 'free_zone_setup',
                  })
                }
              />
            </Card>
          </Section>
        </ScrollContent>
      ) : (
        <PagedList
          list={cases}
          renderItem={serviceCase => <CaseCard serviceCase={serviceCase} />}
          empty={
            <EmptyState
              icon="briefcase-outline"
              title={t('cases.emptyTitle')}
              message={t('cases.emptyMessage')}
              action={{
                label: t('cases.start'),
                onPress: () => selectTab('start'),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}
