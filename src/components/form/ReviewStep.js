import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';

function StepAnswers({ step, values }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (step.Summary) {
    return <step.Summary values={values} />;
  }
  return step
    .summarize(t, values, format)
    .filter(Boolean)
    .map((line, lineIndex) => <AppText key={lineIndex}>{line}</AppText>);
}

/** Lists the answers of a step form. With `onEdit(stepIndex)`, each step has an Edit link. */
export default function ReviewStep({ steps, values, onEdit }) {
  const { t } = useTranslation();
  return (
    <Card isList style={onEdit && styles.outlined}>
      {steps.map((step, stepIndex) => {
        const label = t(`${step.textKey}.label`);
        return (
          <View key={step.textKey} style={[layout.fieldRow, styles.row]}>
            <View style={layout.fill}>
              <AppText variant="caption" secondary>
                {label}
              </AppText>
              <StepAnswers step={step} values={values} />
            </View>
            {onEdit && (
              <Button
                variant="link"
                label={t('common.edit')}
                aria-label={`${t('common.edit')}: ${label}`}
                onPress={() => onEdit(stepIndex)}
              />
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  outlined: { borderWidth: 1, borderColor: colors.track },
  row: { paddingVertical: spacing.md },
});
