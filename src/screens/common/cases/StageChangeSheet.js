import { stageChangeSchema } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import Notice from '../../../components/Notice';
import { useChangeCaseStage } from '../../../hooks/useCases';

export default function StageChangeSheet({ serviceCase, stage, onClose }) {
  const { t } = useTranslation();
  const changeStage = useChangeCaseStage();
  const form = useForm({
    schema: stageChangeSchema,
    initialValues: { stage, note: '' },
    onSubmit: values =>
      changeStage.mutateAsync({ caseId: serviceCase.id, ...values }),
    onSuccess: onClose,
  });
  const isRejection = stage === 'rejected';
  const { missingDocumentCount, unreviewedDocumentCount } = serviceCase;
  const unacceptedCount = missingDocumentCount + unreviewedDocumentCount;
  return (
    <FormSheet
      form={form}
      title={t(`advisor.moves.${stage}.action`)}
      submitLabel={t(
        isRejection ? 'advisor.moves.rejected.action' : 'advisor.confirm',
      )}
      submitVariant={isRejection ? 'danger' : 'primary'}
      onClose={onClose}
    >
      <AppText secondary>{t(`advisor.moves.${stage}.description`)}</AppText>
      {stage === 'with_authority' && unacceptedCount > 0 && (
        <Notice
          tone="primary"
          message={t('advisor.unacceptedDocuments', { count: unacceptedCount })}
        />
      )}
      {stage === 'awaiting_documents' && missingDocumentCount === 0 && (
        <Notice tone="primary" message={t('advisor.nothingRequested')} />
      )}
      <TextField
        name="note"
        kind="multiline"
        label={t(isRejection ? 'advisor.reason' : 'advisor.optionalNote')}
        hint={t('advisor.noteHint')}
      />
    </FormSheet>
  );
}
