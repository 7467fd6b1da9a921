import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import Section from '../../../components/Section';
import LogoField from './LogoField';

export default function InvoicingFields() {
  const { t } = useTranslation();
  return (
    <Section title={t('company.invoicingSection')}>
      <Card>
        <LogoField />
        <TextField
          name="address"
          kind="multiline"
          label={t('company.address')}
        />
        <TextField
          name="iban"
          kind="identifier"
          label={t('company.iban')}
          hint={t('company.ibanHint')}
        />
        <SwitchField
          name="sendsReminders"
          label={t('reminders.label')}
          hint={t('reminders.hint')}
        />
      </Card>
    </Section>
  );
}
