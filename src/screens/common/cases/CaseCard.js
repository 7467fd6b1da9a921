import {
  CASE_MILESTONES,
  getCaseTurn,
  getMilestoneIndex,
  isCaseOpen,
} from '@marsa/domain/cases';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import SegmentedProgress from '../../../components/SegmentedProgress';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/spacing';
import { joinDetails } from '../../../utils/text';
import { SERVICE_ICONS } from '../../client/services/serviceIcons';
import StageBadge from './StageBadge';
import { useCaseText } from './useCaseText';

export default function CaseCard({ serviceCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestampDate } = useFormat();
  const { title, subject, nextStep } = useCaseText(serviceCase);
  const { id, number, type, stage, updatedAt } = serviceCase;
  const isOpen = isCaseOpen(serviceCase);
  const subtitleParts = [
    subject ?? t('cases.number', { number }),
    !isOpen && formatTimestampDate(updatedAt),
  ];
  return (
    <Card onPress={() => navigation.navigate('CaseDetail', { caseId: id })}>
      <View style={layout.row}>
        <IconTile {...SERVICE_ICONS[type]} />
        <View style={[layout.fill, layout.spreadRow, styles.summary]}>
          <View style={styles.text}>
            <AppText weight="bold">{title}</AppText>
            <AppText variant="caption" secondary>
              {joinDetails(t, subtitleParts)}
            </AppText>
          </View>
          <StageBadge stage={stage} />
        </View>
      </View>
      {isOpen && (
        <>
          <SegmentedProgress
            segmentCount={CASE_MILESTONES.length}
            filledCount={getMilestoneIndex(stage) + 1}
          />
          <AppText
            variant="caption"
            color={
              getCaseTurn(serviceCase) === 'client'
                ? colors.primaryText
                : colors.textSecondary
            }
          >
            {nextStep}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: spacing.xs },
  // On a narrow screen the badge wraps below the text instead of squeezing it.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
