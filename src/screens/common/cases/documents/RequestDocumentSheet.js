import { documentRequestSchema } from '@marsa/domain/cases';
import { DOCUMENT_KINDS } from '@marsa/domain/services';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import FormSheet from '../../../../components/form/FormSheet';
import SelectField from '../../../../components/form/SelectField';
import TextField from '../../../../components/form/TextField';
import { useForm } from '../../../../components/form/useForm';
import { useRequestDocument } from '../../../../hooks/useCaseDocuments';
import { showToast } from '../../../../utils/toast';

export default function RequestDocumentSheet({ caseId, onClose }) {
  const { t } = useTranslation();
  const requestDocument = useRequestDocument();
  const form = useForm({
    schema: documentRequestSchema,
    initialValues: { id: createUuid(), kind: null, label: '', note: '' },
    onSubmit: values =>
      requestDocument.mutateAsync({ ...values, id: form.values.id, caseId }),
    onSuccess: () => {
      onClose();
      showToast(t('caseDocuments.requested'));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('caseDocuments.request')}
      submitLabel={t('caseDocuments.sendRequest')}
      onClose={onClose}
    >
      <SelectField
        name="kind"
        label={t('caseDocuments.kind')}
        options={DOCUMENT_KINDS.map(value => ({
          value,
          label: t(`documentKinds.${value}`),
        }))}
      />
      <TextField
        name="label"
        kind="name"
        label={t(
          form.values.kind === 'other'
            ? 'caseDocuments.name'
            : 'caseDocuments.holder',
        )}
      />
      <TextField
        name="note"
        kind="multiline"
        label={t('advisor.optionalNote')}
        hint={t('caseDocuments.noteHint')}
      />
    </FormSheet>
  );
}
