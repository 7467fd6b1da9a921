import { isCaseOpen } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useCase } from '../../../hooks/useCases';
import { useIsOwner } from '../../../hooks/useSession';
import CompanyGate from '../../../navigation/CompanyGate';
import { joinDetails } from '../../../utils/text';
import RequestSummary from '../../client/services/RequestSummary';
import CaseAppointmentSection from '../appointments/CaseAppointmentSection';
import { useCaseReadMarks } from '../notifications/useCaseReadMarks';
import CaseMessageBar from '../support/CaseMessageBar';
import CancelCaseButton from './CancelCaseButton';
import CaseTimeline from './CaseTimeline';
import ClientCard from './ClientCard';
import DocumentsSection from './documents/DocumentsSection';
import OutputFilesSection from './documents/OutputFilesSection';
import FollowUpButton from './FollowUpButton';
import ResultSection from './results/ResultSection';
import StageActions from './StageActions';
import StageBadge from './StageBadge';
import { useCaseText } from './useCaseText';
import VisaStepsSection from './VisaStepsSection';

function CaseDetail({ serviceCase }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const { title, subject } = useCaseText(serviceCase);
  const { number, type, stage } = serviceCase;
  useCaseReadMarks(serviceCase.id);
  const footer = (
    <>
      <CaseMessageBar serviceCase={serviceCase} />
      {isOwner && <FollowUpButton serviceCase={serviceCase} />}
      {!isOwner && isCaseOpen(serviceCase) && (
        <StageActions serviceCase={serviceCase} />
      )}
    </>
  );
  const requestSection = (
    <Section
      title={t(isOwner ? 'cases.request' : 'advisor.request')}
      note={t('cases.number', { number })}
    >
      <RequestSummary serviceCase={serviceCase} />
    </Section>
  );
  return (
    <Screen
      title={title}
      subtitle={joinDetails(t, [subject, t('cases.number', { number })])}
      trailing={<StageBadge stage={stage} />}
      footer={footer}
    >
      <ScrollContent>
        {!isOwner && <ClientCard />}
        <CaseTimeline serviceCase={serviceCase} />
        {serviceCase.result && <ResultSection serviceCase={serviceCase} />}
        {isOwner ? (
          <OutputFilesSection serviceCase={serviceCase} />
        ) : (
          requestSection
        )}
        <DocumentsSection serviceCase={serviceCase} />
        {!isOwner && <OutputFilesSection serviceCase={serviceCase} />}
        <CaseAppointmentSection serviceCase={serviceCase} />
        {type === 'visa' && <VisaStepsSection serviceCase={serviceCase} />}
        {isOwner && requestSection}
        {isOwner && <CancelCaseButton serviceCase={serviceCase} />}
      </ScrollContent>
    </Screen>
  );
}

export default function CaseDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useCase(route.params.caseId);
  return query.data ? (
    <CompanyGate>
      <CaseDetail serviceCase={query.data} />
    </CompanyGate>
  ) : (
    <Screen title={t('cases.title')}>
      <ScrollContent>
        <QueryView
          query={query}
          skeleton={<Skeleton blockHeight={180} rowCount={3} />}
        />
      </ScrollContent>
    </Screen>
  );
}
