import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import { useCompanies } from '../../../hooks/useCompanies';
import { useCompanyId, useIsOwner } from '../../../hooks/useSession';
import { getJurisdictionText } from '../../../utils/jurisdictionText';
import { useOpenCompany } from './useOpenCompany';
import Welcome from './Welcome';

export default function CompanyPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const companies = useCompanies();
  const activeCompanyId = useCompanyId();
  const openCompany = useOpenCompany();
  const isOwner = useIsOwner();

  function renderCompany(company) {
    const isLicensed = company.status === 'licensed';
    return (
      <Card isList>
        <ListRow
          leading={<Avatar name={company.legalName} tone="primary" />}
          title={company.legalName}
          subtitle={getJurisdictionText(t, company)}
          trailing={
            isLicensed ? undefined : (
              <Badge tone="info" label={t('company.inFormation')} />
            )
          }
          onPress={() => openCompany(company)}
        />
        {company.id === activeCompanyId && isLicensed && isOwner && (
          <ListRow
            icon="cog-outline"
            tone="neutral"
            title={t('company.settings')}
            subtitle={t('company.settingsHint')}
            onPress={() => navigation.navigate('CompanySettings')}
          />
        )}
      </Card>
    );
  }

  const footer = isOwner && (
    <>
      <Button
        label={t('company.start')}
        onPress={() => navigation.navigate('StartCompany')}
      />
      <Button
        variant="secondary"
        label={t('company.addExisting')}
        onPress={() => navigation.navigate('AddCompany')}
      />
    </>
  );
  return (
    <Screen
      title={t('company.pickerTitle')}
      footer={footer}
      trailing={
        <IconButton
          icon="account-circle-outline"
          label={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      }
    >
      <PagedList
        list={companies}
        renderItem={renderCompany}
        empty={<Welcome />}
      />
    </Screen>
  );
}
