import { countDaysBetween } from '@marsa/domain/dates';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import CountdownRing from '../../../components/CountdownRing';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useCompany } from '../../../hooks/useCompanies';
import { useFormat } from '../../../hooks/useFormat';
import { getCurrentDate } from '../../../utils/currentDate';

export default function ComingUpSection() {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { licenceExpiry } = useCompany();
  const daysLeft = countDaysBetween(getCurrentDate(), licenceExpiry);
  const countdownText =
    daysLeft < 0 ? t('home.expired') : t('home.expiresIn', { count: daysLeft });
  return (
    <Section title={t('home.comingUp')}>
      <Card isList>
        <ListRow
          leading={<CountdownRing daysLeft={daysLeft} />}
          title={t('home.tradeLicence')}
          subtitle={`${countdownText} · ${formatShortDate(licenceExpiry)}`}
        />
      </Card>
    </Section>
  );
}
