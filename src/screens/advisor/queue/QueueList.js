import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import { useQueueCases } from '../../../hooks/useAdvisor';
import QueueCard from './QueueCard';

/** Without a `queue`, it lists the matches of `search` in every queue. */
export default function QueueList({ queue, search }) {
  const { t } = useTranslation();
  const cases = useQueueCases({ queue, search });
  const empty = queue ? (
    <EmptyState
      icon="inbox-outline"
      title={t(`advisor.queues.${queue}.emptyTitle`)}
      message={t(`advisor.queues.${queue}.emptyMessage`)}
    />
  ) : (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
    />
  );
  return (
    <PagedList
      list={cases}
      empty={empty}
      renderItem={serviceCase => <QueueCard serviceCase={serviceCase} />}
    />
  );
}
