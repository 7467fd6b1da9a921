import { listNextStages } from '@marsa/domain/cases';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import SelectSheet from '../../../components/sheets/SelectSheet';
import { useSheet } from '../../../hooks/useSheet';
import { layout } from '../../../styles/layout';
import StageChangeSheet from './StageChangeSheet';

const STAGE_ICONS = {
  awaiting_documents: { icon: 'file-upload-outline', tone: 'primary' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
};

/** The advisor's legal moves: the usual one as the main button, the others behind "More". */
export default function StageActions({ serviceCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moreSheet = useSheet();
  const changeSheet = useSheet();
  const [usualStage, ...otherStages] = listNextStages(
    serviceCase.stage,
    'advisor',
  );

  const startChange = stage =>
    stage === 'completed'
      ? navigation.navigate('CaseResult', { caseId: serviceCase.id })
      : changeSheet.open(stage);

  return (
    <View style={layout.row}>
      {otherStages.length > 0 && (
        <Button
          variant="secondary"
          label={t('advisor.more')}
          onPress={moreSheet.open}
        />
      )}
      <Button
        label={t(`advisor.moves.${usualStage}.action`)}
        onPress={() => startChange(usualStage)}
        style={layout.fill}
      />
      <SelectSheet
        isOpen={moreSheet.isOpen}
        title={t('advisor.changeStage')}
        options={otherStages.map(stage => ({
          ...STAGE_ICONS[stage],
          value: stage,
          label: t(`advisor.moves.${stage}.action`),
          description: t(`advisor.moves.${stage}.description`),
        }))}
        onSelect={stage => moreSheet.closeThen(() => startChange(stage))}
        onClose={moreSheet.close}
      />
      {changeSheet.isOpen && (
        <StageChangeSheet
          serviceCase={serviceCase}
          stage={changeSheet.value}
          onClose={changeSheet.close}
        />
      )}
    </View>
  );
}
