import { CASE_MILESTONES, getMilestoneIndex } from '@marsa/domain/cases';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import SegmentedProgress from '../../../components/SegmentedProgress';
import { layout } from '../../../styles/layout';
import StageBadge from './StageBadge';

export default function CaseCard({ serviceCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, type, stage, formData } = serviceCase;
  return (
    <Card onPress={() => navigation.navigate('CaseDetail', { caseId: id })}>
      <View style={layout.row}>
        <IconTile icon="domain" />
        <View style={layout.fill}>
          <AppText weight="bold">{t(`services.types.${type}.title`)}</AppText>
          <AppText variant="caption" secondary>
            {formData.tradeNames[0]}
          </AppText>
        </View>
        <StageBadge stage={stage} />
      </View>
      <SegmentedProgress
        segmentCount={CASE_MILESTONES.length}
        filledCount={getMilestoneIndex(stage) + 1}
      />
      <AppText variant="caption" secondary>
        {t(`cases.nextSteps.${stage}`)}
      </AppText>
    </Card>
  );
}
