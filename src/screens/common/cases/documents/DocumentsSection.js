import { isCaseOpen } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Section from '../../../../components/Section';
import { useAddCaseFile } from '../../../../hooks/useCaseDocuments';
import { useIsOwner } from '../../../../hooks/useSession';
import { useSheet } from '../../../../hooks/useSheet';
import AdvisorDocumentRow from './AdvisorDocumentRow';
import ClientDocumentRow from './ClientDocumentRow';
import DocumentRow, { DocumentBadge } from './DocumentRow';
import RequestDocumentSheet from './RequestDocumentSheet';
import UploadStatus from './UploadStatus';
import { useFileUpload } from './useFileUpload';

function ClosedDocumentRow({ document }) {
  return (
    <DocumentRow
      document={document}
      trailing={<DocumentBadge status={document.status} />}
    />
  );
}

function AddFileButton({ caseId }) {
  const { t } = useTranslation();
  const addFile = useAddCaseFile();
  const upload = useFileUpload(attempt =>
    addFile.mutateAsync({ ...attempt, caseId }),
  );
  return (
    <>
      <UploadStatus upload={upload} />
      <Button
        isCompact
        variant="secondary"
        icon="paperclip"
        label={t('caseDocuments.addFile')}
        isDisabled={upload.isRunning}
        onPress={upload.pickFile}
      />
    </>
  );
}

function RequestDocumentButton({ caseId }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="plus"
        label={t('caseDocuments.request')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <RequestDocumentSheet caseId={caseId} onClose={sheet.close} />
      )}
    </>
  );
}

/** The checklist of an open case, or the client's files of a closed one. */
export default function DocumentsSection({ serviceCase }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const isOpen = isCaseOpen(serviceCase);
  const documents = serviceCase.documents.filter(
    ({ isOutput, fileName }) => !isOutput && (isOpen || fileName),
  );
  if (!isOpen && documents.length === 0) {
    return null;
  }
  const [OpenRow, AddButton] = isOwner
    ? [ClientDocumentRow, AddFileButton]
    : [AdvisorDocumentRow, RequestDocumentButton];
  const Row = isOpen ? OpenRow : ClosedDocumentRow;
  const acceptedCount = documents.filter(
    ({ status }) => status === 'accepted',
  ).length;
  const hasDocuments = documents.length > 0;
  return (
    <Section
      title={t('caseDocuments.title')}
      note={
        hasDocuments &&
        t('caseDocuments.progress', { acceptedCount, total: documents.length })
      }
    >
      {hasDocuments && (
        <Card isList>
          {documents.map(document => (
            <Row
              key={document.id}
              document={document}
              personName={serviceCase.personName}
            />
          ))}
        </Card>
      )}
      {isOpen && <AddButton caseId={serviceCase.id} />}
    </Section>
  );
}
