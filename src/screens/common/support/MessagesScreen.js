import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import { useAdvisorThreads } from '../../../hooks/useMessages';
import { useOpenInCompany } from '../../../hooks/useOpenInCompany';
import NotificationBell from '../notifications/NotificationBell';
import ThreadCard from './ThreadCard';

/** An advisor's threads, across companies. */
export default function MessagesScreen() {
  const { t } = useTranslation();
  const openInCompany = useOpenInCompany();
  const openThread = ({ id, companyId }) =>
    openInCompany(companyId, { name: 'Thread', params: { threadId: id } });
  return (
    <Screen title={t('support.messages')} trailing={<NotificationBell />}>
      <PagedList
        list={useAdvisorThreads()}
        renderItem={thread => (
          <ThreadCard thread={thread} onPress={() => openThread(thread)} />
        )}
        empty={
          <EmptyState
            icon="chat-outline"
            title={t('support.advisorEmptyTitle')}
            message={t('support.advisorEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
