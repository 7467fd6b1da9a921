import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import ListRow from '../../../../components/ListRow';
import ScrollContent from '../../../../components/ScrollContent';
import Section from '../../../../components/Section';
import { useCompany } from '../../../../hooks/useCompanies';
import { isRegistrationComplete } from '../availability';
import { SERVICE_FORMS } from '../forms';
import { SERVICE_ICONS } from '../serviceIcons';
import FormationCatalogue from './FormationCatalogue';
import SetupTiles from './SetupTiles';
import { useServiceStatusTexts } from './useServiceStatusTexts';

function ServiceRow({ type, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany();
  const rowProps = {
    ...SERVICE_ICONS[type],
    title: t(`services.types.${type}.title`),
  };
  if (isRegistrationComplete(company, type)) {
    return (
      <ListRow
        {...rowProps}
        trailing={<Badge tone="success" label={t('services.registered')} />}
      />
    );
  }
  // A return has no form of its own: it is requested from its period in Books.
  const route =
    type in SERVICE_FORMS
      ? ['ServiceRequest', { type }]
      : ['Books', { tab: 'tax' }];
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle ?? t(`services.types.${type}.summary`)}
      onPress={() => navigation.navigate(...route)}
    />
  );
}

function ServiceList({ types, statusTexts }) {
  return (
    <Card isList>
      {types.map(type => (
        <ServiceRow key={type} type={type} subtitle={statusTexts[type]} />
      ))}
    </Card>
  );
}

function LicensedCatalogue({ company }) {
  const { t } = useTranslation();
  const statusTexts = useServiceStatusTexts(company);
  return (
    <ScrollContent>
      <Section title={t('services.groups.company')}>
        <SetupTiles />
        <ServiceList types={['licence_renewal']} statusTexts={statusTexts} />
      </Section>
      <Section title={t('services.groups.people')}>
        <ServiceList
          types={['visa', 'emirates_id']}
          statusTexts={statusTexts}
        />
      </Section>
      <Section title={t('services.groups.tax')}>
        <ServiceList
          types={[
            'vat_return',
            'ct_return',
            'vat_registration',
            'ct_registration',
          ]}
          statusTexts={statusTexts}
        />
      </Section>
    </ScrollContent>
  );
}

export default function CatalogueTab() {
  const company = useCompany();
  return company.status === 'in_formation' ? (
    <FormationCatalogue />
  ) : (
    <LicensedCatalogue company={company} />
  );
}
