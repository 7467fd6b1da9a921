import { useTranslation } from 'react-i18next';
import TextField from '../../../../components/form/TextField';

function SignatoryFields() {
  const { t } = useTranslation();
  return (
    <TextField
      name="signatoryName"
      kind="name"
      label={t('setup.shareholders.fullName')}
    />
  );
}

export const signatoryStep = {
  textKey: 'registrationForm.signatory',
  fieldNames: ['signatoryName'],
  Fields: SignatoryFields,
  summarize: (_t, values) => [values.signatoryName],
};
