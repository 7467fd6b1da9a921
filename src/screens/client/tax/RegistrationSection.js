import { getCorporateTaxRegistrationDueDate } from '@marsa/domain/taxPeriods';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useCompany } from '../../../hooks/useCompanies';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOwner } from '../../../hooks/useSession';
import { useRegistration } from './useRegistration';

function RegistrationRow({ taxType, isRegistered, trn, requestHint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { openCase, openRegistration } = useRegistration(taxType);
  const title = t(`tax.types.${taxType}`);
  if (isRegistered) {
    return (
      <ListRow
        title={title}
        subtitle={trn ? t('tax.trn', { trn }) : t('tax.trnMissing')}
        trailing={<Badge tone="success" label={t('tax.registered')} />}
        onPress={
          isOwner ? () => navigation.navigate('CompanySettings') : undefined
        }
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={openCase ? t('tax.registrationInProgress') : requestHint}
      trailing={
        openCase ? (
          <Badge tone="info" label={t('deadlines.inProgress')} />
        ) : undefined
      }
      onPress={openRegistration}
    />
  );
}

export default function RegistrationSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { vatRegistered, trn, ctRegistered, ctTrn, licenceIssueDate } =
    useCompany();
  const corporateTaxHint = licenceIssueDate
    ? t('tax.registerBy', {
        date: formatDate(getCorporateTaxRegistrationDueDate(licenceIssueDate)),
      })
    : t('tax.registerWithinThreeMonths');
  return (
    <Section title={t('tax.registrations')}>
      <Card isList>
        <RegistrationRow
          taxType="vat"
          isRegistered={vatRegistered}
          trn={trn}
          requestHint={t('tax.notRegistered')}
        />
        <RegistrationRow
          taxType="ct"
          isRegistered={ctRegistered}
          trn={ctTrn}
          requestHint={corporateTaxHint}
        />
      </Card>
    </Section>
  );
}
