import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTransientError } from '../../../../api/client';
import AppText from '../../../../components/AppText';
import ErrorNotice from '../../../../components/ErrorNotice';
import { colors } from '../../../../styles/colors';
import { radius, spacing } from '../../../../styles/spacing';

/** Shows the progress or the error of a useFileUpload, and mounts its picker. */
export default function UploadStatus({ upload }) {
  const { t } = useTranslation();
  const { error, fileName, isRunning } = upload;
  const percent = Math.round(upload.progress * 100);
  const label = t('caseDocuments.uploading', { fileName, percent });
  return (
    <>
      {isRunning && (
        <View
          role="progressbar"
          aria-label={label}
          aria-valuenow={percent}
          style={styles.progress}
        >
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
          <AppText variant="small" secondary>
            {label}
          </AppText>
        </View>
      )}
      <ErrorNotice
        error={error}
        action={
          error &&
          isTransientError(error) && {
            label: t('common.tryAgain'),
            onPress: upload.retry,
          }
        }
      />
      {upload.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  bar: { height: '100%', backgroundColor: colors.primary },
});
