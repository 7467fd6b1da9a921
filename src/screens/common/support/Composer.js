import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ErrorNotice from '../../../components/ErrorNotice';
import { useFilePicker } from '../../../components/files/useFilePicker';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { radius, sizes, spacing } from '../../../styles/spacing';
import AttachmentRow from './AttachmentRow';
import MessageInput from './MessageInput';
import { useComposer } from './useComposer';

export default function Composer({ threadId, onThreadStarted }) {
  const { t } = useTranslation();
  const { draft, changeDraft, progress, canSend, send, isSending, error } =
    useComposer(threadId, onThreadStarted);
  const picker = useFilePicker({ onPick: file => changeDraft({ file }) });
  const { body, file } = draft;
  return (
    <>
      <ErrorNotice error={error} />
      {file && (
        <View style={layout.row}>
          <AttachmentRow
            fileName={file.name}
            mime={file.mime}
            sizeBytes={file.sizeBytes}
            status={
              isSending &&
              t('support.uploading', { percent: Math.round(progress * 100) })
            }
            style={layout.fill}
          />
          <IconButton
            icon="close"
            color={colors.textSecondary}
            label={t('support.removeAttachment')}
            disabled={isSending}
            onPress={() => changeDraft({ file: null })}
          />
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon="paperclip"
          color={colors.textSecondary}
          label={t('files.attachFile')}
          onPress={picker.open}
        />
        <MessageInput
          value={body}
          onChangeText={text => changeDraft({ body: text })}
        />
        <Touchable
          aria-label={t('common.send')}
          aria-busy={isSending}
          disabled={!canSend || isSending}
          onPress={send}
          style={[styles.sendButton, !canSend && styles.disabled]}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <Icon name="send" size={20} />
          )}
        </Touchable>
      </View>
      {picker.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginStart: -spacing.sm,
  },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: 0.5 },
});
