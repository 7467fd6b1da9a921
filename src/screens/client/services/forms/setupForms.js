import {
  FREE_ZONE_LEGAL_FORMS,
  freeZoneSetupSchema,
  MAINLAND_LEGAL_FORMS,
  mainlandSetupSchema,
} from '@marsa/domain/setupForms';
import { useTranslation } from 'react-i18next';
import SelectField from '../../../../components/form/SelectField';
import { getJurisdictionText } from '../../../../utils/jurisdictionText';
import JurisdictionFields from '../../companies/JurisdictionFields';
import { activitiesStep } from './activitiesStep';
import { listDescribedOptions } from './options';
import { EMPTY_SHAREHOLDER, shareholdersStep } from './shareholdersStep';
import { tradeNamesStep } from './tradeNamesStep';

function createSetupForm({ schema, jurisdictionType, legalForms, textKey }) {
  function LocationFields() {
    const { t } = useTranslation();
    return (
      <>
        <JurisdictionFields jurisdictionType={jurisdictionType} />
        <SelectField
          name="legalForm"
          label={t('setup.legalForm')}
          options={listDescribedOptions(t, 'setup.legalForms', legalForms)}
        />
      </>
    );
  }

  const locationStep = {
    textKey,
    fieldNames: [
      'jurisdiction',
      'otherZoneName',
      'otherZoneEmirate',
      'legalForm',
    ],
    Fields: LocationFields,
    summarize: (t, values) => [
      getJurisdictionText(t, { ...values, jurisdictionType }),
      t(`setup.legalForms.${values.legalForm}.title`),
    ],
  };
  return {
    schema,
    steps: [locationStep, tradeNamesStep, activitiesStep, shareholdersStep],
    getInitialValues: ({ user }) => ({
      tradeNames: ['', '', ''],
      activities: [],
      shareholders: [
        { ...EMPTY_SHAREHOLDER, fullName: user.name, share: '100' },
      ],
    }),
  };
}

export const freeZoneSetupForm = createSetupForm({
  schema: freeZoneSetupSchema,
  jurisdictionType: 'freezone',
  legalForms: FREE_ZONE_LEGAL_FORMS,
  textKey: 'setup.freeZone',
});

export const mainlandSetupForm = createSetupForm({
  schema: mainlandSetupSchema,
  jurisdictionType: 'mainland',
  legalForms: MAINLAND_LEGAL_FORMS,
  textKey: 'setup.mainland',
});
