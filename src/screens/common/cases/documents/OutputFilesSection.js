import { OUTPUT_KINDS } from '@marsa/domain/caseResults';
import { isCaseOpen } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Section from '../../../../components/Section';
import SelectSheet from '../../../../components/sheets/SelectSheet';
import { useAddCaseFile } from '../../../../hooks/useCaseDocuments';
import { useIsOwner } from '../../../../hooks/useSession';
import { useState } from 'react';
import { useSheet } from '../../../../hooks/useSheet';
import OutputFileRow from './OutputFileRow';
import UploadStatus from './UploadStatus';
import { useFileUpload } from './useFileUpload';

const STAGES_WITH_OUTPUT = [
  'in_review',
  'awaiting_documents',
  'with_authority',
  'approved',
  'completed',
];

function AttachOutputButton({ caseId }) {
  const { t } = useTranslation();
  const addFile = useAddCaseFile();
  const kindSheet = useSheet();
  const [kind, setKind] = useState();
  const upload = useFileUpload(attempt =>
    addFile.mutateAsync({ ...attempt, caseId, kind }),
  );

  function selectKind(selectedKind) {
    setKind(selectedKind);
    kindSheet.closeThen(upload.pickFile);
  }

  return (
    <>
      <UploadStatus upload={upload} />
      <Button
        isCompact
        variant="secondary"
        icon="paperclip"
        label={t('caseDocuments.attachOutput')}
        isDisabled={upload.isRunning}
        onPress={kindSheet.open}
      />
      <SelectSheet
        isOpen={kindSheet.isOpen}
        title={t('caseDocuments.outputKind')}
        options={OUTPUT_KINDS.map(value => ({
          value,
          label: t(`documentKinds.${value}`),
        }))}
        onSelect={selectKind}
        onClose={kindSheet.close}
      />
    </>
  );
}

export default function OutputFilesSection({ serviceCase }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const files = serviceCase.documents.filter(document => document.isOutput);
  const canAttach = !isOwner && STAGES_WITH_OUTPUT.includes(serviceCase.stage);
  if (files.length === 0 && !canAttach) {
    return null;
  }
  return (
    <Section
      title={t(
        isOwner
          ? 'caseDocuments.outputTitle'
          : 'caseDocuments.advisorOutputTitle',
      )}
    >
      {files.length > 0 && (
        <Card isList>
          {files.map(file => (
            <OutputFileRow
              key={file.id}
              document={file}
              isRemovable={!isOwner && isCaseOpen(serviceCase)}
            />
          ))}
        </Card>
      )}
      {canAttach && <AttachOutputButton caseId={serviceCase.id} />}
    </Section>
  );
}
