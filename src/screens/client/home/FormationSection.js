import { isCaseOpen } from '@marsa/domain/cases';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useCases } from '../../../hooks/useCases';
import CaseCard from '../../common/cases/CaseCard';

const FEATURE_ICONS = {
  visas: { icon: 'passport', tone: 'info' },
  invoices: { icon: 'receipt-text-outline', tone: 'primary' },
  tax: { icon: 'bank-outline', tone: 'success' },
};

function NewRequestCard({ setupCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('cases.formation.newRequest'),
    onPress: () =>
      navigation.navigate('ServiceRequest', {
        type: setupCase.type,
        prefill: setupCase.formData,
      }),
  };
  return (
    <Card>
      <EmptyState
        isCompact
        icon="refresh"
        title={t('cases.formation.restartTitle')}
        message={t('cases.formation.restartMessage')}
        action={action}
      />
    </Card>
  );
}

/** Home of a company in formation, whose latest case is always its setup. */
export default function FormationSection() {
  const { t } = useTranslation();
  const cases = useCases({ limit: 1 });
  return (
    <>
      <Section title={t('cases.formation.title')}>
        <QueryView isCompact query={cases} skeleton={<Skeleton rowCount={1} />}>
          {([setupCase]) => (
            <>
              <CaseCard serviceCase={setupCase} />
              {!isCaseOpen(setupCase) && setupCase.stage !== 'completed' && (
                <NewRequestCard setupCase={setupCase} />
              )}
            </>
          )}
        </QueryView>
      </Section>
      <Section title={t('cases.formation.afterLicence')}>
        <Card isList>
          {Object.entries(FEATURE_ICONS).map(([name, iconProps]) => (
            <ListRow
              key={name}
              {...iconProps}
              title={t(`cases.formation.${name}.title`)}
              subtitle={t(`cases.formation.${name}.summary`)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
