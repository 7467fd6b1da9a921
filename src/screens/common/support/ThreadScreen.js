import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useCompany } from '../../../hooks/useCompanies';
import { useMessages, useThread } from '../../../hooks/useMessages';
import { useIsOwner } from '../../../hooks/useSession';
import { joinDetails } from '../../../utils/text';
import Composer from './Composer';
import MessageList from './MessageList';
import { getAdvisorName, getThreadTitle } from './threadText';
import { useReadMarks } from './useReadMarks';

function getHeaderText(t, { company, thread, isOwner }) {
  const caseTitle = thread?.caseType && getThreadTitle(t, thread);
  if (!isOwner) {
    return {
      title: thread?.ownerName || company.legalName,
      subtitle: joinDetails(t, [caseTitle, company.legalName]),
    };
  }
  return company.advisorId
    ? {
        title: getAdvisorName(t, company),
        subtitle: caseTitle || t('support.yourAdvisor'),
      }
    : { title: t('support.team'), subtitle: t('support.assigning') };
}

/** Shows the thread `threadId`. Without one, the first message starts a thread. */
export default function ThreadScreen({ route, navigation }) {
  const { t } = useTranslation();
  const threadId = route.params?.threadId;
  const company = useCompany();
  const isOwner = useIsOwner();
  const thread = useThread(threadId).data;
  const messages = useMessages(threadId);
  useReadMarks(threadId, messages.items);

  const { title, subtitle } = getHeaderText(t, { company, thread, isOwner });
  const ownerHintKey = company.advisorId
    ? 'support.startHint'
    : 'support.noAdvisor';
  const emptyState = (
    <EmptyState
      icon="chat-outline"
      title={t('support.startTitle')}
      message={t(isOwner ? ownerHintKey : 'support.advisorStartHint')}
    />
  );
  const caseButton = thread?.caseType && (
    <IconButton
      icon="briefcase-outline"
      label={t('support.openCase')}
      onPress={() =>
        navigation.navigate('CaseDetail', { caseId: threadId }, { pop: true })
      }
    />
  );
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      leading={<Avatar name={title} />}
      trailing={caseButton}
      footer={
        <Composer
          threadId={threadId}
          onThreadStarted={id => navigation.setParams({ threadId: id })}
        />
      }
    >
      {messages.items?.length > 0 ? (
        <MessageList messages={messages} />
      ) : (
        <ScrollContent>
          {threadId ? (
            <QueryView query={messages}>{() => emptyState}</QueryView>
          ) : (
            emptyState
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
