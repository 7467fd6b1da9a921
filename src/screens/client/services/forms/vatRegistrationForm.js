import { vatRegistrationSchema } from '@marsa/domain/serviceForms';
import { useTranslation } from 'react-i18next';
import SwitchField from '../../../../components/form/SwitchField';
import TextField from '../../../../components/form/TextField';
import { signatoryStep } from './signatoryStep';

function TurnoverFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="pastTurnover"
        kind="decimal"
        label={t('registrationForm.pastTurnover')}
        suffix={t('common.currency')}
        hint={t('registrationForm.turnoverHint')}
      />
      <TextField
        name="expectedTurnover"
        kind="decimal"
        label={t('registrationForm.expectedTurnover')}
        suffix={t('common.currency')}
      />
    </>
  );
}

function BusinessFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="businessDescription"
        kind="multiline"
        label={t('registrationForm.businessDescription')}
      />
      <SwitchField name="hasImports" label={t('registrationForm.hasImports')} />
      <SwitchField name="hasExports" label={t('registrationForm.hasExports')} />
    </>
  );
}

export const vatRegistrationForm = {
  schema: vatRegistrationSchema,
  steps: [
    {
      textKey: 'registrationForm.turnover',
      fieldNames: ['pastTurnover', 'expectedTurnover'],
      Fields: TurnoverFields,
      summarize: (t, values, { formatMoney }) => [
        `${t('registrationForm.pastTurnover')}: ${formatMoney(values.pastTurnover)}`,
        `${t('registrationForm.expectedTurnover')}: ${formatMoney(values.expectedTurnover)}`,
      ],
    },
    {
      textKey: 'registrationForm.business',
      fieldNames: ['businessDescription', 'hasImports', 'hasExports'],
      Fields: BusinessFields,
      summarize: (t, values) => [
        values.businessDescription,
        values.hasImports && t('registrationForm.hasImports'),
        values.hasExports && t('registrationForm.hasExports'),
      ],
    },
    signatoryStep,
  ],
  getInitialValues: ({ user }) => ({ signatoryName: user.name }),
};
