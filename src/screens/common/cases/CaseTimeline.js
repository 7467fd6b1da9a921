import { buildTimeline, getCaseTurn } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useFormat } from '../../../hooks/useFormat';
import { useUser } from '../../../hooks/useSession';
import { colors } from '../../../styles/colors';
import { radius, spacing } from '../../../styles/spacing';
import { joinDetails } from '../../../utils/text';
import TimelineItem from './TimelineItem';
import { useCaseText } from './useCaseText';

function EventNote({ event }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormat();
  return (
    <View style={styles.note}>
      <AppText variant="caption" style={styles.noteText}>
        {event.note}
      </AppText>
      <AppText variant="small" secondary>
        {joinDetails(t, [
          event.authorName,
          formatTimestampDate(event.createdAt),
        ])}
      </AppText>
    </View>
  );
}

export default function CaseTimeline({ serviceCase }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormat();
  const { nextStep } = useCaseText(serviceCase);
  const isUserTurn = useUser().role === getCaseTurn(serviceCase);
  const milestones = buildTimeline(serviceCase);
  return (
    <Card style={styles.card}>
      {milestones.map(({ stage, state, events }, index) => {
        const isCurrent = state === 'current';
        const stageName = t(`cases.stages.${stage}`);
        const date = events[0] && formatTimestampDate(events[0].createdAt);
        return (
          <TimelineItem
            key={stage}
            state={state}
            title={
              isCurrent && isUserTurn
                ? t('cases.yourTurn', { stage: stageName })
                : stageName
            }
            caption={isCurrent && index > 0 ? t('cases.since', { date }) : date}
            isLast={index === milestones.length - 1}
          >
            {isCurrent && (
              <AppText variant="caption" secondary>
                {nextStep}
              </AppText>
            )}
            {events
              .filter(event => event.note)
              .map((event, eventIndex) => (
                <EventNote key={eventIndex} event={event} />
              ))}
          </TimelineItem>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  noteText: { writingDirection: 'auto' },
  note: {
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.badge,
    backgroundColor: colors.background,
  },
});
