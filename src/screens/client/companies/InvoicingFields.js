import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import TextField from '../../../components/form/TextField';
import Section from '../../../components/Section';

export default function InvoicingFields() {
  const { t } = useTranslation();
  return (
    <Section title={t('company.invoicingSection')}>
      <Card>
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
      </Card>
    </Section>
  );
}
