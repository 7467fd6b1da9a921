import { useTranslation } from 'react-i18next';
import { getErrorText } from '../utils/errorText';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailed')}
      message={isOffline ? t('common.offlineMessage') : getErrorText(t, error)}
      action={{
        label: t('common.tryAgain'),
        variant: 'secondary',
        onPress: onRetry,
      }}
      isCompact={isCompact}
    />
  );
}
