import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import { useActivateCompany, useCompanies } from '../../../hooks/useCompanies';
import { getJurisdictionText } from '../../../utils/jurisdictionText';

export default function ClientsScreen({ navigation }) {
  const { t } = useTranslation();
  const companies = useCompanies();
  const activateCompany = useActivateCompany();

  function openClient(company) {
    activateCompany(company);
    navigation.navigate('ClientOverview');
  }

  const renderCompany = company => (
    <Card isList>
      <ListRow
        leading={<Avatar name={company.legalName} tone="primary" />}
        title={company.legalName}
        subtitle={getJurisdictionText(t, company)}
        trailing={
          company.status === 'in_formation' ? (
            <Badge label={t('company.inFormation')} tone="info" />
          ) : undefined
        }
        onPress={() => openClient(company)}
      />
    </Card>
  );
  return (
    <Screen title={t('advisor.clients')}>
      <PagedList
        list={companies}
        renderItem={renderCompany}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title={t('advisor.noClientsTitle')}
            message={t('advisor.noClientsMessage')}
          />
        }
      />
    </Screen>
  );
}
