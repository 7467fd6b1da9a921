import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CountBadge from '../../../components/CountBadge';
import { useUnreadMessageCount } from '../../../hooks/useMessages';
import { useCompanyId, useIsOwner } from '../../../hooks/useSession';

/** The count on a tab: the active company's for an owner, every company's for an advisor. */
export default function UnreadIndicator() {
  const { t } = useTranslation();
  const companyId = useCompanyId();
  const count = useUnreadMessageCount(useIsOwner() ? { companyId } : {});
  return (
    <CountBadge
      count={count}
      label={t('support.unreadCount', { count })}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, start: 14 },
});
