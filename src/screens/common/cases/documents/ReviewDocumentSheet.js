import { documentReviewSchema } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/AppText';
import FormSheet from '../../../../components/form/FormSheet';
import TextField from '../../../../components/form/TextField';
import { useForm } from '../../../../components/form/useForm';
import Notice from '../../../../components/Notice';
import { useReviewDocument } from '../../../../hooks/useCaseDocuments';
import { getDocumentName } from './documentText';

/** Rejects a document or requests it again, as `status` says. */
export default function ReviewDocumentSheet({ document, status, onClose }) {
  const { t } = useTranslation();
  const reviewDocument = useReviewDocument();
  const form = useForm({
    schema: documentReviewSchema,
    initialValues: { status, note: '', uploadedAt: document.uploadedAt },
    onSubmit: values =>
      reviewDocument.mutateAsync({
        ...values,
        documentId: document.id,
        uploadedAt: form.values.uploadedAt,
      }),
    onSuccess: onClose,
  });
  const isRejection = status === 'rejected';
  const label = t(
    isRejection ? 'caseDocuments.rejectDocument' : 'caseDocuments.requestAgain',
  );
  return (
    <FormSheet
      form={form}
      title={label}
      submitLabel={label}
      submitVariant={isRejection ? 'danger' : 'primary'}
      onClose={onClose}
    >
      <AppText secondary>{getDocumentName(t, document)}</AppText>
      {!isRejection && document.fileName ? (
        <Notice
          tone="primary"
          message={t('caseDocuments.requestAgainWarning')}
        />
      ) : null}
      <TextField
        name="note"
        kind="multiline"
        label={t(isRejection ? 'advisor.reason' : 'advisor.optionalNote')}
        hint={t('caseDocuments.noteHint')}
      />
    </FormSheet>
  );
}
