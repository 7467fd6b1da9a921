import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAttachmentPath } from '../../../api/messages';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useCompany } from '../../../hooks/useCompanies';
import { useFormat } from '../../../hooks/useFormat';
import { useUser } from '../../../hooks/useSession';
import { colors, tones } from '../../../styles/colors';
import { radius, spacing } from '../../../styles/spacing';
import { joinDetails } from '../../../utils/text';
import AttachmentRow from './AttachmentRow';

export default function MessageBubble({ message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const company = useCompany();
  const { body, attachment, senderId, senderRole, senderName, sentAt, readAt } =
    message;
  const isOutgoing = senderRole === useUser().role;
  const isFromPreviousAdvisor =
    senderRole === 'advisor' && senderId !== company.advisorId;
  const details = [
    isFromPreviousAdvisor && senderName,
    formatTime(sentAt),
    isOutgoing && t(readAt ? 'support.read' : 'support.sent'),
  ];
  const openAttachment = () =>
    navigation.navigate('FilePreview', {
      path: getAttachmentPath(company.id, message),
      fileName: attachment.fileName,
      mime: attachment.mime,
    });
  return (
    <View style={[styles.bubble, isOutgoing && styles.outgoing]}>
      {attachment && (
        <Touchable
          onPress={openAttachment}
          style={[styles.attachment, isOutgoing && styles.outgoingAttachment]}
        >
          <AttachmentRow {...attachment} />
        </Touchable>
      )}
      {body ? (
        <AppText selectable style={styles.body}>
          {body}
        </AppText>
      ) : null}
      <AppText
        variant="small"
        color={tones.neutral.color}
        style={styles.details}
      >
        {joinDetails(t, details)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.summary,
    backgroundColor: colors.surface,
  },
  outgoing: { alignSelf: 'flex-end', backgroundColor: colors.primarySoft },
  attachment: {
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  outgoingAttachment: { backgroundColor: colors.surface },
  // A message runs in the direction of its own language, whatever the app's.
  body: { writingDirection: 'auto' },
  details: { alignSelf: 'flex-end' },
});
