import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getExportPath } from '../../../api/exports';
import { useShareFile } from '../../../components/files/useShareFile';
import IconButton from '../../../components/IconButton';
import { useAction } from '../../../hooks/useAction';
import { useCompanyId } from '../../../hooks/useSession';
import { colors } from '../../../styles/colors';
import { sizes } from '../../../styles/spacing';
import { getErrorText } from '../../../utils/errorText';
import { showErrorToast } from '../../../utils/toast';

/** Downloads the CSV export `name` for `query` and opens the share sheet. */
export default function ExportButton({
  name,
  query = {},
  fileNameParts = [name, query.startDate, query.endDate, query.asOfDate],
}) {
  const { t } = useTranslation();
  const companyId = useCompanyId();
  const shareFile = useShareFile();
  const sharing = useAction(
    () =>
      shareFile({
        path: getExportPath(companyId, name, query),
        fileName: `${fileNameParts.filter(Boolean).join('_')}.csv`,
        mime: 'text/csv',
      }),
    { onError: error => showErrorToast(getErrorText(t, error)) },
  );
  return sharing.isRunning ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.text}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon="export-variant"
      label={t('books.export')}
      onPress={sharing.run}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
