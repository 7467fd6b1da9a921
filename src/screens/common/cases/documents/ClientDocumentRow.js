import { isDocumentMissing } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/Button';
import { useUploadDocumentFile } from '../../../../hooks/useCaseDocuments';
import { spacing } from '../../../../styles/spacing';
import DocumentRow, { DocumentBadge } from './DocumentRow';
import { getDocumentName } from './documentText';
import ReuseDocumentButton from './ReuseDocumentButton';
import UploadStatus from './UploadStatus';
import { useFileUpload } from './useFileUpload';

const ICON_TILE_SIZE = 40;

export default function ClientDocumentRow({ document, personName }) {
  const { t } = useTranslation();
  const uploadFile = useUploadDocumentFile();
  const upload = useFileUpload(({ file, onProgress }) =>
    uploadFile.mutateAsync({ documentId: document.id, file, onProgress }),
  );
  const { status } = document;
  const isMissing = isDocumentMissing(document);

  const renderUploadButton = (label, props) => (
    <Button
      isCompact
      label={label}
      aria-label={`${label}: ${getDocumentName(t, document)}`}
      isDisabled={upload.isRunning}
      onPress={upload.pickFile}
      {...props}
    />
  );

  function renderTrailing() {
    if (status === 'requested') {
      return renderUploadButton(t('caseDocuments.upload'));
    }
    return status === 'rejected' ? (
      renderUploadButton(t('caseDocuments.uploadAgain'), {
        variant: 'secondary',
      })
    ) : (
      <DocumentBadge status={status} />
    );
  }

  return (
    <DocumentRow
      document={document}
      hint={t('files.fileLimits')}
      trailing={renderTrailing()}
    >
      {isMissing && !upload.isRunning && (
        <ReuseDocumentButton
          document={document}
          personName={personName}
          style={styles.link}
        />
      )}
      {status === 'uploaded' &&
        !upload.isRunning &&
        renderUploadButton(t('caseDocuments.replace'), {
          variant: 'link',
          icon: 'swap-horizontal',
          style: styles.link,
        })}
      <UploadStatus upload={upload} />
    </DocumentRow>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    marginStart: ICON_TILE_SIZE + spacing.md,
    marginVertical: -spacing.sm,
  },
});
