import { FREE_ZONE_LEGAL_FORMS } from '@marsa/domain/setupForms';
import { useTranslation } from 'react-i18next';
import SelectField from '../../../../components/form/SelectField';
import { getJurisdictionText } from '../../../../utils/jurisdictionText';
import JurisdictionFields from '../../companies/JurisdictionFields';

function FreeZoneFields() {
  const { t } = useTranslation();
  const legalFormOptions = FREE_ZONE_LEGAL_FORMS.map(value => ({
    value,
    label: t(`setup.legalForms.${value}.title`),
    description: t(`setup.legalForms.${value}.description`),
  }));
  return (
    <>
      <JurisdictionFields jurisdictionType="freezone" />
      <SelectField
        name="legalForm"
        label={t('setup.legalForm')}
        options={legalFormOptions}
      />
    </>
  );
}

export const freeZoneStep = {
  textKey: 'setup.freeZone',
  fieldNames: [
    'jurisdiction',
    'otherZoneName',
    'otherZoneEmirate',
    'legalForm',
  ],
  Fields: FreeZoneFields,
  summarize: (t, values) => [
    getJurisdictionText(t, values),
    t(`setup.legalForms.${values.legalForm}.title`),
  ],
};
