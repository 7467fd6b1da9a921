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
import { spacing } from '../../../styles/spacing';
import { getThreadTitle } from './threadText';

/** One line of a user's text, cut at its own end even when its language runs against the app's. */
function PreviewLine({ prefix, text, ...textProps }) {
  return (
    <View style={styles.line}>
      {prefix ? <AppText {...textProps}>{prefix}</AppText> : null}
      <AppText {...textProps} numberOfLines={1} style={styles.preview}>
        {text}
      </AppText>
    </View>
  );
}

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
          <PreviewLine weight="bold" text={isAdvisor ? companyName : title} />
          <AppText variant="small" secondary>
            {formatRecentTime(lastSentAt)}
          </AppText>
        </View>
        {isAdvisor && title !== lastText && (
          <View style={layout.row}>
            <PreviewLine variant="caption" text={title} />
          </View>
        )}
        <View style={layout.row}>
          <PreviewLine
            variant="caption"
            weight={count > 0 ? 'bold' : 'regular'}
            secondary={count === 0}
            prefix={lastSenderRole === role && t('support.ownPrefix')}
            text={lastText}
          />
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
  line: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  preview: { flexShrink: 1, writingDirection: 'auto' },
});
