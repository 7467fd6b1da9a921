import { formatNotificationParams } from '@marsa/domain/notifications';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { radius, spacing } from '../../../styles/spacing';
import { joinDetails } from '../../../utils/text';
import { getSubjectIcon } from './subjectRoutes';

export default function NotificationCard({ notification, onPress }) {
  const { t, i18n } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormat();
  const { type, params, subject, companyName, isRead, createdAt } =
    notification;
  const values = {
    companyName,
    ...formatNotificationParams(params, i18n.language, formatMoney),
  };
  // A newer server can send a type that this version has no words for.
  const getText = part =>
    t(
      [`notifications.types.${type}.${part}`, `notifications.unknown.${part}`],
      values,
    );
  return (
    <Card onPress={onPress} style={layout.fieldRow}>
      <IconTile
        icon={getSubjectIcon(subject)}
        tone={isRead ? 'neutral' : 'primary'}
      />
      <View style={styles.text}>
        <AppText weight={isRead ? 'regular' : 'bold'}>
          {getText('title')}
        </AppText>
        <AppText variant="caption" secondary>
          {getText('body')}
        </AppText>
        <AppText variant="small" secondary numberOfLines={1}>
          {joinDetails(t, [formatRecentTime(createdAt), companyName])}
        </AppText>
      </View>
      {!isRead && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={styles.dot}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xs },
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
