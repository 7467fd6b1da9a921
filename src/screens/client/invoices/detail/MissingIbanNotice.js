import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Notice from '../../../../components/Notice';
import { useCompany } from '../../../../hooks/useCompanies';

/** Shows when the pay page of `invoice` offers neither a card payment nor a bank transfer. */
export default function MissingIbanNotice({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  if (invoice.payLinkId || company?.iban) {
    return null;
  }
  return (
    <Notice
      tone="primary"
      message={t('invoices.missingIban')}
      action={{
        label: t('invoices.openSettings'),
        onPress: () => navigation.navigate('CompanySettings'),
      }}
    />
  );
}
