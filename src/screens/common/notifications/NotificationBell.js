import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CountBadge from '../../../components/CountBadge';
import IconButton from '../../../components/IconButton';
import { useUnreadNotificationCount } from '../../../hooks/useNotifications';

export default function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  const label =
    count > 0
      ? t('notifications.bellWithUnread', { count })
      : t('notifications.title');
  return (
    <IconButton
      icon="bell-outline"
      label={label}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={count} label={label} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, start: 22 },
});
