import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ChipsField from '../../../components/form/ChipsField';
import DateField from '../../../components/form/DateField';
import { useFormContext } from '../../../components/form/FormContext';
import TextField from '../../../components/form/TextField';
import Section from '../../../components/Section';
import { getCurrentDate } from '../../../utils/currentDate';
import JurisdictionFields from './JurisdictionFields';

export default function LicenceFields() {
  const { t } = useTranslation();
  const { values, setValues } = useFormContext();
  return (
    <Section title={t('company.licenceSection')}>
      <Card>
        <TextField
          name="legalName"
          kind="name"
          label={t('company.legalName')}
        />
        <ChipsField
          name="jurisdictionType"
          label={t('company.jurisdictionType')}
          options={['freezone', 'mainland'].map(value => ({
            value,
            label: t(`company.types.${value}`),
          }))}
          onChange={jurisdictionType =>
            jurisdictionType !== values.jurisdictionType &&
            setValues({ jurisdictionType, jurisdiction: null })
          }
        />
        <JurisdictionFields jurisdictionType={values.jurisdictionType} />
        <TextField
          name="licenceNo"
          kind="identifier"
          label={t('company.licenceNo')}
        />
        <DateField name="licenceExpiry" label={t('company.licenceExpiry')} />
        <DateField
          name="licenceIssueDate"
          label={t('company.licenceIssueDate')}
          hint={t('company.licenceIssueDateHint')}
          maxDate={getCurrentDate()}
        />
      </Card>
    </Section>
  );
}
