import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { sizes, spacing } from '../styles/spacing';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const CHEVRON_SIZE = 20;

/**
 * A label with its value, as one row of a table. The value wraps below a label that leaves no room.
 * `note` goes under the value. `isIndented` aligns the value with those of rows that have a chevron.
 */
export default function ValueRow({
  label,
  value,
  note,
  isTotal,
  isIndented,
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  const weight = isTotal ? 'black' : 'regular';
  return (
    <Container
      accessible
      aria-label={`${label}: ${value}`}
      accessibilityHint={note}
      role={onPress ? 'button' : 'group'}
      {...(onPress && { onPress })}
      style={[styles.row, isIndented && !onPress && styles.indented]}
    >
      <View style={[layout.spreadRow, layout.fill]}>
        <AppText weight={weight} style={styles.text}>
          {label}
        </AppText>
        <View style={styles.value}>
          <AppText weight={weight}>{value}</AppText>
          {note ? (
            <AppText variant="small" secondary>
              {note}
            </AppText>
          ) : null}
        </View>
      </View>
      {onPress && (
        <Icon
          name="chevron-right"
          size={CHEVRON_SIZE}
          color={colors.textSecondary}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  indented: { paddingEnd: CHEVRON_SIZE + spacing.xs },
  value: { flexShrink: 1, marginStart: 'auto', alignItems: 'flex-end' },
  text: { flexShrink: 1 },
});
