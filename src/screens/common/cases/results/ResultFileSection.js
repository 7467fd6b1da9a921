import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import { useAddCaseFile } from '../../../../hooks/useCaseDocuments';
import DocumentRow from '../documents/DocumentRow';
import OutputFileRow from '../documents/OutputFileRow';
import UploadStatus from '../documents/UploadStatus';
import { useFileUpload } from '../documents/useFileUpload';

/** The output file of `kind` that the completion requires. */
export default function ResultFileSection({ serviceCase, kind }) {
  const { t } = useTranslation();
  const addFile = useAddCaseFile();
  const upload = useFileUpload(attempt =>
    addFile.mutateAsync({ ...attempt, caseId: serviceCase.id, kind }),
  );
  const files = serviceCase.documents.filter(
    document => document.isOutput && document.kind === kind,
  );
  const attachButton = (
    <Button
      isCompact
      variant="secondary"
      label={t('caseDocuments.attach')}
      isDisabled={upload.isRunning}
      onPress={upload.pickFile}
    />
  );
  return (
    <Card isList>
      {files.length > 0 ? (
        files.map(file => (
          <OutputFileRow key={file.id} document={file} isRemovable />
        ))
      ) : (
        <DocumentRow
          document={{ kind, status: 'requested' }}
          hint={t('files.fileLimits')}
          trailing={attachButton}
        >
          <UploadStatus upload={upload} />
        </DocumentRow>
      )}
    </Card>
  );
}
