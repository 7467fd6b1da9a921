import { CASE_MILESTONES, getMilestoneIndex } from '@marsa/domain/cases';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';

const MARKERS = {
  done: { name: 'check-circle', color: colors.success },
  current: { name: 'record-circle', color: colors.primary },
  upcoming: { name: 'circle-outline', color: colors.border },
};

function getMilestoneState(index, currentIndex) {
  if (index === currentIndex) {
    return 'current';
  }
  return index < currentIndex ? 'done' : 'upcoming';
}

export default function CaseTimeline({ serviceCase }) {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormat();
  const currentIndex = getMilestoneIndex(serviceCase.stage);
  return (
    <Card style={styles.card}>
      {CASE_MILESTONES.map((stage, index) => {
        const state = getMilestoneState(index, currentIndex);
        const event = serviceCase.events.find(
          candidate => candidate.stage === stage,
        );
        const isLast = index === CASE_MILESTONES.length - 1;
        return (
          <View key={stage} style={styles.milestone}>
            <View style={styles.rail}>
              <Icon {...MARKERS[state]} />
              {!isLast && (
                <View
                  style={[
                    styles.connector,
                    state === 'done' && styles.doneConnector,
                  ]}
                />
              )}
            </View>
            <View style={[layout.fill, !isLast && styles.spaced]}>
              <View style={layout.spreadRow}>
                <AppText
                  weight={state === 'upcoming' ? 'regular' : 'bold'}
                  secondary={state === 'upcoming'}
                >
                  {t(`cases.stages.${stage}`)}
                </AppText>
                {event && (
                  <AppText variant="caption" secondary>
                    {formatTimestampDate(event.createdAt)}
                  </AppText>
                )}
              </View>
              {state === 'current' && (
                <AppText variant="caption" secondary>
                  {t(`cases.nextSteps.${serviceCase.stage}`)}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  milestone: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.track },
  doneConnector: { backgroundColor: colors.success },
  spaced: { paddingBottom: spacing.md },
});
