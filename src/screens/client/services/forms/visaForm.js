import {
  APPLICANT_LOCATIONS,
  RELATIONSHIPS,
  VISA_TYPES,
  visaSchema,
} from '@marsa/domain/serviceForms';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../../components/form/ChipsField';
import { useFormContext } from '../../../../components/form/FormContext';
import SelectField from '../../../../components/form/SelectField';
import TextField from '../../../../components/form/TextField';
import { listDescribedOptions, listOptions } from './options';
import { createPersonStep } from './personStep';

function VisaFields() {
  const { t } = useTranslation();
  const { visaType } = useFormContext().values;
  return (
    <>
      <SelectField
        name="visaType"
        label={t('visaForm.visaType')}
        options={listDescribedOptions(t, 'visaTypes', VISA_TYPES)}
      />
      {visaType === 'employment' && (
        <TextField name="jobTitle" label={t('visaForm.jobTitle')} />
      )}
      {visaType === 'dependant' && (
        <ChipsField
          name="relationship"
          label={t('visaForm.relationship')}
          options={listOptions(t, 'visaForm.relationships', RELATIONSHIPS)}
        />
      )}
      <ChipsField
        name="applicantLocation"
        label={t('visaForm.location')}
        hint={t('visaForm.locationHint')}
        options={listOptions(t, 'visaForm.locations', APPLICANT_LOCATIONS)}
      />
      <TextField name="notes" kind="multiline" label={t('services.notes')} />
    </>
  );
}

export const visaForm = {
  schema: visaSchema,
  steps: [
    createPersonStep('visaStatus'),
    {
      textKey: 'visaForm.details',
      fieldNames: [
        'visaType',
        'jobTitle',
        'relationship',
        'applicantLocation',
        'notes',
      ],
      Fields: VisaFields,
      summarize: (t, values) => [
        t(`visaTypes.${values.visaType}.title`),
        values.jobTitle,
        values.relationship &&
          t(`visaForm.relationships.${values.relationship}`),
        t(`visaForm.locations.${values.applicantLocation}`),
        values.notes,
      ],
    },
  ],
  getInitialValues: () => ({ applicantLocation: 'outside_uae' }),
};
