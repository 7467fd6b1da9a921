import { useTranslation } from 'react-i18next';
import IconButton from '../../../../components/IconButton';
import { usePreviewDocument } from '../../../../hooks/useCaseDocuments';
import { useSheet } from '../../../../hooks/useSheet';
import { colors } from '../../../../styles/colors';
import DocumentRow from './DocumentRow';
import { getDocumentName } from './documentText';
import WithdrawDocumentSheet from './WithdrawDocumentSheet';

export default function OutputFileRow({ document, isRemovable }) {
  const { t } = useTranslation();
  const previewDocument = usePreviewDocument();
  const withdrawSheet = useSheet();
  const name = getDocumentName(t, document);
  const trailing = isRemovable ? (
    <IconButton
      icon="trash-can-outline"
      size={20}
      color={colors.textSecondary}
      label={`${t('common.remove')}: ${name}`}
      onPress={withdrawSheet.open}
    />
  ) : (
    <IconButton
      icon="tray-arrow-down"
      color={colors.primaryText}
      label={`${t('caseDocuments.download')}: ${name}`}
      onPress={() => previewDocument(document)}
    />
  );
  return (
    <DocumentRow document={document} trailing={trailing}>
      <WithdrawDocumentSheet document={document} sheet={withdrawSheet} />
    </DocumentRow>
  );
}
