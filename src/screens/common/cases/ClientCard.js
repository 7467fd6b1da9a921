import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { useCompany } from '../../../hooks/useCompanies';
import { getJurisdictionText } from '../../../utils/jurisdictionText';

/** Takes the advisor from a case to its company. */
export default function ClientCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  return (
    <Card isList>
      <ListRow
        leading={<Avatar name={company.legalName} tone="primary" />}
        title={company.legalName}
        subtitle={getJurisdictionText(t, company)}
        onPress={() =>
          navigation.navigate('ClientOverview', undefined, { pop: true })
        }
      />
    </Card>
  );
}
