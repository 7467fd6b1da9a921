import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { useCompany } from '../../../hooks/useCompanies';
import { useThreads } from '../../../hooks/useMessages';
import ThreadCard from './ThreadCard';
import { getAdvisorName } from './threadText';

function AdvisorCard() {
  const { t } = useTranslation();
  const company = useCompany();
  if (!company.advisorId) {
    return <Notice message={t('support.noAdvisor')} />;
  }
  const name = getAdvisorName(t, company);
  return (
    <Card isList>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('support.advisorScope')}
      />
    </Card>
  );
}

export default function SupportScreen({ navigation }) {
  const { t } = useTranslation();
  const threads = useThreads();
  const header = (
    <>
      <AdvisorCard />
      {threads.items?.length > 0 && (
        <Section title={t('support.conversations')} />
      )}
    </>
  );
  return (
    <Screen title={t('support.title')}>
      <PagedList
        list={threads}
        header={header}
        renderItem={thread => (
          <ThreadCard
            thread={thread}
            onPress={() =>
              navigation.navigate('Thread', { threadId: thread.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="chat-outline"
            title={t('support.emptyTitle')}
            message={t('support.emptyMessage')}
          />
        }
      />
      <FloatingButton
        label={t('support.newThread')}
        onPress={() => navigation.navigate('Thread')}
      />
    </Screen>
  );
}
