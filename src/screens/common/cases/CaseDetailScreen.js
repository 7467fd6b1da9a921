import { useTranslation } from 'react-i18next';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useCase } from '../../../hooks/useCases';
import { RequestSummary } from '../../client/services';
import CaseTimeline from './CaseTimeline';
import StageBadge from './StageBadge';

export default function CaseDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useCase(route.params.caseId);
  const headerProps = query.data && {
    title: t(`services.types.${query.data.type}.title`),
    subtitle: `${query.data.formData.tradeNames[0]} · C-${query.data.number}`,
    trailing: <StageBadge stage={query.data.stage} />,
  };
  return (
    <Screen title={t('cases.title')} {...headerProps}>
      <ScrollContent>
        <QueryView
          query={query}
          skeleton={<Skeleton blockHeight={180} rowCount={3} />}
        >
          {serviceCase => (
            <>
              <CaseTimeline serviceCase={serviceCase} />
              <Section title={t('cases.request')}>
                <RequestSummary serviceCase={serviceCase} />
              </Section>
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
