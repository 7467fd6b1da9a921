import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';

export default function CustomersEmptyState({ search }) {
  const { t } = useTranslation();
  return search ? (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title={t('customers.emptyTitle')}
      message={t('customers.emptyMessage')}
    />
  );
}
