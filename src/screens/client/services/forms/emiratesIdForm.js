import {
  EMIRATES_ID_REQUEST_TYPES,
  emiratesIdSchema,
} from '@marsa/domain/serviceForms';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../../components/form/ChipsField';
import TextField from '../../../../components/form/TextField';
import { listOptions } from './options';
import { createPersonStep } from './personStep';

function CardFields() {
  const { t } = useTranslation();
  return (
    <>
      <ChipsField
        name="requestType"
        label={t('emiratesIdForm.details.label')}
        options={listOptions(
          t,
          'emiratesIdForm.requestTypes',
          EMIRATES_ID_REQUEST_TYPES,
        )}
      />
      <TextField name="notes" kind="multiline" label={t('services.notes')} />
    </>
  );
}

export const emiratesIdForm = {
  schema: emiratesIdSchema,
  steps: [
    createPersonStep('eidStatus'),
    {
      textKey: 'emiratesIdForm.details',
      fieldNames: ['requestType', 'notes'],
      Fields: CardFields,
      summarize: (t, values) => [
        t(`emiratesIdForm.requestTypes.${values.requestType}`),
        values.notes,
      ],
    },
  ],
  getInitialValues: () => ({ requestType: 'new' }),
};
