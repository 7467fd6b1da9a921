import { countDaysBetween } from '@marsa/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import ListRow from '../../../../components/ListRow';
import ScrollContent from '../../../../components/ScrollContent';
import Section from '../../../../components/Section';
import { useCompany } from '../../../../hooks/useCompanies';
import { useFormat } from '../../../../hooks/useFormat';
import { getCurrentDate } from '../../../../utils/currentDate';
import { isRegistrationComplete } from '../availability';
import { SERVICE_FORMS } from '../forms';
import { SERVICE_ICONS } from '../serviceIcons';
import FormationCatalogue from './FormationCatalogue';
import SetupTiles from './SetupTiles';

const MAX_COUNTDOWN_DAYS = 90;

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

function getLicenceText(t, formatDate, licenceExpiry) {
  const dayCount = countDaysBetween(getCurrentDate(), licenceExpiry);
  if (dayCount < 0) {
    return t('services.licenceExpired', { date: formatDate(licenceExpiry) });
  }
  return dayCount > 0 && dayCount <= MAX_COUNTDOWN_DAYS
    ? t('services.licenceExpiresIn', { count: dayCount })
    : t('services.licenceExpiresOn', { date: formatDate(licenceExpiry) });
}

export default function CatalogueTab() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const company = useCompany();
  if (company.status === 'in_formation') {
    return <FormationCatalogue />;
  }
  return (
    <ScrollContent>
      <Section title={t('services.groups.company')}>
        <SetupTiles />
        <Card isList>
          <ServiceRow
            type="licence_renewal"
            subtitle={getLicenceText(t, formatDate, company.licenceExpiry)}
          />
        </Card>
      </Section>
      <Section title={t('services.groups.people')}>
        <Card isList>
          <ServiceRow type="visa" />
          <ServiceRow type="emirates_id" />
        </Card>
      </Section>
      <Section title={t('services.groups.tax')}>
        <Card isList>
          <ServiceRow type="vat_return" />
          <ServiceRow type="ct_return" />
          <ServiceRow type="vat_registration" />
          <ServiceRow type="ct_registration" />
        </Card>
      </Section>
    </ScrollContent>
  );
}
