import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import CountBadge from '../../../components/CountBadge';
import IconTile from '../../../components/IconTile';
import { useFormat } from '../../../hooks/useFormat';
import { useUnreadMessageCount } from '../../../hooks/useMessages';
import { useUser } from '../../../hooks/useSession';
import { layout } from '../../../styles/layout';
import { getThreadTitle } from './threadText';

export default function ThreadCard({ thread, onPress }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const { role } = useUser();
  const count = useUnreadMessageCount({ threadId: thread.id });
  const { companyName, caseType, lastText, lastSenderRole, lastSentAt } =
    thread;
  const isAdvisor = role === 'advisor';
  const title = getThreadTitle(t, thread);
  return (
    <Card onPress={onPress} style={layout.row}>
      {isAdvisor ? (
        <Avatar name={companyName} tone="primary" />
      ) : (
        <IconTile icon={caseType ? 'briefcase-outline' : 'chat-outline'} />
      )}
      <View style={styles.text}>
        <View style={layout.row}>
          <AppText weight="bold" numberOfLines={1} style={layout.fill}>
            {isAdvisor ? companyName : title}
          </AppText>
          <AppText variant="small" secondary>
            {formatRecentTime(lastSentAt)}
          </AppText>
        </View>
        {isAdvisor && title !== lastText && (
          <AppText variant="caption" numberOfLines={1}>
            {title}
          </AppText>
        )}
        <View style={layout.row}>
          <AppText
            variant="caption"
            weight={count > 0 ? 'bold' : 'regular'}
            secondary={count === 0}
            numberOfLines={1}
            style={layout.fill}
          >
            {lastSenderRole === role
              ? t('support.ownLastText', { text: lastText })
              : lastText}
          </AppText>
          <CountBadge
            count={count}
            label={t('support.unreadCount', { count })}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
