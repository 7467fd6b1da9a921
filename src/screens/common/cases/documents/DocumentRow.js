import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import IconTile from '../../../../components/IconTile';
import Touchable from '../../../../components/Touchable';
import { usePreviewDocument } from '../../../../hooks/useCaseDocuments';
import { useFormat } from '../../../../hooks/useFormat';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';
import { sizes, spacing } from '../../../../styles/spacing';
import { joinDetails } from '../../../../utils/text';
import {
  getDocumentName,
  getDocumentTitle,
  getHolderName,
} from './documentText';

const STATUS_ICONS = {
  requested: { icon: 'tray-arrow-up', tone: 'primary' },
  uploaded: { icon: 'file-clock-outline', tone: 'info' },
  accepted: { icon: 'file-check-outline', tone: 'success' },
  rejected: { icon: 'alert-outline', tone: 'danger' },
};

export function DocumentBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`caseDocuments.statuses.${status}`)}
      tone={STATUS_ICONS[status].tone}
    />
  );
}

/** A document that opens its file on a tap. `hint` replaces missing details; `children` go below the row. */
export default function DocumentRow({ document, hint, trailing, children }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const previewDocument = usePreviewDocument();
  const { status, note, fileName, sizeBytes } = document;
  const holderName = getHolderName(document);
  const details =
    note ??
    (fileName
      ? joinDetails(t, [fileName, formatFileSize(sizeBytes)])
      : !holderName && hint);
  const Summary = fileName ? Touchable : View;
  const previewProps = fileName && {
    'aria-label': `${t('caseDocuments.view')}: ${getDocumentName(t, document)}`,
    onPress: () => previewDocument(document),
  };
  return (
    <View style={styles.row}>
      <View style={layout.row}>
        <Summary
          {...previewProps}
          style={[layout.row, layout.fill, styles.summary]}
        >
          <IconTile {...STATUS_ICONS[status]} />
          <View style={layout.fill}>
            <AppText weight="bold">{getDocumentTitle(t, document)}</AppText>
            {holderName ? (
              <AppText variant="caption" secondary>
                {holderName}
              </AppText>
            ) : null}
            {details ? (
              <AppText
                variant="caption"
                color={
                  status === 'rejected' ? colors.danger : colors.textSecondary
                }
              >
                {details}
              </AppText>
            ) : null}
          </View>
        </Summary>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: { minHeight: sizes.touchTarget },
});
