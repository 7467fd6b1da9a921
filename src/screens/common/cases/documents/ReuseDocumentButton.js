import { canReuseForHolder } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import SelectSheet from '../../../../components/sheets/SelectSheet';
import { useAction } from '../../../../hooks/useAction';
import {
  useDocuments,
  useReuseDocumentFile,
} from '../../../../hooks/useCaseDocuments';
import { useFormat } from '../../../../hooks/useFormat';
import { useSheet } from '../../../../hooks/useSheet';
import { getErrorText } from '../../../../utils/errorText';
import { joinDetails } from '../../../../utils/text';
import { showErrorToast } from '../../../../utils/toast';
import { getDocumentName } from './documentText';

/** Offers the files of the same kind that were accepted in other cases, and nothing when there is none. */
export default function ReuseDocumentButton({ document, personName, style }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormat();
  const { items = [] } = useDocuments({
    status: 'accepted',
    kind: document.kind,
    limit: 100,
  });
  const reuseFile = useReuseDocumentFile();
  const sheet = useSheet();
  const reuse = useAction(
    sourceDocumentId =>
      reuseFile.mutateAsync({ documentId: document.id, sourceDocumentId }),
    {
      onError: error => showErrorToast(getErrorText(t, error)),
    },
  );
  const sources = items.filter(
    source =>
      source.caseId !== document.caseId &&
      canReuseForHolder(
        source.label ?? source.personName,
        document.label ?? personName,
      ),
  );
  if (sources.length === 0) {
    return null;
  }
  const label = t('caseDocuments.reuse');
  return (
    <>
      <Button
        variant="link"
        icon="content-copy"
        label={label}
        aria-label={`${label}: ${getDocumentName(t, document)}`}
        isLoading={reuse.isRunning}
        onPress={sheet.open}
        style={style}
      />
      <SelectSheet
        isOpen={sheet.isOpen}
        title={label}
        options={sources.map(source => ({
          value: source.id,
          label: source.fileName,
          description: joinDetails(t, [
            source.label ?? source.personName,
            t(`services.types.${source.caseType}.title`),
            formatTimestampDate(source.uploadedAt),
          ]),
          icon: 'file-check-outline',
          tone: 'success',
        }))}
        onSelect={sourceDocumentId => {
          sheet.close();
          reuse.run(sourceDocumentId);
        }}
        onClose={sheet.close}
      />
    </>
  );
}
