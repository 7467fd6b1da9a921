import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import PagedList from '../../../components/PagedList';
import {
  useDocuments,
  usePreviewDocument,
} from '../../../hooks/useCaseDocuments';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import {
  getDocumentTitle,
  getHolderName,
} from '../../common/cases/documents/documentText';

function DocumentCard({ caseDocument }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormat();
  const previewDocument = usePreviewDocument();
  const { isOutput, mime, personName, caseType, uploadedAt } = caseDocument;
  const fileIcon =
    mime === 'application/pdf' ? 'file-document-outline' : 'file-image-outline';
  return (
    <Card isList>
      <ListRow
        icon={isOutput ? 'file-certificate-outline' : fileIcon}
        tone={isOutput ? 'success' : 'info'}
        title={getDocumentTitle(t, caseDocument)}
        subtitle={joinDetails(t, [
          getHolderName(caseDocument) ??
            personName ??
            t(`services.types.${caseType}.title`),
          formatTimestampDate(uploadedAt),
        ])}
        trailing={
          isOutput ? (
            <Badge tone="success" label={t('documentLibrary.issued')} />
          ) : undefined
        }
        onPress={() => previewDocument(caseDocument)}
      />
    </Card>
  );
}

export default function DocumentsTab({ onSelectTab }) {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useDocuments()}
      renderItem={caseDocument => <DocumentCard caseDocument={caseDocument} />}
      empty={
        <EmptyState
          icon="folder-outline"
          title={t('documentLibrary.emptyTitle')}
          message={t('documentLibrary.emptyMessage')}
          action={{
            label: t('cases.start'),
            onPress: () => onSelectTab('start'),
          }}
        />
      }
    />
  );
}
