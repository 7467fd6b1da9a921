import {
  licenceRenewalSchema,
  RENEWAL_TERMS,
} from '@marsa/domain/serviceForms';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../../components/form/ChipsField';
import DateField from '../../../../components/form/DateField';
import { useFormContext } from '../../../../components/form/FormContext';
import SwitchField from '../../../../components/form/SwitchField';
import TextField from '../../../../components/form/TextField';
import { listOptions } from './options';

function LicenceFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="licenceNo"
        kind="identifier"
        label={t('renewalForm.licenceNo')}
      />
      <DateField name="licenceExpiry" label={t('renewalForm.licenceExpiry')} />
      <ChipsField
        name="termYears"
        label={t('renewalForm.term')}
        options={listOptions(t, 'renewalForm.terms', RENEWAL_TERMS)}
      />
    </>
  );
}

function ChangeFields() {
  const { t } = useTranslation();
  const { hasChanges } = useFormContext().values;
  return (
    <>
      <SwitchField
        name="hasChanges"
        label={t('renewalForm.hasChanges')}
        hint={t('renewalForm.hasChangesHint')}
      />
      {hasChanges && (
        <TextField
          name="changes"
          kind="multiline"
          label={t('renewalForm.changesText')}
        />
      )}
    </>
  );
}

export const licenceRenewalForm = {
  schema: licenceRenewalSchema,
  steps: [
    {
      textKey: 'renewalForm.licence',
      fieldNames: ['licenceNo', 'licenceExpiry', 'termYears'],
      Fields: LicenceFields,
      summarize: (t, values, { formatDate }) => [
        values.licenceNo,
        `${t('renewalForm.licenceExpiry')}: ${formatDate(values.licenceExpiry)}`,
        `${t('renewalForm.term')}: ${t(`renewalForm.terms.${values.termYears}`)}`,
      ],
    },
    {
      textKey: 'renewalForm.changes',
      fieldNames: ['hasChanges', 'changes'],
      Fields: ChangeFields,
      summarize: (t, values) => [
        values.hasChanges ? values.changes : t('renewalForm.noChanges'),
      ],
    },
  ],
  getInitialValues: ({ company }) => ({
    licenceNo: company.licenceNo,
    licenceExpiry: company.licenceExpiry,
    termYears: '1',
    hasChanges: false,
  }),
};
