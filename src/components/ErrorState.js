import { useTranslation } from 'react-i18next';
import { getErrorText } from '../utils/errorText';
import EmptyState from './EmptyState';
import Notice from './Notice';

/** A failed read. `isCompact` is for one section of a screen, where several may fail at once. */
export default function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const isOffline = error.code === 'offline';
  const tone = isOffline ? 'neutral' : 'danger';
  const message = isOffline
    ? t('common.offlineMessage')
    : getErrorText(t, error);
  const action = { label: t('common.tryAgain'), onPress: onRetry };
  return isCompact ? (
    <Notice tone={tone} message={message} action={action} />
  ) : (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={tone}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailed')}
      message={message}
      action={{ ...action, variant: 'secondary' }}
    />
  );
}
