import {
  CASE_MILESTONES,
  getCaseTurn,
  getMilestoneIndex,
  isCaseOpen,
} from '@marsa/domain/cases';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import SegmentedProgress from '../../../components/SegmentedProgress';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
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
        <View style={layout.fill}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="caption" secondary>
            {subtitleParts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <StageBadge stage={stage} />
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
