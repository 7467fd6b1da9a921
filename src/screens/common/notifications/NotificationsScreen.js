import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../../hooks/useNotifications';
import { useOpenInCompany } from '../../../hooks/useOpenInCompany';
import { useIsOwner } from '../../../hooks/useSession';
import { colors } from '../../../styles/colors';
import { getErrorText } from '../../../utils/errorText';
import { showErrorToast } from '../../../utils/toast';
import NotificationCard from './NotificationCard';
import { getSubjectRoute } from './subjectRoutes';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  const openInCompany = useOpenInCompany();

  function openNotification({ id, isRead, companyId, subject }) {
    if (!isRead) {
      markRead.mutate({ id });
    }
    const route = getSubjectRoute(subject, isOwner);
    if (route) {
      openInCompany(companyId, route);
    }
  }

  const markAllButton = unreadCount > 0 && (
    <IconButton
      icon="check-all"
      color={colors.primaryText}
      label={t('notifications.markAllRead')}
      onPress={() =>
        markRead.mutate(
          {},
          {
            onError: error => showErrorToast(getErrorText(t, error)),
          },
        )
      }
    />
  );
  return (
    <Screen title={t('notifications.title')} trailing={markAllButton}>
      <PagedList
        list={useNotifications()}
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
