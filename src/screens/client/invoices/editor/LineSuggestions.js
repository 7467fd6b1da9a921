import { normalizeText } from '@marsa/domain/input';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../../../components/AppText';
import { useFormContext } from '../../../../components/form/FormContext';
import Touchable from '../../../../components/Touchable';
import { useFormat } from '../../../../hooks/useFormat';
import { colors } from '../../../../styles/colors';
import { radius, sizes, spacing } from '../../../../styles/spacing';
import { containsText } from '../../../../utils/text';

const MAX_VISIBLE_COUNT = 8;

/** Offers the earlier lines that match the typed description. A tap fills in the price and VAT rate too. */
export default function LineSuggestions({ suggestions }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { values, setValues } = useFormContext();
  const search = normalizeText(values.description);
  const matches = suggestions
    .filter(
      ({ description, unitPrice }) =>
        containsText([description], search) &&
        !(description === search && unitPrice === values.unitPrice),
    )
    .slice(0, MAX_VISIBLE_COUNT);
  if (matches.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      aria-label={t('invoices.earlierItems')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {matches.map(suggestion => (
        <Touchable
          key={suggestion.description}
          onPress={() => setValues(suggestion)}
          style={styles.suggestion}
        >
          <AppText
            variant="caption"
            weight="bold"
            color={colors.primaryText}
            numberOfLines={1}
          >
            {suggestion.description}
          </AppText>
          <AppText variant="small" secondary>
            {formatMoney(suggestion.unitPrice)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  suggestion: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: 220,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
});
